import { isUnusuallyHighBid } from '@lca/contract/increments';
import { formatCents } from '@lca/contract/money';
import { useConfirm } from './confirm';

interface TypedBid {
  typedCents: number;
  minimumCents: number;
  isMaximum: boolean;
}

/** The returned function calls `placeBid`, after a confirmation if the typed amount looks like a typing error. */
export function useConfirmHighBid(): (bid: TypedBid, placeBid: () => void) => void {
  const confirm = useConfirm();
  return ({ typedCents, minimumCents, isMaximum }, placeBid) => {
    if (!isUnusuallyHighBid(typedCents, minimumCents)) {
      placeBid();
      return;
    }
    const consequence = isMaximum
      ? 'We bid only what keeps you ahead.'
      : 'If you win, you pay your whole bid.';
    confirm({
      title: `${isMaximum ? 'Bid up to' : 'Bid'} ${formatCents(typedCents)}?`,
      message: `That is far above the current price, and bids are final. ${consequence}`,
      confirmLabel: 'Yes, bid',
      onConfirm: placeBid,
    });
  };
}
