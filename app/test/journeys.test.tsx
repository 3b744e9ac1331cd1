import { randomInt } from 'node:crypto';
import { listingEndpoints } from '@lca/contract/listings';
import { showEndpoints } from '@lca/contract/shows';
import { bidOnLot, signUp, signUpBuyer, startShow } from '@lca/dev/api-actions';
import { listCollectionItems, saveCollectionItem } from '@lca/dev/testing/collection';
import { act, screen, waitFor } from '@testing-library/react-native';
import { BackHandler, Linking, Platform } from 'react-native';
import { fillFields, launchApp, pressButton, pressListRow, waitForText } from './support/actions';
import { createTestDevice, SERVER_URL } from './support/test-device';

async function signUpInApp() {
  const handle = `phone_${randomInt(1e9)}`;
  const device = await launchApp();
  await pressButton('Profile', 'tab');
  await pressButton('Sign up');
  await fillFields({ Handle: handle, Email: `${handle}@example.com`, Password: 'a long password' });
  await pressButton('Create account');
  await waitFor(() => expect(screen.queryAllByText('Create account').length).toBe(0));
  return { device, handle };
}

async function openLiveLot() {
  const host = await signUp(SERVER_URL);
  const show = await startShow(host);
  const lot = await host.call(showEndpoints.openNextLot, { params: { id: show.id } });
  return { lot, url: `livecardauction://shows/${show.id}` };
}

describe('signing up', () => {
  test('the new account appears on the Profile tab', async () => {
    const { handle } = await signUpInApp();
    await pressButton('Profile', 'tab');
    await waitForText(handle);
  });

  test('the token is kept in secure storage only', async () => {
    const { device } = await signUpInApp();
    const { token } = JSON.parse(await device.secureStorage.getItem('credentials'));
    expect(token).toEqual(expect.any(String));
    expect(JSON.stringify([...device.storage.values, ...device.cacheStorage.values])).not.toContain(token);
  });
});

describe('bidding', () => {
  test('a tap on Bid takes the lead', async () => {
    const { url } = await openLiveLot();
    await launchApp({ url, account: await signUpBuyer(SERVER_URL) });
    await pressButton(/^Bid \$1/);
    await pressButton(/^Agree and bid \$1\b/);
    await waitForText(/You're winning/);
  });

  test("the first bid's sheet follows the price", async () => {
    const { lot, url } = await openLiveLot();
    await launchApp({ url, account: await signUpBuyer(SERVER_URL) });
    await pressButton(/^Bid \$1/);
    await bidOnLot(await signUpBuyer(SERVER_URL), lot.id, 500);
    await pressButton(/^Agree and bid \$6\b/);
    await waitForText(/You're winning/);
  });

  test("another buyer's bid arrives over the socket", async () => {
    const { lot, url } = await openLiveLot();
    await launchApp({ url, account: await signUpBuyer(SERVER_URL) });
    await waitForText('Bid $1');
    await bidOnLot(await signUpBuyer(SERVER_URL), lot.id, 500);
    await waitForText('Bid $6');
  });
});

test('a seller publishes a listing with a photo', async () => {
  const seller = await signUp(SERVER_URL);
  await launchApp({ account: seller });
  await pressButton('Sell', 'tab');
  await pressButton(/^List an item/);
  await pressButton('Choose photo');
  await screen.findByRole('button', { name: 'Crop', disabled: false });
  await fillFields({ Title: `Snorlax of ${seller.handle}`, Price: '25' });
  await pressButton('Publish listing');

  await waitFor(async () => {
    const { items } = await seller.call(listingEndpoints.listListings, { query: {} });
    expect(items).toContainEqual(
      expect.objectContaining({ title: `Snorlax of ${seller.handle}`, price: 2500 }),
    );
  });
});

test('an edit to a collection item reaches the server', async () => {
  const account = await signUp(SERVER_URL);
  await saveCollectionItem(account, { customTitle: 'Signed ticket stub', quantity: 1 });
  await launchApp({ url: 'livecardauction://collection', account });
  await pressListRow('Signed ticket stub');
  await fillFields({ Quantity: '3' });
  await pressButton('Save');
  await waitFor(async () => expect(await listCollectionItems(account)).toMatchObject([{ quantity: 3 }]));
});

describe('links', () => {
  test("Share gives the show's link to the share sheet", async () => {
    const { lot, url } = await openLiveLot();
    const { documents } = await launchApp({ url });
    await pressButton('Share this show');
    expect(documents.shareLink).toHaveBeenCalledWith(expect.any(String), `${SERVER_URL}/shows/${lot.showId}`);
  });

  test('Back from a link that started the app leads to Home', async () => {
    await launchApp({ url: (await openLiveLot()).url });
    await waitForText('Sign in to bid');
    await pressButton('Back');
    await waitForText('Live now');
  });

  test("a link to the server's address opens its screen in the running app", async () => {
    const { lot } = await openLiveLot();
    await launchApp();
    await waitForText('Live now');
    const [, handleUrl] = jest.mocked(Linking.addEventListener).mock.lastCall;
    act(() => handleUrl({ url: `${SERVER_URL}/shows/${lot.showId}` }));
    await waitForText('Sign in to bid');
  });
});

test('a screen that throws offers a way back', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const device = createTestDevice();
  device.media.StreamView = () => {
    throw new Error('StreamView failed to render');
  };
  await launchApp({ url: (await openLiveLot()).url, device });
  await pressButton('Go back');
  await waitForText('Live now');
  consoleError.mockRestore();
});

if (Platform.OS === 'android')
  test("Android's Back asks before it discards an address", async () => {
    const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
    await launchApp({ url: (await openLiveLot()).url, account: await signUp(SERVER_URL) });
    await pressButton('Add payment to bid');
    await fillFields({ 'Street address': '12 Alder Street' });
    const [, handleBack] = addBackListener.mock.lastCall;
    act(() => void handleBack());
    await waitForText('Discard your changes?');
  });
