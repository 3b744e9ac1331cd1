import { signUp } from '@lca/dev/api-actions';
import { captureScreen, fillFields, getButton, getVisibleText } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { choosePhotoFiles, createPhotoFile } from '../support/listing-photos';

test('a $25 listing with 2 photos appears in the Marketplace under its category', async ({
  environment,
  openApp,
}) => {
  const page = await openApp('/sell', await signUp(environment.url, 'holo_hut'));
  await captureScreen(page, 'sell');
  await getButton(page, 'List an item').click();
  await choosePhotoFiles(page, [await createPhotoFile(22), await createPhotoFile(200)]);
  await fillFields(page, { Title: '1999 Jungle Snorlax #11 Holo', Price: '25' });
  await getButton(page, 'Category: Sports').click();
  await page.getByRole('radio', { name: 'TCG' }).click();
  await captureScreen(page, 'create-listing');
  await getButton(page, 'Publish listing').click();
  await expect(page.getByRole('button', { name: /^Show photo/ })).toHaveCount(2);
  await captureScreen(page, 'own-listing');

  await page.goto('/marketplace');
  await page.getByRole('radio', { name: 'Sports' }).click();
  await expect(getVisibleText(page, 'No listings match')).toBeVisible();
  await page.getByRole('radio', { name: 'TCG' }).click();
  await expect(getButton(page, /Snorlax/)).toContainText('$25');
});
