import { randomUUID } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { MARKET_IMPORTS_CHANNEL } from '@lca/contract/price-guide';
import { connectSocket } from '@lca/dev/socket-client';
import { addCatalogCard } from '@lca/dev/testing/market-data';
import { startTestEnvironment } from '@lca/dev/testing/test-environment';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { addSecondsToNow } from '../../../platform/database/database';
import { findCards } from '../cards';
import { estimateValues } from '../valuation';
import { importDataset } from './import-dataset';
import { openDataset } from './open-dataset';

const environment = await startTestEnvironment();
afterAll(environment.close);
const { db } = environment.server;

const buildCatalog = (cardId) =>
  `id,category,name,set,year,number\n${cardId},tcg,Flabébé,Flashfire,2014,62\n`;
const buildSaleLine = (cardId, fields = {}) =>
  JSON.stringify({ cardId, priceCents: 4150, grade: 'psa9', soldAt: '2024-05-02T18:11:00Z', ...fields });

async function writeDataset(catalog, saleLines = []) {
  const directory = await mkdtemp(path.join(tmpdir(), 'lca-dataset-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  await writeFile(path.join(directory, 'cards.csv'), catalog);
  await writeFile(path.join(directory, 'sales.jsonl'), saleLines.join('\n'));
  return directory;
}

async function importFiles(catalog, saleLines?) {
  const skippedLines = [];
  const onLineSkipped = (line) => skippedLines.push(line);
  const dataset = openDataset(await writeDataset(catalog, saleLines), onLineSkipped);
  return { ...(await importDataset(db, dataset, { onLineSkipped })), skippedLines };
}

async function runNightlyRefresh({ scheduler, jobs }) {
  await scheduler.runSweep('queue-market-refresh');
  await jobs.drain();
}

test('an imported sale values its card in the standard spelling of its grade', async () => {
  const cardId = randomUUID();
  await importFiles(buildCatalog(cardId), [`\uFEFF${buildSaleLine(cardId)}\r`]);
  expect(await estimateValues(db, [{ cardId, grade: 'PSA 9' }])).toMatchObject([
    { valueCents: 4150, isAllGrades: false, isSample: false },
  ]);
});

test('an import that adds sales is announced', async () => {
  const cardId = randomUUID();
  const socket = await connectSocket(environment.url, { channel: MARKET_IMPORTS_CHANNEL });
  await importFiles(buildCatalog(cardId), [buildSaleLine(cardId)]);
  expect(await socket.waitForEvent('market_sales_imported')).toMatchObject({ type: 'market_sales_imported' });
});

test('the repeated header of concatenated catalogues is not read as a card', async () => {
  const result = await importFiles(buildCatalog(randomUUID()) + buildCatalog(randomUUID()));
  expect(result).toMatchObject({ readCardCount: 2, skippedLines: [] });
});

test('identical lines are separate sales, also across batches', async () => {
  const cardId = randomUUID();
  const result = await importFiles(buildCatalog(cardId), Array(1200).fill(buildSaleLine(cardId)));
  expect(result.addedSaleCount).toBe(1200);
});

test('loading a dataset again changes nothing', async () => {
  const cardId = randomUUID();
  const lines = [buildSaleLine(cardId), buildSaleLine(cardId)];
  await importFiles(buildCatalog(cardId), lines);
  expect(await importFiles(buildCatalog(cardId), lines)).toMatchObject({
    changedCardCount: 0,
    readSaleCount: 2,
    addedSaleCount: 0,
  });
});

test('a longer version of a file adds only its new lines', async () => {
  const cardId = randomUUID();
  const line = buildSaleLine(cardId);
  await importFiles(buildCatalog(cardId), [line, line]);
  const result = await importFiles(buildCatalog(cardId), [
    buildSaleLine(cardId, { priceCents: 1 }),
    line,
    line,
    line,
  ]);
  expect(result.addedSaleCount).toBe(2);
});

test('simultaneous imports add each sale once', async () => {
  const cardId = randomUUID();
  const results = await Promise.all(
    [1, 2].map(() => importFiles(buildCatalog(cardId), [buildSaleLine(cardId)])),
  );
  expect(results.map((result) => result.addedSaleCount).sort()).toEqual([0, 1]);
});

test.each([
  [{ priceCents: 41.5 }, 'priceCents'],
  [{ priceCents: 0 }, 'priceCents'],
  [{ soldAt: '01/02/2024' }, 'soldAt'],
  [{ soldAt: '2999-01-01' }, 'in the future'],
  [{ grade: 'PSA 12' }, 'grade'],
  [{ cardId: 'unknown' }, 'no card has the id'],
  [{ cardId: 'a\0' }, 'NUL'],
  [{ note: 'x'.repeat(200_000) }, 'longer than'],
])('bad sale line %# is reported by number, and the rest loads', async (fields, reason) => {
  const cardId = randomUUID();
  const result = await importFiles(buildCatalog(cardId), [
    '',
    buildSaleLine(cardId, fields),
    buildSaleLine(cardId),
  ]);
  expect(result).toMatchObject({
    addedSaleCount: 1,
    skippedLines: [{ fileName: 'sales.jsonl', lineNumber: 2, reason: expect.stringContaining(reason) }],
  });
});

test('bad and repeated catalogue rows are reported by number, and the rest loads', async () => {
  const result = await importFiles(
    'id,name,year\nrow-a,Mew,1999\nrow-b,,1999\nrow-c,Mew,soon\nrow-a,Eevee,1999',
  );
  expect(result.changedCardCount).toBe(1);
  expect(result.skippedLines.map((line) => line.lineNumber)).toEqual([3, 4, 5]);
});

test('a catalogue saved with a title row, semicolons and capitals gives the same cards', async () => {
  const cardId = randomUUID();
  await importFiles(buildCatalog(cardId));
  const result = await importFiles(
    `My cards\r\n\r\nID;CATEGORY;Name;Set;Year;Number\r\n${cardId};TCG;Flabébé;Flashfire;2014;62`,
  );
  expect(result).toMatchObject({ readCardCount: 1, changedCardCount: 0, skippedLines: [] });
});

test('an accented name far into a catalogue is read as UTF-8', async () => {
  const asciiRows = Array.from({ length: 100 }, (_, index) => `ascii-${index},${'Mew '.repeat(200)}\n`);
  await importFiles(`id,name\n${asciiRows.join('')}accented,Flabébé`);
  expect((await findCards(db, ['accented'])).get('accented').name).toBe('Flabébé');
});

test('a catalogue without an id column is refused with the cause', async () => {
  await expect(importFiles('name,set\nMew,Promo')).rejects.toThrow('columns "id" and "name"');
});

test('the nightly job loads MARKET_DATA_DIR once a day', async () => {
  const directory = await writeDataset(buildCatalog('first'));
  const { server, close } = await startTestEnvironment({ settings: { MARKET_DATA_DIR: directory } });
  onTestFinished(close);
  await runNightlyRefresh(server);
  await writeFile(path.join(directory, 'cards.csv'), buildCatalog('second'));
  await runNightlyRefresh(server);
  expect([...(await findCards(server.db, ['first', 'second'])).keys()]).toEqual(['first']);
});

test('the nightly job drops a trend whose sales have aged out', async () => {
  const card = await addCatalogCard(environment, {}, [{ priceCents: 100 }, { priceCents: 200 }]);
  const trendQuery = db.selectFrom('cardTrends').select('cardId').where('cardId', '=', card.id);
  expect(await trendQuery.execute()).toHaveLength(1);
  await db
    .updateTable('cardSales')
    .set({ soldAt: addSecondsToNow(-31 * 86_400) })
    .where('cardId', '=', card.id)
    .execute();
  await db.deleteFrom('marketRefreshDays').execute();
  await runNightlyRefresh(environment.server);
  expect(await trendQuery.execute()).toEqual([]);
});
