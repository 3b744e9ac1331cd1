import { randomUUID } from 'node:crypto';
import type { BidReceipt } from '@lca/contract/auctions';
import { getMinimumBidCents } from '@lca/contract/increments';
import { sql, type Insertable, type RawBuilder } from 'kysely';
import { NOW, type Queryable, type Transaction } from '../../platform/database/database';
import type { AuctionKind, Bids } from '../../platform/database/schema.generated';
import { createNotFoundError } from '../../platform/http/errors';
import { lockAuction, publishAuctionEvent, saveAuction, type Auction } from './auction';
import { createBatchBidderCheck, type LoadBidderCheck } from './bidder-check';
import {
  createBidRefusal,
  decideBid,
  type BidAcceptance,
  type BidRefusal,
  type BidRequest,
} from './decide-bid';

export type BidOutcome = { receipt: BidReceipt } | { refusal: BidRefusal };

export interface BidHooks {
  loadBidderCheck: LoadBidderCheck;
  /** Runs once per batch that moved the price. `outbidUserIds` led during the batch and no longer do. */
  onPriceChanged: (tx: Transaction, auction: Auction, outbidUserIds: string[]) => Promise<void>;
}

export interface AuctionKey {
  kind: AuctionKind;
  id: string;
}

interface StoredReceipt {
  id: string;
  bidderId: string;
  receipt: BidReceipt | null;
}

/** The stored bids that have the id of one of `requests`. The `limit` keeps the planner to one index probe per id. */
function selectReceipts(auctionId: string, requests: BidRequest[]): RawBuilder<StoredReceipt[]> {
  return sql`(
    select coalesce(json_agg(json_build_object('id', id, 'bidderId', bidder_id, 'receipt', receipt)), '[]')
    from unnest(${requests.map((request) => request.id)}::uuid[]) as request_id,
      lateral (select * from bids where auction_id = ${auctionId} and id = request_id limit 1) as bid
  )`;
}

function findRepeatOutcome(receipts: StoredReceipt[], request: BidRequest): BidOutcome | null {
  const first = receipts.find(({ id }) => id === request.id);
  if (!first) return null;
  if (first.bidderId === request.bidderId && first.receipt) return { receipt: first.receipt };
  return { refusal: createBidRefusal('id_in_use', "That bid didn't go through. Please try again.") };
}

function buildReceipt(id: string, { auction, bid }: BidAcceptance, now: Date): BidReceipt {
  return {
    id,
    amountCents: bid.amountCents,
    maxCents: bid.maxCents,
    createdAt: now.toISOString(),
    isLeading: auction.leaderId === bid.bidderId,
    minimumCents: getMinimumBidCents(auction),
    currentCents: auction.currentCents,
    endsAt: auction.endsAt?.toISOString() ?? null,
    bidCount: auction.bidCount,
    version: auction.version,
  };
}

function buildRows({ auction, bid, automaticBids }: BidAcceptance, receipt: BidReceipt): Insertable<Bids>[] {
  const common = { auctionId: auction.id, createdAt: receipt.createdAt };
  return [
    { ...common, ...bid, id: receipt.id, receipt: JSON.stringify(receipt) },
    ...automaticBids.map((automaticBid) => ({ ...common, ...automaticBid, id: randomUUID(), receipt: null })),
  ];
}

/** Locks the auction, reads the clock, decides `requests` in order, and writes the accepted ones together. */
export async function placeBids(
  tx: Transaction,
  hooks: BidHooks,
  key: AuctionKey,
  requests: BidRequest[],
): Promise<BidOutcome[]> {
  // Two statements: one that waited for the lock would report the time and the bids from before the wait.
  const [lockedAuction, { now, receipts, initialLeaderHandle }] = await Promise.all([
    lockAuction(tx, key.id),
    tx
      .selectNoFrom([
        NOW.as('now'),
        selectReceipts(key.id, requests).as('receipts'),
        tx
          .selectFrom('auctions')
          .innerJoin('users', 'users.id', 'leaderId')
          .select('handle')
          .where('auctions.id', '=', key.id)
          .as('initialLeaderHandle'),
      ])
      .executeTakeFirstOrThrow(),
  ]);
  if (lockedAuction?.kind !== key.kind) throw createNotFoundError(key.kind);
  const checkBidder = createBatchBidderCheck(tx, hooks.loadBidderCheck, lockedAuction, requests);

  let auction = lockedAuction;
  let leaderHandle = initialLeaderHandle;
  const rows: Insertable<Bids>[] = [];
  const formerLeaderIds = new Set<string>();

  async function placeBid(request: BidRequest): Promise<BidOutcome> {
    const decision = decideBid(auction, request, now);
    if ('refusal' in decision) return decision;
    const refusal = await checkBidder(request);
    if (refusal) return { refusal };

    if (auction.leaderId) formerLeaderIds.add(auction.leaderId);
    auction = decision.auction;
    if (auction.leaderId === request.bidderId) leaderHandle = request.bidderHandle;
    if (decision.bid.kind === 'manual') publishAuctionEvent(tx, 'bid', auction, leaderHandle);
    if (decision.bid.kind === 'pre_bid') publishAuctionEvent(tx, 'lot_updated', auction, null);

    const receipt = buildReceipt(request.id, decision, now);
    receipts.push({ id: request.id, bidderId: request.bidderId, receipt });
    rows.push(...buildRows(decision, receipt));
    return { receipt };
  }

  const outcomes: BidOutcome[] = [];
  for (const request of requests)
    outcomes.push(findRepeatOutcome(receipts, request) ?? (await placeBid(request)));
  if (rows.length === 0) return outcomes;

  const outbidUserIds = [...formerLeaderIds].filter((userId) => userId !== auction.leaderId);
  const hasPriceChanged = auction.currentCents !== lockedAuction.currentCents;
  await Promise.all([
    tx.insertInto('bids').values(rows).execute(),
    saveAuction(tx, auction),
    hasPriceChanged && hooks.onPriceChanged(tx, auction, outbidUserIds),
  ]);
  return outcomes;
}

/** Answers a batch from committed state when each request is a repeat or too low. Otherwise returns null. */
export async function refuseLowBidsWithoutLock(
  db: Queryable,
  key: AuctionKey,
  requests: BidRequest[],
): Promise<BidOutcome[] | null> {
  const auction = await db
    .selectFrom('auctions')
    .selectAll()
    .select([NOW.as('now'), selectReceipts(key.id, requests).as('receipts')])
    .where((eb) => eb.and(key))
    .executeTakeFirst();
  if (!auction) return null;

  const outcomes: BidOutcome[] = [];
  for (const request of requests) {
    const outcome = findRepeatOutcome(auction.receipts, request) ?? decideBid(auction, request, auction.now);
    if ('auction' in outcome || ('refusal' in outcome && outcome.refusal.body.code !== 'bid_too_low'))
      return null;
    outcomes.push(outcome);
  }
  return outcomes;
}
