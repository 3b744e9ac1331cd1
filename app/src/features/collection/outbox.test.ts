import { randomUUID } from 'node:crypto';
import { itemInputSchema } from '@lca/contract/collection';
import { ApiError } from '@lca/contract/errors';
import { createMemoryStorage } from '@lca/dev/testing/memory-storage';
import { beforeEach, expect, test, vi } from 'vitest';
import { createOutbox } from './outbox';

let storage;
let sendEdit;
beforeEach(() => {
  storage = createMemoryStorage();
  sendEdit = vi.fn().mockResolvedValue();
});

const openOutbox = (userId = 'owner') =>
  createOutbox({ userId, storage, sendEdit, createId: randomUUID, onRefused: vi.fn() });
const listSentTitles = () => sendEdit.mock.calls.map(([edit]) => edit.item.customTitle);
const createError = (status) => new ApiError(status, { code: 'test', message: 'Refused.' });

/** Devices hold unsent edits in this shape. A new field of an item needs a default in its schema, not a value here. */
function createItem(customTitle) {
  const input = itemInputSchema.parse({ customTitle });
  return {
    ...input,
    id: randomUUID(),
    addedAt: new Date().toISOString(),
    card: null,
    estimate: null,
    gainCents: null,
    reservedQuantity: 0,
  };
}

test('edits are sent in order after a restart', async () => {
  const titles = Array.from({ length: 12 }, (_, index) => `Item ${index}`);
  const outbox = openOutbox();
  await Promise.all(titles.map((title) => outbox.addEdit('save', createItem(title))));
  await openOutbox().sendEdits();
  expect(listSentTitles()).toEqual(titles);
  expect(storage.values.size).toBe(0);
});

test("another account's outbox sends none of the edits", async () => {
  await openOutbox().addEdit('save', createItem('Stub'));
  await openOutbox('other').sendEdits();
  expect(sendEdit).not.toHaveBeenCalled();
});

test('two tabs that add an edit at the same time keep both', async () => {
  await Promise.all(['A', 'B'].map((title) => openOutbox().addEdit('save', createItem(title))));
  await openOutbox().sendEdits();
  expect(listSentTitles().sort()).toEqual(['A', 'B']);
});

test.each([0, 401, 429, 503])(
  'after status %i the same edit is sent again before any later one',
  async (status) => {
    const outbox = openOutbox();
    for (const title of ['A', 'B']) await outbox.addEdit('save', createItem(title));
    sendEdit.mockRejectedValueOnce(createError(status));
    await outbox.sendEdits();
    await outbox.sendEdits();
    expect(listSentTitles()).toEqual(['A', 'A', 'B']);
    expect(sendEdit.mock.calls[1]).toEqual(sendEdit.mock.calls[0]);
  },
);

test('a refused edit is kept with its reason and does not block later ones', async () => {
  const outbox = openOutbox();
  for (const title of ['A', 'B']) await outbox.addEdit('save', createItem(title));
  sendEdit.mockRejectedValueOnce(createError(400));
  await outbox.sendEdits();
  expect(listSentTitles()).toEqual(['A', 'B']);
  expect(outbox.store.getState().edits).toMatchObject([{ item: { customTitle: 'A' }, refusal: 'Refused.' }]);
});
