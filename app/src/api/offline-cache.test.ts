import { createMemoryStorage } from '@lca/dev/testing/memory-storage';
import { QueryClient } from '@tanstack/react-query';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createStore } from 'zustand';
import { startOfflineCache } from './offline-cache';

const ITEMS_KEY = ['/api/collection/items', 'all'];

let cacheStorage;
beforeEach(() => {
  vi.useFakeTimers();
  cacheStorage = createMemoryStorage();
});
afterEach(() => vi.useRealTimers());

async function startApp(userId = 'owner') {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: 300_000 } } });
  const session = createStore(() => ({ credentials: { user: { id: userId } } }));
  await startOfflineCache(queryClient, session, { cacheStorage, subscribeToForeground: vi.fn() });
  async function cacheData(queryKey, data) {
    queryClient.setQueryData(queryKey, data);
    await vi.advanceTimersByTimeAsync(1000);
  }
  return { session, cacheData, getData: (queryKey) => queryClient.getQueryData(queryKey) };
}

test('a large query is stored in pieces under 2 MB and restored whole', async () => {
  const data = 'ピ🔥'.repeat(500_001);
  await (await startApp()).cacheData(ITEMS_KEY, data);
  for (const value of cacheStorage.values.values()) {
    expect(Buffer.byteLength(value)).toBeLessThan(2_000_000);
    expect(value.isWellFormed()).toBe(true);
  }
  expect((await startApp()).getData(ITEMS_KEY) === data).toBe(true);
});

test('a show is never stored', async () => {
  await (await startApp()).cacheData(['/api/shows/:id', {}], { ingestUrl: 'secret' });
  expect(cacheStorage.values.size).toBe(0);
});

test("one account's cache is not restored for another", async () => {
  await (await startApp()).cacheData(ITEMS_KEY, ['item']);
  expect((await startApp('other')).getData(ITEMS_KEY)).toBeUndefined();
});

test('signing out wipes a restored cache from memory and storage', async () => {
  await (await startApp()).cacheData(ITEMS_KEY, ['item']);
  const app = await startApp();
  app.session.setState({ credentials: null });
  await vi.advanceTimersByTimeAsync(0);
  expect(app.getData(ITEMS_KEY)).toBeUndefined();
  expect(cacheStorage.values.size).toBe(0);
});

test('an interrupted write leaves the previous version', async () => {
  const app = await startApp();
  await app.cacheData(ITEMS_KEY, 'previous');
  cacheStorage.setItem = vi.fn(() => new Promise(vi.fn())).mockImplementationOnce(cacheStorage.setItem);
  await app.cacheData(ITEMS_KEY, 'x'.repeat(500_000));
  expect((await startApp()).getData(ITEMS_KEY)).toBe('previous');
});

test('a full storage costs the cache and nothing else', async () => {
  cacheStorage.values.set('credentials', 'token');
  const app = await startApp();
  await app.cacheData(ITEMS_KEY, 'first');
  cacheStorage.setItem = vi.fn().mockRejectedValue(new Error('Quota exceeded'));
  await app.cacheData(ITEMS_KEY, 'second');
  expect(await cacheStorage.getAllKeys()).toEqual(['credentials']);
});

test('many searches evict the oldest search, not the collection', async () => {
  const app = await startApp();
  await app.cacheData(ITEMS_KEY, ['item']);
  for (let index = 0; index < 160; index++) await app.cacheData(['/api/cards', index], []);
  const restartedApp = await startApp();
  expect(restartedApp.getData(ITEMS_KEY)).toEqual(['item']);
  expect(restartedApp.getData(['/api/cards', 0])).toBeUndefined();
});
