import type { Endpoint } from '@lca/contract/endpoint';
import { isTransientError } from '@lca/contract/errors';
import type { PurchaseInput } from '@lca/contract/listings';
import { formatExactCents } from '@lca/contract/money';
import type { PriceBreakdown } from '@lca/contract/pricing';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useIsOnline } from '../../api/connectivity';
import { invalidateEndpoints } from '../../api/queries';
import { useRuntime } from '../../api/runtime';
import { shouldRetry } from '../../api/should-retry';
import { AmountRow } from '../../ui/amount-row';
import { Button } from '../../ui/button';
import { useConfirm } from '../../ui/confirm';
import { NestedFooter } from '../../ui/content-area';
import { ErrorText } from '../../ui/text';
import { PriceLines } from './checkout-summary';

interface BuyNowFormProps {
  quote: PriceBreakdown;
  /** The total may be about to change, so it cannot be confirmed yet. */
  isQuoteLoading: boolean;
  sendPurchase: (input: PurchaseInput) => Promise<unknown>;
  /** Refetched after each attempt: the item and its quote. */
  invalidates: Endpoint[];
}

export function BuyNowForm({ quote, isQuoteLoading, sendPurchase, invalidates }: BuyNowFormProps): ReactNode {
  const { device, queryClient } = useRuntime();
  const confirm = useConfirm();
  const isOnline = useIsOnline();
  const [initialTotalCents] = useState(quote.totalCents);
  // One id until the server has refused it, so that a double tap or a retry charges once.
  const [purchaseId, setPurchaseId] = useState(device.createId);

  const { mutate, isPending, error } = useMutation({
    mutationFn: (totalCents: number) => sendPurchase({ id: purchaseId, totalCents }),
    retry: shouldRetry,
    onSuccess: () => device.playHaptic('success'),
    onError(failure) {
      device.playHaptic('warning');
      if (!isTransientError(failure)) setPurchaseId(device.createId());
    },
    onSettled: () => invalidateEndpoints(queryClient, invalidates),
  });

  /** A changed total needs its own confirmation: the second tap of a double tap must not accept it. */
  function submitPurchase(): void {
    const onConfirm = (): void => mutate(quote.totalCents);
    const title = `Pay ${formatExactCents(quote.totalCents)}?`;
    const message = `The total was ${formatExactCents(initialTotalCents)} before.`;
    if (quote.totalCents === initialTotalCents) onConfirm();
    else confirm({ title, message, confirmLabel: 'Yes, pay', onConfirm });
  }

  return (
    <>
      <PriceLines itemLabel="Price" price={quote} />
      <NestedFooter>
        <AmountRow isTotal label="Total" cents={quote.totalCents} />
        <ErrorText message={error?.message} />
        <Button
          label={isPending ? 'Confirming payment' : `Pay ${formatExactCents(quote.totalCents)}`}
          isBusy={isPending}
          disabled={!isOnline || isQuoteLoading}
          onPress={submitPurchase}
        />
      </NestedFooter>
    </>
  );
}
