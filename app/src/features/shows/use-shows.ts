import { showEndpoints, type ShowListQuery, type ShowSummary } from '@lca/contract/shows';
import { useIsFocused } from '@react-navigation/native';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useApiPages } from '../../api/queries';

const REFRESH_INTERVAL_MS = 10_000;

/** Refreshes while its screen is in front, so viewer counts and new shows stay current. */
export function useShows(
  query: Pick<ShowListQuery, 'status' | 'category' | 'hostId' | 'hosts'>,
): UseInfiniteQueryResult<ShowSummary[]> {
  return useApiPages(
    showEndpoints.listShows,
    { query },
    { enabled: useIsFocused(), refetchInterval: REFRESH_INTERVAL_MS },
  );
}
