import {
  orderEndpoints,
  type Order,
  type OrderDetail,
  type OrderEvent,
  type OrderSide,
} from '@lca/contract/orders';
import { parcelEndpoints, type Parcel, type ParcelCounts } from '@lca/contract/parcels';
import { statementEndpoints, type Statement, type StatementGrouping } from '@lca/contract/statement';
import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';
import { useRef } from 'react';
import { useApiMutation, useApiPages, useApiQuery, type ApiMutation } from '../../api/queries';
import { useUserChannel } from '../../api/use-channel';
import { showErrorToast } from '../../ui/toast';

const REFETCH_DELAY_MS = 100;
const REFUND_POLL_INTERVAL_MS = 2000;
const PARCEL_PAGE_SIZE = 100;

type OrderEndpoints = typeof orderEndpoints;

interface RefetchableQuery {
  refetch: () => Promise<unknown>;
}

/** Shipping a parcel publishes an event per order, so the events of a burst share one refetch. */
function useRefetchOnOrderChange<Query extends RefetchableQuery>(query: Query): Query {
  const isRefetchScheduled = useRef(false);
  function scheduleRefetch(): void {
    if (isRefetchScheduled.current) return;
    isRefetchScheduled.current = true;
    setTimeout(() => {
      isRefetchScheduled.current = false;
      void query.refetch();
    }, REFETCH_DELAY_MS);
  }
  useUserChannel<OrderEvent>({ subscribed: scheduleRefetch, order_changed: scheduleRefetch });
  return query;
}

export function useOrders(side: OrderSide): UseInfiniteQueryResult<Order[]> {
  return useRefetchOnOrderChange(useApiPages(orderEndpoints.listOrders, { query: { side } }));
}

export function useOrder(orderId: string): UseQueryResult<OrderDetail> {
  const input = { params: { id: orderId } };
  const query = useApiQuery(orderEndpoints.getOrder, input);
  // No event announces the processor's answer to a refund.
  useApiQuery(orderEndpoints.getOrder, input, {
    enabled: query.data?.refundStatus === 'pending',
    refetchInterval: REFUND_POLL_INTERVAL_MS,
  });
  return useRefetchOnOrderChange(query);
}

export function useParcelsToShip(
  showId: string | undefined,
  searchText: string,
): UseInfiniteQueryResult<Parcel[]> {
  const query = { showId, q: searchText, limit: PARCEL_PAGE_SIZE };
  return useRefetchOnOrderChange(
    useApiPages(parcelEndpoints.listParcelsToShip, { query }, { keepPrevious: true }),
  );
}

export function useParcelCounts(): UseQueryResult<ParcelCounts> {
  return useRefetchOnOrderChange(useApiQuery(parcelEndpoints.countParcelsToShip, {}));
}

export function useStatement(groupBy: StatementGrouping): UseQueryResult<Statement> {
  return useRefetchOnOrderChange(
    useApiQuery(statementEndpoints.getStatement, { query: { groupBy } }, { keepPrevious: true }),
  );
}

export function useOrderMutation<Name extends keyof OrderEndpoints>(
  name: Name,
): ApiMutation<OrderEndpoints[Name]> {
  return useApiMutation(orderEndpoints[name], {
    invalidates: [orderEndpoints.getOrder, orderEndpoints.listOrders, parcelEndpoints.listParcelsToShip],
    onError: showErrorToast,
  });
}
