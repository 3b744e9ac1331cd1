import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { drawOrder, hashText, verifyDraw } from './draws';

const seedArbitrary = fc.string().map(hashText);
const entriesArbitrary = fc.uniqueArray(fc.record({ id: fc.uuid(), randomValue: fc.uuid() }), {
  minLength: 1,
  selector: (entry) => entry.id,
});

const createEntries = (entryCount) =>
  Array.from({ length: entryCount }, (_, index) => ({ id: `id-${index}`, randomValue: `value-${index}` }));

test('the order holds every entry once', () => {
  fc.assert(
    fc.property(seedArbitrary, entriesArbitrary, (seed, entries) => {
      expect(drawOrder(seed, entries).sort()).toEqual(entries.map(({ id }) => id).sort());
    }),
  );
});

test('the order in which entries are listed does not affect the result', () => {
  fc.assert(
    fc.property(seedArbitrary, entriesArbitrary, (seed, entries) => {
      expect(drawOrder(seed, entries.toReversed())).toEqual(drawOrder(seed, entries));
    }),
  );
});

test('an honest draw passes the check of every entrant', () => {
  fc.assert(
    fc.property(seedArbitrary, entriesArbitrary, (seed, entries) => {
      const seedHash = hashText(seed);
      const order = drawOrder(seed, entries);
      for (const entry of entries) {
        expect(verifyDraw({ seed, seedHash, entries }, order, { seedHash, entry })).toMatchObject({
          isValid: true,
          ownPosition: order.indexOf(entry.id) + 1,
        });
      }
    }),
  );
});

test.each([
  ['the seed', (text) => drawOrder(hashText(text), createEntries(4))],
  [
    "one entrant's value",
    (text) => drawOrder(hashText('fixed'), [...createEntries(3), { id: 'last', randomValue: text }]),
  ],
])('all 24 orders of four entries are equally likely when only %s varies', (_description, drawSample) => {
  const expectedCount = 500;
  const samples = Array.from({ length: 24 * expectedCount }, (_, index) => drawSample(String(index)).join());
  const counts = [...new Set(samples)].map((order) => samples.filter((sample) => sample === order).length);
  const chiSquare = counts.reduce((sum, count) => sum + (count - expectedCount) ** 2 / expectedCount, 0);
  expect(counts).toHaveLength(24);
  // The 99.9th percentile of chi-square with 23 degrees of freedom. The inputs are fixed, so this cannot flake.
  expect(chiSquare).toBeLessThan(49.73);
});

const record = { seed: 'seed', seedHash: hashText('seed'), entries: createEntries(20) };
const [ownEntry, ...otherEntries] = record.entries;
const receipt = { seedHash: record.seedHash, entry: ownEntry };

test.each([
  ['a replaced seed', { seed: 'other' }, 'isSeedValid'],
  ['a replaced seed and hash', { seed: 'other', seedHash: hashText('other') }, 'isHashUnchanged'],
  ['a dropped entry', { entries: otherEntries }, 'isOwnEntryListed'],
  [
    'an altered value',
    { entries: [{ ...ownEntry, randomValue: 'other' }, ...otherEntries] },
    'isOwnEntryListed',
  ],
  ['a repeated entry', { entries: [...record.entries, otherEntries[0]] }, 'isResultValid'],
])('the check detects %s', (_description, changes, failedCheck) => {
  const forgedRecord = { ...record, ...changes };
  const order = drawOrder(forgedRecord.seed, forgedRecord.entries);
  expect(verifyDraw(forgedRecord, order, receipt)).toMatchObject({ isValid: false, [failedCheck]: false });
});

test('the check detects a wrong winner without a receipt', () => {
  const [, runnerUpId] = drawOrder(record.seed, record.entries);
  expect(verifyDraw(record, [runnerUpId], null)).toMatchObject({ isValid: false, isResultValid: false });
});

test("the manual's worked example gives its stated hash and order", () => {
  const manual = readFileSync(new URL('../../docs/giveaways.md', import.meta.url), 'utf8');
  const [, seed] = /^seed=(\w+)$/m.exec(manual);
  const [, expectedHash] = /^seed hash (\w+)$/m.exec(manual);
  const entries = [...manual.matchAll(/([\w-]{36}):([\w-]{36})/g)].map(([, id, randomValue]) => ({
    id,
    randomValue,
  }));
  const expectedOrder = [...manual.matchAll(/^\w{64} ([\w-]{36})$/gm)].map(([, id]) => id);

  expect(expectedOrder).toHaveLength(3);
  expect(hashText(seed)).toBe(expectedHash);
  expect(drawOrder(seed, entries)).toEqual(expectedOrder);
});
