import { accountDeletionEndpoints } from '@lca/contract/account-deletion';
import { accountEndpoints } from '@lca/contract/accounts';
import { CLOSE_CODES } from '@lca/contract/socket';
import { tradeEndpoints } from '@lca/contract/trades';
import { signUp, signUpBuyer, startShow, TAX_FREE_ADDRESS } from '@lca/dev/api-actions';
import { bidOnListing, buildAuctionTerms, buyListing, publishListing } from '@lca/dev/listing-actions';
import { connectSocket } from '@lca/dev/socket-client';
import { startTestEnvironment } from '@lca/dev/testing/test-environment';
import { proposeTrade, signUpTrader } from '@lca/dev/testing/trades';
import { shipOrder } from '@lca/dev/testing/won-orders';
import { afterAll, describe, expect, test, vi } from 'vitest';
import { findAddress, saveAddress, startSession } from '../../features/accounts';
import { NOW } from '../../platform/database/database';

const environment = await startTestEnvironment();
afterAll(environment.close);
const { url, server, gateway } = environment;

const deleteAccount = (account) => account.call(accountDeletionEndpoints.deleteAccount);
const expectBlocker = (account, code) =>
  expect(deleteAccount(account)).rejects.toMatchObject({ status: 409, body: { code } });

async function offerListing(terms) {
  const seller = await signUp(url);
  return { seller, buyer: await signUpBuyer(url), listing: await publishListing(seller, terms) };
}

describe('deletion waits for', () => {
  test('a live show', async () => {
    const host = await signUp(url);
    await startShow(host);
    await expectBlocker(host, 'live_show');
  });

  test('an auction with a bid, on both sides', async () => {
    const { seller, buyer, listing } = await offerListing(buildAuctionTerms(500));
    await bidOnListing(buyer, listing.id, 500);
    await expectBlocker(buyer, 'open_bid');
    await expectBlocker(seller, 'auction_with_bids');
  });

  test('a charge in flight', async () => {
    const { buyer, listing } = await offerListing();
    const { charge } = gateway;
    let refusal;
    vi.spyOn(gateway, 'charge').mockImplementationOnce(async (request) => {
      refusal = await deleteAccount(buyer).catch((error) => error);
      return charge(request);
    });
    await buyListing(buyer, listing.id);
    expect(refusal).toMatchObject({ body: { code: 'pending_payment' } });
  });

  test('an order in transit, on both sides', async () => {
    const { seller, buyer, listing } = await offerListing();
    await shipOrder(seller, await buyListing(buyer, listing.id));
    await expectBlocker(buyer, 'undelivered_purchase');
    await expectBlocker(seller, 'undelivered_sale');
  });

  test('an accepted trade', async () => {
    const sender = await signUpTrader(environment, { customTitle: 'Ticket stub' });
    const recipient = await signUpTrader(environment, { customTitle: 'Pennant' });
    const { id } = await proposeTrade(sender, recipient);
    await recipient.call(tradeEndpoints.accept, { params: { id } });
    await expectBlocker(sender, 'accepted_trade');
  });
});

test.each(['buyer', 'seller'])(
  "of a bid and the %s's simultaneous deletion, exactly one succeeds",
  async (side) => {
    const parties = await offerListing(buildAuctionTerms(500));
    const results = await Promise.allSettled([
      deleteAccount(parties[side]),
      bidOnListing(parties.buyer, parties.listing.id, 500),
    ]);
    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  },
);

test('deletion ends tokens and sockets', async () => {
  const account = await signUp(url);
  const socket = await connectSocket(url, { token: account.token, channel: `user:${account.id}` });
  await deleteAccount(account);
  expect(await socket.closed).toBe(CLOSE_CODES.sessionEnded);
  await expect(account.call(accountEndpoints.getMe)).rejects.toMatchObject({ status: 401 });
});

test('a sign-in that was in flight at the deletion gets no session', async () => {
  const account = await signUp(url);
  await deleteAccount(account);
  const signIn = server.db.transact((tx) => startSession(tx, server.settings.JWT_SECRET, account.id));
  await expect(signIn).rejects.toMatchObject({ status: 403, body: { code: 'deleted' } });
});

test('the handle and email can be used for a new account', async () => {
  const account = await signUp(url);
  await deleteAccount(account);
  expect(await signUp(url, account.handle)).toMatchObject({ handle: account.handle, email: account.email });
});

test('what a request in flight saves after the deletion is erased by a later job', async () => {
  const account = await signUp(url);
  await deleteAccount(account);
  await saveAddress(server.db, account.id, TAX_FREE_ADDRESS);
  await server.db.updateTable('jobs').set({ runAt: NOW }).where('name', '=', 'erase-user-records').execute();
  await server.jobs.drain();
  expect(await findAddress(server.db, account.id)).toBeNull();
});
