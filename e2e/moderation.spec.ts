import { signUp, signUpBuyer, startShow } from '@lca/dev/api-actions';
import { buyListing, publishListing } from '@lca/dev/listing-actions';
import { orderEndpoints } from '@lca/contract/orders';
import { sendChatMessage, signUpModerator } from '@lca/dev/testing/moderation';
import { grantVip } from '@lca/dev/testing/vip';
import { captureScreen, fillFields, getButton, getVisibleText } from './support/actions';
import { expect, test } from './support/fixtures';

const chooseChip = (page, name) => page.getByRole('radio', { name, exact: true }).click();

async function applyAction(page, label, reason) {
  await getButton(page, label).click();
  await fillFields(page, { Reason: reason });
  await captureScreen(page, 'moderation-action');
  await getButton(page, label).click();
  await expect(page.getByLabel('Reason', { exact: true })).toBeHidden();
}

test('a moderator acts on a report, refunds an order, and finds both in the log', async ({
  environment,
  openApp,
}) => {
  const seller = await signUp(environment.url, 'reprint_ralph');
  const buyer = await signUpBuyer(environment.url, { handle: 'slabby' });
  const listing = await publishListing(seller, {
    title: '1952 Topps Mickey Mantle #311, fresh from an attic find, never graded',
    price: 99_999_900,
  });
  await buyListing(buyer, (await publishListing(seller)).id);

  await test.step('a buyer reports the listing', async () => {
    const page = await openApp(`/listings/${listing.id}`, buyer);
    await getButton(page, 'Report this listing').click();
    await chooseChip(page, 'Fake or altered item');
    await fillFields(page, { 'Details (optional)': 'The back is printed in the wrong colour.' });
    await captureScreen(page, 'moderation-report');
    await getButton(page, 'Send report').click();
    await expect(getVisibleText(page, 'Report sent')).toBeVisible();
  });

  const page = await openApp('/profile', await signUpModerator(environment, 'staff_kim'));
  await test.step('the moderator suspends the seller and removes the listing', async () => {
    await getButton(page, 'Moderation').click();
    await expect(getVisibleText(page, 'wrong colour')).toBeVisible();
    await captureScreen(page, 'moderation-reports');
    await applyAction(page, 'Suspend account', 'Sells reprints as originals');
    await expect(getButton(page, 'Restore account')).toBeVisible();
    await applyAction(page, 'Remove listing', 'Counterfeit');
    await expect(getVisibleText(page, 'No open reports')).toBeVisible();
  });

  await test.step("the moderator finds and refunds the buyer's order", async () => {
    await chooseChip(page, 'Search');
    await chooseChip(page, 'Order');
    await page.getByRole('searchbox').fill('slabby');
    await captureScreen(page, 'moderation-search');
    await applyAction(page, 'Refund order', 'Seller suspended');
    await expect(getVisibleText(page, /^REFUNDED$/)).toBeVisible();
  });

  await chooseChip(page, 'Log');
  await expect(page).toHaveURL('/moderation/log');
  await expect(getVisibleText(page, 'staff_kim:')).toHaveCount(3);
  await captureScreen(page, 'moderation-log');
});

test('a show moderator hides a message, then mutes and removes its sender', async ({
  environment,
  openApp,
}) => {
  const [host, moderator, spammer] = await Promise.all(
    ['northside_wax', 'slabby', 'spammer'].map((handle) => signUp(environment.url, handle)),
  );
  const show = await startShow(host);
  await sendChatMessage(spammer, show.id, 'cheap followers at my site');
  const [hostPage, moderatorPage, spammerPage] = await Promise.all(
    [host, moderator, spammer].map((account) => openApp(`/shows/${show.id}`, account)),
  );
  async function moderateMessage(action) {
    await getButton(moderatorPage, /^spammer: cheap/).click();

    await getButton(moderatorPage, action).click();
    await expect(moderatorPage.getByRole('dialog')).toBeHidden();
  }

  await getButton(hostPage, 'Moderate this show').click();
  await fillFields(hostPage, { Handle: 'slabby' });
  await getButton(hostPage, 'Add moderator').click();
  await expect(getButton(moderatorPage, 'Moderate this show')).toBeVisible();
  await getButton(hostPage, 'Close').click();

  await moderateMessage('Mute in this show');
  await expect(getVisibleText(spammerPage, "You're muted")).toBeVisible();
  await captureScreen(spammerPage, 'chat-muted');

  await moderateMessage('Remove from this show');
  await expect(getVisibleText(spammerPage, "You've been removed")).toBeVisible();

  await getButton(hostPage, 'Moderate this show').click();
  await getButton(hostPage, 'Let back in: spammer').click();
  await expect(getVisibleText(spammerPage, 'cheap followers')).toBeVisible();

  await moderateMessage('Hide message');
  await expect(getVisibleText(spammerPage, 'cheap followers')).toBeHidden();
});

test("blocking from chat hides only that user's messages", async ({ environment, openApp }) => {
  const show = await startShow(await signUp(environment.url));
  await sendChatMessage(await signUp(environment.url, 'loudmouth'), show.id, 'overpriced junk');
  await sendChatMessage(await signUp(environment.url, 'jr_fan'), show.id, 'can we see the back?');
  const page = await openApp(`/shows/${show.id}`, await signUp(environment.url));

  await getButton(page, /^loudmouth:/).click();
  await getButton(page, 'Block loudmouth').click();
  await expect(getVisibleText(page, 'overpriced junk')).toHaveCount(0);
  await expect(getVisibleText(page, 'can we see the back?')).toBeVisible();
  await captureScreen(page, 'chat-feed');
});

test('deleting an account waits for an undelivered order, then signs the user out', async ({
  environment,
  openApp,
}) => {
  const seller = await signUp(environment.url);
  const buyer = await signUpBuyer(environment.url);
  await grantVip(environment, buyer);
  const order = await buyListing(buyer, (await publishListing(seller)).id);
  const page = await openApp('/profile', buyer);

  await getButton(page, 'Delete account').click();
  await expect(getVisibleText(page, "hasn't been delivered yet")).toBeVisible();
  await expect(getVisibleText(page, "doesn't cancel a subscription")).toBeVisible();
  await captureScreen(page, 'delete-account-blocked');

  await seller.call(orderEndpoints.refundOrder, { params: { id: order.id } });
  await page.reload();
  await getButton(page, 'Delete my account').click();
  await getButton(page, 'Delete').click();
  await expect(getVisibleText(page, 'Your account has been deleted')).toBeVisible();
  expect(await page.evaluate(() => localStorage.getItem('credentials'))).toBeNull();
});
