import { formatCents } from '@lca/contract/money';
import type { Lot } from '@lca/contract/shows';
import type { ReactNode } from 'react';
import { BidTerms } from '../../ui/bid-terms';
import { Column, Row } from '../../ui/layout';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { BidButton } from './bid-button';
import type { BidButtonState } from './bid-button-state';
import { LotPrice } from './lot-panel';
import { LotCountdown, LotProgressBar } from './lot-timer';

interface FirstBidSheetProps {
  lot: Lot;
  buttonState: BidButtonState;
  onPress: (state: BidButtonState) => void;
  onClose: () => void;
}

/** Shown once per account and device. It covers the lot's panel, so it repeats the live price, clock and button. */
export function FirstBidSheet({ lot, buttonState, onPress, onClose }: FirstBidSheetProps): ReactNode {
  const label =
    buttonState.action === 'bid'
      ? `Agree and bid ${formatCents(buttonState.amountCents)}`
      : buttonState.label;
  const footer = (
    <Row>
      <BidButton state={{ ...buttonState, label }} onPress={onPress} />
    </Row>
  );
  return (
    <Sheet title="Your first bid" footer={footer} onClose={onClose}>
      <BidTerms />
      <Column gap={8}>
        <Row gap={12}>
          <Text grow variant="label" numberOfLines={2}>
            {lot.title}
          </Text>
          <LotCountdown lot={lot} />
          <LotPrice lot={lot} />
        </Row>
        <LotProgressBar lot={lot} />
      </Column>
    </Sheet>
  );
}
