import type { Board, Hit, Spot } from '@lca/contract/breaks';
import { StackActions, useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { HitList } from '../../features/breaks/hit-list';
import { CallOffButton, CarryButton } from '../../features/breaks/host-actions';
import { SpotGrid } from '../../features/breaks/spot-grid';
import { Button } from '../../ui/button';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { HitSheet } from './hit-sheet';
import { AuctionSpotsSheet, UnsoldSpotSheet } from './spot-sheets';

type OpenSheet =
  | { name: 'hit'; spot: Spot; hit?: Hit }
  | { name: 'unsold-spot'; spot: Spot }
  | { name: 'auction'; spots: Spot[] };

export function HostBoard({ board }: { board: Board }): ReactNode {
  const navigation = useNavigation();
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const closeSheet = (): void => setSheet(null);
  const hasShowEnded = board.showStatus === 'ended';
  const isSelling = board.status === 'selling' && !hasShowEnded;
  const availableSpots = board.spots.filter((spot) => spot.status === 'available');

  function getSpotAction(spot: Spot): (() => void) | undefined {
    if (board.status === 'opened' && spot.status === 'sold') return () => setSheet({ name: 'hit', spot });
    const isUnsold = spot.status === 'available' || spot.status === 'in_auction';
    return isSelling && isUnsold ? () => setSheet({ name: 'unsold-spot', spot }) : undefined;
  }

  function editHit(hit: Hit): void {
    const spot = board.spots.find(({ id }) => id === hit.spotId);
    if (spot) setSheet({ name: 'hit', spot, hit });
  }

  return (
    <>
      <Row wrap gap={8}>
        {board.status === 'opened' && (
          <Text grow variant="label">
            Tap a spot to log a hit.
          </Text>
        )}
        {isSelling && availableSpots.length > 0 && (
          <Button
            isCompact
            variant="secondary"
            label="Auction"
            accessibilityLabel="Auction the unsold spots"
            onPress={() => setSheet({ name: 'auction', spots: availableSpots })}
          />
        )}
        <CarryButton board={board} />
        <CallOffButton board={board} />
        {!hasShowEnded && (
          <Button
            isCompact
            variant="secondary"
            icon={Plus}
            label="New"
            accessibilityLabel="New break"
            onPress={() => navigation.dispatch(StackActions.replace('NewBreak', { showId: board.showId }))}
          />
        )}
      </Row>
      <SpotGrid board={board} getSpotAction={getSpotAction} />
      <HitList board={board} onEdit={editHit} />
      {sheet?.name === 'hit' && <HitSheet spot={sheet.spot} hit={sheet.hit} onClose={closeSheet} />}
      {sheet?.name === 'unsold-spot' && (
        <UnsoldSpotSheet breakId={board.id} spot={sheet.spot} onClose={closeSheet} />
      )}
      {sheet?.name === 'auction' && (
        <AuctionSpotsSheet breakId={board.id} spots={sheet.spots} onClose={closeSheet} />
      )}
    </>
  );
}
