import { randomUUID } from 'node:crypto';
import {
  EDIT_ALREADY_APPLIED,
  MAX_COLLECTION_ITEMS,
  type CollectionEvent,
  type ItemInput,
} from '@lca/contract/collection';
import { gradeSchema } from '@lca/contract/grades';
import { takeAdvisoryLock } from '../../platform/database/advisory-lock';
import { addSecondsToNow, type Queryable, type Transaction } from '../../platform/database/database';
import { createConflictError, createNotFoundError } from '../../platform/http/errors';
import { findCard, getLinkedCards } from '../price-guide';
import { DESCRIPTION_COLUMNS, hasSameDescription } from './description';

const EDIT_RETENTION_SEC = 365 * 86_400;
export const COLLECTION_FULL_MESSAGE = `A collection holds at most ${MAX_COLLECTION_ITEMS.toLocaleString('en-US')} rows.`;

export function publishCollectionChange(tx: Transaction, userId: string, itemId: string | null): void {
  const event: CollectionEvent = { type: 'collection_changed', itemId };
  tx.publish(`user:${userId}`, event);
}

/** Call after inserting items. The lock makes simultaneous transactions count each other's rows. */
export async function assertWithinItemLimit(tx: Transaction, userId: string): Promise<void> {
  await takeAdvisoryLock(tx, `collection:${userId}`);
  const { itemCount } = await tx
    .selectFrom('collectionItems')
    .select((eb) => eb.fn.countAll<number>().as('itemCount'))
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow();
  if (itemCount > MAX_COLLECTION_ITEMS) throw createConflictError('collection_full', COLLECTION_FULL_MESSAGE);
}

/** Throws when `editId` was applied before. A simultaneous repeat waits here for the first one's outcome. */
export async function recordEdit(tx: Transaction, userId: string, editId: string): Promise<void> {
  const inserted = await tx
    .insertInto('collectionEdits')
    .values({ userId, id: editId })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!inserted) throw createConflictError(EDIT_ALREADY_APPLIED, 'That change is already saved.');
}

export async function deleteExpiredEdits(db: Queryable): Promise<void> {
  await db
    .deleteFrom('collectionEdits')
    .where('appliedAt', '<', addSecondsToNow(-EDIT_RETENTION_SEC))
    .execute();
}

/** Locks the item, and throws unless `replacement` still holds its reserved copies. A deletion passes null. */
async function assertKeepsReservedCopies(
  tx: Transaction,
  userId: string,
  id: string,
  replacement: ItemInput | null,
): Promise<void> {
  const item = await tx
    .selectFrom('collectionItems')
    .select(['reservedQuantity', ...DESCRIPTION_COLUMNS])
    .where((eb) => eb.and({ id, userId }))
    .forUpdate()
    .executeTakeFirst();
  if (!item || item.reservedQuantity === 0) return;
  if (replacement && replacement.quantity >= item.reservedQuantity && hasSameDescription(item, replacement))
    return;
  throw createConflictError(
    'item_reserved',
    'This item is reserved for an accepted trade. Complete or cancel the trade first.',
  );
}

export async function saveItem(tx: Transaction, userId: string, id: string, input: ItemInput): Promise<void> {
  await getLinkedCards(tx, [input.cardId]);
  await assertKeepsReservedCopies(tx, userId, id, input);
  const saved = await tx
    .insertInto('collectionItems')
    .values({ ...input, id, userId })
    .onConflict((conflict) =>
      conflict.column('id').doUpdateSet(input).where('collectionItems.userId', '=', userId),
    )
    .returning('id')
    .executeTakeFirst();
  if (!saved) throw createNotFoundError('item');
  await assertWithinItemLimit(tx, userId);
  publishCollectionChange(tx, userId, id);
}

export async function deleteItem(tx: Transaction, userId: string, id: string): Promise<void> {
  await assertKeepsReservedCopies(tx, userId, id, null);
  await tx.deleteFrom('collectionItems').where('id', '=', id).where('userId', '=', userId).execute();
  publishCollectionChange(tx, userId, id);
}

export async function addPurchase(tx: Transaction, userId: string, orderId: string): Promise<void> {
  const order = await tx
    .selectFrom('orders')
    .select(['status', 'title', 'cardId', 'grade', 'totalCents'])
    .where('id', '=', orderId)
    .where('buyerId', '=', userId)
    .executeTakeFirst();
  if (!order) throw createNotFoundError('purchase');
  if (order.status === 'cancelled' || order.status === 'refunded') {
    throw createConflictError('order_refunded', 'This order was refunded.');
  }

  const id = randomUUID();
  const card = order.cardId && (await findCard(tx, order.cardId));
  await tx
    .insertInto('collectionItems')
    .values({
      id,
      userId,
      orderId,
      quantity: 1,
      ...(card ? { cardId: card.id } : { customTitle: order.title }),
      grade: gradeSchema.safeParse(order.grade).data,
      costCents: order.totalCents,
    })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await assertWithinItemLimit(tx, userId);
  publishCollectionChange(tx, userId, id);
}
