import type { BreakEvent, Hit } from '@lca/contract/breaks';
import { useNavigation } from '@react-navigation/native';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import Shuffle from 'lucide-react-native/icons/shuffle';
import { useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useUser } from '../../api/runtime';
import { useChannel } from '../../api/use-channel';
import { Button } from '../../ui/button';
import { Column } from '../../ui/layout';
import { Thumbnail } from '../../ui/photo';
import { Text } from '../../ui/text';
import { colors, RADIUS, TOUCH_TARGET, useIsShort } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { formatBreakStatus, selectCurrentBreak } from './break-text';
import { useShowBreaks } from './use-breaks';

const REVEAL_DURATION_MS = 15_000;

/** A hit, or a deal with the viewer's own teams. */
type Reveal = { breakId: string } & ({ hit: Hit } | { ownTeams: string[] });

function useReveal(showId: string): Reveal | null {
  const handle = useUser()?.handle;
  const [reveal, setReveal] = useState<Reveal | null>(null);
  useChannel<BreakEvent>(`show:${showId}`, {
    break_changed({ break: { id: breakId, status }, spots, hit, removedHitId }) {
      if (hit) setReveal({ breakId, hit });
      if (removedHitId) setReveal(null);
      if (status !== 'dealt' || !spots.some((spot) => spot.status === 'sold')) return;
      // A large deal arrives as several events.
      const teams = spots.flatMap((spot) => (spot.ownerHandle === handle ? (spot.name ?? []) : []));
      setReveal((current) => {
        const earlierTeams = current?.breakId === breakId && 'ownTeams' in current ? current.ownTeams : [];
        return { breakId, ownTeams: [...new Set([...earlierTeams, ...teams])] };
      });
    },
  });
  useEffect(() => {
    const timer = setTimeout(() => setReveal(null), REVEAL_DURATION_MS);
    return () => clearTimeout(timer);
  }, [reveal]);
  return reveal;
}

function describeReveal(
  reveal: Reveal,
  handle: string | undefined,
): { title: string; detail: string; isOwn: boolean } {
  if ('hit' in reveal) {
    const isOwn = reveal.hit.ownerHandle === handle;
    return {
      title: isOwn ? 'You got a hit!' : `Hit for ${reveal.hit.ownerHandle}`,
      detail: reveal.hit.title,
      isOwn,
    };
  }
  const isOwn = reveal.ownTeams.length > 0;
  return {
    title: 'Teams are dealt',
    detail: isOwn ? `You got ${reveal.ownTeams.join(', ')}` : 'See who got what',
    isOwn,
  };
}

function RevealContent({ reveal }: { reveal: Reveal }): ReactNode {
  const { title, detail, isOwn } = describeReveal(reveal, useUser()?.handle);
  useEffect(() => AccessibilityInfo.announceForAccessibility(`${title} ${detail}`), [title, detail]);
  return (
    <>
      {'hit' in reveal ? (
        <Thumbnail url={reveal.hit.photoUrl} name={reveal.hit.title} />
      ) : (
        <Shuffle size={32} color={colors.gold} style={styles.icon} />
      )}
      <Column aria-live="polite" style={styles.text}>
        <Text variant="heading" color={isOwn ? 'green' : 'text'}>
          {title}
        </Text>
        <Text variant="captionStrong" numberOfLines={3}>
          {detail}
        </Text>
      </Column>
    </>
  );
}

/** The show's current break, over the video. A deal or a hit takes its place for a few seconds. */
export function BreakOverlay({ showId }: { showId: string }): ReactNode {
  const navigation = useNavigation();
  const current = selectCurrentBreak(useShowBreaks(showId) ?? []);
  const reveal = useReveal(showId);
  const isShort = useIsShort();
  if (!current) return null;

  const openBreak = (): void => navigation.navigate('Break', { breakId: reveal?.breakId ?? current.id });
  if (isShort && !reveal)
    return (
      <Button
        isCompact
        variant="secondary"
        icon={Grid3x3}
        label="Break"
        accessibilityLabel={`Break · ${formatBreakStatus(current)}`}
        onPress={openBreak}
      />
    );

  return (
    <Touchable onPress={openBreak} style={[styles.card, reveal && styles.revealing]}>
      {reveal ? (
        <RevealContent reveal={reveal} />
      ) : (
        <>
          <Grid3x3 size={20} color={colors.text} style={styles.icon} />
          <Column style={styles.text}>
            <Text variant="captionStrong" numberOfLines={1}>
              {current.title}
            </Text>
            <Text isNumeric variant="caption" color="muted">
              Break · {formatBreakStatus(current)}
            </Text>
          </Column>
        </>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    maxWidth: 328,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.page,
  },
  revealing: { borderColor: colors.gold },
  icon: { flexShrink: 0 },
  text: { flexShrink: 1 },
});
