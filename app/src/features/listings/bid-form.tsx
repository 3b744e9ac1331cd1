import type { BidInput } from '@lca/contract/auctions';
import { isTransientError } from '@lca/contract/errors';
import { addIncrement, getMinimumBidCents } from '@lca/contract/increments';
import { listingEndpoints, type Listing } from '@lca/contract/listings';
import { formatCents } from '@lca/contract/money';
import { calculatePrice } from '@lca/contract/pricing';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useRef, useState, type ReactNode } from 'react';
import { useIsOnline } from '../../api/connectivity';
import { invalidateEndpoints } from '../../api/queries';
import { useRuntime } from '../../api/runtime';
import { AmountRow } from '../../ui/amount-row';
import { typedPriceSchema } from '../../ui/amount-schemas';
import { BidTerms } from '../../ui/bid-terms';
import { Button } from '../../ui/button';
import { NestedFooter } from '../../ui/content-area';
import { TextField } from '../../ui/text-field';
import { showToast } from '../../ui/toast';
import { useConfirmHighBid } from '../../ui/use-confirm-high-bid';
import { PriceLines } from './checkout-summary';

function useListingBid(listingId: string): UseMutationResult<unknown, Error, BidInput> {
  const { api, device, queryClient } = useRuntime();
  return useMutation({
    mutationFn: (body: BidInput) =>
      api.call(listingEndpoints.bidOnListing, { params: { id: listingId }, body }),
    // Retries carry the same id, so the server counts the bid once.
    retry: (failureCount, error) => failureCount < 2 && isTransientError(error),
    onSuccess({ isLeading }) {
      device.playHaptic(isLeading ? 'success' : 'warning');
      showToast(
        isLeading
          ? { title: "You're winning", color: 'green' }
          : {
              title: 'You were outbid',
              detail: "An earlier bidder's maximum is at least as high.",
              color: 'red',
            },
      );
    },
    onSettled: () =>
      void invalidateEndpoints(queryClient, [listingEndpoints.getListing, listingEndpoints.listMyBids]),
  });
}

interface BidFormProps {
  listing: Listing;
  taxRate: number;
  onPlaced: () => void;
}

/** Bids the minimum, with the typed amount as the secret maximum. */
export function BidForm({ listing, taxRate, onPlaced }: BidFormProps): ReactNode {
  const { device } = useRuntime();
  const confirmHighBid = useConfirmHighBid();
  const isOnline = useIsOnline();
  const { mutate, isPending } = useListingBid(listing.id);

  const minimumCents = getMinimumBidCents({ startCents: listing.price, currentCents: listing.currentBid });
  const leadingMaxCents = listing.myBid?.status === 'winning' ? listing.myBid.maxCents : null;
  const lowestMaxCents = leadingMaxCents ? leadingMaxCents + 1 : minimumCents;
  const requirement = leadingMaxCents
    ? `Enter more than ${formatCents(leadingMaxCents)}.`
    : `Enter ${formatCents(minimumCents)} or more.`;
  const [text, setText] = useState(
    formatCents(leadingMaxCents ? addIncrement(leadingMaxCents) : minimumCents),
  );
  const [error, setError] = useState<string>();
  const { data: maxCents, error: parseError } = typedPriceSchema.safeParse(text);
  const price = calculatePrice(maxCents ?? minimumCents, listing.shippingCents, taxRate);

  // The same maximum is resent with the same id until it is refused, so a double tap or a retry bids once.
  const sentBid = useRef<BidInput>(null);

  function sendBid(typedCents: number): void {
    if (sentBid.current?.maxCents !== typedCents)
      sentBid.current = {
        id: device.createId(),
        amountCents: Math.min(minimumCents, typedCents),
        maxCents: typedCents,
      };
    mutate(sentBid.current, {
      onSuccess: onPlaced,
      onError(failure) {
        if (!isTransientError(failure)) sentBid.current = null;
        setError(failure.message);
      },
    });
  }

  function submitBid(): void {
    if (maxCents === undefined || maxCents < lowestMaxCents) {
      setError(parseError?.issues[0]?.message ?? requirement);
      return;
    }
    setError(undefined);
    confirmHighBid({ typedCents: maxCents, minimumCents: lowestMaxCents, isMaximum: true }, () =>
      sendBid(maxCents),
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
          isBusy={isPending}
          disabled={!isOnline}
          onPress={submitBid}
        />
      </NestedFooter>
    </>
  );
}
