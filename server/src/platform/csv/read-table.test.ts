import { stringify } from 'csv-stringify/sync';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { getCell, readTable } from './read-table';

const COLUMN_NAMES = { name: ['card name', 'name'], quantity: ['quantity', 'qty'], finish: ['foil'] };
const CLEAN_TEXT = 'Name,Qty\n"Flabébé, the Pokémon",2\nMew,1\n';

async function readRecords(source) {
  const { columns, rows } = await readTable(source, COLUMN_NAMES);
  const records = [];
  for await (const row of rows) {
    records.push({ ...row, name: getCell(row, columns.name), quantity: getCell(row, columns.quantity) });
  }
  return records;
}

test.each([
  ['UTF-8', Buffer.from(CLEAN_TEXT)],
  ['a byte order mark', Buffer.from(`\uFEFF${CLEAN_TEXT}`)],
  ['UTF-16', Buffer.from(`\uFEFF${CLEAN_TEXT}`, 'utf16le')],
  ['semicolons', 'Name;Qty\r\nFlabébé, the Pokémon;2\r\nMew;1'],
  ['tabs and an empty first column', '\tName\tQty\n\tFlabébé, the Pokémon\t2\n\tMew\t1'],
  ['a separator hint', `"sep=,"\n${CLEAN_TEXT}`],
  ['title rows', `My cards\nExported,today\n\n${CLEAN_TEXT}`],
  ['a code fence', ['```csv', CLEAN_TEXT, '```'].join('\n')],
  ['empty rows', `\n,\n${CLEAN_TEXT},\n\n`],
  ['other header spellings', CLEAN_TEXT.replace('Name,Qty', ' CARD_NAME , Quantity')],
  ['a repeated header', CLEAN_TEXT.replace('Mew', 'Name,Qty\nMew')],
])('a table with %s reads as the clean one', async (_description, source) => {
  expect(await readRecords(source)).toMatchObject([
    { name: 'Flabébé, the Pokémon', quantity: '2' },
    { name: 'Mew', quantity: '1' },
  ]);
});

test('an accent at the end of a large file is decoded', async () => {
  const records = await readRecords(Buffer.from(`Name,Qty\n${'Mew,1\n'.repeat(10_000)}Flabébé,1`));
  expect(records.at(-1)).toMatchObject({ rowNumber: 10_002, name: 'Flabébé' });
});

test('row numbers count title rows and empty rows', async () => {
  expect(await readRecords('Title\nName,Qty\n\nMew,1')).toMatchObject([{ rowNumber: 4 }]);
});

test('a value that equals a column name does not become the header', async () => {
  const records = await readRecords('Mew;normal\nPikachu;foil');
  expect(records.map((record) => record.cells[0])).toEqual(['Mew', 'Pikachu']);
});

test('an unclosed quotation mark is reported with its row', async () => {
  await expect(readRecords('Name,Qty\nMew,1\n"Pikachu,1\nEevee,1')).rejects.toThrow('Row 3');
});

test('text with a NUL character is refused', async () => {
  await expect(readRecords('PK\u0003\u0004\0\0')).rejects.toMatchObject({ status: 400 });
});

test('any cells survive writing and reading with any separator', async () => {
  const row = fc.tuple(
    fc.string().map((text) => text.trim()),
    fc.nat().map(String),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(row), fc.constantFrom(',', ';', '\t'), async (rows, delimiter) => {
      const records = await readRecords(stringify([['Name', 'Qty'], ...rows], { delimiter }));
      expect(records.map((record) => record.cells)).toEqual(rows);
    }),
  );
});
