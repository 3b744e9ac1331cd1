import type { Lot } from '@lca/contract/shows';
import { useState, type ReactNode } from 'react';
import { useIsOnline } from '../../api/connectivity';
import { useUser } from '../../api/runtime';
import { typedPriceSchema } from '../../ui/amount-schemas';
import { BidTerms } from '../../ui/bid-terms';
import { Button } from '../../ui/button';
import { NestedFooter } from '../../ui/content-area';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';
import { useConfirmHighBid } from '../../ui/use-confirm-high-bid';
import { describeCost } from './describe-cost';
import { buildTypedBid, getAmountRule, type BidKind } from './typed-bid';
import { useBuyerState, useOwnBid } from './use-buyer-state';
import { usePlaceBid } from './use-place-bid';

const TEXTS = {
  exact: {
    label: 'Your bid',
    explanation: 'If you win, you pay your whole bid.',
    action: 'Place bid',
  },
  maximum: {
    label: 'Your maximum',
    explanation: 'Your maximum stays secret, and we bid only what keeps you ahead.',
    action: 'Set maximum',
  },
};

interface LotBidFormProps {
  lot: Lot;
  /** On a queued lot, a maximum is a pre-bid. */
  kind: BidKind;
  autoFocus?: boolean;
  onPlaced: () => void;
}

export function LotBidForm({ lot, kind, autoFocus, onPlaced }: LotBidFormProps): ReactNode {
  const confirmHighBid = useConfirmHighBid();
  const isOnline = useIsOnline();
  const buyerState = useBuyerState(lot.showId);
  const ownMaxCents = useOwnBid(lot)?.maxCents ?? lot.currentCents;
  const isLeader = useUser()?.handle === lot.leaderHandle;
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();
  const { placeBid, isSending, hasAcceptedTerms } = usePlaceBid({
    onSuccess: onPlaced,
    onError: ({ message }) => setError(message),
  });

  const texts = TEXTS[kind];
  const rule = getAmountRule(lot, isLeader ? ownMaxCents : null);
  const hint = `${rule.message} ${texts.explanation}`;
  const { data: typedCents, error: parseError } = typedPriceSchema.safeParse(text);

  function submitBid(): void {
    if (isSending) return;
    if (typedCents === undefined || typedCents < rule.lowestCents) {
      setError(parseError?.issues[0]?.message ?? rule.message);
      return;
    }
    setError(undefined);
    confirmHighBid({ typedCents, minimumCents: rule.lowestCents, isMaximum: kind === 'maximum' }, () =>
      placeBid(buildTypedBid(lot, kind, typedCents)),
    );
  }

  return (
    <>
      <TextField
        autoFocus={autoFocus}
        label={texts.label}
        inputMode="decimal"
        placeholder="$0"
        hint={hint}
        error={error}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitBid}
      />
      {hasAcceptedTerms && <BidTerms />}
      <NestedFooter>
        {typedCents !== undefined && (
          <Text variant="label" isNumeric>
            {describeCost(typedCents, buyerState)}
          </Text>
        )}
        {/* A first bid accepts the terms, so the keyboard must not hide them. */}
        {!hasAcceptedTerms && <BidTerms />}
        <Button
          label={lot.status === 'queued' ? 'Place pre-bid' : texts.action}
          isBusy={isSending}
          disabled={!isOnline}
          onPress={submitBid}
        />
      </NestedFooter>
    </>
  );
}
