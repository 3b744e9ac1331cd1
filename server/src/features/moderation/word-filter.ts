import {
  DataSet,
  englishDataset,
  englishRecommendedTransformers,
  RegExpMatcher,
  type EnglishProfaneWord,
} from 'obscenity';
import { createFieldError } from '../../platform/http/errors';

/** Ordinary in the hobby: Dick Allen, Hendon Hooker, the Negro Leagues, a scat back, Semen Varlamov. */
const HOBBY_WORDS: EnglishProfaneWord[] = ['dick', 'hooker', 'negro', 'scat', 'semen'];
const ALLOWED_NAMES = ['van dyke', 'kiké', 'kike hern'];
/** These count inside any longer word. The others would then refuse Cummings, Yamashita and the Gamecocks. */
const UNAMBIGUOUS_PATTERN = /fuck|bitch|whore|\bnigger|faggot|asshole|cocksuck/i;
const COMPOUND_PREFIX_PATTERN = /^(\d*|bull|dip|dog|dumb|horse|jack|mother)$/i;
const SUFFIX_PATTERN = /^(|e?s|e?d|e?rs?|ing?|y|ists?|holes?|heads?|bags?|face|show)$/i;
/** Prices and card numbers that would be read as words: $455, AS5, FU-12. */
const NUMBER_PATTERN = /\b[A-Z\d]{1,4}-[A-Z\d]{1,4}\b|\$?\b([A-Za-z]{1,2}\d+|\d+[A-Za-z]?)\b/g;

function createMatcher(): RegExpMatcher {
  const { blacklistedTerms, whitelistedTerms = [] } = new DataSet<{ originalWord: EnglishProfaneWord }>()
    .addAll(englishDataset)
    .removePhrasesIf(({ metadata }) => HOBBY_WORDS.some((word) => word === metadata?.originalWord))
    .build();
  return new RegExpMatcher({
    ...englishRecommendedTransformers,
    blacklistedTerms,
    whitelistedTerms: [...whitelistedTerms, ...ALLOWED_NAMES],
  });
}

const matcher = createMatcher();

/** True unless the match, which includes `endIndex`, is part of an unrelated longer word. */
function isWholeWord(text: string, startIndex: number, endIndex: number): boolean {
  const [prefix = ''] = /[\p{L}\d]*$/u.exec(text.slice(0, startIndex)) ?? [];
  // Skips repeats of the match's last character, as in "shitty".
  const suffix = /^(.)\1*(?<suffix>\p{L}*)/su.exec(text.slice(endIndex))?.groups?.suffix ?? '';
  return COMPOUND_PREFIX_PATTERN.test(prefix) && SUFFIX_PATTERN.test(suffix);
}

/** "BigHit_99!" → "Big Hit 99 ". The matcher would read a final "!" as the letter i. */
function separateWords(text: string): string {
  return text.replace(/_|!+(?!\w)|(?<=[a-z]{2})(?=[A-Z][a-z]{2})/g, ' ');
}

export function containsBlockedWord(text: string): boolean {
  if (UNAMBIGUOUS_PATTERN.test(text)) return true;
  const words = separateWords(text).replace(NUMBER_PATTERN, ' ');
  return matcher
    .getAllMatches(words)
    .some(({ startIndex, endIndex }) => isWholeWord(words, startIndex, endIndex));
}

/** Throws a 400 error for `field` when `text` has a blocked word. */
export function assertNoBlockedWord(field: string, text: string): void {
  if (containsBlockedWord(text)) throw createFieldError(field, "That has a word we don't allow here.");
}
