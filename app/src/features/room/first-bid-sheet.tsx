import { formatCents } from '@lca/contract/money';
import type { ReactNode } from 'react';
import { BidTerms } from '../../ui/bid-terms';
import { Button } from '../../ui/button';
import { Sheet } from '../../ui/sheet';
import type { LotBid } from './use-place-bid';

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
