import { chatEndpoints } from '@lca/contract/chat';
import { signUp } from '@lca/dev/api-actions';
import { openLiveLot } from '@lca/dev/testing/live-lot';
import { startTestEnvironment } from '@lca/dev/testing/test-environment';
import { afterAll, expect, test } from 'vitest';

const environment = await startTestEnvironment();
afterAll(environment.close);
const { show, room } = await openLiveLot(environment);

const sendMessage = (account, text) =>
  account.call(chatEndpoints.sendMessage, { params: { id: show.id }, body: { text } });

test('a message is stored and broadcast as typed', async () => {
  const account = await signUp(environment.url);
  const message = await sendMessage(account, "<b>nice</b>'; --");
  expect(await room.waitForEvent('chat')).toMatchObject({
    id: message.id,
    handle: account.handle,
    text: "<b>nice</b>'; --",
  });
  expect((await account.call(chatEndpoints.listMessages, { params: { id: show.id } })).items).toContainEqual(
    message,
  );
});

test('of simultaneous messages from one user, one is accepted', async () => {
  const account = await signUp(environment.url);
  const results = await Promise.allSettled(['a', 'b', 'c'].map((text) => sendMessage(account, text)));
  expect(results.map((result) => result.reason?.status ?? 200).sort()).toEqual([200, 429, 429]);
});

test('200 emoji count as 200 characters', async () => {
  await expect(sendMessage(await signUp(environment.url), '👍🏽'.repeat(200))).resolves.toHaveProperty('id');
});

test.each([
  ['201 characters', 'a'.repeat(201)],
  ['over 2,000 bytes', `e${'\u0301'.repeat(1000)}`],
  ['only spaces', '   '],
])('a message of %s is refused', async (_description, text) => {
  await expect(sendMessage(await signUp(environment.url), text)).rejects.toMatchObject({ status: 400 });
});
