import { createApiClient } from '@lca/contract/client';
import { ROOM_PARTS, roomEndpoints } from '@lca/contract/room';
import { socialEndpoints } from '@lca/contract/social';
import { bidOnLot, signUp, signUpBuyer } from '@lca/dev/api-actions';
import { enterGiveaway, openGiveaway } from '@lca/dev/giveaway-actions';
import { setSpendingLimit } from '@lca/dev/show-buying-actions';
import { closeLot, openLiveLot } from '@lca/dev/testing/live-lot';
import { startTestEnvironment } from '@lca/dev/testing/test-environment';
import { afterAll, expect, test } from 'vitest';

const environment = await startTestEnvironment();
afterAll(environment.close);

const { host, show, lot } = await openLiveLot(environment);
const newcomer = await signUp(environment.url);
const winner = await signUpBuyer(environment.url, { address: { region: 'TX' } });
await winner.call(socialEndpoints.followUser, { params: { id: host.id } });
await setSpendingLimit(winner, show.id, 5000);
await enterGiveaway(winner, (await openGiveaway(host, show.id)).id);
await bidOnLot(winner, lot.id, 400);
await closeLot(environment, lot);

const getRoom = (client, parts) =>
  client.call(roomEndpoints.getRoom, { params: { id: show.id }, query: { parts } });

test.each(ROOM_PARTS)("$name equals its own endpoint's response", async ({ name, endpoint, query }) => {
  const expected = await winner.call(endpoint, { params: { id: show.id, userId: winner.id }, query });
  expect(await getRoom(winner, name)).toEqual({ [name]: expected });
});

test('viewers who enter at the same instant each get their own records', async () => {
  const viewers = Array(10).fill([winner, newcomer]).flat();
  const winnerRoom = {
    giveaways: { items: [{ hasEntered: true }] },
    buyerState: { limitCents: 5000, totalCents: 425, committedCents: 425, bids: [{ lotId: lot.id }] },
    checkoutSetup: { address: { region: 'TX' }, paymentMethod: { last4: '4242' } },
    relations: { followingIds: [host.id] },
  };
  const newcomerRoom = {
    giveaways: { items: [{ hasEntered: false }] },
    buyerState: { limitCents: null, totalCents: 0, committedCents: 0, bids: [] },
    checkoutSetup: { address: null, paymentMethod: null },
    relations: { followingIds: [] },
  };
  expect(await Promise.all(viewers.map((viewer) => getRoom(viewer)))).toMatchObject(
    viewers.map((viewer) => (viewer === winner ? winnerRoom : newcomerRoom)),
  );
});

test('a visitor gets only the public parts', async () => {
  const room = await getRoom(createApiClient({ serverUrl: environment.url }));
  expect(Object.keys(room)).toEqual(['show', 'chat', 'breaks', 'giveaways']);
});

test('an unknown part is refused', async () => {
  await expect(getRoom(winner, 'show,secrets')).rejects.toMatchObject({ status: 400 });
});
