import { addIncrement, getMinimumBidCents } from '@lca/contract/increments';
import { listingEndpoints, type Listing } from '@lca/contract/listings';
import { formatCents } from '@lca/contract/money';
import { calculatePrice } from '@lca/contract/pricing';
import { useState, type ReactNode } from 'react';
import { useIsOnline } from '../../api/connectivity';
import { invalidateEndpoints } from '../../api/queries';
import { useRuntime } from '../../api/runtime';
import { useBidMutation, type BidMutation } from '../../api/use-bid-mutation';
import { AmountRow } from '../../ui/amount-row';
import { typedPriceSchema } from '../../ui/amount-schemas';
import { BidTerms } from '../../ui/bid-terms';
import { Button } from '../../ui/button';
import { NestedFooter } from '../../ui/content-area';
import { TextField } from '../../ui/text-field';
import { showToast } from '../../ui/toast';
import { useConfirmHighBid } from '../../ui/use-confirm-high-bid';
import { PriceLines } from './checkout-summary';

function useListingBid(onError: (message: string) => void): BidMutation {
  const { device, queryClient } = useRuntime();
  const refetchListing = (): void =>
    void invalidateEndpoints(queryClient, [listingEndpoints.getListing, listingEndpoints.listMyBids]);

  function announceOutbid(): void {
    device.playHaptic('warning');
    showToast({
      title: 'You were outbid',
      detail: "An earlier bidder's maximum is at least as high.",
      color: 'red',
    });
  }

  return useBidMutation(listingEndpoints.bidOnListing, {
    onSuccess({ isLeading }) {
      if (isLeading) showToast({ title: "You're winning", color: 'green' });
      else announceOutbid();
      refetchListing();
    },
    onError({ message }) {
      onError(message);
      refetchListing();
    },
  });
}

interface BidFormProps {
  listing: Listing;
  taxRate: number;
  onPlaced: () => void;
}

/** Bids the minimum, with the typed amount as the secret maximum. */
export function BidForm({ listing, taxRate, onPlaced }: BidFormProps): ReactNode {
  const confirmHighBid = useConfirmHighBid();
  const isOnline = useIsOnline();
  const [error, setError] = useState<string>();
  const { placeBid, isSending } = useListingBid(setError);

  const minimumCents = getMinimumBidCents({ startCents: listing.price, currentCents: listing.currentBid });
  const leadingMaxCents = listing.myBid?.status === 'winning' ? listing.myBid.maxCents : null;
  const lowestMaxCents = leadingMaxCents ? leadingMaxCents + 1 : minimumCents;
  const requirement = leadingMaxCents
    ? `Enter more than ${formatCents(leadingMaxCents)}.`
    : `Enter ${formatCents(minimumCents)} or more.`;
  const [text, setText] = useState(
    formatCents(leadingMaxCents ? addIncrement(leadingMaxCents) : minimumCents),
  );
  const { data: maxCents, error: parseError } = typedPriceSchema.safeParse(text);
  const price = calculatePrice(maxCents ?? minimumCents, listing.shippingCents, taxRate);

  function submitBid(): void {
    if (maxCents === undefined || maxCents < lowestMaxCents) {
      setError(parseError?.issues[0]?.message ?? requirement);
      return;
    }
    setError(undefined);
    confirmHighBid({ typedCents: maxCents, minimumCents: lowestMaxCents, isMaximum: true }, () =>
      placeBid({ auctionId: listing.id, amountCents: Math.min(minimumCents, maxCents), maxCents }, onPlaced),
    );
  }

  return (
    <>
      <TextField
        label="Your maximum bid"
        hint={`${requirement} It stays secret, and we bid only what keeps you ahead.`}
        error={error}
        inputMode="decimal"
        selectTextOnFocus
        value={text}
        onChangeText={setText}
      />
      <BidTerms />
      <PriceLines itemLabel="Maximum bid" price={price} />
      <NestedFooter>
        <AmountRow isTotal label="Total, at most" cents={price.totalCents} />
        <Button
          label={maxCents ? `Bid up to ${formatCents(maxCents)}` : 'Bid'}
          isBusy={isSending}
          disabled={!isOnline}
          onPress={submitBid}
        />
      </NestedFooter>
    </>
  );
}
