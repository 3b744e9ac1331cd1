import { getMinimumBidCents, isUnusuallyHighBid } from '@lca/contract/increments';
import { createTypedAmountSchema, formatCents, priceCentsSchema } from '@lca/contract/money';
import type { Lot } from '@lca/contract/shows';
import { useState, type ReactNode } from 'react';
import { BidTerms } from '../../ui/bid-terms';
import { Button } from '../../ui/button';
import { useConfirm } from '../../ui/confirm';
import { Sheet } from '../../ui/sheet';
import { TextField } from '../../ui/text-field';
import type { LotBid } from './use-place-bid';

const typedPriceSchema = createTypedAmountSchema(priceCentsSchema);

interface CustomBidProps {
  lot: Lot;
  onBid: (bid: LotBid) => void;
}

function CustomBidForm({ lot, onBid }: CustomBidProps): ReactNode {
  const confirm = useConfirm();
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();
  const minimumCents = getMinimumBidCents(lot);
  const minimumHint = `The minimum bid is ${formatCents(minimumCents)}.`;

  function submitBid(): void {
    const { data: amountCents, error: parseError } = typedPriceSchema.safeParse(text);
    if (amountCents === undefined || amountCents < minimumCents) {
      setError(parseError?.issues[0]?.message ?? minimumHint);
      return;
    }
    const onConfirm = (): void => onBid({ lotId: lot.id, amountCents });
    if (isUnusuallyHighBid(amountCents, minimumCents)) {
      confirm({
        title: `Bid ${formatCents(amountCents)}?`,
        message: `${minimumHint} If you win, you pay your whole bid.`,
        confirmLabel: 'Yes, bid',
        onConfirm,
      });
    } else {
      onConfirm();
    }
  }

  return (
    <>
      <TextField
        autoFocus
        label="Your bid"
        inputMode="decimal"
        placeholder={formatCents(minimumCents)}
        hint={minimumHint}
        error={error}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitBid}
      />
      <BidTerms />
      <Button label="Place bid" onPress={submitBid} />
    </>
  );
}

export function CustomBidSheet({
  onClose,
  ...formProps
}: CustomBidProps & { onClose: () => void }): ReactNode {
  return (
    <Sheet title={formProps.lot.title} onClose={onClose}>
      <CustomBidForm {...formProps} />
    </Sheet>
  );
}
