import { signUp, startShow } from '@lca/dev/api-actions';
import { getButton, getVisibleText } from '../support/actions';
import { expect, test } from '../support/fixtures';

/** A test cannot click the operating system's notifications, so the page records them instead. */
function installNotificationRecorder() {
  window.shownNotifications = [];
  window.Notification = class extends EventTarget {
    constructor(title, { body }) {
      super();
      window.shownNotifications.push(Object.assign(this, { title, body, close: () => undefined }));
    }
  };
  Notification.permission = 'default';
  Notification.requestPermission = async () => (Notification.permission = 'granted');
}

test('7. a follower gets a push notification when the host goes live, and a tap opens the room', async ({
  environment,
  openApp,
}) => {
  const [fan, host] = await Promise.all([signUp(environment.url), signUp(environment.url, 'northside_wax')]);
  let tokenResponse;
  const page = await openApp('/users/northside_wax', fan, async (newPage) => {
    await newPage.addInitScript(installNotificationRecorder);
    tokenResponse = newPage.waitForResponse('**/api/me/device-token');
  });
  await tokenResponse;
  await getButton(page, 'Follow').click();
  await expect(getButton(page, '1 follower')).toBeVisible();

  const show = await startShow(host, { title: 'Friday night slabs' });
  await expect
    .poll(() => page.evaluate(() => window.shownNotifications.map(({ title, body }) => ({ title, body }))))
    .toEqual([{ title: 'northside_wax is live', body: 'Friday night slabs' }]);

  await page.evaluate(() => window.shownNotifications[0].dispatchEvent(new Event('click')));
  await expect(page).toHaveURL(`/shows/${show.id}`);
  await expect(getVisibleText(page, /^LIVE/)).toBeVisible();
});
