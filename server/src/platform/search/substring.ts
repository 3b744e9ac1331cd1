/** A LIKE pattern for any text that contains `text`, whose own `%` and `_` are literal. */
export function buildSubstringPattern(text: string): string {
  return `%${text.replace(/[\\%_]/g, '\\$&')}%`;
}
