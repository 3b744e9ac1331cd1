import type { AuctionEvent, AuctionState } from '@lca/contract/auctions';
import type { Selectable } from 'kysely';
import type { Queryable, Transaction } from '../../platform/database/database';
import type { Auctions } from '../../platform/database/schema.generated';

export type Auction = Selectable<Auctions>;

export function lockAuction(tx: Transaction, auctionId: string): Promise<Auction | undefined> {
  return tx
    .selectFrom('auctions')
    .selectAll()
    .where('id', '=', auctionId)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

/** Writes the mutable fields of a locked auction. */
export async function saveAuction(tx: Transaction, auction: Auction): Promise<void> {
  const { version, status, endsAt, currentCents, leaderId, leaderMaxCents, bidCount } = auction;
  await tx
    .updateTable('auctions')
    .set({ version, status, endsAt, currentCents, leaderId, leaderMaxCents, bidCount })
    .where('id', '=', auction.id)
    .execute();
}

export async function findLeaderHandle(db: Queryable, { leaderId }: Auction): Promise<string | null> {
  if (leaderId === null) return null;
  const { handle } = await db
    .selectFrom('users')
    .select('handle')
    .where('id', '=', leaderId)
    .executeTakeFirstOrThrow();
  return handle;
}

export function toAuctionState(
  auction: Pick<Auction, Exclude<keyof AuctionState, 'leaderHandle'>>,
  leaderHandle: string | null,
): AuctionState {
  const { status, version, startCents, currentCents, bidCount, endsAt } = auction;
  return {
    status,
    version,
    startCents,
    currentCents,
    leaderHandle,
    bidCount,
    endsAt: endsAt?.toISOString() ?? null,
  };
}

function buildEvent(type: AuctionEvent['type'], lotId: string, auction: AuctionState): AuctionEvent {
  switch (type) {
    case 'bid':
      return {
        type,
        lotId,
        amountCents: auction.currentCents,
        bidderHandle: auction.leaderHandle,
        endsAt: auction.endsAt,
        auction,
      };
    case 'lot_closed':
      return { type, lotId, winnerHandle: auction.leaderHandle, auction };
    default:
      return { type, lotId, auction };
  }
}

export function publishAuctionEvent(
  tx: Transaction,
  type: AuctionEvent['type'],
  auction: Auction,
  leaderHandle: string | null,
): void {
  const channel = auction.showId ? `show:${auction.showId}` : `listing:${auction.id}`;
  tx.publish(channel, buildEvent(type, auction.id, toAuctionState(auction, leaderHandle)));
}
