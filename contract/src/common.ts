import * as z from 'zod';

export const idSchema = z.guid('That is not a valid id.').toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });
export const timestampSchema = z.iso.datetime({ offset: true });
export const emptySchema = z.object({});

export const pageQuerySchema = z.object({
  cursor: z.string().max(500).nullish(),
  limit: z.coerce.number<number>().int().min(1).max(100).default(30),
});
export type PageQuery = z.output<typeof pageQuerySchema>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

/** Required, trimmed text. `missingMessage` is shown when the value is absent or blank. */
export function createTextSchema(maxLength: number, missingMessage: string): z.ZodString {
  return z
    .string(missingMessage)
    .trim()
    .min(1, missingMessage)
    .max(maxLength, `Use at most ${maxLength} characters.`);
}
