import type { BidReceipt } from '@lca/contract/auctions';
import { ApiError } from '@lca/contract/errors';
import { LRUCache } from 'lru-cache';
import type { Database } from '../../platform/database/database';
import { createUnavailableError } from '../../platform/http/errors';
import {
  placeBids,
  refuseLowBidsWithoutLock,
  type AuctionKey,
  type BidHooks,
  type BidOutcome,
} from './bid-batch';
import type { BidRequest } from './decide-bid';

const MAX_QUEUED_BIDS_PER_AUCTION = 2000;

/** Resolves after the bid has committed. Rejects with an `ApiError` when it is refused. */
export type PlaceBid = (key: AuctionKey, request: BidRequest) => Promise<BidReceipt>;

interface QueuedBid {
  request: BidRequest;
  resolve: (outcome: BidOutcome) => void;
  reject: (error: unknown) => void;
}

/** Keeps one transaction in flight per auction. Bids that arrive meanwhile form its next batch. */
export function createBidQueue(db: Database, hooks: BidHooks): PlaceBid {
  const queues = new Map<string, QueuedBid[]>();
  /** Only a hint for choosing the lock-free path; no answer is based on it. */
  const lastMinimumCents = new LRUCache<string, number>({ max: 10_000 });

  async function decideBatch(key: AuctionKey, requests: BidRequest[]): Promise<BidOutcome[]> {
    const minimumCents = lastMinimumCents.get(key.id) ?? 0;
    if (requests.every((request) => request.amountCents < minimumCents)) {
      const outcomes = await refuseLowBidsWithoutLock(db, key, requests);
      if (outcomes) return outcomes;
    }
    return db.transact((tx) => placeBids(tx, hooks, key, requests));
  }

  async function drainQueue(queueId: string, key: AuctionKey, queue: QueuedBid[]): Promise<void> {
    queues.set(queueId, queue);
    while (queue.length > 0) {
      const batch = queue.splice(0);
      try {
        const outcomes = await decideBatch(
          key,
          batch.map((bid) => bid.request),
        );
        outcomes.forEach((outcome, index) => batch[index]?.resolve(outcome));
      } catch (error) {
        for (const bid of batch) bid.reject(error);
      }
    }
    queues.delete(queueId);
  }

  function enqueueBid(key: AuctionKey, bid: QueuedBid): void {
    const queueId = `${key.kind}:${key.id}`;
    const queue = queues.get(queueId);
    if (!queue) void drainQueue(queueId, key, [bid]);
    else if (queue.length < MAX_QUEUED_BIDS_PER_AUCTION) queue.push(bid);
    else bid.reject(createUnavailableError());
  }

  return async (key, request) => {
    const outcome = await new Promise<BidOutcome>((resolve, reject) =>
      enqueueBid(key, { request, resolve, reject }),
    );
    if ('refusal' in outcome) throw new ApiError(outcome.refusal.status, outcome.refusal.body);
    lastMinimumCents.set(key.id, outcome.receipt.minimumCents);
    return outcome.receipt;
  };
}
