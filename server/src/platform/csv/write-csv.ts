import { formatDecimalAmount } from '@lca/contract/money';
import { stringify } from 'csv-stringify/sync';

/** `{ cents }` is written as dollars with two decimals. Null is an empty cell. */
export type CsvCell = string | number | { cents: number } | null;

/** Text that a spreadsheet would run as a formula gets a leading apostrophe. */
export function writeCsv(header: string[], rows: CsvCell[][]): string {
  return stringify([header, ...rows], {
    escape_formulas: true,
    record_delimiter: 'windows',
    // Spreadsheets in some locales split unquoted text at these characters, which could expose a formula.
    quoted_match: /[;\t\r\n]/,
    // A negative amount must stay a number.
    cast: { object: ({ cents }) => ({ value: formatDecimalAmount(Number(cents)), escape_formulas: false }) },
  });
}
