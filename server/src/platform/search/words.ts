const MAX_WORD_LENGTH = 40;
const ALPHABET = 'abcdefghijklmnopqrstuvwxyz';
/** Latin letters that Unicode normalization does not decompose. */
const LETTER_FOLDS: Record<string, string> = { ø: 'o', ł: 'l', đ: 'd', ı: 'i', ß: 'ss', æ: 'ae', œ: 'oe' };
const WORD_PATTERN = new RegExp(`\\p{L}{1,${MAX_WORD_LENGTH}}|\\d{1,${MAX_WORD_LENGTH}}(\\.\\d\\b)?`, 'gu');

/** Splits `text` into runs of letters and runs of digits, without case or accents: "Acuña #US175" → acuna, us, 175. */
export function splitWords(text: string): string[] {
  const foldedText = text
    .replace(/['’™]/g, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\p{M}/gu, '')
    .replace(/[øłđıßæœ]/g, (letter) => LETTER_FOLDS[letter] ?? letter)
    // Joins initials: "c.j." → "cj."
    .replace(/(?<=\b[a-z])\.(?=[a-z]\b)/g, '');
  return [...new Set(foldedText.match(WORD_PATTERN))];
}

export function stripLeadingZeros(word: string): string {
  return word.replace(/^0+(?=\d)/, '');
}

/** The words of `text` as they are stored in a search vector and in the vocabulary. */
export function listIndexWords(text: string): string[] {
  return splitWords(text).map(stripLeadingZeros);
}

/** The lexeme that marks a row with a word that starts with `letter`. As a `:*` prefix, one letter reads much of the index. */
export function formatInitialLexeme(letter: string): string {
  return `${letter}_`;
}

/** Every string that is one deletion, transposition, replacement or insertion away from `word`. */
export function listSingleEdits(word: string): string[] {
  const edits = new Set<string>();
  for (let index = 0; index <= word.length; index++) {
    const head = word.slice(0, index);
    const tail = word.slice(index);
    edits.add(head + tail.slice(1));
    edits.add(head + tail.charAt(1) + tail.charAt(0) + tail.slice(2));
    for (const letter of ALPHABET) edits.add(head + letter + tail.slice(1)).add(head + letter + tail);
  }
  return [...edits];
}
