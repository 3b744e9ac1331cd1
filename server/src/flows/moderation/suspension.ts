import * as z from 'zod';
import { isSuspended, suspendAccount } from '../../features/accounts';
import {
  listAuctionIdsWithOpenBids,
  lockAuction,
  markAuctionUnsold,
  passOverBidder,
  withdrawBidder,
  type BidHooks,
} from '../../features/auctions';
import { endHostedShows, type ShowHooks } from '../../features/shows';
import type { Transaction } from '../../platform/database/database';
import { defineJob, enqueueJob } from '../../platform/jobs/job';
import type { Platform } from '../../platform/platform';
import { createRunnerUpSale, type AuctionSaleHooks } from '../settlement/auction-sales';
import type { Settlement } from '../settlement/settlement';

/** Longer than any process keeps an ended session in its cache. */
const REPEAT_DELAY_SEC = 10;

export interface SuspensionDependencies extends Pick<Platform, 'db'> {
  settlement: Settlement;
  bidHooks: BidHooks;
  auctionSaleHooks: AuctionSaleHooks;
  showHooks: ShowHooks;
}

/** Repeats `enforceSuspension`, in case the process died first or a request of the user's was still in flight. */
export const enforceSuspensionJob = defineJob('enforce-suspension', z.object({ userId: z.string() }));

export async function suspendUser(tx: Transaction, userId: string): Promise<void> {
  await suspendAccount(tx, userId);
  await enqueueJob(tx, enforceSuspensionJob, { userId }, { delaySec: REPEAT_DELAY_SEC });
}

async function voidBidsInvolvingUser(
  tx: Transaction,
  { settlement, bidHooks, auctionSaleHooks }: SuspensionDependencies,
  auctionId: string,
  userId: string,
): Promise<void> {
  const auction = await lockAuction(tx, auctionId);
  if (!auction || auction.status === 'sold' || auction.status === 'unsold') return;

  if (auction.sellerId === userId) {
    await auctionSaleHooks.onAuctionEnded(tx, await markAuctionUnsold(tx, auction));
  } else if (auction.status === 'settling' && auction.leaderId === userId) {
    const sale = await createRunnerUpSale(tx, auctionSaleHooks, await passOverBidder(tx, auction, userId));
    if (sale) await settlement.queueSale(tx, sale);
  } else {
    await bidHooks.onPriceChanged(tx, await withdrawBidder(tx, auction, userId), []);
  }
}

/**
 * Voids the open bids by and to a suspended user, and ends their shows. It runs after the suspension has committed,
 * with one transaction per auction: holding the account's lock while waiting for an auction would deadlock with a bid.
 */
export async function enforceSuspension(dependencies: SuspensionDependencies, userId: string): Promise<void> {
  const { db, showHooks } = dependencies;
  if (!(await isSuspended(db, userId))) return;
  for (const filter of [{ bidderId: userId }, { sellerId: userId }]) {
    for (const auctionId of await listAuctionIdsWithOpenBids(db, filter))
      await db.transact((tx) => voidBidsInvolvingUser(tx, dependencies, auctionId, userId));
  }
  await db.transact((tx) => endHostedShows(tx, showHooks, userId));
}
