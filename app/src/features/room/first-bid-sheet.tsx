import { formatCents } from '@lca/contract/money';
import type { BuyerState } from '@lca/contract/show-buying';
import type { ReactNode } from 'react';
import { BidTerms } from '../../ui/bid-terms';
import { Button } from '../../ui/button';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { describeCost } from './describe-cost';
import type { LotBid } from './use-place-bid';

interface FirstBidSheetProps {
  bid: LotBid;
  buyerState: BuyerState | undefined;
  onBid: (bid: LotBid) => void;
  onClose: () => void;
}

/** Shown once per account and device. Every later bid is a single tap. */
export function FirstBidSheet({ bid, buyerState, onBid, onClose }: FirstBidSheetProps): ReactNode {
  return (
    <Sheet title="Your first bid" onClose={onClose}>
      <Text variant="label" isNumeric>
        {describeCost(bid.amountCents, buyerState)}
      </Text>
      <BidTerms />
      <Button label={`Agree and bid ${formatCents(bid.amountCents)}`} onPress={() => onBid(bid)} />
    </Sheet>
  );
}
