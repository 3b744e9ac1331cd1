import { randomUUID } from 'node:crypto';
import { createApiClient } from '@lca/contract/client';
import { showEndpoints } from '@lca/contract/shows';
import { socialEndpoints } from '@lca/contract/social';
import { signUp, startShow, uploadPhoto } from '@lca/dev/api-actions';
import { startTestEnvironment } from '@lca/dev/testing/test-environment';
import sharp from 'sharp';
import { afterAll, beforeEach, expect, test } from 'vitest';

const environment = await startTestEnvironment();
afterAll(environment.close);
const visitor = createApiClient({ serverUrl: environment.url });
const photo = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } })
  .png()
  .toBuffer();

let fan, host;
beforeEach(async () => {
  [fan, host] = await Promise.all([signUp(environment.url), signUp(environment.url)]);
});

const followUser = (account, { id }) => account.call(socialEndpoints.followUser, { params: { id } });
const blockUser = (account, { id }) => account.call(socialEndpoints.blockUser, { params: { id } });
const getProfile = (handle) => visitor.call(socialEndpoints.getProfile, { params: { handle } });

async function listIdsOnePerPage(account, endpoint, { params, query }) {
  const ids = [];
  let cursor;
  do {
    const page = await account.call(endpoint, { params, query: { ...query, cursor, limit: 1 } });
    ids.push(...page.items.map((item) => item.id));
    cursor = page.nextCursor;
  } while (cursor);
  return ids;
}

test('a profile is found in any letter case', async () => {
  expect((await getProfile(host.handle.toUpperCase())).id).toBe(host.id);
});

test('a profile omits the email address', async () => {
  expect(JSON.stringify(await getProfile(host.handle))).not.toContain(host.email);
});

test('concurrent follows by one user count once', async () => {
  await Promise.all([followUser(fan, host), followUser(fan, host)]);
  expect(await getProfile(host.handle)).toMatchObject({ followerCount: 1, followingCount: 0 });
});

test('following oneself is refused', async () => {
  await expect(followUser(fan, fan)).rejects.toMatchObject({ status: 409 });
});

test('following an unknown user is refused', async () => {
  await expect(followUser(fan, { id: randomUUID() })).rejects.toMatchObject({ status: 404 });
});

test('followers are paged newest first', async () => {
  await followUser(fan, host);
  const newFan = await signUp(environment.url);
  await followUser(newFan, host);
  const ids = await listIdsOnePerPage(visitor, socialEndpoints.listFollows, {
    params: { handle: host.handle },
  });
  expect(ids).toEqual([newFan.id, fan.id]);
});

test('a block ends follows in both directions', async () => {
  await Promise.all([followUser(fan, host), followUser(host, fan)]);
  await blockUser(host, fan);
  expect(await getProfile(host.handle)).toMatchObject({ followerCount: 0, followingCount: 0 });
});

test('a blocked user can follow only after the unblock', async () => {
  await blockUser(host, fan);
  await expect(followUser(fan, host)).rejects.toMatchObject({ status: 409 });
  await host.call(socialEndpoints.unblockUser, { params: { id: fan.id } });
  await expect(followUser(fan, host)).resolves.toEqual({});
});

test('followed hosts come first, and paging returns every show once', async () => {
  for (let index = 0; index < 3; index++) await startShow(await signUp(environment.url));
  const { items: shows } = await visitor.call(showEndpoints.listShows, { query: {} });
  const lastShow = shows.pop();
  await followUser(fan, lastShow.host);
  expect(await listIdsOnePerPage(fan, showEndpoints.listShows, {})).toEqual(
    [lastShow, ...shows].map((show) => show.id),
  );
});

test('the Following filter lists only followed hosts', async () => {
  const show = await startShow(host);
  await startShow(await signUp(environment.url));
  await followUser(fan, host);
  expect(await listIdsOnePerPage(fan, showEndpoints.listShows, { query: { hosts: 'followed' } })).toEqual([
    show.id,
  ]);
});

test('the Following filter is empty while signed out', async () => {
  await startShow(host);
  expect(await listIdsOnePerPage(visitor, showEndpoints.listShows, { query: { hosts: 'followed' } })).toEqual(
    [],
  );
});

test("a blocked host's shows are not listed", async () => {
  const show = await startShow(host);
  await blockUser(fan, host);
  expect(await listIdsOnePerPage(fan, showEndpoints.listShows, {})).not.toContain(show.id);
});

test('an uploaded avatar shows on the profile', async () => {
  const avatarUrl = await uploadPhoto(fan, photo);
  await fan.call(socialEndpoints.setAvatar, { body: { avatarUrl } });
  expect(await getProfile(fan.handle)).toMatchObject({ avatarUrl });
});

test("another user's photo is refused as an avatar", async () => {
  const body = { avatarUrl: await uploadPhoto(host, photo) };
  await expect(fan.call(socialEndpoints.setAvatar, { body })).rejects.toMatchObject({ status: 400 });
});
