import { orderEndpoints } from '@lca/contract/orders';
import { priceGuideEndpoints } from '@lca/contract/price-guide';
import { signUp, signUpBuyer } from '@lca/dev/api-actions';
import { buyListing, publishListing } from '@lca/dev/listing-actions';
import { connectSocket } from '@lca/dev/socket-client';
import { addCatalogCard } from '@lca/dev/testing/market-data';
import { startTestEnvironment } from '@lca/dev/testing/test-environment';
import { afterAll, expect, test } from 'vitest';
import { recordCardSale } from './record-card-sale';

const environment = await startTestEnvironment();
afterAll(environment.close);
const { db, jobs } = environment.server;
const seller = await signUp(environment.url);
const buyer = await signUpBuyer(environment.url);

async function sellCard(card) {
  const listing = await publishListing(seller, {
    cardId: card.id,
    grade: 'psa9',
    price: 2500,
    shippingCents: 400,
  });
  return buyListing(buyer, listing.id);
}

async function getProfile(card) {
  await jobs.drain();
  return buyer.call(priceGuideEndpoints.getCard, { params: { id: card.id }, query: {} });
}

test("a paid order adds its item price to the card's grade", async () => {
  const card = await addCatalogCard(environment, {});
  await sellCard(card);
  expect(await getProfile(card)).toMatchObject({
    estimate: { valueCents: 2500 },
    recentSales: [{ grade: 'PSA 9', source: 'internal' }],
  });
});

test("a sale is announced on the card's channel", async () => {
  const card = await addCatalogCard(environment, {});
  const socket = await connectSocket(environment.url, { channel: `card:${card.id}` });
  await sellCard(card);
  expect(await socket.waitForEvent('card_sales_changed')).toMatchObject({ cardId: card.id });
});

test('a refund removes the sale', async () => {
  const card = await addCatalogCard(environment, {});
  const order = await sellCard(card);
  await jobs.drain();
  await seller.call(orderEndpoints.refundOrder, { params: { id: order.id } });
  expect(await getProfile(card)).toMatchObject({ estimate: null, recentSales: [] });
});

test.each(['spot', 'prize'])('an order for a %s adds no sale', async (sourceType) => {
  const card = await addCatalogCard(environment, {});
  const order = await buyListing(buyer, (await publishListing(seller)).id);
  await db.transact((tx) => recordCardSale(tx, { ...order, cardId: card.id, sourceType }));
  expect((await getProfile(card)).recentSales).toEqual([]);
});
