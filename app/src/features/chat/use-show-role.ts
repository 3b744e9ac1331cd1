import { showRoleEndpoints, type ShowRole } from '@lca/contract/show-roles';
import { useApiQuery } from '../../api/queries';
import { useUser } from '../../api/runtime';

export const ROLE_ENDPOINTS = [showRoleEndpoints.getRole, showRoleEndpoints.listMembers];

/** The current user's role in the show. `ShowAccessGate` keeps it current. */
export function useShowRole(showId: string): ShowRole {
  const params = { id: showId, userId: useUser()?.id ?? '' };
  return useApiQuery(showRoleEndpoints.getRole, { params }, { staleTime: 5000 }).data?.role ?? 'viewer';
}
