import type { AuctionEvent } from '@lca/contract/auctions';
import { showResultEndpoints, type ShowTotals } from '@lca/contract/show-results';
import { useIsFocused } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { invalidateEndpoints, useApiQuery } from '../../api/queries';
import { useRuntime } from '../../api/runtime';
import { useChannel } from '../../api/use-channel';

const { getTotals, listSales } = showResultEndpoints;
/** Fixed-price sales and refunds publish no lot event, so the results are also polled. */
export const RESULT_QUERY_OPTIONS = { staleTime: 0, refetchInterval: 5000 };

/** Also keeps the sold list current. */
export function useShowTotals(showId: string): UseQueryResult<ShowTotals> {
  const { queryClient } = useRuntime();
  const refetchResults = (): void => void invalidateEndpoints(queryClient, [getTotals, listSales]);
  useChannel<AuctionEvent>(`show:${showId}`, { lot_settling: refetchResults, lot_closed: refetchResults });
  return useApiQuery(
    getTotals,
    { params: { id: showId } },
    { ...RESULT_QUERY_OPTIONS, enabled: useIsFocused() },
  );
}
