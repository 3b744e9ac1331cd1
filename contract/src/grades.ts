import * as z from 'zod';

const MAX_GRADE_LENGTH = 60;
const INVALID_GRADE = 'Write the grade like PSA 9 or BGS 9.5, or leave it empty if ungraded.';

const TEN_POINT_GRADERS = 'PSA BGS BVG BCCG CGC CSG SGC TAG HGA GMA ISA ACE AGS KSA MNT PCA CBCS WATA'.split(
  ' ',
);
const HUNDRED_POINT_GRADERS = ['AFA', 'VGA', 'UKG'];
const GRADERS = new Set([...TEN_POINT_GRADERS, ...HUNDRED_POINT_GRADERS]);

/** SGC's former 100-point labels, on its current 10-point scale. */
const LEGACY_SGC_SCORES: Record<number, number> = {
  100: 10,
  98: 10,
  96: 9,
  92: 8.5,
  88: 8,
  86: 7.5,
  84: 7,
  82: 6.5,
  80: 6,
  70: 5.5,
  60: 5,
  55: 4.5,
  50: 4,
  45: 3.5,
  40: 3,
  35: 2.5,
  30: 2,
  20: 1.5,
};

const PSA_QUALIFIERS = ['OC', 'MK', 'MC', 'ST', 'PD', 'OF'];
/** Labels above a grader's ordinary 10, by the word that identifies them. Every BGS 10 is called Pristine. */
const TOP_LABELS: Record<string, Record<string, string>> = {
  BGS: { BLACK: 'Black Label' },
  CGC: { PRISTINE: 'Pristine', PERFECT: 'Perfect' },
  SGC: { PRISTINE: 'Pristine', 100: 'Pristine' },
  TAG: { PRISTINE: 'Pristine' },
};

/** Words that deny a grade or only hope for one, as in "PSA 10?". */
const UNGRADED_WORDS = new Set(
  '? RAW UNGRADED NOT NONE READY CANDIDATE WORTHY POTENTIAL POSSIBLE POSSIBLY MAYBE LIKELY CONTENDER'.split(
    ' ',
  ),
);
/** Words that mean ungraded only when no grader is named. */
const CONDITION_WORDS = new Set(
  'M MT MINT NM LP MP HP SP DMG PLAYED DAMAGED EX EXCELLENT VG GOOD FAIR POOR NEW SEALED NO NA'.split(' '),
);

/** `grade` is null for an ungraded card. */
export type ParsedGrade = { grade: string | null } | { error: string };

function findQualifier(grader: string, score: number, words: string[]): string | undefined {
  if (grader === 'PSA') return words.find((word) => PSA_QUALIFIERS.includes(word));
  if (score !== 10) return undefined;
  return words.map((word) => TOP_LABELS[grader]?.[word]).find(Boolean);
}

function parseSlabLabel(grader: string, words: string[]): ParsedGrade {
  // The first number is the card's grade; a second one grades the autograph.
  const writtenScore = words.map(Number).find(Number.isFinite);
  if (writtenScore === undefined) {
    if (words.includes('ALTERED')) return { grade: `${grader} Authentic Altered` };
    if (words.includes('AUTHENTIC') || words.includes('AUTH')) return { grade: `${grader} Authentic` };
    // A slab with an unknown score must not count as an ungraded card.
    return words.length === 1 ? { grade: grader } : { error: INVALID_GRADE };
  }
  const score = grader === 'SGC' ? (LEGACY_SGC_SCORES[writtenScore] ?? writtenScore) : writtenScore;
  if (Number(score.toFixed(1)) !== score) return { error: INVALID_GRADE };
  const maxScore = HUNDRED_POINT_GRADERS.includes(grader) ? 100 : 10;
  if (score < 1 || score > maxScore) return { error: `${grader} grades run from 1 to ${maxScore}.` };
  return { grade: [grader, score, findQualifier(grader, score, words)].filter(Boolean).join(' ') };
}

/** Converts a grade as people write it ("psa10", "Gem Mint PSA 10") to its standard spelling ("PSA 10"). */
export function parseGrade(text: string): ParsedGrade {
  const words: string[] =
    text
      .toUpperCase()
      .replace('N/A', 'NA')
      .replace(/(\d),(\d)/, '$1.$2')
      .match(/\p{L}+|\d+(?:\.\d+)?|\?/gu) ?? [];
  if (words.length === 0 || words.some((word) => UNGRADED_WORDS.has(word))) return { grade: null };
  const grader = words.find((word) => GRADERS.has(word)) ?? (words.includes('BECKETT') ? 'BGS' : undefined);
  if (grader) return parseSlabLabel(grader, words);
  return words.some((word) => CONDITION_WORDS.has(word)) ? { grade: null } : { error: INVALID_GRADE };
}

/** An optional grade in any spelling. Yields the standard spelling, or null for an ungraded card. */
export const gradeSchema = z
  .string(INVALID_GRADE)
  .max(MAX_GRADE_LENGTH, INVALID_GRADE)
  .nullish()
  .transform((text, context) => {
    const parsed = parseGrade(text ?? '');
    if ('grade' in parsed) return parsed.grade;
    context.addIssue(parsed.error);
    return z.NEVER;
  });
