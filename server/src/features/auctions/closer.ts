import limitConcurrency from 'p-limit';
import { addSecondsToNow, readDatabaseTime, type Transaction } from '../../platform/database/database';
import type { Platform } from '../../platform/platform';
import { lockAuction, type Auction } from './auction';
import { closeBidding } from './transitions';

const SWEEP_INTERVAL_MS = 500;
const LOOKAHEAD_SEC = 1.5;
const MAX_TIMERS_PER_SWEEP = 2000;
const MAX_CONCURRENT_CLOSES = 6;

interface CloserDependencies extends Pick<Platform, 'db' | 'clock' | 'scheduler'> {
  /** Runs in the closing transaction. `auction.status` is `settling` or `unsold`. */
  onBiddingClosed: (tx: Transaction, auction: Auction) => Promise<void>;
}

/**
 * Closes auctions on time. A sweep finds those about to end, whichever process opened them, and sets a timer
 * for each. The timer is only a prompt: the decision is taken under the row lock, on the database's clock.
 */
export function registerAuctionCloser({ db, clock, scheduler, onBiddingClosed }: CloserDependencies): void {
  const scheduledIds = new Set<string>();
  const closeQueue = limitConcurrency(MAX_CONCURRENT_CLOSES);

  /** Returns the current end time when the auction is still running. */
  async function closeIfDue(tx: Transaction, auctionId: string): Promise<Date | null> {
    const [auction, now] = await Promise.all([lockAuction(tx, auctionId), readDatabaseTime(tx)]);
    if (auction?.status !== 'open' || auction.endsAt === null) return null;
    if (now < auction.endsAt) return auction.endsAt;
    await onBiddingClosed(tx, await closeBidding(tx, auction));
    return null;
  }

  async function handleTimer(auctionId: string): Promise<void> {
    const laterEnd = await closeQueue(() => db.transact((tx) => closeIfDue(tx, auctionId))).finally(() =>
      scheduledIds.delete(auctionId),
    );
    // An extended auction is left to a later sweep; only a timer that fired early is set again.
    if (laterEnd && laterEnd.getTime() - clock.getTimeMs() < LOOKAHEAD_SEC * 1000)
      scheduleClose(auctionId, laterEnd);
  }

  function scheduleClose(auctionId: string, endsAt: Date): void {
    if (scheduledIds.has(auctionId)) return;
    scheduledIds.add(auctionId);
    const delayMs = Math.max(0, Math.ceil(endsAt.getTime() - clock.getTimeMs())) + 1;
    setTimeout(
      () => scheduler.runInBackground('close-auction', () => handleTimer(auctionId)),
      delayMs,
    ).unref();
  }

  scheduler.addSweep('schedule-auction-closes', SWEEP_INTERVAL_MS, async () => {
    const auctions = await db
      .selectFrom('auctions')
      .select(['id', 'endsAt'])
      .where('status', '=', 'open')
      .where('endsAt', '<', addSecondsToNow(LOOKAHEAD_SEC))
      .$narrowType<{ endsAt: Date }>()
      .orderBy('endsAt')
      .limit(MAX_TIMERS_PER_SWEEP)
      .execute();
    for (const { id, endsAt } of auctions) scheduleClose(id, endsAt);
  });
}
