import {
  AUTOMATIC_COMPLETION_DAYS,
  canApplyTradeAction,
  type Trade,
  type TradeAction,
} from '@lca/contract/trades';
import type { UpdateObject } from 'kysely';
import { addSecondsToNow, NOW, type Queryable, type Transaction } from '../../platform/database/database';
import type { DB } from '../../platform/database/schema.generated';
import { createConflictError, createNotFoundError } from '../../platform/http/errors';
import { findAddress } from '../accounts';
import {
  DESCRIPTION_COLUMNS,
  moveReservedCopies,
  releaseCopies,
  reserveCopies,
  type Copy,
} from '../collection';
import { assertHasAddress } from './propose';
import { getPartnerId, getViewer, matchParticipant, type TradeRow } from './queries';
import { publishTradeUpdate, type TradeUpdate } from './updates';

const AUTOMATIC_COMPLETION_SEC = AUTOMATIC_COMPLETION_DAYS * 86_400;
const SWEEP_BATCH_SIZE = 100;

/** A locked trade, and the side that acts on it. */
type LockedTrade = TradeRow & Pick<Trade, 'viewer'>;

function listCopies(db: Queryable, tradeId: string): Promise<Copy[]> {
  return db
    .selectFrom('tradeItems')
    .select(['itemId', 'ownerId', ...DESCRIPTION_COLUMNS])
    .where('tradeId', '=', tradeId)
    .execute();
}

function updateTrade(
  tx: Transaction,
  tradeId: string,
  changes: UpdateObject<DB, 'tradeOffers'>,
): Promise<TradeRow> {
  return tx
    .updateTable('tradeOffers')
    .set(changes)
    .where('id', '=', tradeId)
    .returningAll()
    .executeTakeFirstOrThrow();
}

async function acceptOffer(tx: Transaction, offer: LockedTrade): Promise<TradeUpdate> {
  await assertHasAddress(tx, offer.toId);
  if (!(await findAddress(tx, offer.fromId))) {
    throw createConflictError(
      'partner_address_required',
      "The sender has removed their shipping address, so you can't accept yet.",
    );
  }
  const isReserved = await reserveCopies(tx, await listCopies(tx, offer.id));
  if (!isReserved)
    throw createConflictError('item_unavailable', 'An item in this offer is no longer available.');
  await updateTrade(tx, offer.id, { status: 'accepted' });
  return 'accepted';
}

async function closeOffer(
  tx: Transaction,
  offer: LockedTrade,
  status: 'declined' | 'withdrawn',
): Promise<TradeUpdate> {
  await updateTrade(tx, offer.id, { status });
  return status;
}

async function cancelTrade(tx: Transaction, trade: LockedTrade): Promise<TradeUpdate> {
  await releaseCopies(tx, await listCopies(tx, trade.id));
  await updateTrade(tx, trade.id, { status: 'cancelled' });
  return 'cancelled';
}

async function completeTrade(tx: Transaction, trade: TradeRow): Promise<void> {
  const copies = await listCopies(tx, trade.id);
  for (const ownerId of [trade.fromId, trade.toId]) {
    const ownedCopies = copies.filter((copy) => copy.ownerId === ownerId);
    await moveReservedCopies(tx, ownedCopies, getPartnerId(trade, ownerId));
  }
  await updateTrade(tx, trade.id, { status: 'completed' });
}

async function confirmReceipt(tx: Transaction, trade: LockedTrade): Promise<TradeUpdate> {
  const receipt = trade.viewer === 'sender' ? { hasSenderReceived: true } : { hasRecipientReceived: true };
  const { hasSenderReceived, hasRecipientReceived } = await updateTrade(tx, trade.id, receipt);
  if (hasSenderReceived && hasRecipientReceived) {
    await completeTrade(tx, trade);
    return 'completed';
  }
  await updateTrade(tx, trade.id, { completesAt: addSecondsToNow(AUTOMATIC_COMPLETION_SEC) });
  return 'received';
}

const ACTION_HANDLERS: Record<TradeAction, (tx: Transaction, trade: LockedTrade) => Promise<TradeUpdate>> = {
  accept: acceptOffer,
  decline: (tx, offer) => closeOffer(tx, offer, 'declined'),
  withdraw: (tx, offer) => closeOffer(tx, offer, 'withdrawn'),
  confirmReceipt,
  cancel: cancelTrade,
};

function describeState({ status, hasSenderReceived, hasRecipientReceived }: TradeRow): string {
  if (status === 'pending') return 'This offer is waiting for an answer from its recipient.';
  if (status === 'accepted' && (hasSenderReceived || hasRecipientReceived))
    return 'Receipt has already been confirmed on this trade.';
  return `This trade was already ${status}.`;
}

export async function applyTradeAction(
  tx: Transaction,
  userId: string,
  tradeId: string,
  action: TradeAction,
): Promise<void> {
  const row = await tx
    .selectFrom('tradeOffers')
    .selectAll()
    .where('id', '=', tradeId)
    .where(matchParticipant(userId))
    .forUpdate()
    .executeTakeFirstOrThrow(() => createNotFoundError('trade'));
  const trade = { ...row, viewer: getViewer(row, userId) };
  if (!canApplyTradeAction(trade, action))
    throw createConflictError('trade_action_refused', describeState(trade));

  const update = await ACTION_HANDLERS[action](tx, trade);
  await publishTradeUpdate(tx, trade, update, userId);
}

/** Completes the trades whose second confirmation of receipt did not come by `completesAt`. */
export async function completeOverdueTrades(tx: Transaction): Promise<void> {
  const trades = await tx
    .selectFrom('tradeOffers')
    .selectAll()
    .where('status', '=', 'accepted')
    .where('completesAt', '<=', NOW)
    .limit(SWEEP_BATCH_SIZE)
    .forUpdate()
    .skipLocked()
    .execute();
  for (const trade of trades) {
    await completeTrade(tx, trade);
    await publishTradeUpdate(tx, trade, 'completed', null);
  }
}
