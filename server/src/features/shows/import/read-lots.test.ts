import { formatCents } from '@lca/contract/money';
import { stringify } from 'csv-stringify/sync';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { readLots } from './read-lots';

const readTerms = async (source) =>
  (await readLots(source)).lots.map((lot) => [lot.title, lot.startCents, lot.durationSec]);

describe('a table with column names', () => {
  test.each([
    ['commas', 'Title,Starting price,Seconds\nPokémon box,"$1,250.50",90'],
    ['semicolons and decimal commas', 'TITLE;PRICE;DURATION\r\nPokémon box;1.250,50;1:30\r\n'],
    ['a title and empty rows', 'Friday night\n\nTimer\tItem\tStart\n\n90 s\tPokémon box\t1250.5\n\t\t'],
    ['UTF-16', Buffer.from('\uFEFFTitle\tPrice\tSeconds\nPokémon box\t1250.50\t90', 'utf16le')],
  ])('is read when saved with %s', async (_, source) => {
    expect(await readTerms(source)).toEqual([['Pokémon box', 125_050, 90]]);
  });

  test('yields exactly the lots that were written, with any separator', async () => {
    const title = fc.stringMatching(/^[A-Z][a-z,;"#|]{0,20} #\d$/);
    const terms = fc.tuple(
      title,
      fc.integer({ min: 100, max: 100_000_000 }),
      fc.integer({ min: 10, max: 120 }),
    );
    await fc.assert(
      fc.asyncProperty(
        fc.array(terms, { minLength: 1 }),
        fc.constantFrom(',', ';', '\t'),
        async (lots, delimiter) => {
          const rows = lots.map(([name, cents, seconds]) => [name, formatCents(cents), seconds]);
          expect(await readTerms(stringify([['Title', 'Price', 'Seconds'], ...rows], { delimiter }))).toEqual(
            lots,
          );
        },
      ),
    );
  });

  test("builds the title and grade from a card's columns", async () => {
    const { lots } = await readLots(
      'Player,Year,Set,Card #,Grader,Grade\nKen Griffey Jr.,1989,Upper Deck,1,psa,9',
    );
    expect(lots).toMatchObject([{ title: '1989 Upper Deck Ken Griffey Jr. #1', grade: 'PSA 9' }]);
  });

  test('yields one lot per copy', async () => {
    expect((await readLots('Title,Qty\nPack,3')).lots).toHaveLength(3);
  });

  test('names the columns that were not read', async () => {
    expect((await readLots('Title,Minimum\nPack,3')).ignoredColumns).toEqual(['Minimum']);
  });

  test.each([
    ['Pack,free,30', '“free” is not a price'],
    ['Pack,0.50,30', '“0.50” is not a price'],
    ['Pack,1.250,30', '“1.250” is not a price'],
    ['Pack,5,9', '“9” is not a time'],
    [',5,30', 'no name'],
    ['Total,1276.49,', 'row of totals'],
    [`${'x'.repeat(81)},5,30`, 'longer than 80'],
    ['Pack,$1,100,30', 'more cells'],
  ])('reports the row %s by number and keeps the others', async (row, message) => {
    expect(await readLots(`Title,Price,Seconds\n\n${row}\nBox,5,30`)).toMatchObject({
      lots: [{ title: 'Box' }],
      problems: [{ rowNumber: 3, message: expect.stringContaining(message) }],
    });
  });
});

describe('rows without column names', () => {
  test.each([
    ['Mystery pack', ['Mystery pack', undefined, undefined]],
    ['Griffey #1, $5, 20', ['Griffey #1', 500, 20]],
    ['Trout RC $500', ['Trout RC', 50_000, undefined]],
    ['Trout RC - $7.50', ['Trout RC', 750, undefined]],
    ['Gift card $25, $5', ['Gift card $25', 500, undefined]],
    ['Griffey #1\t\t20', ['Griffey #1', undefined, 20]],
    ['Jace, the Mind Sculptor', ['Jace, the Mind Sculptor', undefined, undefined]],
    ['Jace, the Mind Sculptor, 12.50, 120s', ['Jace, the Mind Sculptor', 1250, 120]],
  ])('are read by position: %s', async (row, expected) => {
    expect(await readTerms(row)).toEqual([expected]);
  });

  test.each([
    ['Griffey, 1989', 'could be a year'],
    ['Mantle, $1,100', 'could be one price'],
    ['Jordan $1,250', 'could be one price'],
  ])('are not guessed at when ambiguous: %s', async (row, message) => {
    expect((await readLots(row)).problems).toEqual([
      { rowNumber: 1, message: expect.stringContaining(message) },
    ]);
  });
});

test.each([
  ['no rows', ' \n', 'no rows'],
  ['no title column', 'Price,Seconds\n5,30', '“Title”'],
  ['more rows than a show holds', 'Pack\n'.repeat(1001), 'at most 1,000 lots'],
])('a source with %s is refused with the reason', async (_, source, message) => {
  await expect(readLots(source)).rejects.toThrow(message);
});
