import { breakEndpoints } from '@lca/contract/breaks';
import { LEAGUE_TEAMS } from '@lca/contract/league-teams';
import { orderEndpoints } from '@lca/contract/orders';
import { parcelEndpoints } from '@lca/contract/parcels';
import { showEndpoints } from '@lca/contract/shows';
import { statementEndpoints } from '@lca/contract/statement';
import { bidOnLot, saveCard, signUp, signUpBuyer } from '@lca/dev/api-actions';
import { buySpot, createBreak, logHit } from '@lca/dev/break-actions';
import { drawGiveaway, enterGiveaway, openGiveaway } from '@lca/dev/giveaway-actions';
import { TEST_CARDS } from '@lca/dev/stand-ins/gateway/test-cards';
import { closeLot } from '@lca/dev/testing/live-lot';
import { startTestEnvironment } from '@lca/dev/testing/test-environment';
import { afterAll, beforeAll, expect, test } from 'vitest';

// One breaker's night through the public API. Only the ends of lots are moved forward, in the database.

const BUYER_COUNT = 80;
const LOT_COUNT = 250;
const AUCTIONED_SPOT_COUNT = 5;
const LOTS_PER_DECLINE = 25;
const REGIONS = ['OR', 'TX', 'CA', 'NY'];

const environment = await startTestEnvironment();
afterAll(environment.close);
const host = await signUp(environment.url);
const buyers = await Promise.all(
  Array.from({ length: BUYER_COUNT }, (_, index) =>
    signUpBuyer(environment.url, { address: { region: REGIONS[index % REGIONS.length] } }),
  ),
);
const getBuyer = (index) => buyers[index % BUYER_COUNT];
/** Follows from the script, never from the server's orders. */
const expectedLinesByHandle = Object.fromEntries(buyers.map(({ handle }) => [handle, []]));

function scheduleShow() {
  const lots = Array.from({ length: LOT_COUNT }, (_, index) => ({
    title: `Card #${index + 1}`,
    startCents: 100,
    durationSec: 120,
  }));
  return host.call(showEndpoints.createShow, {
    body: {
      title: 'Case night',
      category: 'sports_cards',
      firstItemShippingCents: 475,
      furtherItemShippingCents: 35,
      lots,
    },
  });
}

/** Buyer `index` wins. With `hasDecline`, that is as the runner-up to a bidder whose card is declined. */
async function sellNextLot(show, index, hasDecline) {
  const lot = await host.call(showEndpoints.openNextLot, { params: { id: show.id } });
  const declinedBidder = getBuyer(index + 2);
  await bidOnLot(getBuyer(index + 1), lot.id, 100);
  await bidOnLot(getBuyer(index), lot.id, 233 + index * 7);
  if (hasDecline) {
    await saveCard(declinedBidder, TEST_CARDS.declinesWhenCharged);
    await bidOnLot(declinedBidder, lot.id, 9000);
  }
  await closeLot(environment, lot);
  if (hasDecline) await saveCard(declinedBidder, TEST_CARDS.pays);
}

async function runGiveaway(show, prize) {
  const { id } = await openGiveaway(host, show.id, { prize });
  await Promise.all(buyers.map((buyer) => enterGiveaway(buyer, id)));
  expectedLinesByHandle[(await drawGiveaway(host, id)).winnerHandle].push(prize);
}

/** Buyer n ends up with spot n. The first spot is refunded to an earlier buyer, and sold again. */
async function presellSpots(spots) {
  const { id } = await buySpot(buyers.at(-1), spots[0].id);
  await host.call(orderEndpoints.refundOrder, { params: { id } });
  await Promise.all(spots.map((spot) => buySpot(getBuyer(spot.position), spot.id)));
}

async function callOffUnfilledBreak(show) {
  const { id, spots } = await createBreak(host, show.id, { title: 'Hockey box', teams: LEAGUE_TEAMS.NHL });
  for (const spot of spots.slice(0, 3)) await buySpot(getBuyer(spot.position), spot.id);
  await host.call(breakEndpoints.callOffBreak, { params: { id } });
}

async function dealAndOpenBreak(params) {
  await host.call(breakEndpoints.dealTeams, { params });
  await host.call(breakEndpoints.openBreak, { params });
  const { spots } = await host.call(breakEndpoints.getBoard, { params });
  for (const { id, name, position } of spots) {
    const expectedLines = expectedLinesByHandle[getBuyer(position).handle];
    expectedLines.push(`${name} · Hobby case`);
    for (let hitIndex = 0; hitIndex < position % 3; hitIndex++) {
      const title = `${name} autograph ${hitIndex + 1}`;
      await logHit(host, id, { title });
      expectedLines.push(`Hit: ${title}`);
    }
  }
}

beforeAll(async () => {
  const show = await scheduleShow();
  const board = await createBreak(host, show.id, {
    title: 'Hobby case',
    format: 'random',
    teams: LEAGUE_TEAMS.MLB,
    priceCents: 3499,
  });
  const auctionedSpots = board.spots.slice(-AUCTIONED_SPOT_COUNT);
  await presellSpots(board.spots.slice(0, -AUCTIONED_SPOT_COUNT));

  await host.call(showEndpoints.startShow, { params: { id: show.id } });
  await runGiveaway(show, 'Blaster box');
  for (let index = 0; index < LOT_COUNT; index++) {
    await sellNextLot(show, index, index % LOTS_PER_DECLINE === 0);
    expectedLinesByHandle[getBuyer(index).handle].push(`Card #${index + 1}`);
  }

  await host.call(breakEndpoints.queueSpotLots, {
    params: { id: board.id },
    body: { spotIds: auctionedSpots.map(({ id }) => id), startCents: 100, durationSec: 120 },
  });
  for (const [index, spot] of auctionedSpots.entries()) await sellNextLot(show, spot.position, index === 0);
  await dealAndOpenBreak({ id: board.id });
  await callOffUnfilledBreak(show);
  await runGiveaway(show, 'Signed ball');
  await host.call(showEndpoints.endShow, { params: { id: show.id } });
  await environment.server.jobs.drain();
}, 240_000);

test('each buyer has one parcel', async () => {
  const { items } = await host.call(parcelEndpoints.listParcelsToShip, { query: { limit: 100 } });
  expect(items.map(({ buyerHandle }) => buyerHandle).sort()).toEqual(
    buyers.map(({ handle }) => handle).sort(),
  );
});

test("each slip lists exactly its buyer's wins, spots, hits and prizes", async () => {
  const html = await host.call(parcelEndpoints.getPackingSlips, { query: {} });
  const slips = html.split('<section>').slice(1);
  expect(slips).toHaveLength(BUYER_COUNT);
  for (const slip of slips) {
    const [, handle] = /<h1>(.+)<\/h1>/.exec(slip);
    const lines = [...slip.matchAll(/☐ ([^<]+)/g)].map(([, line]) => line);
    expect(lines.sort()).toEqual(expectedLinesByHandle[handle].sort());
  }
});

test("the statement equals the gateway's charges less its refunds, to the cent", async () => {
  const payments = await environment.gateway.listSuccessfulPayments();
  const charges = payments.filter(({ kind }) => kind === 'charge');
  const refunds = payments.filter(({ kind }) => kind === 'refund');
  const sumCents = (payments) => payments.reduce((sum, { amountCents }) => sum + amountCents, 0);
  const { total } = await host.call(statementEndpoints.getStatement, { query: {} });
  expect(refunds).toHaveLength(4);
  expect(total).toMatchObject({
    refundCents: sumCents(refunds),
    netCents: sumCents(charges) - sumCents(refunds),
  });
});
