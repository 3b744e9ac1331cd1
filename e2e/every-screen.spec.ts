import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { signUp } from '@lca/dev/api-actions';
import { REPOSITORY_ROOT } from '@lca/dev/expo';
import { getButton, getVisibleText } from './support/actions';
import { createExtremeData } from './support/extreme-data';
import { expect, test } from './support/fixtures';
import { auditScreen, navigateInApp, SMALL_PHONE } from './support/screen-audit';

const TAB_PATHS = {
  Home: '/',
  Marketplace: '/marketplace',
  Sell: '/sell',
  Collection: '/collection',
  Profile: '/profile',
};

/** Paths by route name, for each account of `createExtremeData`. `visitor` has no account. */
function buildPathsByRole({ seller, buyer, card, trade, listing, auction, ...showData }) {
  const { show, endedShow, order, board, giveaway } = showData;
  return {
    buyer: {
      Show: `/shows/${show.id}`,
      Home: '/',
      Marketplace: '/marketplace',
      Collection: '/collection',
      Profile: '/profile',
      MyWins: `/shows/${show.id}/my-wins`,
      Break: `/breaks/${board.id}`,
      SpotCheckout: `/breaks/${board.id}/spots/${board.spots[1].id}`,
      Listing: `/listings/${auction.id}`,
      Checkout: `/listings/${listing.id}/checkout`,
      MyBids: '/my-bids',
      Orders: '/orders/purchases',
      Card: `/cards/${card.id}`,
      Inbox: '/alerts',
      Trade: `/trades/${trade.id}`,
    },
    seller: {
      Show: `/shows/${show.id}`,
      EndedShow: `/shows/${endedShow.id}`,
      Sell: '/sell',
      GoLive: '/go-live',
      PastShows: '/past-shows',
      NewBreak: `/shows/${show.id}/new-break`,
      Break: `/breaks/${board.id}`,
      CreateListing: '/list-item',
      EditListing: `/listings/${listing.id}/edit`,
      MyListings: '/my-listings',
      Order: `/order/${order.id}`,
      ToShip: '/to-ship',
      Statement: '/statement',
      ProposeTrade: `/shared/${buyer.slug}/trade`,
      Trades: '/trades',
    },
    visitor: {
      Show: `/shows/${show.id}`,
      Collection: '/collection',
      Shop: `/shops/${seller.id}`,
      Giveaway: `/giveaways/${giveaway.id}`,
      PriceGuide: '/price-guide',
      SharedCollection: `/shared/${buyer.slug}`,
      SignIn: '/sign-in',
      SignUp: '/sign-up',
      CodeSignIn: '/sign-in/code',
      ResetPassword: '/reset-password',
      NotFound: '/no-such-screen',
    },
    newUser: {
      Sell: '/sell',
      Collection: '/collection',
      CollectionImport: '/collection/import',
      ConfirmEmail: '/confirm-email',
      CheckoutSetup: '/checkout-setup',
      WatchList: '/watch-list',
      User: `/users/${seller.handle}`,
      Follows: `/users/${seller.handle}/followers`,
      AlertSettings: '/alerts/settings',
      BlockedUsers: '/blocked',
      Report: `/report/listing/${listing.id}`,
      Paywall: '/vip',
      DeleteAccount: '/delete-account',
    },
    moderator: {
      Moderation: '/moderation',
      ModeratorAction: `/moderation/remove_listing/${listing.id}`,
    },
  };
}

/** Reads the source, because the route modules import React Native, which does not load in Node. */
function listRouteNames() {
  const directory = path.join(REPOSITORY_ROOT, 'app/src/navigation');
  return readdirSync(directory, { recursive: true })
    .filter((fileName) => /\.tsx?$/.test(fileName))
    .flatMap(
      (fileName) =>
        readFileSync(path.join(directory, fileName), 'utf8').match(/\w+(?=: \{\s*screen:)/g) ?? [],
    );
}

const getSkeletons = (page) => page.getByTestId('skeleton').filter({ visible: true });

test.use({ viewport: SMALL_PHONE });

test('every screen is accessible, and fits a small phone', async ({ environment, openApp }) => {
  test.slow();
  const data = await createExtremeData(environment);
  const pathsByRole = buildPathsByRole(data);
  const screenNames = Object.values(pathsByRole).flatMap(Object.keys);
  expect(new Set(screenNames)).toEqual(new Set([...listRouteNames(), 'EndedShow']));

  async function auditRoles(...roles) {
    for (const role of roles) {
      const page = await openApp('/', data[role]);
      await expect(page.getByRole('tablist')).toBeVisible();
      for (const [screenName, screenPath] of Object.entries(pathsByRole[role])) {
        const name = `${role}-${screenName}`;
        await navigateInApp(page, screenPath);
        await expect(getSkeletons(page), name).toHaveCount(0);
        await auditScreen(page, name);
        expect.soft((await page.title()).startsWith('Not found'), name).toBe(screenName === 'NotFound');
        expect.soft(await getButton(page, /^(Retry|Try again)$/).count(), `${name}: failed to load`).toBe(0);
      }
      await page.close();
    }
  }
  await Promise.all([
    auditRoles('buyer', 'moderator'),
    auditRoles('seller'),
    auditRoles('visitor', 'newUser'),
  ]);
});

test('the tabs are accessible while the server has not answered', async ({ environment, openApp }) => {
  const page = await openApp('/', await signUp(environment.url), (newPage) =>
    newPage.route('**/api/**', () => undefined),
  );
  await expect(getSkeletons(page).first()).toBeVisible();
  for (const [screenName, screenPath] of Object.entries(TAB_PATHS)) {
    await navigateInApp(page, screenPath);
    await auditScreen(page, `loading-${screenName}`);
  }
});

test('the tabs are accessible offline, and say that they are offline', async ({ environment, openApp }) => {
  const page = await openApp('/', await signUp(environment.url));
  await expect(page.getByRole('tablist')).toBeVisible();
  await expect(getSkeletons(page)).toHaveCount(0);
  await page.evaluate(() => document.fonts.ready);
  await page.context().setOffline(true);
  for (const [screenName, screenPath] of Object.entries(TAB_PATHS)) {
    await navigateInApp(page, screenPath);
    await expect(getVisibleText(page, /offline/i).first()).toBeVisible();
    await auditScreen(page, `offline-${screenName}`);
  }
});

test('a toast is announced as an alert', async ({ environment, openApp }) => {
  const seller = await signUp(environment.url);
  const page = await openApp(`/users/${seller.handle}`, await signUp(environment.url));
  await page.route('**/follow', (route) => route.abort());
  await getButton(page, 'Follow').click();
  await expect(page.getByRole('alert')).toContainText("Can't reach the server");
});

test.describe('a sheet that is a route', () => {
  async function openSignInSheet(openApp) {
    const page = await openApp('/collection');
    await getButton(page, 'Sign in').press('Enter');
    await expect(page.getByRole('dialog')).toBeVisible();
    return page;
  }

  test('takes the focus, and keeps it from the screen beneath', async ({ openApp }) => {
    const page = await openSignInSheet(openApp);
    await expect(page.locator('[role="dialog"]:focus-within')).toBeVisible();
    const coveredTab = page.locator('[role="tab"]').first();
    await coveredTab.focus();
    await expect(coveredTab).not.toBeFocused();
  });

  test('closes on Escape, and returns the focus to its opener', async ({ openApp }) => {
    const page = await openSignInSheet(openApp);
    await page.keyboard.press('Escape');
    await expect(page).toHaveURL('/collection');
    await expect(getButton(page, 'Sign in')).toBeFocused();
  });
});
