import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseGrade } from './grades';

test.each([
  ['psa9', 'PSA 9'],
  ['Mint PSA-9.0', 'PSA 9'],
  ['PSA VG-EX+ 4.5', 'PSA 4.5'],
  ['PSA 5(oc)', 'PSA 5 OC'],
  ['sgc auth', 'SGC Authentic'],
  ['psa altered', 'PSA Authentic Altered'],
  ['beckett 8,5', 'BGS 8.5'],
  ['BGS 9/10 auto', 'BGS 9'],
  ['Pristine BGS 10', 'BGS 10'],
  ['bgs black label 10', 'BGS 10 Black Label'],
  ['cgc 10 pristine', 'CGC 10 Pristine'],
  ['SGC 84', 'SGC 7'],
  ['AFA 85', 'AFA 85'],
  ['psa', 'PSA'],
  ['PSA 9 no qualifier', 'PSA 9'],
])('"%s" is stored as "%s"', (text, grade) => {
  expect(parseGrade(text)).toEqual({ grade });
});

test.each(['', 'Raw', 'not graded', 'N/A', 'Moderately Played', 'BGS 9.5?', 'psa 9 candidate'])(
  '"%s" is ungraded',
  (text) => {
    expect(parseGrade(text)).toEqual({ grade: null });
  },
);

test.each(['PSA 11', 'PSA 0', 'PSA 9.55', '9', 'XYZ 10'])('"%s" is refused rather than guessed', (text) => {
  expect(parseGrade(text)).toHaveProperty('error');
});

test('a standard spelling parses to itself', () => {
  const word = fc.constantFrom(
    'PSA',
    'sgc',
    'Beckett',
    'CGC',
    '10',
    '9.5',
    '100',
    'OC',
    'black',
    'pristine',
    'altered',
    'auth',
  );
  fc.assert(
    fc.property(fc.array(word, { maxLength: 4 }), (words) => {
      const { grade } = parseGrade(words.join(' '));
      fc.pre(Boolean(grade));
      expect(parseGrade(grade)).toEqual({ grade });
    }),
  );
});
