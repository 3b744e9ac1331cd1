import { breakEndpoints, type Board, type Break, type BreakEvent } from '@lca/contract/breaks';
import type { Endpoint } from '@lca/contract/endpoint';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { getQueryKey, useApiMutation, useApiQuery, type ApiMutation } from '../../api/queries';
import { useRuntime } from '../../api/runtime';
import { useChannel } from '../../api/use-channel';
import { showErrorToast } from '../../ui/toast';
import { applyBreakChange, mergeBreaks } from './board-state';

export const BREAK_QUERIES = [breakEndpoints.listBreaks, breakEndpoints.getBoard];

/** A show's breaks that are not called off, oldest first. Undefined until they have loaded. */
export function useShowBreaks(showId: string): Break[] | undefined {
  const query = useApiQuery(breakEndpoints.listBreaks, { params: { id: showId } });
  const [published, setPublished] = useState<Break[]>([]);
  const applyEvent = (event: BreakEvent): void =>
    setPublished((current) => mergeBreaks([...current, event.break]));
  useChannel<BreakEvent>(`show:${showId}`, {
    subscribed: () => void query.refetch(),
    break_changed: applyEvent,
    break_synced: applyEvent,
  });
  if (!query.data) return undefined;
  return mergeBreaks([...query.data.items, ...published]).filter(
    (summary) => summary.showId === showId && summary.status !== 'called_off',
  );
}

/** Follows the show's events, and refetches only when they prove that one was missed. */
export function useLiveBoard(breakId: string): UseQueryResult<Board> {
  const { queryClient } = useRuntime();
  const input = { params: { id: breakId } };
  const query = useApiQuery(breakEndpoints.getBoard, input, { staleTime: 0 });
  const { data: board, isFetching, isError, refetch } = query;
  const [publishedVersion, setPublishedVersion] = useState(0);

  function applyEvent(event: BreakEvent): void {
    if (event.break.id !== breakId) return;
    if (event.type === 'break_changed')
      queryClient.setQueryData<Board>(
        getQueryKey(breakEndpoints.getBoard, input),
        (cached) => cached && applyBreakChange(cached, event),
      );
    else setPublishedVersion((version) => Math.max(version, event.break.version));
  }
  useChannel<BreakEvent>(board ? `show:${board.showId}` : null, {
    subscribed: () => void refetch(),
    break_changed: applyEvent,
    break_synced: applyEvent,
  });

  const needsRefetch = board !== undefined && board.version < publishedVersion && !isFetching && !isError;
  useEffect(() => {
    if (needsRefetch) void refetch();
  }, [needsRefetch, refetch]);
  return query;
}

export function useBreakMutation<E extends Endpoint>(endpoint: E, onSuccess?: () => void): ApiMutation<E> {
  return useApiMutation(endpoint, { invalidates: BREAK_QUERIES, onSuccess, onError: showErrorToast });
}
