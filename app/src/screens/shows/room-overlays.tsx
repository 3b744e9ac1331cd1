import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BreakOverlay } from '../../features/breaks/break-overlay';
import { GiveawayOverlay } from '../../features/giveaways/giveaway-card';
import { useIsShort } from '../../ui/theme';

/** The giveaway and the break, over the video. On a short phone they share one row. */
export function RoomOverlays({
  showId,
  needsAddress,
}: {
  showId: string;
  needsAddress?: boolean;
}): ReactNode {
  return (
    <View style={[styles.overlays, useIsShort() && styles.shortOverlays]}>
      <GiveawayOverlay showId={showId} needsAddress={needsAddress} />
      <BreakOverlay showId={showId} />
    </View>
  );
}

const styles = StyleSheet.create({
  overlays: { maxWidth: '100%', marginTop: 4, gap: 8, alignItems: 'flex-end', pointerEvents: 'box-none' },
  shortOverlays: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end' },
});
