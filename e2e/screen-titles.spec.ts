import { signUp, startShow } from '@lca/dev/api-actions';
import { publishListing } from '@lca/dev/listing-actions';
import { getButton } from './support/actions';
import { expect, test } from './support/fixtures';

test("a listing's tab has the listing's title", async ({ environment, openApp }) => {
  await publishListing(await signUp(environment.url), { title: 'Boxed Game Boy' });
  const page = await openApp('/marketplace');
  await getButton(page, /Boxed Game Boy/).click();
  await expect(page).toHaveTitle('Boxed Game Boy · Live Card Auction');
});

test("a show's tab has the show's title", async ({ environment, openApp }) => {
  await startShow(await signUp(environment.url), { title: 'Vintage night' });
  const page = await openApp('/');
  await getButton(page, /Vintage night/).click();
  await expect(page).toHaveTitle('Vintage night · Live Card Auction');
});
