import { listingEndpoints } from '@lca/contract/listings';
import { saveCard, signUp, signUpBuyer } from '@lca/dev/api-actions';
import { bidOnListing, buildAuctionTerms, publishListing } from '@lca/dev/listing-actions';
import { TEST_CARDS } from '@lca/dev/stand-ins/gateway/test-cards';
import { addCatalogCard } from '@lca/dev/testing/market-data';
import { captureScreen, fillFields, getButton, getVisibleText } from './support/actions';
import { expect, test } from './support/fixtures';
import { choosePhotoFiles, createPhotoFile } from './support/listing-photos';

const listOwnListings = async (seller) =>
  (await seller.call(listingEndpoints.listMyListings, { query: {} })).items;

test('a price edited during checkout is shown before it is charged', async ({ environment, openApp }) => {
  const seller = await signUp(environment.url, 'northside_wax');
  const listing = await publishListing(seller, { shippingCents: 499 });
  const page = await openApp(`/listings/${listing.id}`, await signUpBuyer(environment.url));
  await getButton(page, 'Buy Now').click();
  await expect(getButton(page, 'Pay $29.99')).toBeEnabled();
  await seller.call(listingEndpoints.updateListing, {
    params: { id: listing.id },
    body: { ...listing, price: 4000 },
  });

  await getButton(page, 'Pay $29.99').click();
  await expect(getVisibleText(page, 'The total is now $44.99')).toBeVisible();
  await captureScreen(page, 'checkout');
  await getButton(page, 'Pay $44.99').click();
  await getButton(page, 'Yes, pay').click();
  await expect(getVisibleText(page, "It's yours")).toBeVisible();
  await captureScreen(page, 'checkout-done');
  expect(await environment.gateway.listSuccessfulPayments()).toMatchObject([{ amountCents: 4499 }]);
});

test("a decline shows the processor's reason, and another card then pays", async ({
  environment,
  openApp,
}) => {
  const listing = await publishListing(await signUp(environment.url));
  const buyer = await signUpBuyer(environment.url, { cardNumber: TEST_CARDS.declinesWhenCharged });
  const page = await openApp(`/listings/${listing.id}/checkout`, buyer);
  await getButton(page, 'Pay $25.00').click();
  await expect(getVisibleText(page, /insufficient funds/i)).toBeVisible();
  await saveCard(buyer, TEST_CARDS.pays);
  await getButton(page, 'Pay $25.00').click();
  await expect(getVisibleText(page, "It's yours")).toBeVisible();
});

test('a bidder sees being outbid on the listing and in My bids', async ({ environment, openApp }) => {
  const listing = await publishListing(
    await signUp(environment.url, 'northside_wax'),
    buildAuctionTerms(1000),
  );
  const page = await openApp(
    `/listings/${listing.id}`,
    await signUpBuyer(environment.url, { handle: 'jr_fan' }),
  );
  await getButton(page, 'Place Bid').click();
  await fillFields(page, { 'Your maximum bid': '30' });
  await captureScreen(page, 'checkout-bid');
  await getButton(page, 'Bid up to $30').click();
  await expect(getVisibleText(page, /^Winning$/)).toBeVisible();

  await bidOnListing(await signUpBuyer(environment.url, { handle: 'slabby' }), listing.id, 1100, 9000);
  await expect(getVisibleText(page, /^Outbid$/)).toBeVisible();
  await expect(getVisibleText(page, /^slabby$/)).toHaveCount(2);
  await captureScreen(page, 'auction-listing');
  await page.goto('/my-bids');
  await expect(getVisibleText(page, /^Outbid$/)).toBeVisible();
  await captureScreen(page, 'my-bids');
});

test('a listing catches up with a change whose event was lost', async ({ environment, openApp }) => {
  const listing = await publishListing(await signUp(environment.url));
  const page = await openApp(`/listings/${listing.id}`);
  await expect(getButton(page, 'Buy Now')).toBeEnabled();
  await environment.server.db
    .updateTable('listings')
    .set({ status: 'sold', version: listing.version + 1 })
    .execute();
  await expect(getButton(page, 'Sold')).toBeDisabled();
});

test('a listing found by search and filter can be watched', async ({ environment, openApp }) => {
  const seller = await signUp(environment.url);
  await publishListing(seller, { title: 'Pokémon Charizard Base Set', price: 145_000 });
  await publishListing(seller, { title: 'Pokémon Charizard Evolutions', price: 9000 });
  await publishListing(seller);
  const page = await openApp('/marketplace', await signUp(environment.url));
  await page.getByRole('searchbox').fill('pokemon charzard');
  await getButton(page, 'Filters').click();
  await fillFields(page, { 'Highest price': '100' });
  await captureScreen(page, 'filters');
  await getButton(page, 'Show results').click();
  await expect(page.getByRole('button', { name: /Buy Now/ })).toHaveText([/Evolutions/]);

  await getButton(page, /Evolutions/).click();
  await getButton(page, 'Watch').click();
  await expect(getButton(page, 'Watching')).toBeVisible();
  await getButton(page, 'Back').click();
  await getButton(page, 'Watch list and bids').click();
  await expect(getVisibleText(page, '$90 · Buy Now')).toBeVisible();
});

test('a refused file blocks publishing and leaves the form as typed', async ({ environment, openApp }) => {
  const page = await openApp('/list-item', await signUp(environment.url));
  await fillFields(page, { Title: 'Boxed Game Boy', Price: '80' });
  await getButton(page, 'Publish listing').click();
  await expect(getVisibleText(page, 'Add at least one photo.')).toBeVisible();
  await choosePhotoFiles(page, [{ name: 'notes.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('notes') }]);
  await expect(getVisibleText(page, "That file isn't a photo")).toBeVisible();
  await expect(getButton(page, 'Waiting for photos')).toBeDisabled();
  await expect(page.getByLabel('Title')).toHaveValue('Boxed Game Boy');
});

test('a cropped photo that is moved to the front becomes the cover', async ({ environment, openApp }) => {
  const seller = await signUp(environment.url);
  const listing = await publishListing(seller);
  const page = await openApp(`/listings/${listing.id}`, seller);
  await getButton(page, 'Edit').click();
  await choosePhotoFiles(page, [await createPhotoFile(22)]);
  await getButton(page, 'Crop').click();
  await page.getByLabel('Crop handle, top left').hover();
  await page.mouse.down();
  await page.getByLabel('Crop handle, top right').hover({ force: true });
  await page.mouse.up();
  await captureScreen(page, 'crop');
  await getButton(page, 'Use this crop').click();
  await getButton(page, 'Move photo earlier').click();
  await getButton(page, 'Save changes').click();
  await expect(getButton(page, 'Show photo 2')).toBeVisible();

  const [{ photos }] = await listOwnListings(seller);
  const coverSize = await page.evaluate(async (url) => {
    const { width, height } = await createImageBitmap(await (await fetch(url)).blob());
    return { width, height };
  }, photos[0]);
  expect(coverSize).toEqual({ width: 90, height: 1440 });
});

test('a linked card fills the title and suggests the price of its grade', async ({
  environment,
  openApp,
}) => {
  await addCatalogCard(environment, { name: 'Ken Griffey Jr.', set: 'Upper Deck', year: 1989, number: '1' }, [
    { priceCents: 18_200, grade: 'PSA 9', daysAgo: 2 },
    { priceCents: 200_000, grade: 'PSA 10', daysAgo: 2 },
  ]);
  const seller = await signUp(environment.url);
  const page = await openApp('/list-item', seller);
  await choosePhotoFiles(page, [await createPhotoFile(205)]);
  await getButton(page, /Find the card/).click();
  await page.getByRole('searchbox').fill('griffey');
  await getButton(page, /Ken Griffey Jr/).click();
  await fillFields(page, { 'Grade (optional)': 'psa9' });
  await getButton(page, 'Use $182').click();
  await captureScreen(page, 'create-linked');
  await getButton(page, 'Publish listing').click();
  await expect(getVisibleText(page, /guide.*\$182/i)).toBeVisible();
  await expect(getButton(page, 'Edit')).toBeVisible();
  expect(await listOwnListings(seller)).toMatchObject([
    { title: '1989 Upper Deck Ken Griffey Jr. #1', grade: 'PSA 9', price: 18_200 },
  ]);
});

test("the next form starts with the last listing's choices", async ({ environment, openApp }) => {
  const seller = await signUp(environment.url);
  const listing = await publishListing(seller, { category: 'figures', shippingCents: 650 });
  const page = await openApp(`/listings/${listing.id}`, seller);
  await getButton(page, 'List another like this').click();
  await choosePhotoFiles(page, [await createPhotoFile(22)]);
  await getButton(page, 'Publish listing').click();
  await expect(getButton(page, 'Edit')).toBeVisible();

  await page.goto('/list-item');
  await expect(getButton(page, 'Category: Figures')).toBeVisible();
  await expect(page.getByLabel('Shipping')).toHaveValue('$6.50');
  await expect(page.getByLabel('Title')).toHaveValue('');
});

test('a seller ends a listing and relists it', async ({ environment, openApp }) => {
  const seller = await signUp(environment.url);
  await publishListing(seller);
  const page = await openApp('/my-listings', seller);
  await getButton(page, 'End').click();
  await getButton(page, 'End listing').click();
  await expect(getVisibleText(page, 'No listings here')).toBeVisible();
  await page.getByRole('radio', { name: 'Unsold' }).click();
  await getButton(page, 'Relist').click();
  await page.getByRole('radio', { name: 'Active' }).click();
  await expect(getVisibleText(page, '$25 · Buy Now')).toBeVisible();
  await captureScreen(page, 'my-listings');
});

test('a double tap on a bid closes checkout with one bid', async ({ environment, openApp }) => {
  const listing = await publishListing(await signUp(environment.url), buildAuctionTerms(1000));
  const page = await openApp(`/listings/${listing.id}`, await signUpBuyer(environment.url));
  await getButton(page, 'Place Bid').click();
  await getButton(page, 'Bid up to $10').evaluate((button) => {
    button.click();
    button.click();
  });
  await expect(page).toHaveURL(`/listings/${listing.id}`);
  await expect(getVisibleText(page, /^1 bid/)).toBeVisible();
});

test('a maximum far above the price needs a confirmation', async ({ environment, openApp }) => {
  const listing = await publishListing(await signUp(environment.url), buildAuctionTerms(1000));
  const page = await openApp(`/listings/${listing.id}/checkout`, await signUpBuyer(environment.url));
  await fillFields(page, { 'Your maximum bid': '1500' });
  await getButton(page, 'Bid up to $1,500').click();
  await getButton(page, 'Yes, bid').click();
  await expect(getVisibleText(page, "You're winning")).toBeVisible();
});

test('the arrow keys move a crop handle', async ({ environment, openApp }) => {
  const page = await openApp('/list-item', await signUp(environment.url));
  await choosePhotoFiles(page, [await createPhotoFile(22)]);
  await getButton(page, 'Crop').click();
  const handle = page.getByLabel('Crop handle, top left');
  const initialBox = await handle.boundingBox();
  await handle.press('ArrowRight');
  await expect.poll(async () => (await handle.boundingBox()).x).toBeGreaterThan(initialBox.x);
});

test('a refused form focuses the field with the error', async ({ environment, openApp }) => {
  const page = await openApp('/list-item', await signUp(environment.url));
  await fillFields(page, { Price: '1,25', Title: 'Boxed Game Boy' });
  await getButton(page, 'Publish listing').click();
  await expect(page.getByLabel('Price', { exact: true })).toBeFocused();
  await expect(page.getByLabel('Price', { exact: true })).toHaveCSS('border-color', 'rgb(255, 107, 107)');
});

test('"Show more" adds the next page of listings to a profile', async ({ environment, openApp }) => {
  const seller = await signUp(environment.url);
  const { photos } = await publishListing(seller, { title: 'Oldest listing' });
  await Promise.all(Array.from({ length: 12 }, () => publishListing(seller, { photos })));
  const page = await openApp(`/users/${seller.handle}`);
  await getButton(page, 'Show more').click();
  await expect(getButton(page, /Oldest listing/)).toBeVisible();
});

test("on a wide screen, a listing's side bar returns to the search", async ({ environment, openApp }) => {
  await publishListing(await signUp(environment.url), { title: 'Boxed Game Boy' });
  const page = await openApp('/marketplace?q=boxed', null, (newPage) =>
    newPage.setViewportSize({ width: 1280, height: 800 }),
  );
  await getVisibleText(page, 'Boxed Game Boy').click();
  await expect(getButton(page, 'Share this listing')).toBeVisible();
  await captureScreen(page, 'listing-side-bar');
  await page.getByRole('tab', { name: 'Marketplace' }).click();
  await expect(page).toHaveURL('/marketplace?q=boxed');
});

test('a reload asks before it discards a form', async ({ environment, openApp }) => {
  const page = await openApp('/list-item', await signUp(environment.url));
  await page.getByLabel('Title', { exact: true }).pressSequentially('Mew');
  const dialogTypes = [];
  page.on('dialog', (dialog) => {
    dialogTypes.push(dialog.type());
    void dialog.accept();
  });
  await page.reload();
  expect(dialogTypes).toEqual(['beforeunload']);
});
