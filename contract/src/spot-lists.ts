import * as z from 'zod';
import { spotInputsSchema, type SpotInput } from './breaks';
import { parseAmount } from './money';

const MAX_LINE_LENGTH = 200;
/** A name, then a price that starts with "$" or follows a tab, comma or semicolon. */
const PRICED_LINE_PATTERN = /^(.*?)(?:[\s,;:–-]*("?\$.*)|[\t,;]\s*("?\d[\d.,]*"?))$/;
const HEADER_PATTERN = /^(team|spot|name|player|pack)s?([\t,;]\s*(price|cost).*)?$/i;

function unquoteCell(cell: string): string {
  return cell
    .trim()
    .replace(/^"(.*)"$/, '$1')
    .replace(/\s+/g, ' ');
}

function parseLine(line: string): SpotInput | { error: string } {
  if (line.length > MAX_LINE_LENGTH) return { error: 'Put one spot on each line.' };
  const [, name = line, dollarPrice, barePrice] =
    PRICED_LINE_PATTERN.exec(line.replace(/[\s,;]+$/, '')) ?? [];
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
