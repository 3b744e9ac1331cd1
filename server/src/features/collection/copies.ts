import type { Queryable, Transaction } from '../../platform/database/database';
import { DESCRIPTION_COLUMNS, hasSameDescription, type ItemDescription } from './description';
import { publishCollectionChange } from './edits';

/** One copy of a collection item. */
export interface Copy extends ItemDescription {
  itemId: string;
  ownerId: string;
}

function listItemIds(copies: Copy[]): string[] {
  return copies.map((copy) => copy.itemId);
}

/** One copy of each of `itemIds` that has an unreserved one, by item id. */
export async function findUnreservedCopies(db: Queryable, itemIds: string[]): Promise<Map<string, Copy>> {
  const copies = await db
    .selectFrom('collectionItems')
    .select(['id as itemId', 'userId as ownerId', ...DESCRIPTION_COLUMNS])
    .where('id', 'in', itemIds)
    .whereRef('quantity', '>', 'reservedQuantity')
    .execute();
  return new Map(copies.map((copy) => [copy.itemId, copy]));
}

/** Locks in id order, so that trades with items in common cannot deadlock. */
async function lockItems(tx: Transaction, copies: Copy[]): Promise<void> {
  await tx
    .selectFrom('collectionItems')
    .select('id')
    .where('id', 'in', listItemIds(copies))
    .orderBy('id')
    .forUpdate()
    .execute();
}

async function addToReservedQuantity(tx: Transaction, copies: Copy[], delta: 1 | -1): Promise<void> {
  await tx
    .updateTable('collectionItems')
    .set((eb) => ({ reservedQuantity: eb('reservedQuantity', '+', delta) }))
    .where('id', 'in', listItemIds(copies))
    .execute();
  for (const { ownerId, itemId } of copies) publishCollectionChange(tx, ownerId, itemId);
}

/** Reserves nothing and returns false when any of `copies` is gone, changed or already reserved. */
export async function reserveCopies(tx: Transaction, copies: Copy[]): Promise<boolean> {
  await lockItems(tx, copies);
  const unreservedCopies = await findUnreservedCopies(tx, listItemIds(copies));
  const areAllAvailable = copies.every((copy) => {
    const current = unreservedCopies.get(copy.itemId);
    return current?.ownerId === copy.ownerId && hasSameDescription(current, copy);
  });
  if (areAllAvailable) await addToReservedQuantity(tx, copies, 1);
  return areAllAvailable;
}

export async function releaseCopies(tx: Transaction, copies: Copy[]): Promise<void> {
  await lockItems(tx, copies);
  await addToReservedQuantity(tx, copies, -1);
}

/** Ignores the collection's row limit, so that one side's full collection cannot block a trade. */
export async function moveReservedCopies(tx: Transaction, copies: Copy[], newOwnerId: string): Promise<void> {
  await releaseCopies(tx, copies);
  const itemIds = listItemIds(copies);
  await tx.deleteFrom('collectionItems').where('id', 'in', itemIds).where('quantity', '=', 1).execute();
  await tx
    .updateTable('collectionItems')
    .set((eb) => ({ quantity: eb('quantity', '-', 1) }))
    .where('id', 'in', itemIds)
    .execute();

  const newItems = await tx
    .insertInto('collectionItems')
    .values(
      copies.map(({ itemId, ownerId, ...description }) => ({
        ...description,
        userId: newOwnerId,
        quantity: 1,
      })),
    )
    .returning('id')
    .execute();
  for (const { id } of newItems) publishCollectionChange(tx, newOwnerId, id);
}
