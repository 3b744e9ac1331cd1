import { ALL_CARDS_CHANNEL, UNGRADED_KEY, type CardEvent } from '@lca/contract/price-guide';
import * as z from 'zod';
import { NOW, type Transaction } from '../../platform/database/database';
import { defineJob, enqueueJob } from '../../platform/jobs/job';
import { rebuildCardStats } from './card-stats';
import { findCard } from './cards';

/** A job, so that settling a payment never waits for an import that holds the card's lock. */
export const refreshCardJob = defineJob('refresh-card-stats', z.object({ cardId: z.string() }));

interface InternalSale {
  orderId: string;
  cardId: string;
  grade: string | null;
  priceCents: number;
}

export async function refreshCard(tx: Transaction, cardId: string): Promise<void> {
  await rebuildCardStats(tx, [cardId]);
  const event: CardEvent = { type: 'card_sales_changed', cardId };
  tx.publish(`card:${cardId}`, event);
  tx.publish(ALL_CARDS_CHANNEL, event);
}

/** Records an order's price once. A `cardId` that the catalogue lacks is ignored: it must not fail a payment. */
export async function addInternalSale(
  tx: Transaction,
  { orderId, cardId, grade, priceCents }: InternalSale,
): Promise<void> {
  if (!(await findCard(tx, cardId))) return;
  await tx
    .insertInto('cardSales')
    .values({ orderId, cardId, gradeKey: grade ?? UNGRADED_KEY, priceCents, soldAt: NOW })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await enqueueJob(tx, refreshCardJob, { cardId }, { deduplicationKey: cardId });
}

export async function removeInternalSale(tx: Transaction, orderId: string): Promise<void> {
  const sale = await tx
    .deleteFrom('cardSales')
    .where('orderId', '=', orderId)
    .returning('cardId')
    .executeTakeFirst();
  if (sale) await enqueueJob(tx, refreshCardJob, sale, { deduplicationKey: sale.cardId });
}
