import fc from 'fast-check';
import { expect, test } from 'vitest';
import { LEAGUE_TEAMS } from './league-teams';
import { formatCents } from './money';
import { spotListSchema } from './spot-lists';

const getError = (text) => spotListSchema.safeParse(text).error.issues[0].message;

test.each([
  ['commas', 'Red Sox, 1,250\n49ers, 7.5'],
  ['dollar signs', 'Red Sox $1,250\n49ers - $7.50'],
  [
    'spreadsheet cells under a title and a header',
    'Friday\r\n\r\nTeam\tPrice\r\nRed Sox\t1250\r\n\t\r\n49ers\t$7.50\r\n',
  ],
  ['quoted CSV cells', '"Red Sox","$1,250.00",\n,,\n49ers,7.50,'],
  ['a dash or a colon', 'Red Sox - 1,250\n49ers: 7.50'],
  ['parentheses', 'Red Sox ($1,250)\n49ers ($7.50)'],
  ['longer column names', 'Team Name\tSpot Price\nRed Sox\t1250\n49ers\t7.5'],
  ['semicolons', 'TEAM;PRICE\nRed Sox;1250\n49ers;7.5'],
])('a list with %s gives the same spots', (_name, text) => {
  expect(spotListSchema.parse(text)).toEqual([
    { name: 'Red Sox', priceCents: 125_000 },
    { name: '49ers', priceCents: 750 },
  ]);
});

test('a number or comma inside a name is no price', () => {
  expect(spotListSchema.parse('Pack 12\nGriffey, Ken')).toEqual([
    { name: 'Pack 12', priceCents: null },
    { name: 'Griffey, Ken', priceCents: null },
  ]);
});

test('the end of a range is no price', () => {
  expect(spotListSchema.parse('Packs 1 - 4\nPacks 5-8')).toEqual([
    { name: 'Packs 1 - 4', priceCents: null },
    { name: 'Packs 5-8', priceCents: null },
  ]);
});

test('a third column is refused', () => {
  expect(getError('Cubs,40\nMets,20,slabby')).toBe('Line 2: Put only a name and a price on each line.');
});

test('an ambiguous price is refused with its line number', () => {
  expect(getError('Mets\n\nCubs; 1,25')).toMatch(/^Line 3: That comma/);
});

test('a name that is listed twice is refused', () => {
  expect(getError('Mets\nCubs\nmets')).toBe('"mets" is listed twice.');
});

test('any formatted price is read back exactly', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 100, max: 100_000_000 }),
      fc.constantFrom(' ', '\t', ', ', ';'),
      (priceCents, separator) => {
        const [spot] = spotListSchema.parse(`Pack 1${separator}${formatCents(priceCents)}\nPack 2`);
        expect(spot).toEqual({ name: 'Pack 1', priceCents });
      },
    ),
  );
});

test.each([
  ['MLB', 30],
  ['NBA', 30],
  ['NFL', 32],
  ['NHL', 32],
])('the %s preset is a valid list of %i teams', (league, teamCount) => {
  expect(spotListSchema.parse(LEAGUE_TEAMS[league].join('\n'))).toHaveLength(teamCount);
});
