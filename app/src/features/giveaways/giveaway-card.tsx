import type { Giveaway, ViewerGiveaway } from '@lca/contract/giveaways';
import { useNavigation } from '@react-navigation/native';
import Gift from 'lucide-react-native/icons/gift';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import { useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useRuntime, useUser } from '../../api/runtime';
import { Button, IconButton } from '../../ui/button';
import { formatCount } from '../../ui/format';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { colors, RADIUS, TOUCH_TARGET, useIsShort } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { GiveawayAction } from './giveaway-action';
import { formatGiveawayStatus } from './giveaway-text';
import { useLatestGiveaway } from './use-giveaways';

const REVEAL_DURATION_MS = 15_000;

/** True for `REVEAL_DURATION_MS` after a draw that happened while the component was mounted. */
function useIsRevealing(status: Giveaway['status']): boolean {
  const [isRevealPending, setIsRevealPending] = useState(status === 'open');
  useEffect(() => {
    if (status !== 'drawn') return;
    const timer = setTimeout(() => setIsRevealPending(false), REVEAL_DURATION_MS);
    return () => clearTimeout(timer);
  }, [status]);
  return isRevealPending && status === 'drawn';
}

function WinnerReveal({ giveaway }: { giveaway: Giveaway }): ReactNode {
  const { playHaptic } = useRuntime().device;
  const userId = useUser()?.id;
  const isWinner = giveaway.winnerId === userId;
  const statusText = formatGiveawayStatus(giveaway, userId);
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`Giveaway: ${statusText}`);
    if (isWinner) playHaptic('success');
  }, [statusText, isWinner, playHaptic]);

  return (
    <>
      <PartyPopper size={32} color={colors.gold} style={styles.icon} />
      <Column role="alert" padding={4} style={styles.text}>
        <Text variant="heading" color={isWinner ? 'green' : 'text'}>
          {statusText}
        </Text>
        <Text variant="captionStrong" numberOfLines={2}>
          {giveaway.prize}
        </Text>
        <Text variant="caption" color="muted">
          Drawn from {formatCount(giveaway.entryCount, 'entry', 'entries')}
        </Text>
      </Column>
    </>
  );
}

function GiveawaySummary({ giveaway }: { giveaway: Giveaway }): ReactNode {
  const userId = useUser()?.id;
  return (
    <>
      <Gift size={20} color={colors.text} style={styles.icon} />
      <Column style={styles.text}>
        <Text variant="captionStrong" numberOfLines={1}>
          {giveaway.prize}
        </Text>
        <Text isNumeric variant="caption" color={giveaway.winnerId === userId ? 'green' : 'muted'}>
          {formatGiveawayStatus(giveaway, userId)}
          {giveaway.status === 'open' && ' · Rules'}
        </Text>
      </Column>
    </>
  );
}

function GiveawayCard({
  giveaway,
  needsAddress,
}: {
  giveaway: ViewerGiveaway;
  needsAddress?: boolean;
}): ReactNode {
  const navigation = useNavigation();
  const isWinner = giveaway.winnerId === useUser()?.id;
  const isRevealing = useIsRevealing(giveaway.status);
  const isNarrow = useIsShort() && giveaway.status === 'open';
  const openDetails = (): void => navigation.navigate('Giveaway', { giveawayId: giveaway.id });

  // An old result gives the video its space back.
  if (giveaway.status !== 'open' && !isRevealing && !isWinner) {
    return (
      <Row style={styles.card}>
        <IconButton icon={Gift} label="Giveaway results" onPress={openDetails} />
      </Row>
    );
  }
  return (
    <Row
      role="group"
      aria-label="Giveaway"
      padding={4}
      style={[styles.card, isNarrow && styles.narrow, isRevealing && styles.revealing]}
    >
      <Touchable onPress={openDetails} style={styles.details}>
        {isRevealing ? <WinnerReveal giveaway={giveaway} /> : <GiveawaySummary giveaway={giveaway} />}
      </Touchable>
      <GiveawayAction giveaway={giveaway} />
      {isWinner && needsAddress && (
        <Button isCompact variant="light" label="Add address" onPress={openDetails} />
      )}
    </Row>
  );
}

/** The show's latest giveaway, over the video. `needsAddress`: the viewer has no shipping address. */
export function GiveawayOverlay({
  showId,
  needsAddress,
}: {
  showId: string;
  needsAddress?: boolean;
}): ReactNode {
  const giveaway = useLatestGiveaway(showId);
  return giveaway && <GiveawayCard key={giveaway.id} giveaway={giveaway} needsAddress={needsAddress} />;
}

const styles = StyleSheet.create({
  card: {
    maxWidth: 328,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.page,
  },
  // Leaves space for the break's button.
  narrow: { maxWidth: 224 },
  revealing: { borderColor: colors.gold },
  details: {
    flexShrink: 1,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 8,
  },
  icon: { flexShrink: 0 },
  text: { flexShrink: 1 },
});
