import { listingEndpoints } from '@lca/contract/listings';
import { signUp } from '@lca/dev/api-actions';
import { publishListing } from '@lca/dev/listing-actions';
import { addCatalogCard } from '@lca/dev/testing/market-data';
import { startTestEnvironment } from '@lca/dev/testing/test-environment';
import { afterAll, expect, test } from 'vitest';

const environment = await startTestEnvironment();
afterAll(environment.close);

test("a listing is found by its linked card's game, which its title omits", async () => {
  await addCatalogCard(
    environment,
    { id: 'base-set-4', name: 'Charizard', set: 'Base Set', sport: 'Pokémon' },
    [],
  );
  const seller = await signUp(environment.url);
  const { id } = await publishListing(seller, { title: '1999 Base Set Charizard #4', cardId: 'base-set-4' });
  const { items } = await seller.call(listingEndpoints.listListings, { query: { q: 'pokemon charzard' } });
  expect(items).toMatchObject([{ id }]);
});
