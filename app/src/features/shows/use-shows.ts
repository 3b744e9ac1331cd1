import { showEndpoints, type ShowListQuery, type ShowSummary } from '@lca/contract/shows';
import { useIsFocused } from '@react-navigation/native';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useApiPages } from '../../api/queries';
import { useRefetchOnFocus } from '../../api/use-refetch-on-focus';

const REFRESH_INTERVAL_MS = 10_000;

/** Refreshes while its screen is in front, so viewer counts and new shows stay current. */
export function useShows(
  filter: Pick<ShowListQuery, 'status' | 'category' | 'hostId' | 'hosts'>,
): UseInfiniteQueryResult<ShowSummary[]> {
  const query = useApiPages(
    showEndpoints.listShows,
    { query: filter },
    { refetchInterval: useIsFocused() ? REFRESH_INTERVAL_MS : undefined },
  );
  useRefetchOnFocus(query.refetch);
  return query;
}
