import { createApiClient } from '@lca/contract/client';
import { collectionEndpoints } from '@lca/contract/collection';
import { sharingEndpoints } from '@lca/contract/sharing';
import { signUp } from '@lca/dev/api-actions';
import { importCollectionCsv, listCollectionItems, saveCollectionItem } from '@lca/dev/testing/collection';
import { addCatalogCard } from '@lca/dev/testing/market-data';
import { startTestEnvironment } from '@lca/dev/testing/test-environment';
import { signUpTrader } from '@lca/dev/testing/trades';
import { changeVip, expireVip } from '@lca/dev/testing/vip';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { NOW } from '../../platform/database/database';
import { suspendAccount } from '../accounts';

const environment = await startTestEnvironment();
afterAll(environment.close);
const { db } = environment.server;
const visitor = createApiClient({ serverUrl: environment.url });
const card = await addCatalogCard(environment, { name: 'Ronald Acuña Jr.' }, [
  { priceCents: 3200, daysAgo: 40 },
  { priceCents: 4000, daysAgo: 1 },
]);
const NOT_AVAILABLE = { status: 404, message: 'Not available.' };

let owner;
beforeEach(async () => {
  owner = await signUpTrader(environment, { cardId: card.id, quantity: 3, costCents: 1234, notes: 'attic' });
});

const getShared = (slug = owner.slug) =>
  visitor.call(sharingEndpoints.getSharedCollection, { params: { slug } });
const listShared = (query = {}) =>
  visitor.call(sharingEndpoints.listSharedItems, { params: { slug: owner.slug }, query });
const startSharing = (account, body = {}) => account.call(sharingEndpoints.startSharing, { body });
const getProfileSlug = async () =>
  (await visitor.call(sharingEndpoints.getProfileShare, { params: { id: owner.id } })).slug;

test('sharing needs VIP', async () => {
  await expect(startSharing(await signUp(environment.url))).rejects.toMatchObject({
    status: 403,
    body: { code: 'vip_required' },
  });
});

test('sharing again returns the same link', async () => {
  expect((await startSharing(owner)).url).toBe(`${environment.url}/shared/${owner.slug}`);
});

test("a signed-out visitor sees the owner's own totals", async () => {
  const { points, ...totals } = await owner.call(collectionEndpoints.getSummary, { query: {} });
  expect(await getShared()).toMatchObject({ ...totals, totalCents: 12_000, owner: { handle: owner.handle } });
});

test('the response holds no cost, gain or notes', async () => {
  const text = await (await fetch(`${environment.url}/api/shared/${owner.slug}/items`)).text();
  expect(text).toContain(owner.item.id);
  expect(text).not.toMatch(/cost|gain|notes|attic/i);
});

test('pages list every item once', async () => {
  const rows = Array.from({ length: 150 }, (_, index) => `Ticket stub ${index},1`);
  await importCollectionCsv(owner, ['Name,Quantity', ...rows].join('\n'));
  const firstPage = await listShared({ limit: 100 });
  const secondPage = await listShared({ limit: 100, cursor: firstPage.nextCursor });
  expect(secondPage.nextCursor).toBeNull();
  expect(new Set([...firstPage.items, ...secondPage.items].map((item) => item.id)).size).toBe(151);
});

test.each([
  ['ACUNA 1989', 1],
  ['acuña #1', 1],
  ['oneal', 1],
  ['acuna topps', 0],
  ['%', 0],
  ['\\', 0],
])('the search %j finds %i items', async (q, expectedCount) => {
  await saveCollectionItem(owner, { customTitle: 'Shaquille O’Neal jersey' });
  expect((await listShared({ q })).items).toHaveLength(expectedCount);
});

test('a search does not match private notes', async () => {
  expect((await listShared({ q: 'attic' })).items).toEqual([]);
});

describe.each([
  ['sharing is turned off', () => owner.call(sharingEndpoints.stopSharing)],
  ['the store reports that VIP expired', () => expireVip(environment, owner)],
  [
    'VIP lapses before any sweep',
    () => db.updateTable('vipMemberships').set({ expiresAt: NOW }).where('userId', '=', owner.id).execute(),
  ],
  ['the owner is suspended', () => db.transact((tx) => suspendAccount(tx, owner.id))],
])('when %s', (_name, endSharing) => {
  test('the page is not available', async () => {
    await endSharing();
    await expect(getShared()).rejects.toMatchObject(NOT_AVAILABLE);
    await expect(listShared()).rejects.toMatchObject(NOT_AVAILABLE);
  });

  test('the profile has no link', async () => {
    await startSharing(owner, { isOnProfile: true });
    await endSharing();
    expect(await getProfileSlug()).toBeNull();
  });
});

test('a revoked link stays closed after sharing again', async () => {
  await owner.call(sharingEndpoints.stopSharing);
  await startSharing(owner);
  await expect(getShared()).rejects.toMatchObject(NOT_AVAILABLE);
});

test('VIP expiry keeps the items', async () => {
  await expireVip(environment, owner);
  expect(await listCollectionItems(owner)).toHaveLength(1);
});

test('after a renewal, the link opens only once the owner shares again', async () => {
  await expireVip(environment, owner);
  await changeVip(environment, owner, 'DID_RENEW');
  await expect(getShared()).rejects.toMatchObject(NOT_AVAILABLE);
  await startSharing(owner);
  expect((await getShared()).owner.id).toBe(owner.id);
});

test('the profile has the link only when the owner chooses so', async () => {
  expect(await getProfileSlug()).toBeNull();
  await startSharing(owner, { isOnProfile: true });
  expect(await getProfileSlug()).toBe(owner.slug);
});
