import type { TradeInput } from '@lca/contract/trades';
import type { Queryable, Transaction } from '../../platform/database/database';
import { createConflictError, createFieldError } from '../../platform/http/errors';
import { consumeRateLimit, type RateLimit } from '../../platform/rate-limit';
import { findAddress } from '../accounts';
import { findUnreservedCopies, type Copy } from '../collection';
import { assertNoBlockedWord } from '../moderation';
import { isBlockedEitherWay } from '../social';
import { assertVip } from '../vip';
import { getSharedCollection } from './shares';
import { publishTradeUpdate } from './updates';

const OFFERS_PER_USER: RateLimit = {
  name: 'trade-offers-per-user',
  maxCount: 30,
  windowSec: 3600,
  message: "You've sent a lot of offers. Try again in a while.",
};

export async function assertHasAddress(db: Queryable, userId: string): Promise<void> {
  if (!(await findAddress(db, userId)))
    throw createConflictError('address_required', 'Add your shipping address to trade.');
}

async function getUnreservedCopies(
  db: Queryable,
  ownerId: string,
  input: TradeInput,
  field: 'offeredItemIds' | 'requestedItemIds',
): Promise<Copy[]> {
  const copiesByItemId = await findUnreservedCopies(db, input[field]);
  return input[field].map((itemId) => {
    const copy = copiesByItemId.get(itemId);
    if (copy?.ownerId !== ownerId)
      throw createFieldError(field, 'One of these items is gone, or reserved for another trade.');
    return copy;
  });
}

/** A repeat of `input.id` changes nothing. */
export async function proposeTrade(tx: Transaction, fromId: string, input: TradeInput): Promise<void> {
  await assertVip(tx, fromId);
  const toId = (await getSharedCollection(tx, input.slug)).owner.id;
  if (toId === fromId) throw createConflictError('own_account', "You can't trade with yourself.");
  if (await isBlockedEitherWay(tx, fromId, toId))
    throw createConflictError('blocked', "You can't trade with this user.");
  await assertHasAddress(tx, fromId);
  if (input.message) assertNoBlockedWord('message', input.message);

  const offer = await tx
    .insertInto('tradeOffers')
    .values({ id: input.id, fromId, toId, message: input.message || null })
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .executeTakeFirst();
  if (!offer) return;

  await consumeRateLimit(tx, OFFERS_PER_USER, fromId);
  const copies = [
    ...(await getUnreservedCopies(tx, fromId, input, 'offeredItemIds')),
    ...(await getUnreservedCopies(tx, toId, input, 'requestedItemIds')),
  ];
  await tx
    .insertInto('tradeItems')
    .values(copies.map((copy, sortIndex) => ({ ...copy, sortIndex, tradeId: offer.id })))
    .execute();
  await publishTradeUpdate(tx, offer, 'proposed', fromId);
}
