import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import * as z from 'zod';
import { idSchema } from './common';

// docs/giveaways.md specifies this method. Changing it would fail the check of every past draw.

/** The server knows the seed, so a field that it chose here would let it search for a result. */
export const drawEntrySchema = z.object({
  id: idSchema.describe('Opaque, and unique within the draw.'),
  randomValue: idSchema.describe("A random UUID from the entrant's device."),
});
export type DrawEntry = z.infer<typeof drawEntrySchema>;

/** All that is needed to recompute a draw. It is public once the entries are frozen. */
export const drawRecordSchema = z.object({
  seedHash: z.string(),
  seed: z.string(),
  entries: z.array(drawEntrySchema),
});
export type DrawRecord = z.infer<typeof drawRecordSchema>;

/** What a device saw and sent when it entered. */
export interface DrawReceipt {
  seedHash: string;
  entry: DrawEntry;
}

/** The nullable members are null without a receipt. */
export interface DrawVerification {
  isValid: boolean;
  isSeedValid: boolean;
  isResultValid: boolean;
  isHashUnchanged: boolean | null;
  isOwnEntryListed: boolean | null;
  /** 1-based, in the drawn order. */
  ownPosition: number | null;
}

/** The SHA-256 of `text` in UTF-8, as lowercase hex. */
export function hashText(text: string): string {
  return bytesToHex(sha256(utf8ToBytes(text)));
}

/**
 * Returns every entry's id, in the drawn order. The order of `entries` has no effect.
 * Sorting by independent 256-bit hashes makes every permutation equally likely, with no modulo bias.
 */
export function drawOrder(seed: string, entries: readonly DrawEntry[]): string[] {
  const entryLines = entries.map(({ id, randomValue }) => `${id}:${randomValue}\n`).sort();
  const drawKey = hashText(`${seed}\n${entryLines.join('')}`);
  return entries
    .map(({ id }) => ({ id, sortKey: hashText(`${drawKey}:${id}`) }))
    .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1))
    .map(({ id }) => id);
}

/** `announcedIds` is the start of the order as the server announced it: a winner alone, or the whole order. */
export function verifyDraw(
  { seed, seedHash, entries }: DrawRecord,
  announcedIds: readonly string[],
  receipt: DrawReceipt | null,
): DrawVerification {
  const order = drawOrder(seed, entries);
  const ownEntry = entries.find(
    ({ id, randomValue }) => id === receipt?.entry.id && randomValue === receipt.entry.randomValue,
  );
  const checks = {
    isSeedValid: hashText(seed) === seedHash,
    isResultValid:
      announcedIds.length > 0 &&
      new Set(order).size === order.length &&
      announcedIds.every((id, index) => id === order[index]),
    isHashUnchanged: receipt && receipt.seedHash === seedHash,
    isOwnEntryListed: receipt && ownEntry !== undefined,
  };
  return {
    ...checks,
    isValid: !Object.values(checks).includes(false),
    ownPosition: ownEntry ? order.indexOf(ownEntry.id) + 1 : null,
  };
}
