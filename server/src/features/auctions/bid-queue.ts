import type { BidReceipt } from '@lca/contract/auctions';
import { ApiError } from '@lca/contract/errors';
import { LRUCache } from 'lru-cache';
import { createBatcher } from '../../platform/batcher';
import type { Database } from '../../platform/database/database';
import {
  placeBids,
  refuseLowBidsWithoutLock,
  type AuctionKey,
  type BidHooks,
  type BidOutcome,
} from './bid-batch';
import type { BidRefusal, BidRequest } from './decide-bid';

const MAX_QUEUED_BIDS_PER_AUCTION = 2000;

/** Resolves to the receipt after the bid has committed, or to its refusal. */
export type PlaceBid = (key: AuctionKey, request: BidRequest) => Promise<BidReceipt | ApiError>;

/** Most bids in a contest are refused, and capturing a stack trace costs more than deciding one. */
function createRefusalError({ status, body }: BidRefusal): ApiError {
  const { stackTraceLimit } = Error;
  Error.stackTraceLimit = 0;
  const error = new ApiError(status, body);
  Error.stackTraceLimit = stackTraceLimit;
  return error;
}

/** Keeps one transaction in flight per auction. Bids that arrive meanwhile form its next batch. */
export function createBidQueue(db: Database, hooks: BidHooks): PlaceBid {
  /** Only a hint for choosing the lock-free path; no answer is based on it. */
  const lastMinimumCents = new LRUCache<string, number>({ max: 10_000 });

  async function decideBatch(key: AuctionKey, requests: BidRequest[]): Promise<BidOutcome[]> {
    const minimumCents = lastMinimumCents.get(key.id) ?? 0;
    if (requests.every((request) => request.amountCents < minimumCents)) {
      const refusals = await refuseLowBidsWithoutLock(db, key, requests);
      if (refusals) return refusals;
    }
    const outcomes = await db.transact((tx) => placeBids(tx, hooks, key, requests));
    const lastAccepted = outcomes.findLast((outcome) => 'receipt' in outcome);
    if (lastAccepted) lastMinimumCents.set(key.id, lastAccepted.receipt.minimumCents);
    return outcomes;
  }

  function createQueue(
    kind: AuctionKey['kind'],
  ): (auctionId: string, request: BidRequest) => Promise<BidOutcome> {
    return createBatcher({ maxQueueLength: MAX_QUEUED_BIDS_PER_AUCTION, pauseMs: 0 }, (id, requests) =>
      decideBatch({ kind, id }, requests),
    );
  }
  const queues = { lot: createQueue('lot'), listing: createQueue('listing') };

  return async ({ kind, id }, request) => {
    const outcome = await queues[kind](id, request);
    return 'refusal' in outcome ? createRefusalError(outcome.refusal) : outcome.receipt;
  };
}
