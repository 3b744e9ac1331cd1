import { chatEndpoints } from '@lca/contract/chat';
import { checkoutSetupEndpoints } from '@lca/contract/checkout-setup';
import { roomEndpoints } from '@lca/contract/room';
import { showRoleEndpoints } from '@lca/contract/show-roles';
import { showEndpoints } from '@lca/contract/shows';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createRoomLoader } from './room-loader';

let call, isSubscribing, read;
beforeEach(() => {
  vi.useFakeTimers();
  call = vi.fn(async (endpoint) =>
    endpoint === roomEndpoints.getRoom
      ? { show: 'show part', chat: 'chat part', role: 'role part' }
      : 'own request',
  );
  isSubscribing = vi.fn();
  read = createRoomLoader({ api: { call }, socket: { isSubscribing }, getUserId: () => 'me' }).call;
});
afterEach(() => vi.useRealTimers());

const readShow = () => read(showEndpoints.getShow, { params: { id: 'a' }, query: { lots: 'current' } });
const readChat = (id = 'a', limit = 50) =>
  read(chatEndpoints.listMessages, { params: { id }, query: { limit } });

async function settleReads(reads) {
  await vi.advanceTimersByTimeAsync(10);
  return Promise.all(reads);
}

test('reads that start together share one request', async () => {
  expect(await settleReads([readShow(), readChat()])).toEqual(['show part', 'chat part']);
  expect(call.mock.calls).toEqual([
    [roomEndpoints.getRoom, { params: { id: 'a' }, query: { parts: 'show,chat' } }],
  ]);
});

test.each([
  ['another show', () => readChat('b')],
  ['another query', () => readChat('a', 5)],
  ["another user's role", () => read(showRoleEndpoints.getRole, { params: { id: 'a', userId: 'other' } })],
  ['a part that the server left out', () => read(checkoutSetupEndpoints.getCheckoutSetup, {})],
])('%s gets a request of its own', async (_name, readOther) => {
  expect((await settleReads([readShow(), readChat(), readOther()]))[2]).toBe('own request');
});

test('a read from before the subscription travels with those that the subscription starts', async () => {
  isSubscribing.mockReturnValue(true);
  const earlyRead = readShow();
  await vi.advanceTimersByTimeAsync(200);
  isSubscribing.mockReturnValue(false);
  expect(await settleReads([earlyRead, readChat()])).toEqual(['show part', 'chat part']);
});

test('reads are sent after a second when the subscription is never confirmed', async () => {
  isSubscribing.mockReturnValue(true);
  const reads = [readShow(), readChat()];
  await vi.advanceTimersByTimeAsync(1000);
  expect(await settleReads(reads)).toEqual(['show part', 'chat part']);
});
