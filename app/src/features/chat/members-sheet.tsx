import { zodResolver } from '@hookform/resolvers/zod';
import { showRoleEndpoints, type ShowMember } from '@lca/contract/show-roles';
import Shield from 'lucide-react-native/icons/shield';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useApiMutation, useApiPages } from '../../api/queries';
import { Button } from '../../ui/button';
import { createSubmitHandler, FormTextField, SubmitButton } from '../../ui/form';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { PagedList } from '../../ui/paged-list';
import { Avatar } from '../../ui/photo';
import { Sheet } from '../../ui/sheet';
import { EmptyState } from '../../ui/states';
import { showErrorToast } from '../../ui/toast';
import { ROLE_LABELS } from './role-labels';
import { ROLE_ENDPOINTS, useShowRole } from './use-show-role';

function AddModeratorForm({ showId }: { showId: string }): ReactNode {
  const assignment = useApiMutation(showRoleEndpoints.assignRole, { invalidates: ROLE_ENDPOINTS });
  const form = useForm({
    resolver: zodResolver(showRoleEndpoints.assignRole.body),
    defaultValues: { handle: '', role: 'moderator' as const },
  });
  const submit = createSubmitHandler(form, async (body) => {
    await assignment.mutateAsync({ params: { id: showId }, body });
    form.reset();
  });
  return (
    <Column gap={12} padding={16}>
      <FormTextField
        control={form.control}
        name="handle"
        label="Handle"
        hint="Moderators can hide messages, and mute or remove viewers."
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={submit}
      />
      <SubmitButton control={form.control} label="Add moderator" onPress={submit} />
    </Column>
  );
}

function MemberRow({ showId, member: { handle, role } }: { showId: string; member: ShowMember }): ReactNode {
  const assignment = useApiMutation(showRoleEndpoints.assignRole, {
    invalidates: ROLE_ENDPOINTS,
    onError: showErrorToast,
  });
  const { name, undoAction } = ROLE_LABELS[role];
  return (
    <ListRow
      leading={<Avatar handle={handle} />}
      title={handle}
      subtitle={name}
      trailing={
        <Button
          isCompact
          variant="secondary"
          label={undoAction}
          accessibilityLabel={`${undoAction}: ${handle}`}
          isBusy={assignment.isPending}
          onPress={() => assignment.mutate({ params: { id: showId }, body: { handle, role: 'viewer' } })}
        />
      }
    />
  );
}

export function MembersSheet({ showId, onClose }: { showId: string; onClose: () => void }): ReactNode {
  const isHost = useShowRole(showId) === 'host';
  const query = useApiPages(showRoleEndpoints.listMembers, { params: { id: showId }, query: {} });
  return (
    <Sheet holdsList title="Moderate this show" onClose={onClose}>
      {isHost && <AddModeratorForm showId={showId} />}
      <PagedList
        query={query}
        estimatedItemSize={60}
        renderItem={(member) => <MemberRow showId={showId} member={member} />}
        empty={
          <EmptyState
            icon={Shield}
            title="Nobody is muted or removed"
            message="Tap a chat message to hide it, or to mute or remove its sender."
          />
        }
      />
    </Sheet>
  );
}
