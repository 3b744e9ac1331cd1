import type { ShowRoleEvent } from '@lca/contract/show-roles';
import type { ControlEvent } from '@lca/contract/socket';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';
import { invalidateEndpoints } from '../../api/queries';
import { useRuntime } from '../../api/runtime';
import { useChannel, useUserChannel } from '../../api/use-channel';
import { Screen } from '../../ui/screen';
import { EmptyState } from '../../ui/states';
import { showToast } from '../../ui/toast';
import { useOpenTab } from '../../ui/use-open-tab';
import { ROLE_ENDPOINTS, useShowRole } from './use-show-role';

/** Renders the room in `children`, unless the user has been removed from the show. */
export function ShowAccessGate({ showId, children }: { showId: string; children: ReactNode }): ReactNode {
  const { queryClient } = useRuntime();
  const openTab = useOpenTab();
  const isRemoved = useShowRole(showId) === 'removed';
  const refetchRole = (): void => void invalidateEndpoints(queryClient, ROLE_ENDPOINTS);

  useChannel<ControlEvent>(isRemoved ? null : `show:${showId}`, { refused: refetchRole });
  useUserChannel<ShowRoleEvent>({
    subscribed: refetchRole,
    show_role_changed(event) {
      refetchRole();
      if (event.showId === showId && event.role === 'moderator')
        showToast({
          title: "You're a moderator in this show",
          detail: 'Tap a message to hide it or mute its sender.',
        });
    },
  });

  if (!isRemoved) return children;
  return (
    <Screen title="">
      <EmptyState
        icon={UserX}
        title="You've been removed from this show"
        message="Your wins still ship, and a bid on the open lot still counts."
        action={{ label: 'Find another show', onPress: () => openTab('Home') }}
      />
    </Screen>
  );
}
