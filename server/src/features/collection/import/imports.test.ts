import { randomUUID } from 'node:crypto';
import { collectionEndpoints } from '@lca/contract/collection';
import { collectionImportEndpoints } from '@lca/contract/collection-imports';
import { signUp } from '@lca/dev/api-actions';
import { importCollectionCsv, listCollectionItems, saveCollectionItem } from '@lca/dev/testing/collection';
import { addCatalogCard } from '@lca/dev/testing/market-data';
import { startTestEnvironment } from '@lca/dev/testing/test-environment';
import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { afterAll, beforeEach, expect, test } from 'vitest';

const environment = await startTestEnvironment();
afterAll(environment.close);
const griffey = await addCatalogCard(environment, { id: 'griffey' }, [{ priceCents: 4000 }]);
const baseSet = { set: 'Base Set', year: 1999 };
await addCatalogCard(environment, {
  ...baseSet,
  id: 'charizard',
  name: 'Charizard',
  number: '4',
  variant: 'Holo',
});
await addCatalogCard(environment, { ...baseSet, id: 'pikachu', name: 'Pikachu', number: '58' });
await addCatalogCard(environment, {
  ...baseSet,
  id: 'pikachu-reverse',
  name: 'Pikachu',
  number: '58',
  variant: 'Reverse Holofoil',
});
await addCatalogCard(environment, { ...baseSet, id: 'pikachu-60', name: 'Pikachu', number: '60' });

let account;
beforeEach(async () => {
  account = await signUp(environment.url);
});

async function importItems(csv, fields) {
  await importCollectionCsv(account, csv, fields);
  return listCollectionItems(account);
}

test.each([
  ['ken griffey jr,1989 Upper Deck,#1,,', 'griffey'],
  ['Charizard,Base Set,004/102,Holofoil,English', 'charizard'],
  ['Charizard,Base Set,4,,', 'charizard'],
  ['Charizard,Base\u00A0Set,4,,', 'charizard'],
  ['Pikachu,Base Set,58,Normal,', 'pikachu'],
  ['Pikachu,Base Set,58,Reverse Holo,', 'pikachu-reverse'],
  ['Pikachu,Base Set,,,', null],
  ['Charizard,Base Set,4,Holo,German', null],
  ['Charizard,Base Set 2,4,Holo,', null],
  ['Ken Griffey Jr.,Upper Deck,1,Gold Refractor,', null],
  ['Ken Griffey Jr.,1990 Upper Deck,1,,', null],
  ['Ken Griffey Jr.,,,,', null],
])('the row "%s" links to %s', async (row, cardId) => {
  expect(await importItems(`Name,Set,Card #,Printing,Language\n${row}`)).toMatchObject([{ cardId }]);
});

test('a manual item keeps its set, number and finish', async () => {
  expect(
    await importItems('Count;Card;Edition;Collector number;Foil\n2;Opt;Dominaria;60s;true'),
  ).toMatchObject([
    { customTitle: 'Opt', set: 'Dominaria', number: '60s', finish: 'Foil', quantity: 2, estimate: null },
  ]);
});

test('neither a market price nor a mana cost becomes the cost', async () => {
  const report = await importCollectionCsv(
    account,
    'Name,My Price,Cost,Price,Market Price\nOpt,$1.00,{1},$2.00,3',
  );
  expect(report).toMatchObject({ problems: [], sampleRows: [{ costCents: null }] });
});

test('a cost in another currency is reported and kept as a note', async () => {
  const report = await importCollectionCsv(account, 'Name,Purchase price,Currency\nOpt,2.50,EUR');
  expect(report.problems).toMatchObject([{ rowNumber: 2, isSkipped: false }]);
  expect(await listCollectionItems(account)).toMatchObject([{ costCents: null, notes: 'Cost: 2.50 EUR' }]);
});

test('a grading company and a score in separate columns form one grade', async () => {
  expect(await importItems('Player,Grading Company,Grade\nJeter,psa,9')).toMatchObject([{ grade: 'PSA 9' }]);
});

test('each unusable row is reported by number, and the rest is imported', async () => {
  const report = await importCollectionCsv(
    account,
    'Name,Qty\nOpt,2\n,1\nShock,many\nKrenko, Mob Boss,1\nTotal,4',
  );
  expect(report).toMatchObject({ rowCount: 5, skippedRowCount: 4, totalQuantity: 2 });
  expect(report.problems.map((problem) => problem.rowNumber)).toEqual([3, 4, 5, 6]);
});

test('a quantity over 999 is split over several items', async () => {
  const items = await importItems('Name,Qty\nForest,"1,200"');
  expect(items.map((item) => item.quantity).sort()).toEqual([201, 999]);
});

test.each([
  ['no card names', 'idProduct;groupCount;price\n101;1;2.00'],
  ['no cards', 'Name,Qty\n'],
  ['no cards', ''],
  ['at most 50,000 rows', `Name,Qty\n${'Opt,1\n'.repeat(50_001)}`],
])('an unusable file is refused with "%s"', async (message, csv) => {
  await expect(importCollectionCsv(account, csv)).rejects.toThrow(message);
});

test('a preview saves nothing', async () => {
  expect(await importItems('Name\nOpt', { preview: 'true' })).toEqual([]);
});

test('a chosen mapping replaces the recognised one', async () => {
  const mapping = JSON.stringify({ name: 2, cost: 3 });
  expect(await importItems('Name,Qty,Karte,Bezahlt\nBinder,5,Opt,1.50', { mapping })).toMatchObject([
    { customTitle: 'Opt', quantity: 1, costCents: 150 },
  ]);
});

test.each(['{', '{"name":9}', '{"price":0}'])('the mapping %s is refused', async (mapping) => {
  await expect(importCollectionCsv(account, 'Name\nOpt', { mapping })).rejects.toMatchObject({ status: 400 });
});

test('an import that is sent again adds nothing', async () => {
  const fields = { id: randomUUID() };
  await Promise.allSettled([1, 2].map(() => importCollectionCsv(account, 'Name\nOpt', fields)));
  expect(await listCollectionItems(account)).toHaveLength(1);
});

test('undo deletes only the items of that import', async () => {
  const itemsBefore = await importItems('Name\nOpt');
  const { id } = await importCollectionCsv(account, 'Name\nOpt\nShock');
  await account.call(collectionImportEndpoints.undoImport, { params: { id } });
  expect(await listCollectionItems(account)).toEqual(itemsBefore);
});

test("another account's import cannot be undone", async () => {
  const { id } = await importCollectionCsv(await signUp(environment.url), 'Name\nOpt');
  await expect(account.call(collectionImportEndpoints.undoImport, { params: { id } })).rejects.toMatchObject({
    status: 404,
  });
});

test('an exported cell cannot run as a formula', async () => {
  await saveCollectionItem(account, { customTitle: '=1+1', set: '@SUM(A1)' });
  const [row] = parse(await account.call(collectionEndpoints.exportCsv), { columns: true, bom: true });
  expect(row).toMatchObject({ Name: "'=1+1", Set: "'@SUM(A1)" });
});

test('an export imports as the same collection', async () => {
  const text = fc.string({ unit: fc.constantFrom(...`'=+-@",;|\t\n\raé1 `), maxLength: 6 });
  const title = text.filter((value) => value.trim() !== '');
  const teamCard = await addCatalogCard(environment, { name: 'Player/'.repeat(100) });
  const inputs = [
    { cardId: teamCard.id },
    { cardId: griffey.id, quantity: 3, grade: 'BGS 10 Black Label', costCents: 125_050 },
    { cardId: 'charizard', customTitle: 'My first card', finish: 'Misprint', costCents: 0 },
    { customTitle: griffey.name, set: griffey.set, number: griffey.number },
    { customTitle: 'Total', finish: 'No', condition: 'Was PSA 8' },
    ...fc.sample(fc.record({ customTitle: title, set: text, notes: text }), 40),
  ];
  for (const input of inputs) await saveCollectionItem(account, input);

  const otherAccount = await signUp(environment.url);
  await importCollectionCsv(otherAccount, await account.call(collectionEndpoints.exportCsv));
  const describeItems = async (owner) =>
    (await listCollectionItems(owner)).map(({ id, ...item }) => JSON.stringify(item)).sort();
  expect(await describeItems(otherAccount)).toEqual(await describeItems(account));
});
