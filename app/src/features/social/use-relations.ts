import { showEndpoints } from '@lca/contract/shows';
import { socialEndpoints, type SocialEvent } from '@lca/contract/social';
import { useMemo } from 'react';
import { invalidateEndpoints, useApiQuery } from '../../api/queries';
import { useRuntime } from '../../api/runtime';
import { useUserChannel } from '../../api/use-channel';

/** Every list row mounts this query, so it must not refetch on each mount. `useRelationsSync` keeps it current. */
const RELATIONS_OPTIONS = { staleTime: 60_000 };

/** The endpoints whose results depend on follows or blocks. */
export const RELATION_ENDPOINTS = [
  socialEndpoints.getRelations,
  socialEndpoints.getProfile,
  socialEndpoints.listBlockedUsers,
  showEndpoints.listShows,
];

/** The users whom the signed-in user follows. Empty while signed out. */
export function useFollowingIds(): ReadonlySet<string> {
  const followingIds = useApiQuery(socialEndpoints.getRelations, {}, RELATIONS_OPTIONS).data?.followingIds;
  return useMemo(() => new Set(followingIds), [followingIds]);
}

/** The users whom the signed-in user has blocked. Empty while signed out. */
export function useBlockedUserIds(): ReadonlySet<string> {
  const blockedIds = useApiQuery(socialEndpoints.getRelations, {}, RELATIONS_OPTIONS).data?.blockedIds;
  return useMemo(() => new Set(blockedIds), [blockedIds]);
}

/** Applies changes made on another device, or by another user's block. */
export function useRelationsSync(): void {
  const { queryClient } = useRuntime();
  const refetchRelations = (): void => void invalidateEndpoints(queryClient, [socialEndpoints.getRelations]);
  useUserChannel<SocialEvent>({ subscribed: refetchRelations, relations_changed: refetchRelations });
}
