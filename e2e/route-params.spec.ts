import { randomUUID } from 'node:crypto';
import { signUp } from '@lca/dev/api-actions';
import { publishListing } from '@lca/dev/listing-actions';
import { fillFields, getButton, getVisibleText } from './support/actions';
import { expect, test } from './support/fixtures';

test("the Marketplace's search, filters and sort survive a reload", async ({ environment, openApp }) => {
  const seller = await signUp(environment.url);
  const { photos } = await publishListing(seller);
  for (const price of [9000, 4000, 145_000])
    await publishListing(seller, { title: 'Charizard', price, photos });
  const page = await openApp('/marketplace');
  await page.getByRole('searchbox').fill('charizard');
  await getButton(page, 'Filters').click();
  await fillFields(page, { 'Highest price': '100' });
  await getButton(page, 'Show results').click();
  await getButton(page, /^Sort by/).click();
  await page.getByRole('radio', { name: 'Highest price' }).click();
  await expect(page).toHaveURL(({ searchParams }) => searchParams.size === 3);

  await page.reload();
  await expect(page.getByRole('button', { name: /Buy Now/ })).toHaveText([/\$90/, /\$40/]);
});

test('a tab keeps its filters while another is in front', async ({ openApp }) => {
  const page = await openApp('/marketplace?category=tcg');
  await page.getByRole('tab', { name: 'Home' }).click();
  await page.getByRole('tab', { name: 'Marketplace' }).click();
  await expect(page).toHaveURL('/marketplace?category=tcg');
});

test('"Show all listings" empties the search field', async ({ openApp }) => {
  const page = await openApp('/marketplace?q=charizard&maxPrice=100');
  await getButton(page, 'Show all listings').click();
  await expect(page).toHaveURL('/marketplace');
  await expect(page.getByRole('searchbox')).toHaveValue('');
});

test('invalid filters in a link are ignored', async ({ openApp }) => {
  const page = await openApp('/marketplace?category=cars&sort=1&minPrice=abc&q=a&q=b');
  await expect(getVisibleText(page, 'Nothing is for sale yet')).toBeVisible();
});

test("the price guide's search survives a reload", async ({ openApp }) => {
  const page = await openApp('/price-guide');
  await page.getByRole('searchbox').fill('Allen & Ginter #1');
  await expect(page).toHaveURL(/q=/);
  await page.reload();
  await expect(page.getByRole('searchbox')).toHaveValue('Allen & Ginter #1');
});

test('a link to a listing that does not exist offers the way back', async ({ openApp }) => {
  const page = await openApp(`/listings/${randomUUID()}`);
  await getButton(page, 'Go back').click();
  await expect(page).toHaveURL('/');
});
