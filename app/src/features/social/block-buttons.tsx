import type { PublicUser } from '@lca/contract/accounts';
import { socialEndpoints } from '@lca/contract/social';
import Ban from 'lucide-react-native/icons/ban';
import type { ReactNode } from 'react';
import { useApiMutation } from '../../api/queries';
import { Button, IconButton } from '../../ui/button';
import { useConfirm } from '../../ui/confirm';
import { showErrorToast } from '../../ui/toast';
import { RELATION_ENDPOINTS } from './use-relations';

const MUTATION_OPTIONS = { invalidates: RELATION_ENDPOINTS, onError: showErrorToast };

interface BlockButtonProps {
  user: Pick<PublicUser, 'id' | 'handle'>;
}

export function BlockButton({ user }: BlockButtonProps): ReactNode {
  const confirm = useConfirm();
  const block = useApiMutation(socialEndpoints.blockUser, MUTATION_OPTIONS);
  function confirmBlock(): void {
    confirm({
      title: `Block ${user.handle}?`,
      message:
        "You'll stop following each other, and you won't see their chat or alerts. They can't bid on or buy your items. We won't tell them.",
      confirmLabel: 'Block',
      isDestructive: true,
      onConfirm: () => block.mutate({ params: { id: user.id } }),
    });
  }
  return <IconButton icon={Ban} color="muted" label={`Block ${user.handle}`} onPress={confirmBlock} />;
}

export function UnblockButton({ user }: BlockButtonProps): ReactNode {
  const unblock = useApiMutation(socialEndpoints.unblockUser, MUTATION_OPTIONS);
  return (
    <Button
      isCompact
      variant="secondary"
      label="Unblock"
      accessibilityLabel={`Unblock ${user.handle}`}
      isBusy={unblock.isPending}
      onPress={() => unblock.mutate({ params: { id: user.id } })}
    />
  );
}
