import type { DrawReceipt } from '@lca/contract/draws';
import { ApiError } from '@lca/contract/errors';
import { giveawayEndpoints, type ViewerGiveaway } from '@lca/contract/giveaways';
import { socialEndpoints } from '@lca/contract/social';
import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactNode } from 'react';
import { useIsOnline } from '../../api/connectivity';
import { invalidateEndpoints, useApiMutation } from '../../api/queries';
import { useRuntime, useUser } from '../../api/runtime';
import { useDrawReceipt } from '../../api/use-draw-receipt';
import { Button } from '../../ui/button';
import { useConfirm } from '../../ui/confirm';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { colors } from '../../ui/theme';
import { showErrorToast } from '../../ui/toast';
import { GIVEAWAY_QUERIES } from './use-giveaways';

interface ActionProps {
  giveaway: ViewerGiveaway;
}

/** Returns a function that offers to follow `hostId`, and calls `onFollowed` once the follow is saved. */
function useFollowOffer(hostId: string): (onFollowed: () => void) => void {
  const confirm = useConfirm();
  const followUser = useApiMutation(socialEndpoints.followUser, {
    invalidates: [socialEndpoints.getRelations],
    onError: showErrorToast,
  });
  return (onFollowed) =>
    confirm({
      title: 'This giveaway is for followers',
      message: 'Following the host is free, and you can unfollow at any time.',
      confirmLabel: 'Follow and enter',
      // A promise outlives a remount, unlike the callbacks of `mutate`. `onError` reports a failure.
      onConfirm: () =>
        void followUser.mutateAsync({ params: { id: hostId } }).then(onFollowed, () => undefined),
    });
}

function EnterButton({ giveaway }: ActionProps): ReactNode {
  const { device, queryClient } = useRuntime();
  const navigation = useNavigation();
  const user = useUser();
  const isOnline = useIsOnline();
  const offerFollow = useFollowOffer(giveaway.hostId);
  const [savedReceipt, saveReceipt] = useDrawReceipt(giveaway.id);
  // Created once, so that a retry after a lost response sends the same entry.
  const [receipt] = useState<DrawReceipt>(() => ({
    seedHash: giveaway.seedHash,
    entry: { id: device.createId(), randomValue: device.createId() },
  }));
  const enterGiveaway = useApiMutation(giveawayEndpoints.enterGiveaway, {
    onSuccess(storedEntry) {
      device.playHaptic('tap');
      // A different id means that the account had already entered on another device.
      if (storedEntry.id === receipt.entry.id) saveReceipt(receipt);
      else void invalidateEndpoints(queryClient, GIVEAWAY_QUERIES);
    },
    onError(error, retry) {
      if (error instanceof ApiError && error.body.code === 'followers_only') offerFollow(retry);
      else showErrorToast(error, retry);
    },
  });

  function submitEntry(): void {
    if (user) enterGiveaway.mutate({ params: { id: giveaway.id }, body: receipt.entry });
    else navigation.navigate('SignIn');
  }

  if (giveaway.hasEntered || savedReceipt) {
    return (
      <Row role="status" gap={4} padding={8}>
        <Check size={16} color={colors.green} />
        <Text variant="captionStrong" color="green">
          {"You're in"}
        </Text>
      </Row>
    );
  }
  return (
    <Button
      isCompact
      variant="light"
      label="Enter"
      disabled={!isOnline}
      isBusy={enterGiveaway.isPending}
      onPress={submitEntry}
    />
  );
}

function DrawButton({ giveaway }: ActionProps): ReactNode {
  const confirm = useConfirm();
  const isOnline = useIsOnline();
  const drawGiveaway = useApiMutation(giveawayEndpoints.drawGiveaway, {
    invalidates: GIVEAWAY_QUERIES,
    onError: showErrorToast,
  });

  function confirmDraw(): void {
    const hasEntries = giveaway.entryCount > 0;
    confirm({
      title: hasEntries ? 'Draw the winner?' : 'Nobody has entered yet',
      message: hasEntries
        ? "Entries close now, and the prize joins the winner's parcel."
        : 'Unless someone enters first, the giveaway closes with no winner.',
      confirmLabel: hasEntries ? 'Draw winner' : 'Close entries',
      onConfirm: () => drawGiveaway.mutate({ params: { id: giveaway.id } }),
    });
  }
  return (
    <Button
      isCompact
      variant="light"
      label="Draw"
      disabled={!isOnline}
      isBusy={drawGiveaway.isPending}
      onPress={confirmDraw}
    />
  );
}

/** Draw for the host and Enter for everyone else, while the giveaway is open. */
export function GiveawayAction({ giveaway }: ActionProps): ReactNode {
  const userId = useUser()?.id;
  if (giveaway.status !== 'open') return null;
  if (giveaway.hostId === userId) return <DrawButton giveaway={giveaway} />;
  return <EnterButton key={[giveaway.id, userId].join()} giveaway={giveaway} />;
}
