import { listingEndpoints } from '@lca/contract/listings';
import { signUp } from '@lca/dev/api-actions';
import { buildAuctionTerms, publishListing } from '@lca/dev/listing-actions';
import { startTestEnvironment } from '@lca/dev/testing/test-environment';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';

const { url, close } = await startTestEnvironment();
afterAll(close);
const seller = await signUp(url);

const charizard = await publishListing(seller, {
  title: '1999 Pokémon Base Set Charizard 4/102',
  category: 'tcg',
  price: 145_000,
  exclusive: true,
});
const publish = (overrides) => publishListing(seller, { photos: charizard.photos, ...overrides });
const acuna = await publish({
  title: '2018 Topps Update Ronald Acuña Jr. Rookie #US250',
  ...buildAuctionTerms(8500, 5),
});
const trout = await publish({
  title: '2011 Topps Update Mike Trout #US175',
  grade: 'PSA 10',
  ...buildAuctionTerms(30_000, 2),
});
const betts = await publish({ title: '2014 Bowman Mookie Betts #40', ...buildAuctionTerms(500, 9) });

const browse = (query) =>
  seller.call(listingEndpoints.listListings, { query: { sellerId: seller.id, ...query } });
const getTitles = (listings) => listings.map((listing) => listing.title);

test.each([
  [{}, [betts, trout, acuna, charizard]],
  [{ sort: 'price' }, [betts, acuna, trout, charizard]],
  [{ sort: 'price_desc' }, [charizard, trout, acuna, betts]],
  [{ sort: 'ending_soon' }, [trout, acuna, betts, charizard]],
  [{ sort: 'ending_soon', format: 'fixed' }, [charizard]],
  [{ sort: 'ending_soon', format: 'auction' }, [trout, acuna, betts]],
  [{ category: 'tcg' }, [charizard]],
  [{ exclusive: true }, [charizard]],
  [{ minPrice: 8500, maxPrice: 30_000 }, [trout, acuna]],
  [{ q: 'topps', sort: 'price' }, [acuna, trout]],
])('the query %j selects and orders the listings', async (query, expected) => {
  expect(getTitles((await browse(query)).items)).toEqual(getTitles(expected));
});

test.each([
  ['pokemon charzard', [charizard]],
  ['CHAIRZARD', [charizard]],
  ['acuna 2018', [acuna]],
  ['#US175', [trout]],
  ['us-175', [trout]],
  ['upd top', [trout, acuna]],
  ['psa10', [trout]],
  ['m t', [trout]],
  ['topps r', [acuna]],
  ['m z', []],
  ['99 charizard 004/102', [charizard]],
  ['4', [charizard]],
  ['mookie', [betts]],
  ['rookie betts', [betts]],
  ['trout charizard', []],
  ['2012 trout', []],
])('the search "%s" finds its listings', async (q, expected) => {
  expect(getTitles((await browse({ q })).items)).toEqual(getTitles(expected));
});

test('any search text gets a page, not an error', async () => {
  const unit = fc.oneof(
    fc.constantFrom(..."&|!():*'\\%_<> a1."),
    fc.string({ unit: 'grapheme', minLength: 1, maxLength: 1 }),
  );
  await fc.assert(
    fc.asyncProperty(fc.string({ unit }), async (q) => {
      expect(await browse({ q })).toHaveProperty('items');
    }),
    { numRuns: 50 },
  );
});

test('blank parameters count as absent', async () => {
  const response = await fetch(`${url}/api/listings?q=&category=&sort=&sellerId=${seller.id}`);
  expect((await response.json()).items).toHaveLength(4);
});

test.each([
  { sort: 'newest' },
  { sort: 'price' },
  { sort: 'ending_soon' },
  { sort: 'price_desc', q: 'griffy' },
])('paging by %j neither repeats nor skips while listings arrive', async (query) => {
  const account = await signUp(url);
  const first = await publishListing(account);
  const publishAnother = () => publishListing(account, { photos: first.photos });
  const existing = [first, ...(await Promise.all(Array.from({ length: 6 }, publishAnother)))];

  const seenIds = [];
  let cursor;
  do {
    const page = await browse({ ...query, sellerId: account.id, limit: 3, cursor });
    seenIds.push(...page.items.map((listing) => listing.id));
    cursor = page.nextCursor;
    await publishAnother();
  } while (cursor);

  expect(seenIds).toEqual(expect.arrayContaining(existing.map((listing) => listing.id)));
  expect(new Set(seenIds).size).toBe(seenIds.length);
});
