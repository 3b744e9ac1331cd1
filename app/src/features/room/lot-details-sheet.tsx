import { formatCents } from '@lca/contract/money';
import type { Lot } from '@lca/contract/shows';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useUser } from '../../api/runtime';
import { Badge } from '../../ui/badge';
import { Button } from '../../ui/button';
import { Column, Row } from '../../ui/layout';
import { Photo } from '../../ui/photo';
import { PhotoViewerButton } from '../../ui/photo-viewer';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { LotBidForm } from './lot-bid-form';
import { LotBidHistory } from './lot-bid-history';
import { useShowWithLots } from './lot-list';
import { describeLotStatus, describePreBid } from './lot-status';
import { useLiveLot } from './room-store';
import { useOwnBid } from './use-buyer-state';

interface LotDetailsProps {
  lot: Lot;
  guideValue: ReactNode;
  needsCheckoutSetup: boolean;
  /** The screen closes its sheets first: a route would open beneath them. */
  onNavigate: (routeName: 'SignIn' | 'CheckoutSetup') => void;
  onClose: () => void;
}

function LotOverview({ lot, guideValue }: Pick<LotDetailsProps, 'lot' | 'guideValue'>): ReactNode {
  const preBid = describePreBid(lot, useOwnBid(lot));
  return (
    <Row gap={16}>
      <PhotoViewerButton urls={lot.photoUrl ? [lot.photoUrl] : []} name={lot.title}>
        <Photo url={lot.photoUrl} name={lot.title} style={styles.photo} />
      </PhotoViewerButton>
      <Column grow gap={4}>
        <Text variant="label">{lot.title}</Text>
        {lot.currentCents !== null && (
          <Text variant="title" isNumeric>
            {formatCents(lot.currentCents)}
          </Text>
        )}
        <Text variant="caption" color="muted">
          {describeLotStatus(lot)}
        </Text>
        {guideValue}
        {preBid ? (
          <Text variant="captionStrong" color="gold">
            {preBid}
          </Text>
        ) : null}
        <Row>{lot.suddenDeath && <Badge label="Sudden death" color="red" />}</Row>
      </Column>
    </Row>
  );
}

function LotAction({
  lot,
  needsCheckoutSetup,
  onNavigate,
  onClose,
}: Omit<LotDetailsProps, 'guideValue'>): ReactNode {
  const user = useUser();
  if (lot.status !== 'queued' && lot.status !== 'open') return <LotBidHistory lot={lot} />;
  if (!user) return <Button label="Sign in to bid" onPress={() => onNavigate('SignIn')} />;
  if (needsCheckoutSetup)
    return <Button label="Add payment to bid" onPress={() => onNavigate('CheckoutSetup')} />;
  return <LotBidForm lot={lot} kind="maximum" onPlaced={onClose} />;
}

/** A lot as a viewer sees it: a pre-bid or maximum until it closes, and its bid history afterwards. */
export function LotDetailsSheet({
  lot: selectedLot,
  guideValue,
  ...actionProps
}: LotDetailsProps): ReactNode {
  // The host may edit a queued lot while this sheet is open.
  const fetchedLot = useShowWithLots().data?.lots.find(({ id }) => id === selectedLot.id);
  const lot = useLiveLot(fetchedLot ?? selectedLot);
  return (
    <Sheet title={`Lot ${lot.order}`} onClose={actionProps.onClose}>
      <LotOverview lot={lot} guideValue={guideValue} />
      <LotAction lot={lot} {...actionProps} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ photo: { width: 120, height: 164 } });
