import fc from 'fast-check';
import { expect, test } from 'vitest';
import { containsBlockedWord } from './word-filter';

test.each([
  'Dick Allen',
  'Dick Butkus',
  'Terry Cummings',
  'Hendon Hooker',
  'Kosuke Fukudome',
  'Kiké Hernández',
  'Kike Hernandez',
  'Bruce Van Dyke',
  'Negro Leagues',
  'Gamecocks',
  'Pete LaCock',
  '71T',
  'Y.A. Tittle',
  'Cofagrigus',
  'what an assist',
  'rookie class',
  'this hit',
  "let's rip",
  '$455',
  'AS5',
  'FU-12',
  '455/999',
  'dick_allen_fan',
  'ClassicHits',
  'titans_fan',
])('"%s" is allowed', (text) => {
  expect(containsBlockedWord(text)).toBe(false);
});

test.each([
  'fuck',
  'FUUUUCK',
  'f*ck this',
  'ｆｕｃｋ',
  'sh1t',
  'shittt',
  'shitty corners',
  'bullshit!',
  'a$$hole',
  'b1tch',
  'you retarded?',
  '😀 cunt',
  'Dick Allen is shit',
  'shit_cards',
  'BigShitBreaks',
  'xxfuckxx',
  'shit99',
])('"%s" is blocked', (text) => {
  expect(containsBlockedWord(text)).toBe(true);
});

test('no number, price or numbered handle is blocked', () => {
  fc.assert(
    fc.property(
      fc.constantFrom('', '$', '#', 'user_', 'collector'),
      fc.stringMatching(/^[0134578]{1,12}$/),
      (prefix, digits) => !containsBlockedWord(prefix + digits),
    ),
    { numRuns: 2000 },
  );
});
