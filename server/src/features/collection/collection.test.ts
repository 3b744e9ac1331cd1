import { randomUUID } from 'node:crypto';
import { collectionEndpoints } from '@lca/contract/collection';
import { orderEndpoints } from '@lca/contract/orders';
import { bidOnLot, signUp, signUpBuyer } from '@lca/dev/api-actions';
import { listCollectionItems, saveCollectionItem } from '@lca/dev/testing/collection';
import { openLiveLot } from '@lca/dev/testing/live-lot';
import { addCatalogCard } from '@lca/dev/testing/market-data';
import { setAuctionTimeLeft, startTestEnvironment } from '@lca/dev/testing/test-environment';
import { grantVip } from '@lca/dev/testing/vip';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';

const environment = await startTestEnvironment();
afterAll(environment.close);
const card = await addCatalogCard(environment, {}, [
  { priceCents: 3200, daysAgo: 40 },
  { priceCents: 4000, daysAgo: 1 },
]);

let account;
beforeEach(async () => {
  account = await signUp(environment.url);
});

const getSummary = (range) => account.call(collectionEndpoints.getSummary, { query: { range } });
const deleteItem = (owner, id) => owner.call(collectionEndpoints.deleteItem, { params: { id }, query: {} });

test('an empty collection is worth $0 and has no change', async () => {
  expect(await getSummary()).toMatchObject({
    totalCents: 0,
    totalQuantity: 0,
    changeRatio: null,
    points: [],
  });
});

test('the total is estimate times quantity, without manual items', async () => {
  await saveCollectionItem(account, { cardId: card.id, quantity: 3 });
  await saveCollectionItem(account, { customTitle: 'Ticket stub', quantity: 2, costCents: 999 });
  expect(await getSummary()).toMatchObject({ totalCents: 12_000, totalQuantity: 5 });
});

test('the chart ends at the total', async () => {
  await saveCollectionItem(account, { cardId: card.id, quantity: 3 });
  expect((await getSummary()).points.at(-1).valueCents).toBe(12_000);
});

test('an item with no value 30 days ago is left out of the change', async () => {
  const newCard = await addCatalogCard(environment, {}, [{ priceCents: 90_000 }]);
  await saveCollectionItem(account, { cardId: card.id });
  await saveCollectionItem(account, { cardId: newCard.id });
  expect(await getSummary()).toMatchObject({ totalCents: 94_000, changeCents: 800, changeRatio: 0.25 });
});

test('a grade is stored in standard spelling', async () => {
  expect(await saveCollectionItem(account, { cardId: card.id, grade: 'psa10' })).toMatchObject({
    grade: 'PSA 10',
  });
});

test.each([
  ['no name or card', {}],
  ['an unknown card', { cardId: 'unknown' }],
  ['quantity 0', { customTitle: 'Stub', quantity: 0 }],
  ['quantity 1,000', { customTitle: 'Stub', quantity: 1000 }],
  ['a negative cost', { customTitle: 'Stub', costCents: -1 }],
])('an item with %s is refused', async (_description, body) => {
  await expect(saveCollectionItem(account, body)).rejects.toMatchObject({ status: 400 });
});

test('an edit that is sent again does not undo a later deletion', async () => {
  const ids = { id: randomUUID(), editId: randomUUID() };
  await saveCollectionItem(account, { customTitle: 'Stub' }, ids);
  await deleteItem(account, ids.id);
  await expect(saveCollectionItem(account, { customTitle: 'Stub' }, ids)).rejects.toMatchObject({
    body: { code: 'edit_already_applied' },
  });
  expect(await listCollectionItems(account)).toEqual([]);
});

test('another account can neither replace nor delete an item', async () => {
  const item = await saveCollectionItem(account, { customTitle: 'Stub' });
  const otherAccount = await signUp(environment.url);
  await expect(
    saveCollectionItem(otherAccount, { customTitle: 'Other' }, { id: item.id }),
  ).rejects.toMatchObject({ status: 404 });
  await deleteItem(otherAccount, item.id);
  expect(await listCollectionItems(account)).toEqual([item]);
});

test('a chart past 90 days needs VIP', async () => {
  await expect(getSummary('1y')).rejects.toMatchObject({ status: 403, body: { code: 'vip_required' } });
  await grantVip(environment, account);
  await expect(getSummary('1y')).resolves.toHaveProperty('points');
});

test('gain and loss per item needs VIP', async () => {
  const item = await saveCollectionItem(account, { cardId: card.id, quantity: 2, costCents: 4500 });
  expect(item.gainCents).toBeNull();
  await grantVip(environment, account);
  expect(await listCollectionItems(account)).toMatchObject([{ gainCents: -1000 }]);
});

describe('a purchase', async () => {
  const buyer = await signUpBuyer(environment.url);
  const { lot, room } = await openLiveLot(environment);
  await bidOnLot(buyer, lot.id, 2500);
  await setAuctionTimeLeft(environment, lot.id, 0);
  await room.waitForEvent('lot_closed');
  const [order] = (await buyer.call(orderEndpoints.listOrders, { query: {} })).items;
  await environment.server.db.updateTable('orders').set({ cardId: card.id, grade: 'PSA 9' }).execute();
  const addPurchase = (owner) => owner.call(collectionEndpoints.addPurchase, { body: { orderId: order.id } });

  test('is added once, with its card, grade and cost', async () => {
    await Promise.all([addPurchase(buyer), addPurchase(buyer)]);
    expect(await listCollectionItems(buyer)).toMatchObject([
      { cardId: card.id, grade: 'PSA 9', costCents: order.totalCents, quantity: 1 },
    ]);
  });

  test('cannot be added by another account', async () => {
    await expect(addPurchase(account)).rejects.toMatchObject({ status: 404 });
  });
});
