import { sql } from 'kysely';
import { createBidRefusal, type LoadBidderCheck } from '../features/auctions';

const SETUP_REQUIRED = createBidRefusal(
  'checkout_setup_required',
  'Add a card and a shipping address to bid.',
);
const CARD_DECLINED = createBidRefusal(
  'checkout_setup_required',
  'Your card was declined. Save a card again to bid.',
);

/** A bidder needs an address, and a card that has not been declined since it was saved. */
export const loadCheckoutSetupCheck: LoadBidderCheck = async (tx, _auction, bidderIds) => {
  const cards = await tx
    .selectFrom('paymentMethods')
    .innerJoin('addresses', 'addresses.userId', 'paymentMethods.userId')
    .select(['paymentMethods.userId', 'declineReason'])
    .where('paymentMethods.userId', '=', sql<string>`any(${bidderIds})`)
    .execute();
  const cardsByUserId = new Map(cards.map((card) => [card.userId, card]));

  return (bidderId) => {
    const card = cardsByUserId.get(bidderId);
    if (!card) return SETUP_REQUIRED;
    return card.declineReason === null ? null : CARD_DECLINED;
  };
};

/** The first refusal wins. */
export function combineBidderChecks(loaders: LoadBidderCheck[]): LoadBidderCheck {
  return async (tx, auction, bidderIds) => {
    const checks = await Promise.all(loaders.map((loadCheck) => loadCheck(tx, auction, bidderIds)));
    return (bidderId, maxCents) => checks.map((check) => check(bidderId, maxCents)).find(Boolean) ?? null;
  };
}
