import { CARRY_DEADLINE_DAYS } from '@lca/contract/breaks';
import { sql } from 'kysely';
import {
  addSecondsToNow,
  type Database,
  type Queryable,
  type Transaction,
} from '../../platform/database/database';
import { createConflictError } from '../../platform/http/errors';
import { refundOrder, type OrderHooks } from '../orders';
import { changeBreak } from './changes';
import { cancelSpotLots } from './spot-lots';
import { lockBreak, updateSpots, type LockedBreak } from './spots';

async function refundBreak(
  tx: Transaction,
  hooks: OrderHooks,
  locked: LockedBreak,
  actor: 'seller' | 'system',
): Promise<void> {
  await changeBreak(tx, locked.id, { values: { status: 'called_off' } });
  await cancelSpotLots(tx, locked);
  // The settlement refunds a charge in flight when it finds its reservation gone.
  const spotIds = locked.spots.map((spot) => spot.id);
  await updateSpots(tx, locked.id, spotIds, { reservedSaleId: null, orderId: null });
  for (const { orderId } of locked.spots) {
    if (orderId) await refundOrder(tx, hooks, orderId, actor);
  }
}

export async function callOffBreak(tx: Transaction, hooks: OrderHooks, locked: LockedBreak): Promise<void> {
  if (locked.status === 'called_off') return;
  if (locked.status !== 'selling')
    throw createConflictError('break_closed', "A break can't be called off once it is dealt or opened.");
  await refundBreak(tx, hooks, locked, 'seller');
}

/** Unopened breaks past the carry deadline, or whose host is suspended and so cannot carry them. */
async function listAbandonedBreakIds(db: Queryable): Promise<string[]> {
  const deadline = addSecondsToNow(-CARRY_DEADLINE_DAYS * 86_400);
  const breaks = await db
    .selectFrom('breaks')
    .innerJoin('shows', 'shows.id', 'breaks.showId')
    .innerJoin('users', 'users.id', 'breaks.hostId')
    .select('breaks.id')
    .where('breaks.status', 'in', ['selling', 'dealt'])
    .where('shows.status', '<>', 'live')
    .where((eb) =>
      eb('users.suspendedAt', 'is not', null).or(
        sql<Date>`coalesce(shows.ended_at, shows.scheduled_at)`,
        '<',
        deadline,
      ),
    )
    .execute();
  return breaks.map(({ id }) => id);
}

export async function refundAbandonedBreaks(db: Database, hooks: OrderHooks): Promise<void> {
  for (const breakId of await listAbandonedBreakIds(db)) {
    await db.transact(async (tx) => {
      const locked = await lockBreak(tx, breakId);
      const isStillAbandoned = (await listAbandonedBreakIds(tx)).includes(breakId);
      if (isStillAbandoned) await refundBreak(tx, hooks, locked, 'system');
    });
  }
}
