import { accountDeletionEndpoints, type DeletionBlocker } from '@lca/contract/account-deletion';
import { vipEndpoints } from '@lca/contract/vip';
import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useIsOnline } from '../../api/connectivity';
import { useApiQuery } from '../../api/queries';
import { useUser } from '../../api/runtime';
import { useDeleteAccount } from '../../features/accounts/use-delete-account';
import { SubscriptionPanel } from '../../features/vip/subscription-panel';
import { Button } from '../../ui/button';
import { useConfirm } from '../../ui/confirm';
import { Column, Panel, Row } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { EmptyState, QueryView, SignInPrompt, Skeleton } from '../../ui/states';
import { Heading, Text } from '../../ui/text';
import { colors } from '../../ui/theme';

const EXPLANATIONS = {
  'What goes':
    'Your handle, email, address, saved card, photos, listings, shows, collection, shared links, chat messages, follows and alerts.',
  'What stays':
    'Past orders and bids, without your name or address, because the other side needs its records.',
  'VIP is billed by Apple':
    "Deleting your account doesn't cancel a subscription. Cancel it in the App Store, or Apple keeps charging you.",
};

function BlockerPanel({ blockers }: { blockers: DeletionBlocker[] }): ReactNode {
  return (
    <Panel>
      <Heading>{"You can't delete your account yet"}</Heading>
      {blockers.map(({ code, message }) => (
        <Row key={code} gap={8}>
          <CircleAlert size={20} color={colors.red} />
          <Text grow>{message}</Text>
        </Row>
      ))}
    </Panel>
  );
}

function DeletionForm({ isDeleting, onDelete }: { isDeleting: boolean; onDelete: () => void }): ReactNode {
  const confirm = useConfirm();
  const isOnline = useIsOnline();
  const blockerQuery = useApiQuery(accountDeletionEndpoints.listBlockers, {});
  const subscription = useApiQuery(vipEndpoints.getVipStatus, {}).data?.subscription;

  function confirmDeletion(): void {
    confirm({
      title: 'Delete your account?',
      message: "This can't be undone. Export your collection first if you want to keep it.",
      confirmLabel: 'Delete',
      isDestructive: true,
      onConfirm: onDelete,
    });
  }

  return (
    <>
      {Object.entries(EXPLANATIONS).map(([title, text]) => (
        <Column key={title} gap={4}>
          <Text variant="label">{title}</Text>
          <Text color="muted">{text}</Text>
        </Column>
      ))}
      {subscription && <SubscriptionPanel subscription={subscription} />}
      <QueryView query={blockerQuery} skeleton={<Skeleton height={52} />}>
        {({ blockers }) =>
          blockers.length > 0 ? (
            <BlockerPanel blockers={blockers} />
          ) : (
            <Button
              variant="danger"
              label="Delete my account"
              isBusy={isDeleting}
              disabled={!isOnline}
              onPress={confirmDeletion}
            />
          )
        }
      </QueryView>
    </>
  );
}

function DeletionSteps(): ReactNode {
  const navigation = useNavigation();
  const user = useUser();
  const deletion = useDeleteAccount();
  if (deletion.isSuccess) {
    const goHome = (): void => navigation.reset({ routes: [{ name: 'Tabs' }] });
    return (
      <EmptyState
        icon={CircleCheck}
        title="Your account has been deleted"
        action={{ label: 'Go to Home', onPress: goHome }}
      />
    );
  }
  // The socket may report the end of the session before the request is answered.
  if (!user)
    return deletion.isPending ? (
      <Skeleton height={52} />
    ) : (
      <SignInPrompt title="Sign in to delete your account." />
    );
  return <DeletionForm isDeleting={deletion.isPending} onDelete={() => deletion.mutate(user.id)} />;
}

export function DeleteAccountScreen(): ReactNode {
  return (
    <Screen title="Delete account">
      <DeletionSteps />
    </Screen>
  );
}
