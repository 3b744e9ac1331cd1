import { formatSpotName, type Board, type Spot } from '@lca/contract/breaks';
import { formatCents } from '@lca/contract/money';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useUser } from '../../api/runtime';
import { Badge } from '../../ui/badge';
import { formatCount } from '../../ui/format';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { colors } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

function describeHolder(spot: Spot, isSelling: boolean): string {
  if (spot.ownerHandle !== null) return spot.ownerHandle;
  if (!isSelling) return 'No buyer';
  if (spot.status === 'reserved') return 'Being bought';
  if (spot.status === 'in_auction') return 'In auction';
  return spot.priceCents === null ? 'By auction' : formatCents(spot.priceCents);
}

interface SpotTileProps {
  spot: Spot;
  isSelling: boolean;
  hitCount: number;
  onPress: (() => void) | undefined;
}

function SpotTile({ spot, isSelling, hitCount, onPress }: SpotTileProps): ReactNode {
  const isOwn = spot.ownerHandle === useUser()?.handle;
  const isForSale = isSelling && spot.status === 'available' && spot.priceCents !== null;
  const name = formatSpotName(spot);
  const holder = isOwn ? 'Yours' : describeHolder(spot, isSelling);
  const otherColor = isForSale ? 'gold' : 'muted';
  return (
    <View style={styles.cell}>
      <Touchable
        aria-label={
          hitCount > 0 ? `${name}, ${holder}, ${formatCount(hitCount, 'hit')}` : `${name}, ${holder}`
        }
        disabled={!onPress}
        onPress={onPress}
        style={[styles.tile, onPress && styles.pressableTile, isOwn && styles.ownTile]}
      >
        <Text variant="captionStrong" numberOfLines={3}>
          {name}
        </Text>
        <Row gap={4}>
          <Text grow isNumeric variant="caption" color={isOwn ? 'green' : otherColor} numberOfLines={1}>
            {holder}
          </Text>
          {hitCount > 0 && <Badge label={String(hitCount)} color="page" background="gold" />}
        </Row>
      </Touchable>
    </View>
  );
}

interface SpotGridProps {
  board: Board;
  /** Returns undefined for a spot that cannot be tapped. */
  getSpotAction: (spot: Spot) => (() => void) | undefined;
}

export function SpotGrid({ board, getSpotAction }: SpotGridProps): ReactNode {
  const hitCountsBySpotId = new Map<string, number>();
  for (const { spotId } of board.hits)
    hitCountsBySpotId.set(spotId, (hitCountsBySpotId.get(spotId) ?? 0) + 1);
  // A host who holds a card looks its team up by name. Undealt spots have none, and keep their order.
  const spots =
    board.format === 'random'
      ? [...board.spots].sort((first, second) =>
          (first.name ?? '').localeCompare(second.name ?? '', 'en', { numeric: true }),
        )
      : board.spots;
  return (
    <Row wrap role="group" aria-label="Spots" align="stretch" style={styles.grid}>
      {spots.map((spot) => (
        <SpotTile
          key={spot.id}
          spot={spot}
          isSelling={board.status === 'selling'}
          hitCount={hitCountsBySpotId.get(spot.id) ?? 0}
          onPress={getSpotAction(spot)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { margin: -2 },
  cell: { width: '33.33%', padding: 2 },
  tile: {
    flexGrow: 1,
    minHeight: 54,
    justifyContent: 'center',
    paddingHorizontal: 6,
    paddingVertical: 4,
    borderRadius: 10,
    borderWidth: 1,
    borderColor: colors.line,
  },
  pressableTile: { backgroundColor: colors.raised },
  ownTile: { borderColor: colors.green },
});
