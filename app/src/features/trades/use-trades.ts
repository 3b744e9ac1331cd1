import {
  tradeEndpoints,
  type Trade,
  type TradeDetail,
  type TradeEvent,
  type TradeQuery,
} from '@lca/contract/trades';
import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';
import { useApiPages, useApiQuery } from '../../api/queries';
import { useUserChannel } from '../../api/use-channel';

function useRefetchOnTradeChange<Query extends { refetch: () => Promise<unknown> }>(query: Query): Query {
  const refetch = (): void => void query.refetch();
  useUserChannel<TradeEvent>({ subscribed: refetch, trade_changed: refetch });
  return query;
}

export function useTrades(stage: TradeQuery['stage']): UseInfiniteQueryResult<Trade[]> {
  return useRefetchOnTradeChange(useApiPages(tradeEndpoints.listTrades, { query: { stage } }));
}

export function useTrade(tradeId: string): UseQueryResult<TradeDetail> {
  return useRefetchOnTradeChange(useApiQuery(tradeEndpoints.getTrade, { params: { id: tradeId } }));
}
