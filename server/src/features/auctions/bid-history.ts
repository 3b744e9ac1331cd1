import type { MyBid, PublicBid } from '@lca/contract/bid-history';
import type { Page, PageQuery } from '@lca/contract/common';
import { sql } from 'kysely';
import * as z from 'zod';
import type { Queryable } from '../../platform/database/database';
import { buildPage, decodeCursor, fetchNewestFirstPage } from '../../platform/database/pagination';
import type { AuctionKind } from '../../platform/database/schema.generated';
import type { Auction } from './auction';

/** The public bids of a lot or timed listing, latest first. */
export async function listPublicBids(
  db: Queryable,
  auctionId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<PublicBid>> {
  let query = db
    .selectFrom('bids')
    .innerJoin('users', 'users.id', 'bids.bidderId')
    .select([
      'bids.id',
      'sequence',
      'kind',
      'handle as bidderHandle',
      'amountCents',
      'isVoid',
      'bids.createdAt',
    ])
    .where('auctionId', '=', auctionId)
    .where('kind', 'in', ['manual', 'automatic'])
    .orderBy('sequence', 'desc')
    .limit(limit + 1);
  if (cursor) query = query.where('sequence', '<', decodeCursor(cursor, z.int()));
  const page = buildPage(await query.execute(), limit, (bid) => bid.sequence);
  const items = page.items.map((bid) => ({
    ...bid,
    isAutomatic: bid.kind === 'automatic',
    createdAt: bid.createdAt.toISOString(),
  }));
  return { ...page, items };
}

function getBidStatus(
  { status, leaderId }: Pick<Auction, 'status' | 'leaderId'>,
  bidderId: string,
): MyBid['status'] {
  const isLeader = leaderId === bidderId;
  if (status === 'sold' || status === 'unsold') return isLeader ? 'won' : 'lost';
  if (!isLeader) return 'outbid';
  return status === 'settling' ? 'confirming' : 'winning';
}

/** The bidder's position in each auction that matches `auctionFilter`, by latest bid. `id` is the auction's. */
export async function listBidderPositions(
  db: Queryable,
  bidderId: string,
  auctionFilter: { 'auctions.kind': AuctionKind } | { 'auctions.id': string },
  pageQuery: PageQuery,
): Promise<Page<{ id: string; myBid: MyBid }>> {
  const positions = db
    .selectFrom('bids')
    .innerJoin('auctions', 'auctions.id', 'bids.auctionId')
    .select([
      'auctions.id',
      'status',
      'leaderId',
      sql<number>`max(coalesce(max_cents, amount_cents))`.as('maxCents'),
      sql<Date>`max(bids.created_at)`.as('createdAt'),
    ])
    .where((eb) => eb.and({ bidderId, ...auctionFilter }))
    .groupBy('auctions.id');
  const page = await fetchNewestFirstPage(
    db.selectFrom(positions.as('positions')).selectAll(),
    'positions',
    pageQuery,
  );
  const items = page.items.map((row) => ({
    id: row.id,
    myBid: { status: getBidStatus(row, bidderId), maxCents: row.maxCents },
  }));
  return { ...page, items };
}
