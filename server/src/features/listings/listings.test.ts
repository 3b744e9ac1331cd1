import { randomUUID } from 'node:crypto';
import { listingEndpoints } from '@lca/contract/listings';
import { signUp, signUpBuyer, startShow } from '@lca/dev/api-actions';
import { bidOnListing, buildAuctionTerms, buyListing, publishListing } from '@lca/dev/listing-actions';
import { startTestEnvironment } from '@lca/dev/testing/test-environment';
import { afterAll, expect, test } from 'vitest';

const { url, close } = await startTestEnvironment();
afterAll(close);
const seller = await signUp(url);
const buyer = await signUpBuyer(url);
const { photos } = await publishListing(seller);

const publish = (overrides = {}) => publishListing(seller, { photos, ...overrides });
const editListing = (listing, changes = {}, account = seller) =>
  account.call(listingEndpoints.updateListing, {
    params: { id: listing.id },
    body: { ...listing, ...changes },
  });
const endListing = ({ id }) => seller.call(listingEndpoints.endListing, { params: { id } });
const relistListing = ({ id }) => seller.call(listingEndpoints.relistListing, { params: { id } });

test.each([
  ['no photo', { photos: [] }, 'photos'],
  ['nine photos', { photos: Array(9).fill(photos[0]) }, 'photos'],
  ['a title of 81 characters', { title: 'a'.repeat(81) }, 'title'],
  ['no price', { price: null }, 'price'],
  ['an auction without an end', { format: 'auction', startBid: 100 }, 'endsAt'],
  ['an auction of 23 hours', buildAuctionTerms(100, 23 / 24), 'endsAt'],
  ['an auction of 15 days', buildAuctionTerms(100, 15), 'endsAt'],
])('%s is refused by field', async (_description, overrides, field) => {
  await expect(publish(overrides)).rejects.toMatchObject({
    status: 400,
    body: { fields: { [field]: expect.any(String) } },
  });
});

test.each([1, 14])('an auction may run for %i days', async (durationDays) => {
  expect(await publish(buildAuctionTerms(900, durationDays))).toMatchObject({
    price: 900,
    startBid: 900,
    currentBid: null,
  });
});

test('a grade is stored in its standard spelling', async () => {
  expect((await publish({ grade: 'psa10' })).grade).toBe('PSA 10');
});

test('a repeated request publishes once', async () => {
  const input = { id: randomUUID(), ...buildAuctionTerms(100) };
  expect(await publish(input)).toEqual(await publish(input));
});

test("a listing cannot take a lot's id", async () => {
  const { lots } = await startShow(buyer);
  await expect(publish({ id: lots[0].id })).rejects.toMatchObject({ body: { code: 'id_in_use' } });
});

test('an edited starting bid is the new minimum', async () => {
  const listing = await editListing(await publish(buildAuctionTerms(100)), { startBid: 500 });
  await expect(bidOnListing(buyer, listing.id, 100)).rejects.toMatchObject({ body: { minimumCents: 500 } });
});

test('only the seller can edit', async () => {
  await expect(editListing(await publish(), {}, buyer)).rejects.toMatchObject({ status: 403 });
});

test.each([
  ['edited', editListing],
  ['ended', endListing],
])('a listing with a bid cannot be %s', async (_action, changeListing) => {
  const listing = await publish(buildAuctionTerms(100));
  await bidOnListing(buyer, listing.id, 100);
  await expect(changeListing(listing)).rejects.toMatchObject({ body: { code: 'has_bids' } });
});

test.each([
  ['edited', editListing],
  ['relisted', relistListing],
])('a sold listing cannot be %s', async (_action, changeListing) => {
  const listing = await publish();
  await buyListing(buyer, listing.id);
  await expect(changeListing(listing)).rejects.toMatchObject({ status: 409 });
});

test('an ended auction takes no bids', async () => {
  const { id } = await endListing(await publish(buildAuctionTerms(100)));
  await expect(bidOnListing(buyer, id, 100)).rejects.toThrow('Auction closed.');
});

test('a relisted auction has its former starting bid and duration', async () => {
  const copy = await relistListing(await endListing(await publish(buildAuctionTerms(700, 5))));
  expect(copy).toMatchObject({ status: 'active', startBid: 700 });
  expect((Date.parse(copy.endsAt) - Date.parse(copy.createdAt)) / 86_400_000).toBeCloseTo(5);
});

test('an item is relisted only once', async () => {
  const ended = await endListing(await publish());
  const results = await Promise.allSettled([relistListing(ended), relistListing(ended)]);
  expect(results.map((result) => result.status).sort()).toEqual(['fulfilled', 'rejected']);
});

test('the watch list holds what was watched and not taken off', async () => {
  const [kept, dropped] = [await publish(), await publish()];
  const setWatched = ({ id }, isWatched) =>
    buyer.call(listingEndpoints.setWatched, { params: { id }, body: { isWatched } });
  await Promise.all([kept, kept, dropped].map((listing) => setWatched(listing, true)));
  await setWatched(dropped, false);
  expect((await buyer.call(listingEndpoints.listWatchedListings, { query: {} })).items).toMatchObject([
    { id: kept.id },
  ]);
});
