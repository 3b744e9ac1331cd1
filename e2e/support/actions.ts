import { TEST_CARDS } from '@lca/dev/stand-ins/gateway/test-cards';
import { expect } from '@playwright/test';

/** The topmost match: a sheet comes after the screen beneath it. A string `name` must match exactly. */
export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true }).last();
}

/** Screens that are not in front stay in the document, hidden. */
export function getVisibleText(page, text) {
  return page.getByText(text).filter({ visible: true });
}

export async function fillFields(page, valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel))
    await page.getByLabel(label, { exact: true }).last().fill(value);
}

export async function submitSignUpForm(page, handle) {
  await fillFields(page, { Handle: handle, Email: `${handle}@example.com`, Password: 'a long password' });
  await getButton(page, 'Create account').click();
  await expect(getButton(page, 'Create account')).toBeHidden();
}

export async function submitAddressForm(page) {
  await fillFields(page, {
    'Full name': 'Sam Collector',
    'Street address': '12 Alder Street',
    City: 'Portland',
    State: 'Oregon',
    'ZIP code': '97205',
  });
  await getButton(page, 'Save address').click();
}

export async function submitCardForm(page, cardNumber = TEST_CARDS.pays) {
  const cardForm = page.frameLocator('iframe[title="Card form"]');
  await cardForm.getByLabel('Card number').fill(cardNumber);
  await getButton(cardForm, 'Save card').click();
}

export async function expectMovingPicture(page) {
  const countDecodedFrames = () =>
    page.evaluate(() => document.querySelector('video')?.getVideoPlaybackQuality().totalVideoFrames ?? 0);
  await expect(async () => {
    const initialCount = await countDecodedFrames();
    await expect.poll(countDecodedFrames, { timeout: 3000 }).toBeGreaterThan(initialCount + 2);
  }).toPass({ timeout: 60_000 });
}

/** With SCREENSHOT_DIR set, saves the current screen at phone and desktop size. */
export async function captureScreen(page, name) {
  if (!process.env.SCREENSHOT_DIR) return;
  const initialViewport = page.viewportSize();
  for (const viewport of [
    { width: 390, height: 844 },
    { width: 1280, height: 800 },
  ]) {
    await page.setViewportSize(viewport);
    await page.waitForTimeout(700);
    await page.screenshot({ path: `${process.env.SCREENSHOT_DIR}/${name}-${viewport.width}.png` });
  }
  await page.setViewportSize(initialViewport);
}

/** Returns the function that lifts the block. */
export async function blockRequests(page, urlPattern) {
  const session = await page.context().newCDPSession(page);
  await session.send('Network.enable');
  await session.send('Network.setBlockedURLs', { urls: [urlPattern] });
  return () => session.detach();
}
