import { alertEndpoints } from '@lca/contract/alerts';
import { showEndpoints } from '@lca/contract/shows';
import { socialEndpoints } from '@lca/contract/social';
import { signUp, startShow } from '@lca/dev/api-actions';
import { publishListing } from '@lca/dev/listing-actions';
import { captureScreen, fillFields, getButton, getVisibleText } from './support/actions';
import { expect, test } from './support/fixtures';

let fan, host;
test.beforeEach(async ({ environment }) => {
  [fan, host] = await Promise.all([
    signUp(environment.url, 'mintcorners'),
    signUp(environment.url, 'northside_wax'),
  ]);
  await fan.call(socialEndpoints.followUser, { params: { id: host.id } });
});

test('the unread badge updates live, and clears when the inbox is opened', async ({ openApp }) => {
  const page = await openApp('/', fan);
  await expect(getButton(page, 'Alerts')).toBeVisible();
  await startShow(host);
  await getButton(page, 'Alerts, 1 unread').click();
  await expect(getButton(page, /northside_wax is live/)).toBeVisible();
  await captureScreen(page, 'inbox');
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Alerts')).toBeVisible();
});

test('tapping a listing alert in the inbox opens the listing', async ({ openApp }) => {
  await fan.call(alertEndpoints.createRule, { body: { keyword: 'griffey' } });
  const listing = await publishListing(host, { title: 'Ken Griffey Jr. rookie' });
  const page = await openApp('/alerts', fan);
  await getButton(page, /New listing for your alert/).click();
  await expect(page).toHaveURL(`/listings/${listing.id}`);
});

test("the Following filter hides other breakers' shows", async ({ environment, openApp }) => {
  const otherHost = await signUp(environment.url, 'holo_hut');
  await startShow(host, { title: 'Rookie slabs' });
  await startShow(otherHost, { title: 'Base Set singles' });
  await otherHost.call(showEndpoints.createShow, {
    body: { title: 'Hobby case, random team', category: 'tcg' },
  });
  const page = await openApp('/', fan);
  await expect(getVisibleText(page, 'holo_hut')).toHaveCount(2);
  await captureScreen(page, 'home');
  await page.getByRole('radio', { name: 'Following' }).click();
  await expect(getVisibleText(page, 'holo_hut')).toHaveCount(0);
  await expect(getButton(page, /Rookie slabs/)).toBeVisible();
});

test('alert settings survive a reload', async ({ openApp }) => {
  const page = await openApp('/profile', fan);
  await captureScreen(page, 'own-profile');
  await getButton(page, 'Alert settings').click();
  await page.getByRole('switch', { name: 'Outbid' }).click();
  await getButton(page, 'Add alert').click();
  await fillFields(page, { Keywords: 'Charizard PSA 10' });
  await page.getByRole('radio', { name: 'TCG' }).click();
  await captureScreen(page, 'new-alert');
  await getButton(page, 'Save alert').click();
  await expect(getVisibleText(page, '1 of 5')).toBeVisible();

  await page.reload();
  await expect(page.getByRole('switch', { name: 'Charizard PSA 10' })).toBeChecked();
  await expect(page.getByRole('switch', { name: 'Outbid' })).not.toBeChecked();
  await captureScreen(page, 'alert-settings');
});

test('a block made on a profile can be undone from the Blocked list', async ({ openApp }) => {
  await host.call(showEndpoints.createShow, {
    body: { title: 'Vintage baseball', category: 'sports_cards' },
  });
  const page = await openApp('/profile', fan);
  await getButton(page, '1 following').click();
  await captureScreen(page, 'following');
  await getButton(page, 'northside_wax').click();
  await captureScreen(page, 'public-profile');
  await getButton(page, 'Block northside_wax').click();
  await getButton(page, 'Block').click();
  await expect(getVisibleText(page, 'You blocked northside_wax')).toBeVisible();

  await page.goto('/blocked');
  await getButton(page, 'Unblock northside_wax').click();
  await expect(getVisibleText(page, "You haven't blocked anyone")).toBeVisible();
});
