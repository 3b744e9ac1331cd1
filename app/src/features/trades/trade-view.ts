import type { DescribedItem } from '@lca/contract/collection';
import { AUTOMATIC_COMPLETION_DAYS, hasViewerReceived, type Trade } from '@lca/contract/trades';
import { formatDate } from '../../ui/format';
import type { ColorName } from '../../ui/theme';

export const STATUS_BADGES: Record<Trade['status'], { label: string; color: ColorName }> = {
  pending: { label: 'Pending', color: 'gold' },
  accepted: { label: 'Accepted', color: 'green' },
  completed: { label: 'Completed', color: 'green' },
  declined: { label: 'Declined', color: 'muted' },
  withdrawn: { label: 'Withdrawn', color: 'muted' },
  cancelled: { label: 'Cancelled', color: 'muted' },
};

const WITHDRAWAL_REASONS: Record<NonNullable<Trade['withdrawalReason']>, string> = {
  item_unavailable: 'An item in this offer was removed, changed or promised in another trade.',
  vip_ended: 'An offer needs VIP on both sides, and a membership ended.',
  user_unavailable: "You can't trade with this user right now.",
};

/** The items from the viewer's side. */
export function getTradeSides({
  viewer,
  offeredItems,
  requestedItems,
}: Trade): Record<'incomingItems' | 'outgoingItems', DescribedItem[]> {
  return viewer === 'sender'
    ? { incomingItems: requestedItems, outgoingItems: offeredItems }
    : { incomingItems: offeredItems, outgoingItems: requestedItems };
}

function describeAcceptedTrade(trade: Trade): string {
  const { handle } = trade.partner;
  if (!trade.completesAt) return `Ship your items to ${handle}, and confirm receipt when theirs arrive.`;
  const date = formatDate(trade.completesAt);
  return hasViewerReceived(trade)
    ? `You confirmed receipt. Both collections update when ${handle} does too, or on ${date}.`
    : `${handle} has your items. Confirm receipt when theirs arrive. The trade completes by itself on ${date}.`;
}

/** What happened last, or what to do next. */
export function describeTradeStatus(trade: Trade): string {
  const { handle } = trade.partner;
  const isSender = trade.viewer === 'sender';
  switch (trade.status) {
    case 'pending':
      return isSender ? `Waiting for ${handle} to answer.` : `${handle} is waiting for your answer.`;
    case 'accepted':
      return describeAcceptedTrade(trade);
    case 'completed':
      return trade.hasSenderReceived && trade.hasRecipientReceived
        ? 'Both parcels arrived, and both collections are up to date.'
        : `This trade completed by itself ${AUTOMATIC_COMPLETION_DAYS} days after the first parcel arrived.`;
    case 'declined':
      return `${isSender ? handle : 'You'} declined this offer.`;
    case 'withdrawn':
      if (trade.withdrawalReason) return WITHDRAWAL_REASONS[trade.withdrawalReason];
      return `${isSender ? 'You' : handle} withdrew this offer.`;
    case 'cancelled':
      return "This trade is off, so don't ship anything. Its items are no longer reserved.";
  }
}

/** Shown to each side before it commits. */
export function describeTradeTerms(partnerHandle: string): string {
  return `Once the offer is accepted, you and ${partnerHandle} see each other's name and shipping address, and one copy of each item is reserved. You each ship at your own cost and risk.`;
}
