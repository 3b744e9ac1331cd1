import { chatEndpoints, type ChatMessage } from '@lca/contract/chat';
import { canModerate, showRoleEndpoints, type AssignableRole, type ShowRole } from '@lca/contract/show-roles';
import { socialEndpoints } from '@lca/contract/social';
import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Flag from 'lucide-react-native/icons/flag';
import MessageSquareOff from 'lucide-react-native/icons/message-square-off';
import Shield from 'lucide-react-native/icons/shield';
import User from 'lucide-react-native/icons/user';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';
import { useApiMutation, useApiQuery } from '../../api/queries';
import { useUser } from '../../api/runtime';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Sheet } from '../../ui/sheet';
import { QueryPlaceholder, SkeletonRows } from '../../ui/states';
import { Text } from '../../ui/text';
import { showErrorToast, showToast } from '../../ui/toast';
import { ROLE_LABELS } from './role-labels';
import { ROLE_ENDPOINTS, useShowRole } from './use-show-role';

interface MessageSheetProps {
  showId: string;
  message: ChatMessage;
  onClose: () => void;
}

const ASSIGNMENT_NOTICES: Record<AssignableRole, string> = {
  moderator: 'is now a moderator',
  viewer: 'is a regular viewer again',
  muted: 'is muted',
  removed: 'was removed',
};

function ShowModeratorActions({
  showId,
  message,
  onClose,
  role,
}: MessageSheetProps & { role: ShowRole }): ReactNode {
  const { id, handle, userId } = message;
  const senderQuery = useApiQuery(showRoleEndpoints.getRole, { params: { id: showId, userId } });
  const hide = useApiMutation(chatEndpoints.hideMessage, { onSuccess: onClose, onError: showErrorToast });
  const assignment = useApiMutation(showRoleEndpoints.assignRole, {
    invalidates: ROLE_ENDPOINTS,
    onSuccess(_output, { body }) {
      onClose();
      showToast({ title: `${handle} ${ASSIGNMENT_NOTICES[body.role]}` });
    },
    onError: showErrorToast,
  });
  const assignRole = (newRole: AssignableRole): void =>
    assignment.mutate({ params: { id: showId }, body: { handle, role: newRole } });

  const senderRole = senderQuery.data?.role;
  if (!senderRole) return <QueryPlaceholder query={senderQuery} skeleton={<SkeletonRows count={3} />} />;
  if (senderRole === 'host' || !canModerate(role, senderRole)) return null;
  return (
    <>
      <ListRow icon={EyeOff} title="Hide message" onPress={() => hide.mutate({ params: { id } })} />
      {senderRole === 'viewer' ? (
        <ListRow icon={MessageSquareOff} title="Mute in this show" onPress={() => assignRole('muted')} />
      ) : (
        <ListRow
          icon={UserCheck}
          title={ROLE_LABELS[senderRole].undoAction}
          onPress={() => assignRole('viewer')}
        />
      )}
      {senderRole !== 'removed' && (
        <ListRow icon={UserX} title="Remove from this show" onPress={() => assignRole('removed')} />
      )}
      {role === 'host' && senderRole === 'viewer' && (
        <ListRow icon={Shield} title="Make moderator" onPress={() => assignRole('moderator')} />
      )}
    </>
  );
}

export function MessageSheet(props: MessageSheetProps): ReactNode {
  const { showId, message, onClose } = props;
  const { id: targetId, handle, userId } = message;
  const navigation = useNavigation();
  const user = useUser();
  const role = useShowRole(showId);
  const isOwnMessage = userId === user?.id;
  const block = useApiMutation(socialEndpoints.blockUser, {
    invalidates: [socialEndpoints.getRelations],
    onSuccess() {
      onClose();
      showToast({ title: `You blocked ${handle}`, detail: 'You can undo this under Profile, Blocked.' });
    },
    onError: showErrorToast,
  });

  function openProfile(): void {
    onClose();
    navigation.navigate('User', { handle });
  }

  function openReport(): void {
    onClose();
    navigation.navigate('Report', { targetType: 'message', targetId });
  }

  function openStaffAction(): void {
    onClose();
    navigation.navigate('ModeratorAction', { action: 'hide_message', targetId });
  }

  return (
    <Sheet title={handle} onClose={onClose}>
      <Text color="muted">{message.text}</Text>
      <Column>
        {canModerate(role, 'viewer') && <ShowModeratorActions {...props} role={role} />}
        {user?.role === 'moderator' && (
          <ListRow icon={EyeOff} title="Hide as staff" onPress={openStaffAction} />
        )}
        <ListRow icon={User} title="View profile" onPress={openProfile} />
        {!isOwnMessage && <ListRow icon={Flag} title="Report message" onPress={openReport} />}
        {user && !isOwnMessage && (
          <ListRow
            icon={Ban}
            title={`Block ${handle}`}
            onPress={() => block.mutate({ params: { id: userId } })}
          />
        )}
      </Column>
    </Sheet>
  );
}
