import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { accountDeletionEndpoints } from '@lca/contract/account-deletion';
import { alertEndpoints } from '@lca/contract/alerts';
import { appleSignInEndpoints } from '@lca/contract/apple-sign-in';
import { breakEndpoints } from '@lca/contract/breaks';
import { collectionEndpoints } from '@lca/contract/collection';
import { giveawayEndpoints } from '@lca/contract/giveaways';
import { listingEndpoints } from '@lca/contract/listings';
import { moderationEndpoints } from '@lca/contract/moderation';
import { orderEndpoints } from '@lca/contract/orders';
import { showBuyingEndpoints } from '@lca/contract/show-buying';
import { showEndpoints } from '@lca/contract/shows';
import { socialEndpoints } from '@lca/contract/social';
import { bidOnLot, completeCheckoutSetup, startShow, uploadPhoto } from '@lca/dev/api-actions';
import { buySpot, createBreak, logHit } from '@lca/dev/break-actions';
import { drawGiveaway, enterGiveaway, openGiveaway } from '@lca/dev/giveaway-actions';
import { buildAuctionTerms, buyListing, publishListing } from '@lca/dev/listing-actions';
import { renderSlabPhoto } from '@lca/dev/samples/slab-art';
import { importCollectionCsv } from '@lca/dev/testing/collection';
import { closeLot } from '@lca/dev/testing/live-lot';
import { assignShowRole, sendChatMessage } from '@lca/dev/testing/moderation';
import { startTestEnvironment } from '@lca/dev/testing/test-environment';
import { proposeTrade, signUpTrader } from '@lca/dev/testing/trades';
import { shipOrder } from '@lca/dev/testing/won-orders';
import { sql } from 'kysely';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { promoteToModerator } from '../../features/accounts';

const environment = await startTestEnvironment();
afterAll(environment.close);
const { server, apple } = environment;

const ADDRESS = { name: 'Zelda Marchbanks', line1: '77 Larkspur Row (rear)', city: 'Tillamook' };
const SIGNATURE = 'Quillfeather, Zelda Marchbanks, quillfeather@example.com';
const PERSONAL_PATTERN = 'quillfeather|zelda|marchbanks|larkspur|tillamook';

const user = await signUpTrader(environment, { customTitle: SIGNATURE }, 'quillfeather');
const other = await signUpTrader(environment, { customTitle: 'Signed ticket stub' }, 'bystander');

/** The tables of the public schema that have a row whose text matches `pattern`. */
async function listTablesMatching(pattern) {
  const { rows: tables } =
    await sql`select tablename from pg_tables where schemaname = 'public' order by 1`.execute(server.db);
  const names = [];
  for (const { tablename } of tables) {
    const { rows } =
      await sql`select from ${sql.table(tablename)} as row_value where row_value::text ~* ${pattern}`.execute(
        server.db,
      );
    if (rows.length > 0) names.push(tablename);
  }
  return names;
}

async function useAccountFeatures(account, peer, text, photoUrl) {
  await server.db
    .updateTable('users')
    .set({ emailConfirmedAt: new Date() })
    .where('id', '=', account.id)
    .execute();
  await account.call(appleSignInEndpoints.signIn, {
    body: await apple.identityProvider.authorize(account.email),
  });
  await account.call(socialEndpoints.setAvatar, { body: { avatarUrl: photoUrl } });
  await account.call(socialEndpoints.followUser, { params: { id: peer.id } });
  await account.call(alertEndpoints.createRule, { body: { keyword: account.handle } });
  await account.call(alertEndpoints.setTopicEnabled, {
    params: { topic: 'outbid' },
    body: { enabled: false },
  });
  await account.call(alertEndpoints.saveDeviceToken, { body: { token: account.handle, platform: 'ios' } });
  await importCollectionCsv(account, `Name,Quantity\n"${text}",1`);
  await proposeTrade(account, peer, { message: text });
}

async function sellListings(seller, buyer, title, photoUrl) {
  const auction = await publishListing(seller, { title, photos: [photoUrl], ...buildAuctionTerms(500) });
  await buyer.call(listingEndpoints.setWatched, { params: { id: auction.id }, body: { isWatched: true } });
  const order = await buyListing(buyer, (await publishListing(seller, { title, photos: [photoUrl] })).id);
  await buyer.call(collectionEndpoints.addPurchase, { body: { orderId: order.id } });
}

async function runBreak(host, viewer, showId, { title, photoUrl }) {
  const teams = [host.handle, 'Cubs'];
  const { id, spots } = await createBreak(host, showId, {
    title: host.handle,
    format: 'random',
    teams,
    priceCents: 100,
  });
  for (const spot of spots) await buySpot(viewer, spot.id);
  await host.call(breakEndpoints.dealTeams, { params: { id } });
  await host.call(breakEndpoints.openBreak, { params: { id } });
  const hit = await logHit(host, spots[0].id, { title, photoUrl });
  await viewer.call(breakEndpoints.addHitToCollection, { params: { id: hit.id } });
}

async function hostShows(host, viewer, title, photoUrl) {
  const lots = [{ title, photoUrl, startCents: 100, durationSec: 60 }];
  const showInput = { title, category: 'tcg', thumbnailUrl: photoUrl, lots };
  await host.call(showEndpoints.createShow, { body: showInput });
  const show = await startShow(host, showInput);
  const params = { id: show.id };
  await host.call(showEndpoints.pinMessage, { params, body: { text: title } });
  await sendChatMessage(host, show.id, title);
  await assignShowRole(host, show.id, viewer, 'moderator');
  await viewer.call(showBuyingEndpoints.setSpendingLimit, { params, body: { limitCents: 5000 } });
  const lot = await host.call(showEndpoints.openNextLot, { params });
  await bidOnLot(viewer, lot.id, 100);
  await closeLot(environment, lot);
  await runBreak(host, viewer, show.id, { title, photoUrl });
  const giveaway = await openGiveaway(host, show.id, { prize: title });
  await enterGiveaway(viewer, giveaway.id);
  await drawGiveaway(host, giveaway.id);
  await host.call(showEndpoints.endShow, { params });
}

async function deliverOrders(seller, buyer) {
  for (const { id } of (await buyer.call(orderEndpoints.listOrders, { query: {} })).items) {
    const params = { id };
    if ((await buyer.call(orderEndpoints.getOrder, { params })).status !== 'paid') continue;
    await shipOrder(seller, params);
    await buyer.call(orderEndpoints.confirmReceipt, { params });
    await buyer.call(orderEndpoints.rateOrder, { params, body: { rating: 5 } });
  }
}

async function useModeration(account, peer, text) {
  await server.db.transact((tx) => promoteToModerator(tx, account.handle));
  await account.call(moderationEndpoints.createReport, {
    body: { targetType: 'user', targetId: peer.id, reason: 'spam', details: text },
  });
  const { id: targetId } = await publishListing(peer);
  await account.call(moderationEndpoints.applyAction, {
    body: { action: 'remove_listing', targetId, reason: text },
  });
}

/** `account` types `text` wherever it can. */
async function useEveryFeature(account, peer, text) {
  const photoUrl = await uploadPhoto(account, await renderSlabPhoto(40));
  await useAccountFeatures(account, peer, text, photoUrl);
  await sellListings(account, peer, text, photoUrl);
  await hostShows(account, peer, text, photoUrl);
  await deliverOrders(account, peer);
  await useModeration(account, peer, text);
}

async function listPhotoNames({ id }) {
  const photos = await server.db.selectFrom('photos').select('url').where('userId', '=', id).execute();
  return photos.map(({ url }) => path.basename(url, '.jpg'));
}

async function listDrawRecords() {
  const giveaways = await server.db.selectFrom('giveaways').select('id').orderBy('id').execute();
  return Promise.all(giveaways.map((params) => other.call(giveawayEndpoints.getDrawRecord, { params })));
}

let before;

beforeAll(async () => {
  await completeCheckoutSetup(user, { address: ADDRESS });
  await completeCheckoutSetup(other);
  await useEveryFeature(other, user, 'Fine example of a rookie slab');
  await useEveryFeature(user, other, `Slab from ${SIGNATURE}`);
  await server.jobs.drain();
  before = {
    tables: await listTablesMatching(PERSONAL_PATTERN),
    photoNames: await listPhotoNames(user),
    drawRecords: await listDrawRecords(),
  };
  await user.call(accountDeletionEndpoints.deleteAccount);
  await server.jobs.drain();
});

test("no table holds the user's email, name, handle or address", async () => {
  expect(before.tables).toEqual(expect.arrayContaining(['alerts', 'parcels', 'search_words', 'users']));
  expect(await listTablesMatching(PERSONAL_PATTERN)).toEqual([]);
});

test("no table refers to the user's photos", async () => {
  expect(await listTablesMatching(before.photoNames.join('|'))).toEqual([]);
});

test("the photo store holds exactly the other account's photos", async () => {
  const expectedFiles = (await listPhotoNames(other)).flatMap((name) => [`${name}.jpg`, `${name}-grid.jpg`]);
  expect(expectedFiles).not.toEqual([]);
  expect((await readdir(server.settings.PHOTO_DIR)).sort()).toEqual(expectedFiles.sort());
});

test("only the market's records keep the user's id", async () => {
  expect(await listTablesMatching(user.id)).toEqual([
    'alerts',
    'auctions',
    'bids',
    'breaks',
    'giveaway_entries',
    'giveaways',
    'jobs',
    'moderation_log_entries',
    'orders',
    'parcels',
    'payment_attempts',
    'sales',
    'shows',
    'users',
  ]);
});

test('the seller keeps the orders, without name or address', async () => {
  const { items } = await other.call(orderEndpoints.listOrders, { query: { side: 'sales' } });
  const order = await other.call(orderEndpoints.getOrder, { params: { id: items[0].id } });
  expect(order).toMatchObject({
    status: 'delivered',
    address: null,
    buyerHandle: expect.stringMatching(/^deleted-/),
  });
});

test('the buyer keeps their own address and the rest of the title', async () => {
  const { items } = await other.call(orderEndpoints.listOrders, { query: { side: 'purchases' } });
  expect(items[0]).toMatchObject({
    title: 'Slab from [deleted], [deleted], [deleted]',
    address: { name: 'Sam Collector' },
  });
});

test('past draws keep their records', async () => {
  expect(await listDrawRecords()).toEqual(before.drawRecords);
});

test("a word that another seller's listing shares is still found", async () => {
  const { items } = await other.call(listingEndpoints.listListings, { query: { q: 'example' } });
  expect(items).toMatchObject([{ sellerId: other.id }]);
});
