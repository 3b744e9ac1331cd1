import { randomUUID } from 'node:crypto';
import { accountEndpoints } from '@lca/contract/accounts';
import { alertEndpoints } from '@lca/contract/alerts';
import { socialEndpoints } from '@lca/contract/social';
import { signUp, startShow } from '@lca/dev/api-actions';
import { startTestEnvironment } from '@lca/dev/testing/test-environment';
import { sql } from 'kysely';
import { afterAll, beforeEach, expect, onTestFinished, test, vi } from 'vitest';

const send = vi.fn(async (messages) => messages.map(() => 'sent'));
const environment = await startTestEnvironment({ outside: { notifier: { send } } });
afterAll(environment.close);
const { db, jobs, clock } = environment.server;

let host;
beforeEach(async () => {
  send.mockClear();
  host = await signUp(environment.url);
});

const saveDeviceToken = (account, token) =>
  account.call(alertEndpoints.saveDeviceToken, { body: { token, platform: 'ios' } });
const listSentMessages = () => send.mock.calls.flatMap(([messages]) => messages);
const listSentTokens = () => listSentMessages().map((message) => message.deviceToken);

async function signUpFollower() {
  const account = await signUp(environment.url);
  const deviceToken = randomUUID();
  await saveDeviceToken(account, deviceToken);
  await account.call(socialEndpoints.followUser, { params: { id: host.id } });
  return { ...account, deviceToken };
}

/** Runs the first attempt and one retry. */
async function goLiveAndSendPushes() {
  await startShow(host);
  await jobs.drain();
  await db
    .updateTable('jobs')
    .set({ runAt: sql`now()` })
    .where('attemptCount', '=', 0)
    .execute();
  await jobs.drain();
}

test('a rejected send is retried with the same message', async () => {
  await signUpFollower();
  send.mockRejectedValueOnce(new Error('Push service unavailable'));
  await goLiveAndSendPushes();
  const [firstMessage] = listSentMessages();
  expect(listSentMessages()).toEqual([firstMessage, firstMessage]);
});

test('only the failed messages of a batch are retried', async () => {
  const [{ deviceToken }] = await Promise.all([signUpFollower(), signUpFollower()]);
  send.mockImplementationOnce(async (messages) =>
    messages.map((message) => (message.deviceToken === deviceToken ? 'failed' : 'sent')),
  );
  await goLiveAndSendPushes();
  expect(send).toHaveBeenLastCalledWith([expect.objectContaining({ deviceToken })]);
});

test('a push is not retried after its time to live', async () => {
  await signUpFollower();
  const getTimeMs = vi.spyOn(clock, 'getTimeMs');
  onTestFinished(() => getTimeMs.mockRestore());
  send.mockImplementationOnce(async () => {
    getTimeMs.mockReturnValue(clock.getTimeMs() + 2 * 3_600_000);
    return ['failed'];
  });
  await goLiveAndSendPushes();
  expect(send).toHaveBeenCalledOnce();
});

test('a token that the notifier reports as invalid is not used again', async () => {
  await signUpFollower();
  send.mockResolvedValueOnce(['invalid_token']);
  await goLiveAndSendPushes();
  await goLiveAndSendPushes();
  expect(send).toHaveBeenCalledOnce();
});

test('signing out deletes the token', async () => {
  const follower = await signUpFollower();
  await follower.call(accountEndpoints.signOut);
  await goLiveAndSendPushes();
  expect(listSentTokens()).toEqual([]);
});

test("a device stops getting an account's pushes when another account registers it", async () => {
  const { deviceToken } = await signUpFollower();
  await saveDeviceToken(await signUp(environment.url), deviceToken);
  await goLiveAndSendPushes();
  expect(listSentTokens()).toEqual([]);
});

test("a rotated token replaces the session's old one", async () => {
  await saveDeviceToken(await signUpFollower(), 'rotated-token');
  await goLiveAndSendPushes();
  expect(listSentTokens()).toEqual(['rotated-token']);
});
