import { orderEndpoints, type Order, type OrderEvent, type OrderSide } from '@lca/contract/orders';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useApiPages } from '../../api/queries';
import { useUserChannel } from '../../api/use-channel';

export function useOrders(side: OrderSide): UseInfiniteQueryResult<Order[]> {
  const query = useApiPages(orderEndpoints.listOrders, { query: { side } });
  useUserChannel<OrderEvent>({
    subscribed: () => void query.refetch(),
    order_changed: () => void query.refetch(),
  });
  return query;
}
