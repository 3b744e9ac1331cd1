import { accountEndpoints } from '@lca/contract/accounts';
import { listingEndpoints } from '@lca/contract/listings';
import { moderationEndpoints } from '@lca/contract/moderation';
import { showEndpoints } from '@lca/contract/shows';
import { CLOSE_CODES } from '@lca/contract/socket';
import { bidOnLot, signUp, signUpBuyer } from '@lca/dev/api-actions';
import { bidOnListing, buildAuctionTerms, publishListing } from '@lca/dev/listing-actions';
import { connectSocket } from '@lca/dev/socket-client';
import { closeLot, openLiveLot } from '@lca/dev/testing/live-lot';
import { signUpModerator } from '@lca/dev/testing/moderation';
import { setAuctionTimeLeft, startTestEnvironment } from '@lca/dev/testing/test-environment';
import { afterAll, expect, test, vi } from 'vitest';
import { hasChargeableBid } from '../../features/auctions';
import { NOW } from '../../platform/database/database';
import { suspendUser } from './suspension';

const environment = await startTestEnvironment();
afterAll(environment.close);
const { url, server, gateway } = environment;
const moderator = await signUpModerator(environment);

const applyAction = (action, { id }) =>
  moderator.call(moderationEndpoints.applyAction, {
    body: { action, targetId: id, reason: 'Shill bidding' },
  });
const suspend = (account) => applyAction('suspend_user', account);
const signIn = ({ call, email, password }) => call(accountEndpoints.signIn, { body: { email, password } });
const getListing = ({ id }) => moderator.call(listingEndpoints.getListing, { params: { id } });
const signUpBidders = () => Promise.all([signUpBuyer(url), signUpBuyer(url)]);

test('suspension ends tokens and sockets', async () => {
  const account = await signUp(url);
  const socket = await connectSocket(url, { token: account.token, channel: `user:${account.id}` });
  await suspend(account);
  expect(await socket.closed).toBe(CLOSE_CODES.sessionEnded);
  await expect(account.call(accountEndpoints.getMe)).rejects.toMatchObject({ status: 401 });
});

test('a suspended account cannot sign in until it is restored', async () => {
  const account = await signUp(url);
  await suspend(account);
  await expect(signIn(account)).rejects.toMatchObject({ body: { code: 'suspended' } });
  await applyAction('restore_user', account);
  await expect(signIn(account)).resolves.toHaveProperty('token');
});

test("a suspended seller's listing is hidden and takes no bids until the account is restored", async () => {
  const [seller, bidder] = await signUpBidders();
  const listing = await publishListing(seller, buildAuctionTerms(500));
  await suspend(seller);
  await expect(getListing(listing)).rejects.toMatchObject({ status: 404 });
  await expect(bidOnListing(bidder, listing.id, 500)).rejects.toThrow();
  await applyAction('restore_user', seller);
  expect(await bidOnListing(bidder, listing.id, 500)).toMatchObject({ isLeading: true });
});

test("a suspended host's show ends at once, and its open lot charges nobody", async () => {
  const { host, show, lot } = await openLiveLot(environment);
  const bidder = await signUpBuyer(url);
  await bidOnLot(bidder, lot.id, 100);
  await suspend(host);
  expect(await bidder.call(showEndpoints.getShow, { params: { id: show.id } })).toMatchObject({
    status: 'ended',
  });
  expect(await hasChargeableBid(server.db, bidder.id)).toBe(false);
});

test("a suspended bidder no longer runs up another's maximum", async () => {
  const listing = await publishListing(await signUp(url), buildAuctionTerms(500));
  const [honestBidder, shill] = await signUpBidders();
  await bidOnListing(honestBidder, listing.id, 500, 5000);
  await bidOnListing(shill, listing.id, 4000);
  await suspend(shill);
  expect(await getListing(listing)).toMatchObject({ price: 500, bidCount: 1 });
  const { items: bids } = await moderator.call(listingEndpoints.listBids, { params: { id: listing.id } });
  expect(bids.filter(({ isVoid }) => !isVoid)).toMatchObject([
    { bidderHandle: honestBidder.handle, amountCents: 500 },
  ]);
});

test("a suspended leader's lot goes to the next bidder", async () => {
  const { lot } = await openLiveLot(environment);
  const [runnerUp, leader] = await signUpBidders();
  await bidOnLot(runnerUp, lot.id, 100);
  await bidOnLot(leader, lot.id, 900);
  await suspend(leader);
  expect(await closeLot(environment, lot)).toMatchObject({
    winnerHandle: runnerUp.handle,
    auction: { currentCents: 100 },
  });
});

test("a suspended bidder's pre-bid no longer counts", async () => {
  const { show } = await openLiveLot(environment);
  const bidder = await signUpBuyer(url);
  await bidOnLot(bidder, show.lots[1].id, 100, 900);
  await suspend(bidder);
  const { lots } = await moderator.call(showEndpoints.getShow, { params: { id: show.id } });
  expect(lots[1]).toMatchObject({ status: 'queued', bidCount: 0 });
});

test('a winner suspended during the charge is refunded, and the runner-up wins', async () => {
  const { lot, room } = await openLiveLot(environment);
  const [runnerUp, winner] = await signUpBidders();
  await bidOnLot(runnerUp, lot.id, 100);
  await bidOnLot(winner, lot.id, 777);
  const { charge } = gateway;
  vi.spyOn(gateway, 'charge').mockImplementationOnce(async (request) => {
    await suspend(winner);
    return charge(request);
  });
  await setAuctionTimeLeft(environment, lot.id, 0);
  expect(await room.waitForEvent('lot_closed')).toMatchObject({ winnerHandle: runnerUp.handle });
  await expect
    .poll(gateway.listSuccessfulPayments)
    .toContainEqual(expect.objectContaining({ kind: 'refund', amountCents: 777 }));
});

test('no bid that races with the suspension survives it', async () => {
  const bidder = await signUpBuyer(url);
  const lots = Array.from({ length: 30 }, () => ({ title: 'Card', startCents: 100, durationSec: 60 }));
  const { show } = await openLiveLot(environment, { lots });
  const bids = show.lots.map((lot) => bidOnLot(bidder, lot.id, 100, 200));
  await Promise.any(bids);
  await Promise.all([suspend(bidder), Promise.allSettled(bids)]);
  expect(await hasChargeableBid(server.db, bidder.id)).toBe(false);
});

test('a job voids the bids when the process dies after the suspension commits', async () => {
  const { lot } = await openLiveLot(environment);
  const bidder = await signUpBuyer(url);
  await bidOnLot(bidder, lot.id, 100);
  await server.db.transact((tx) => suspendUser(tx, bidder.id));
  await server.db.updateTable('jobs').set({ runAt: NOW }).where('name', '=', 'enforce-suspension').execute();
  await server.jobs.drain();
  expect(await hasChargeableBid(server.db, bidder.id)).toBe(false);
});

test('a moderator cannot suspend their own account', async () => {
  await expect(suspend(moderator)).rejects.toMatchObject({ status: 409 });
});
