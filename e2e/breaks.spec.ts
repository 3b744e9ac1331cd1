import { showEndpoints } from '@lca/contract/shows';
import { signUp, signUpBuyer, startShow } from '@lca/dev/api-actions';
import { buySpot, createBreak } from '@lca/dev/break-actions';
import { LEAGUE_TEAMS } from '@lca/contract/league-teams';
import { addCatalogCard } from '@lca/dev/testing/market-data';
import { captureScreen, fillFields, getButton, getVisibleText } from './support/actions';
import { expect, test } from './support/fixtures';

test("a random break runs from set-up to a hit in the buyer's collection, with the console on a second page", async ({
  environment,
  openApp,
}) => {
  const host = await signUp(environment.url, 'northside_wax');
  const buyer = await signUpBuyer(environment.url, { handle: 'slabby' });
  await addCatalogCard(environment, {}, [{ priceCents: 18_200 }]);
  const show = await startShow(host, { firstItemShippingCents: 450 });
  const cameraPage = await openApp(`/shows/${show.id}`, host);
  const consolePage = await openApp(`/shows/${show.id}`, host);
  const buyerPage = await openApp(`/shows/${show.id}`, buyer);

  await test.step('the host sets the break up', async () => {
    await getButton(consolePage, 'Break').click();
    await consolePage.getByRole('radio', { name: 'Random team' }).click();
    await consolePage.getByRole('radio', { name: 'NFL' }).click();
    await expect(getVisibleText(consolePage, '32 spots')).toBeVisible();
    await fillFields(consolePage, {
      'Sealed product': '1989 Upper Deck box',
      Spots: 'Mariners\nCubs',
      'Price per spot': '25',
    });
    await captureScreen(consolePage, 'break-new');
    await getButton(consolePage, 'Start selling spots').click();
    await expect(getButton(consolePage, 'Deal teams')).toBeDisabled();
  });

  await test.step('a buyer takes both spots, and pays shipping once', async () => {
    await getButton(buyerPage, /2 of 2 spots left/).click();
    for (const [spotLabel, payLabel] of [
      ['Spot 1, $25', 'Pay $29.50'],
      ['Spot 2, $25', 'Pay $25.00'],
    ]) {
      await getButton(buyerPage, spotLabel).click();
      await captureScreen(buyerPage, 'break-checkout');
      await getButton(buyerPage, payLabel).click();
      await getButton(buyerPage, 'Back to the board').click();
    }
    await getButton(buyerPage, 'Close').click();
    await expect(getButton(consolePage, 'Spot 2, slabby')).toBeVisible();
  });

  await test.step('the deal is revealed in the room, and checks out', async () => {
    await getButton(consolePage, 'Deal teams').click();
    await getButton(consolePage, 'Deal').click();
    await getButton(buyerPage, /You got .*Mariners/).click();
    await getButton(buyerPage, 'Check this draw').click();
    await expect(getVisibleText(buyerPage, 'This draw checks out')).toBeVisible();
    await expect(getVisibleText(buyerPage, 'Your random value is in the list')).toBeVisible();
    await getButton(buyerPage, 'Close').click();
  });

  await test.step('the host opens the break and logs a hit in two taps', async () => {
    await getButton(consolePage, 'Open break').click();
    await getButton(consolePage, 'Open').click();
    await getButton(consolePage, 'Mariners, slabby').click();
    await captureScreen(consolePage, 'break-log-hit');
    await getButton(consolePage, 'Log hit').click();
    await expect(getVisibleText(buyerPage, 'You got a hit!')).toBeVisible();
    await expect(getVisibleText(cameraPage, 'Hit for slabby')).toBeVisible();
    await captureScreen(cameraPage, 'break-hit');
  });

  await test.step('the host adds the card afterwards', async () => {
    await getButton(consolePage, /Mariners hit.*slabby/).click();
    await getButton(consolePage, /Find the card/).click();
    await consolePage.getByRole('searchbox').fill('griffey');
    await consolePage.getByText('Ken Griffey Jr.').click();
    await getButton(consolePage, 'Save hit').click();
    await expect(getButton(consolePage, /Griffey.*slabby/)).toBeVisible();
    await captureScreen(consolePage, 'break-opened');
  });

  await test.step('the alert leads to the order, and one tap to the collection', async () => {
    await buyerPage.goto('/alerts');
    await getButton(buyerPage, /You got a hit/).click();
    await captureScreen(buyerPage, 'break-order');
    await getButton(buyerPage, 'Add to collection').click();
    await getButton(buyerPage, 'In your collection').click();
    await expect(getVisibleText(buyerPage, 'Ken Griffey Jr.')).toBeVisible();
    await expect(getVisibleText(buyerPage, '$182').first()).toBeVisible();
  });
});

test('the board shows a sale without a refetch, and refetches after a lost event', async ({
  environment,
  openApp,
}) => {
  const host = await signUp(environment.url);
  const buyer = await signUpBuyer(environment.url, { handle: 'mintcorners_forever' });
  const show = await startShow(host);
  const { id, spots } = await createBreak(host, show.id, { teams: LEAGUE_TEAMS.MLB });
  const frames = [];
  const page = await openApp(`/breaks/${id}`, undefined, (newPage) =>
    newPage.on('websocket', (socket) => socket.on('framereceived', ({ payload }) => frames.push(payload))),
  );
  await expect.poll(() => frames.join()).toContain('break_synced');

  const boardRequests = [];
  page.on('request', (request) => request.url().includes('/api/breaks/') && boardRequests.push(request));
  await buySpot(buyer, spots[0].id);
  await expect(getButton(page, 'Angels, mintcorners_forever')).toBeVisible();
  expect(boardRequests).toEqual([]);

  await environment.server.db.transact(async (tx) => {
    await tx.updateTable('breakSpots').set({ priceCents: 125_000 }).where('name', '=', 'Cubs').execute();
    await tx
      .updateTable('breaks')
      .set((eb) => ({ version: eb('version', '+', 1) }))
      .execute();
  });
  await expect(getButton(page, 'Cubs, $1,250')).toBeVisible();
  await captureScreen(page, 'break-board');
});

test('the host auctions spots, then carries the unopened break from the summary', async ({
  environment,
  openApp,
}) => {
  const host = await signUp(environment.url);
  const show = await startShow(host);
  await createBreak(host, show.id, { teams: LEAGUE_TEAMS.MLB });
  await host.call(showEndpoints.createShow, { body: { title: 'Saturday', category: 'sports_cards' } });
  const page = await openApp(`/shows/${show.id}`, host);

  await getButton(page, /30 spots left/).click();
  await captureScreen(page, 'break-host');
  await getButton(page, 'Cubs, $25').click();
  await captureScreen(page, 'break-spot');
  await getButton(page, 'Add 1 lot to the queue').click();
  await expect(getButton(page, 'Cubs, In auction')).toBeVisible();
  await expect(getButton(page, 'Save price')).toBeHidden();
  await getButton(page, 'Close').click();
  await expect(getButton(page, /^Next lot/)).toContainText('Cubs');

  await getButton(page, 'End').click();
  await expect(getVisibleText(page, "A break isn't opened yet.")).toBeVisible();
  await getButton(page, 'End show').click();
  await getButton(page, /Not opened yet.*0 of 30 spots sold/).click();
  await getButton(page, 'Carry to another show').click();
  await getButton(page, /Saturday/).click();
  await expect(getButton(page, 'Cubs, $25')).toBeEnabled();
});
