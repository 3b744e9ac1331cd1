import { randomUUID } from 'node:crypto';
import { auctionEndpoints } from '@lca/contract/auctions';
import { showEndpoints } from '@lca/contract/shows';
import { bidOnLot, signUp, signUpBuyer, startShow } from '@lca/dev/api-actions';
import { closeLot, openLiveLot } from '@lca/dev/testing/live-lot';
import { setAuctionTimeLeft, startTestEnvironment } from '@lca/dev/testing/test-environment';
import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';
import { lockAuction } from './auction';

const environment = await startTestEnvironment();
const { url, server } = environment;
afterAll(environment.close);
const [ann, bob] = [await signUpBuyer(url), await signUpBuyer(url)];

const listStoredBids = (lot) =>
  server.db.selectFrom('bids').selectAll().where('auctionId', '=', lot.id).execute();
const sendBid = (bidder, lot, body) =>
  bidder.call(auctionEndpoints.bidOnLot, { params: { id: lot.id }, body });

test('an accepted bid reaches the room', async () => {
  const { lot, room } = await openLiveLot(environment);
  await bidOnLot(ann, lot.id, 1800);
  expect(await room.waitForEvent('bid')).toMatchObject({
    lotId: lot.id,
    amountCents: 1800,
    bidderHandle: ann.handle,
    endsAt: lot.endsAt,
  });
});

test('a bid with under 10 s left moves the end to 10 s after the bid', async () => {
  const { lot } = await openLiveLot(environment);
  await setAuctionTimeLeft(environment, lot.id, 8);
  const receipt = await bidOnLot(ann, lot.id, 100);
  expect(Date.parse(receipt.endsAt) - Date.parse(receipt.createdAt)).toBe(10_000);
});

test('200 simultaneous equal bids give one accepted bid', async () => {
  const bidders = [];
  while (bidders.length < 200)
    bidders.push(...(await Promise.all(Array.from({ length: 10 }, () => signUpBuyer(url)))));
  const { lot } = await openLiveLot(environment);
  const results = await Promise.allSettled(bidders.map((bidder) => bidOnLot(bidder, lot.id, 500)));
  expect(results.filter((result) => result.status === 'fulfilled')).toHaveLength(1);
  expect(results.filter((result) => result.reason?.body.minimumCents === 600)).toHaveLength(199);
  expect(await listStoredBids(lot)).toHaveLength(1);
});

test('a bid that waits on the row lock until past the end is refused', async () => {
  const { lot } = await openLiveLot(environment);
  const lockWaiters = sql`select 1 from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
  let response;
  await server.db.transact(async (tx) => {
    await lockAuction(tx, lot.id);
    response = bidOnLot(ann, lot.id, 100).catch((error) => error);
    await expect.poll(async () => (await lockWaiters.execute(server.db)).rows).not.toEqual([]);
    // The end is later than the start of the bid's transaction, and earlier than the release of the lock.
    await tx
      .updateTable('auctions')
      .set({ endsAt: sql`clock_timestamp()` })
      .where('id', '=', lot.id)
      .execute();
    await sql`select pg_sleep(0.01)`.execute(tx);
  });
  expect(await response).toMatchObject({ status: 409, message: 'Auction closed.' });
});

test('a repeated bid gets its first receipt after being outbid and after the close', async () => {
  const { lot } = await openLiveLot(environment);
  const body = { id: randomUUID(), amountCents: 100 };
  const receipt = await sendBid(ann, lot, body);
  await bidOnLot(bob, lot.id, 900);
  expect(await sendBid(ann, lot, body)).toEqual(receipt);
  await closeLot(environment, lot);
  expect(await sendBid(ann, lot, body)).toEqual(receipt);
});

test('simultaneous copies of one bid count once', async () => {
  const { lot } = await openLiveLot(environment);
  const body = { id: randomUUID(), amountCents: 100 };
  await Promise.all(Array.from({ length: 5 }, () => sendBid(ann, lot, body)));
  expect(await listStoredBids(lot)).toHaveLength(1);
});

test("another bidder's id does not reveal that bidder's receipt", async () => {
  const { lot } = await openLiveLot(environment);
  const { id } = await bidOnLot(ann, lot.id, 100, 7700);
  await expect(sendBid(bob, lot, { id, amountCents: 200 })).rejects.toMatchObject({
    body: { code: 'id_in_use' },
  });
});

test('a bidder without a card and an address is refused', async () => {
  const { lot } = await openLiveLot(environment);
  await expect(bidOnLot(await signUp(url), lot.id, 100)).rejects.toMatchObject({
    body: { code: 'checkout_setup_required' },
  });
});

test('a maximum reaches neither the room nor the seller', async () => {
  const { host, show, lot, room } = await openLiveLot(environment);
  await bidOnLot(ann, lot.id, 100, 98_765_432);
  await room.waitForEvent('bid');
  const hostView = await host.call(showEndpoints.getShow, { params: { id: show.id } });
  expect(JSON.stringify([hostView, room.events])).not.toContain('98765432');
});

test('pre-bids are applied when the lot opens', async () => {
  const host = await signUp(url);
  const show = await startShow(host);
  await bidOnLot(ann, show.lots[0].id, 100, 1500);
  await bidOnLot(bob, show.lots[0].id, 100, 700);
  const lot = await host.call(showEndpoints.openNextLot, { params: { id: show.id } });
  expect(lot).toMatchObject({ leaderHandle: ann.handle, currentCents: 800 });
});
