import { moderationEndpoints } from '@lca/contract/moderation';
import { MAX_PRICE_CENTS } from '@lca/contract/money';
import { LEAGUE_TEAMS } from '@lca/contract/league-teams';
import { showEndpoints } from '@lca/contract/shows';
import { socialEndpoints } from '@lca/contract/social';
import { bidOnLot, completeCheckoutSetup, signUp, startShow } from '@lca/dev/api-actions';
import { buySpot, createBreak } from '@lca/dev/break-actions';
import { openGiveaway } from '@lca/dev/giveaway-actions';
import { bidOnListing, buildAuctionTerms, publishListing } from '@lca/dev/listing-actions';
import { addCatalogCard } from '@lca/dev/testing/market-data';
import { sendChatMessage, signUpModerator } from '@lca/dev/testing/moderation';
import { proposeTrade, signUpTrader } from '@lca/dev/testing/trades';
import { winNextLot } from '@lca/dev/testing/won-orders';

const title = '1997 Metal Universe Precious Metal Gems Championship Michael Jordan #23 Emerald!';
/** Leaves room for one more bid. */
const HIGH_BID_CENTS = MAX_PRICE_CENTS - 2500;

async function createShowData(environment, { seller, buyer, card }) {
  const lot = { title, cardId: card.id, grade: 'PSA 10', startCents: HIGH_BID_CENTS, durationSec: 120 };
  const endedShow = await startShow(seller, { title, lots: [lot, lot] });
  await winNextLot(environment, { seller, buyer, show: endedShow });
  await seller.call(showEndpoints.endShow, { params: { id: endedShow.id } });

  const show = await startShow(seller, { title, lots: [lot, lot, lot], firstItemShippingCents: 99_999 });
  const order = await winNextLot(environment, { seller, buyer, show });
  const teams = LEAGUE_TEAMS.NBA;
  const board = await createBreak(seller, show.id, {
    title: title.slice(0, 60),
    teams,
    priceCents: MAX_PRICE_CENTS,
  });
  await buySpot(buyer, board.spots[0].id);
  const giveaway = await openGiveaway(seller, show.id, { prize: title });
  await sendChatMessage(buyer, show.id, 'W'.repeat(60));
  const openLot = await seller.call(showEndpoints.openNextLot, { params: { id: show.id } });
  await bidOnLot(buyer, openLot.id, HIGH_BID_CENTS);
  return { endedShow, show, order, board, giveaway };
}

async function createListingData({ seller, buyer, card }) {
  const details = { title, cardId: card.id, grade: 'PSA 10', exclusive: true };
  const listing = await publishListing(seller, { ...details, price: MAX_PRICE_CENTS });
  const auction = await publishListing(seller, { ...details, ...buildAuctionTerms(HIGH_BID_CENTS) });
  await bidOnListing(buyer, auction.id, HIGH_BID_CENTS);
  await buyer.call(moderationEndpoints.createReport, {
    body: { targetType: 'listing', targetId: listing.id, reason: 'other', details: title },
  });
  return { listing, auction };
}

/** One of everything, with the longest titles and handles and the highest prices. `seller` and `buyer` are VIPs. */
export async function createExtremeData(environment) {
  const card = await addCatalogCard(
    environment,
    { name: 'Giannis Antetokounmpo', set: 'National Treasures Rookie Patch Autographs', variant: 'Emerald' },
    [
      { priceCents: MAX_PRICE_CENTS / 2, grade: 'PSA 10', daysAgo: 45 },
      { priceCents: MAX_PRICE_CENTS, grade: 'PSA 10', daysAgo: 1 },
    ],
  );
  const item = { cardId: card.id, grade: 'PSA 10', quantity: 12, costCents: 100 };
  const seller = await signUpTrader(environment, { customTitle: title }, 'mammoth_wax_wardrobe');
  const buyer = await signUpTrader(environment, item, 'woodward_memorabilia');
  await completeCheckoutSetup(buyer);
  await buyer.call(socialEndpoints.followUser, { params: { id: seller.id } });

  const parties = { seller, buyer, card };
  return {
    ...parties,
    newUser: await signUp(environment.url),
    moderator: await signUpModerator(environment),
    trade: await proposeTrade(seller, buyer),
    ...(await createListingData(parties)),
    ...(await createShowData(environment, parties)),
  };
}
