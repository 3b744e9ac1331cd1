import type { Transaction } from '../../platform/database/database';
import type { Auction } from './auction';

/** The auction of a listing: open at once, and never extended by a late bid. */
export async function createTimedAuction(
  tx: Transaction,
  terms: Pick<Auction, 'id' | 'sellerId' | 'startCents'> & { endsAt: Date },
): Promise<void> {
  await tx
    .insertInto('auctions')
    .values({ ...terms, kind: 'listing', status: 'open', hasAntiSnipe: false })
    .execute();
}
