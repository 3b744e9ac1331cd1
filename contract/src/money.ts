import * as z from 'zod';

export const MIN_PRICE_CENTS = 100;
export const MAX_PRICE_CENTS = 100_000_000;
const MAX_SHIPPING_CENTS = 100_000;

const centsSchema = z.int('Enter an amount in whole cents.');

export const priceCentsSchema = centsSchema
  .min(MIN_PRICE_CENTS, 'Enter at least $1.')
  .max(MAX_PRICE_CENTS, 'Enter at most $1,000,000.');

export const shippingCentsSchema = centsSchema
  .min(0, 'Enter $0 or more.')
  .max(MAX_SHIPPING_CENTS, 'Enter at most $1,000.');

export type ParsedAmount = { cents: number } | { error: string };

/** Parses a typed dollar amount such as "25", "$1,250.5" or " 19.99 " with integer arithmetic only. */
export function parseAmount(text: string): ParsedAmount {
  const [, dollars = '', fraction = ''] = /^\$? ?([\d,]*)(?:\.(\d*))?$/.exec(text.trim()) ?? [];
  if (dollars === '' && fraction === '') return { error: 'Enter an amount, like 25 or 19.99.' };
  if (dollars.includes(',') && !/^[1-9]\d{0,2}(,\d{3})+$/.test(dollars)) {
    return { error: 'That comma could mean cents or thousands. Use a period for cents, like 1.25.' };
  }
  if (fraction.length > 2) return { error: 'Use at most two digits for cents.' };
  const cents = Number(dollars.replaceAll(',', '') + fraction.padEnd(2, '0'));
  return Number.isSafeInteger(cents) ? { cents } : { error: 'That amount is too large.' };
}

/** A form field that holds typed dollars and yields cents within the range of `rangeSchema`. */
export function createTypedAmountSchema(rangeSchema: z.ZodType<number, number>): z.ZodType<number, string> {
  return z
    .string()
    .transform((text, context) => {
      const amount = parseAmount(text);
      if ('cents' in amount) return amount.cents;
      context.addIssue(amount.error);
      return z.NEVER;
    })
    .pipe(rangeSchema);
}

/** "1250.50": for CSV cells and for the initial value of an amount field. */
export function formatDecimalAmount(cents: number): string {
  const digits = String(Math.abs(cents)).padStart(3, '0');
  return `${cents < 0 ? '-' : ''}${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

/** "$1,250.00": for receipts, where the amounts line up. */
export function formatExactCents(cents: number): string {
  const grouped = formatDecimalAmount(Math.abs(cents)).replace(/\B(?=(\d{3})+\.)/g, ',');
  return `${cents < 0 ? '−' : ''}$${grouped}`;
}

/** "$1,250" or "$1,250.50". */
export function formatCents(cents: number): string {
  return formatExactCents(cents).replace(/\.00$/, '');
}
