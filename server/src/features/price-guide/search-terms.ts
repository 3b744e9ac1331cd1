import { parseGrade } from '@lca/contract/grades';

/** The "/102" of "4/102" is the size of the set, which catalogues leave out of a card's number. */
const SET_SIZE_PATTERN = /(?<=\d) ?\/ ?[a-z]{0,3}(\d{1,4})\b/i;
/** Leaves out graders such as ACE and TAG, which are also words in card names. */
const GRADE_PATTERN = /\b(?:psa|bgs|sgc|cgc)[ -]?(?:10|\d(?:\.5)?)\b/i;
const SEASON_PATTERN = /\b((?:19|20)?\d\d)[-–]((?:19|20)?\d\d)\b/;

interface SearchTerms {
  /** The words to look for in the catalogue. */
  text: string;
  setSize: string | undefined;
  grade: string | null;
}

/** The catalogue stores the season "1986-87" as 1986. Other hyphenated numbers may be card numbers. */
function replaceSeasonWithYear(text: string): string {
  return text.replace(SEASON_PATTERN, (season, firstYear: string, secondYear: string) =>
    (Number(firstYear) + 1) % 100 === Number(secondYear) % 100 ? firstYear : season,
  );
}

/** Separates what collectors type, but no catalogue holds, from the rest of `query`. */
export function parseSearchTerms(query: string): SearchTerms {
  const parsedGrade = parseGrade(GRADE_PATTERN.exec(query)?.[0] ?? '');
  return {
    text: replaceSeasonWithYear(query.replace(SET_SIZE_PATTERN, '').replace(GRADE_PATTERN, '')).trim(),
    setSize: SET_SIZE_PATTERN.exec(query)?.[1],
    grade: 'grade' in parsedGrade ? parsedGrade.grade : null,
  };
}
