import { formatCents } from '@lca/contract/money';
import type { ReactNode } from 'react';
import { Button } from '../../ui/button';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import type { LotBid } from './use-place-bid';

export function BidTerms(): ReactNode {
  return (
    <Text variant="caption" color="muted">
      {
        "Bids are final. If you win, we charge your card for your bid plus shipping and tax. If the winner's payment fails, a runner-up can win at their own highest bid."
      }
    </Text>
  );
}

interface FirstBidSheetProps {
  bid: LotBid;
  onBid: (bid: LotBid) => void;
  onClose: () => void;
}

/** Shown once per account and device. Every later bid is a single tap. */
export function FirstBidSheet({ bid, onBid, onClose }: FirstBidSheetProps): ReactNode {
  return (
    <Sheet title="Your first bid" onClose={onClose}>
      <BidTerms />
      <Button label={`Agree and bid ${formatCents(bid.amountCents)}`} onPress={() => onBid(bid)} />
    </Sheet>
  );
}
