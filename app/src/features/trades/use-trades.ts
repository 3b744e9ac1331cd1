import type { Endpoint } from '@lca/contract/endpoint';
import {
  tradeEndpoints,
  type Trade,
  type TradeDetail,
  type TradeEvent,
  type TradeQuery,
} from '@lca/contract/trades';
import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';
import { invalidateEndpoints, useApiPages, useApiQuery } from '../../api/queries';
import { useRuntime } from '../../api/runtime';
import { useUserChannel } from '../../api/use-channel';

function useRefetchOnTradeChange(endpoint: Endpoint): void {
  const { queryClient } = useRuntime();
  const refetch = (): void => void invalidateEndpoints(queryClient, [endpoint]);
  useUserChannel<TradeEvent>({ subscribed: refetch, trade_changed: refetch });
}

export function useTrades(stage: TradeQuery['stage']): UseInfiniteQueryResult<Trade[]> {
  useRefetchOnTradeChange(tradeEndpoints.listTrades);
  return useApiPages(tradeEndpoints.listTrades, { query: { stage } });
}

export function useTrade(tradeId: string): UseQueryResult<TradeDetail> {
  useRefetchOnTradeChange(tradeEndpoints.getTrade);
  return useApiQuery(tradeEndpoints.getTrade, { params: { id: tradeId } });
}
