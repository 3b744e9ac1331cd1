import type { ApiClient } from '@lca/contract/client';
import type { Page } from '@lca/contract/common';
import type { Endpoint, EndpointInput, EndpointOutput } from '@lca/contract/endpoint';
import {
  hashKey,
  useInfiniteQuery,
  useMutation,
  useQuery,
  type QueryClient,
  type RefetchOptions,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useCallback } from 'react';
import { useRuntime, useUser } from './runtime';

interface QueryOptions {
  enabled?: boolean;
  refetchInterval?: number;
  staleTime?: number;
  /** Shows the previous input's result while the next one loads, as a search box needs. */
  keepPrevious?: boolean;
}

interface MutationOptions<E extends Endpoint> {
  /** Their cached results are refetched before the mutation counts as finished. */
  invalidates?: Endpoint[];
  onSuccess?: (output: EndpointOutput<E>, input: EndpointInput<E>) => void;
  onError?: (error: Error, retry: () => void) => void;
}

export type ApiMutation<E extends Endpoint> = UseMutationResult<EndpointOutput<E>, Error, EndpointInput<E>>;
type PageItem<E extends Endpoint> = EndpointOutput<E> extends Page<infer Item> ? Item : never;

/** A query's key is its endpoint's path and its input. */
export function getQueryKey<E extends Endpoint>(endpoint: E, input: EndpointInput<E>): unknown[] {
  return [endpoint.path, input];
}

export async function invalidateEndpoints(queryClient: QueryClient, endpoints: Endpoint[]): Promise<void> {
  await Promise.all(
    endpoints.map(async ({ path }) => {
      // Invalidation alone would keep a first fetch that started before the change.
      await queryClient.cancelQueries({ queryKey: [path] });
      await queryClient.invalidateQueries({ queryKey: [path] });
    }),
  );
}

/** `ApiClient.call` for a generic endpoint, whose optional-argument type TypeScript cannot resolve. */
function callEndpoint<E extends Endpoint>(
  api: ApiClient,
  endpoint: E,
  input: EndpointInput<E>,
): Promise<EndpointOutput<E>> {
  return (api.call as (endpoint: E, input: unknown) => Promise<EndpointOutput<E>>)(endpoint, input);
}

/** A query that needs a session stays idle while signed out. */
function useIsCallable(endpoint: Endpoint): boolean {
  return useUser() !== null || endpoint.access === 'public';
}

/** Until a query has data, the library's `refetch` joins the request in flight, whose response may predate an event. */
function useRestartingRefetch<Query extends { refetch: (options?: RefetchOptions) => Promise<unknown> }>(
  queryKey: unknown[],
  query: Query,
): Query {
  const { queryClient } = useRuntime();
  const queryHash = hashKey(queryKey);
  const { refetch } = query;
  const restartAndRefetch = useCallback(
    async (options?: RefetchOptions) => {
      if (options?.cancelRefetch !== false) {
        await queryClient.cancelQueries({
          predicate: (cached) => cached.queryHash === queryHash && cached.state.data === undefined,
        });
      }
      return refetch(options);
    },
    [queryClient, queryHash, refetch],
  );
  return { ...query, refetch: restartAndRefetch };
}

export function useApiQuery<E extends Endpoint>(
  endpoint: E,
  input: EndpointInput<E>,
  { enabled = true, keepPrevious, ...options }: QueryOptions = {},
): UseQueryResult<EndpointOutput<E>> {
  const { api } = useRuntime();
  const queryKey = getQueryKey(endpoint, input);
  const query = useQuery({
    ...options,
    queryKey,
    queryFn: () => callEndpoint(api, endpoint, input),
    enabled: useIsCallable(endpoint) && enabled,
    placeholderData: (previous) => (keepPrevious ? previous : undefined),
  });
  return useRestartingRefetch(queryKey, query);
}

function selectItems<Item>({ pages }: { pages: Page<Item>[] }): Item[] {
  return pages.flatMap((page) => page.items);
}

/** For an endpoint that answers `{ items, nextCursor }`. `data` holds the items of all loaded pages. */
export function useApiPages<E extends Endpoint>(
  endpoint: E,
  input: EndpointInput<E> & { query: object },
  { enabled = true, keepPrevious, ...options }: QueryOptions = {},
): UseInfiniteQueryResult<PageItem<E>[]> {
  const { api } = useRuntime();
  const queryKey = [...getQueryKey(endpoint, input), 'pages'];
  const query = useInfiniteQuery({
    ...options,
    queryKey,
    queryFn: ({ pageParam: cursor }) =>
      callEndpoint(api, endpoint, { ...input, query: { ...input.query, cursor } }) as Promise<
        Page<PageItem<E>>
      >,
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: selectItems,
    enabled: useIsCallable(endpoint) && enabled,
    placeholderData: (previous) => (keepPrevious ? previous : undefined),
  });
  return useRestartingRefetch(queryKey, query);
}

export function useApiMutation<E extends Endpoint>(
  endpoint: E,
  { invalidates = [], onSuccess, onError }: MutationOptions<E> = {},
): ApiMutation<E> {
  const { api, queryClient } = useRuntime();
  const mutation: ApiMutation<E> = useMutation({
    mutationFn: (input: EndpointInput<E>) => callEndpoint(api, endpoint, input),
    async onSuccess(output, input) {
      await invalidateEndpoints(queryClient, invalidates);
      onSuccess?.(output, input);
    },
    onError: (error, input) => onError?.(error, () => mutation.mutate(input)),
  });
  return mutation;
}
