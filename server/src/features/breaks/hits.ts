import {
  formatSpotName,
  HIT_REMOVAL_WINDOW_MINUTES,
  MAX_HIT_TITLE_LENGTH,
  type Hit,
  type HitInput,
} from '@lca/contract/breaks';
import { formatCardTitle } from '@lca/contract/price-guide';
import { addSecondsToNow, type Transaction } from '../../platform/database/database';
import { createConflictError } from '../../platform/http/errors';
import { queueAlert } from '../alerts';
import { lockOrder, publishOrderChange, type OrderRow } from '../orders';
import { assertPhotosOwned } from '../photos';
import { getLinkedCards } from '../price-guide';
import { changeBreak } from './changes';
import { getHit } from './queries';
import { getHostedBreak, getSpotRow, type SpotRow } from './spots';

const MAX_HITS_PER_BREAK = 1000;

/** Locks the spot's order, so that its hits cannot change while it ships or is refunded. */
async function lockUnshippedOrder(tx: Transaction, spot: SpotRow, userId: string): Promise<OrderRow> {
  const { status } = await getHostedBreak(tx, spot.breakId, userId);
  if (status !== 'opened')
    throw createConflictError('break_not_opened', 'Open the break before you log a hit.');
  if (!spot.orderId) throw createConflictError('spot_unsold', 'Nobody holds that spot.');
  const order = await lockOrder(tx, spot.orderId);
  if (order.status !== 'paid')
    throw createConflictError('wrong_order_state', `That spot's order is already ${order.status}.`);
  return order;
}

async function resolveHitTitle(tx: Transaction, spot: SpotRow, { title, cardId }: HitInput): Promise<string> {
  const [card] = await getLinkedCards(tx, [cardId]);
  if (title !== '') return title;
  return card ? formatCardTitle(card).slice(0, MAX_HIT_TITLE_LENGTH) : `${formatSpotName(spot)} hit`;
}

async function assertWithinHitLimit(tx: Transaction, breakId: string): Promise<void> {
  const { hitCount } = await tx
    .selectFrom('breakHits')
    .select((eb) => eb.fn.countAll<number>().as('hitCount'))
    .where('breakId', '=', breakId)
    .executeTakeFirstOrThrow();
  if (hitCount > MAX_HITS_PER_BREAK)
    throw createConflictError('too_many_hits', 'A break holds at most 1,000 hits.');
}

async function alertOwner(
  tx: Transaction,
  order: OrderRow,
  alert: { eventKey: string; title: string; body: string },
): Promise<void> {
  publishOrderChange(tx, order);
  await queueAlert(tx, { ...alert, data: { type: 'break_hit', orderId: order.id } }, [order.buyerId]);
}

/** Logs a hit, or replaces the details of the hit with that id. A hit never moves to another spot. */
export async function saveHit(tx: Transaction, id: string, userId: string, input: HitInput): Promise<Hit> {
  const { spotId, cardId, photoUrl } = input;
  const spot = await getSpotRow(tx, spotId);
  const order = await lockUnshippedOrder(tx, spot, userId);
  await assertPhotosOwned(tx, userId, [photoUrl]);

  const details = { title: await resolveHitTitle(tx, spot, input), cardId, photoUrl };
  await tx
    .insertInto('breakHits')
    .values({ ...details, id, spotId, breakId: spot.breakId, orderId: order.id })
    .onConflict((conflict) =>
      conflict.column('id').doUpdateSet(details).where('breakHits.spotId', '=', spotId),
    )
    .returning('id')
    .executeTakeFirstOrThrow(() => createConflictError('id_in_use', 'That hit belongs to another spot.'));

  const hit = await getHit(tx, id);
  await changeBreak(tx, spot.breakId, { hit });
  await assertWithinHitLimit(tx, spot.breakId);
  await alertOwner(tx, order, {
    eventKey: `break_hit:${order.id}:${id}`,
    title: 'You got a hit',
    body: hit.title,
  });
  return hit;
}

/** Undoes a wrong tap. The window is short and the owner is told, so that a host cannot quietly keep a hit. */
export async function removeHit(tx: Transaction, id: string, userId: string): Promise<void> {
  const hit = await getHit(tx, id);
  const spot = await getSpotRow(tx, hit.spotId);
  const order = await lockUnshippedOrder(tx, spot, userId);
  await tx
    .deleteFrom('breakHits')
    .where('id', '=', id)
    .where('createdAt', '>', addSecondsToNow(-HIT_REMOVAL_WINDOW_MINUTES * 60))
    .returning('id')
    .executeTakeFirstOrThrow(() =>
      createConflictError(
        'hit_final',
        `A hit can be removed only in its first ${HIT_REMOVAL_WINDOW_MINUTES} minutes.`,
      ),
    );
  await changeBreak(tx, spot.breakId, { removedHitId: id });
  await alertOwner(tx, order, {
    eventKey: `break_hit_removed:${order.id}:${id}`,
    title: 'The host removed a hit from your spot',
    body: hit.title,
  });
}
