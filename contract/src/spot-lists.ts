import * as z from 'zod';
import { spotInputsSchema, type SpotInput } from './breaks';
import { parseAmount } from './money';

const MAX_LINE_LENGTH = 200;
/** A name, then a price that starts with "$" or follows a tab, comma or semicolon. */
const PRICED_LINE_PATTERN = /^(.*?)(?:[\s,;:–-]*("?\$.*)|[\t,;]\s*("?\d[\d.,]*"?))$/;
/** "Yankees ($40)". */
const PARENTHESIZED_PRICE_PATTERN = /\((\$[^)]*)\)$/;
/** "Yankees - 40" and "Yankees: 40", but not the range "Packs 1 - 4". */
const PUNCTUATED_PRICE_PATTERN = /([^\d\s])(?::|\s+[-–])\s+(\d[\d.,]*)$/;
/** A cell that holds only a number. In a name, it shows that the line has more than two columns. */
const NUMERIC_CELL_PATTERN = /[\t,;]\s*[\d.]+\s*([\t,;]|$)/;
const HEADER_PATTERN = /^(team|spot|name|player|pack)s?( names?)?([\t,;]\s*(\w+ )?(price|cost).*)?$/i;

function unquoteCell(cell: string): string {
  return cell
    .trim()
    .replace(/^"(.*)"$/, '$1')
    .replace(/\s+/g, ' ');
}

function parseLine(line: string): SpotInput | { error: string } {
  if (line.length > MAX_LINE_LENGTH) return { error: 'Put one spot on each line.' };
  const normalizedLine = line
    .replace(/[\s,;]+$/, '')
    .replace(PARENTHESIZED_PRICE_PATTERN, '$1')
    .replace(PUNCTUATED_PRICE_PATTERN, '$1\t$2');
  const [, name = line, dollarPrice, barePrice] = PRICED_LINE_PATTERN.exec(normalizedLine) ?? [];
  if (NUMERIC_CELL_PATTERN.test(name)) return { error: 'Put only a name and a price on each line.' };
  const priceText = dollarPrice ?? barePrice;
  const amount = priceText === undefined ? { cents: null } : parseAmount(unquoteCell(priceText));
  if ('error' in amount) return amount;
  const spot = spotInputsSchema.element.safeParse({
    name: unquoteCell(name.replace(/[\s,;]+$/, '')),
    priceCents: amount.cents,
  });
  return spot.data ?? { error: spot.error.issues[0]?.message ?? 'Check this line.' };
}

/** Pasted text with a spot on each line, such as "Yankees" or "Yankees, $40". Lines up to a header row are skipped. */
export const spotListSchema = z
  .string()
  .transform((text, context): z.input<typeof spotInputsSchema> => {
    const lines = text.split(/\r\n?|\n/).map((line) => line.trim());
    const headerIndex = lines.slice(0, 3).findIndex((line) => HEADER_PATTERN.test(line));
    const spots: SpotInput[] = [];
    for (const [index, line] of lines.entries()) {
      if (index <= headerIndex || /^[\s,;]*$/.test(line)) continue;
      const spot = parseLine(line);
      if ('error' in spot) {
        context.addIssue(`Line ${index + 1}: ${spot.error}`);
        return z.NEVER;
      }
      spots.push(spot);
    }
    return spots;
  })
  .pipe(spotInputsSchema);

export function listNumberedPacks(packCount: number): string[] {
  return Array.from({ length: packCount }, (_, index) => `Pack ${index + 1}`);
}
