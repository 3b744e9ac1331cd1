import { sql } from 'kysely';
import type { Queryable } from '../../platform/database/database';
import { isChargedInOpenParcel } from '../orders';
import type { Commitment } from './committed-amount';

const SAVED_ADDRESS = sql`(to_jsonb(addresses) - 'user_id')`;

/**
 * The commitments of `buyerIds` in a show, in the order of their charges. It is one statement, and so one snapshot:
 * an item that moves to its next stage meanwhile is counted exactly once.
 *
 * A waiting sale counts only if its buyer led at the close. A fixed-price sale, and a runner-up's (which has
 * `expires_at`), have not passed the limit yet and must not displace a bid that has.
 */
export async function listCommitments(
  db: Queryable,
  showId: string,
  buyerIds: string[],
): Promise<(Commitment & { buyerId: string })[]> {
  const { rows } = await sql<Commitment & { buyerId: string }>`
    select
      orders.buyer_id, source_id, 'charged' as stage, total_cents as amount_cents,
      ${isChargedInOpenParcel(SAVED_ADDRESS)} as is_in_open_parcel,
      1 as stage_index, orders.created_at
    from orders
    join parcels on parcels.id = parcel_id
    left join addresses on addresses.user_id = orders.buyer_id
    where orders.show_id = ${showId} and orders.buyer_id = any(${buyerIds})
      and status not in ('cancelled', 'refunded')
    union all
    select buyer_id, source_id, 'charged', item_cents + shipping_cents + tax_cents, true, 1, created_at
    from sales
    where show_id = ${showId} and buyer_id = any(${buyerIds}) and status = 'charging'
    union all
    select buyer_id, source_id, 'won', item_cents, true, 2, created_at
    from sales
    where show_id = ${showId} and buyer_id = any(${buyerIds}) and status = 'waiting'
      and kind = 'auction' and expires_at is null
    union all
    select leader_id, id, 'leading', leader_max_cents, true, 3, ends_at
    from auctions
    where show_id = ${showId} and leader_id = any(${buyerIds}) and status = 'open'
    order by stage_index, created_at
  `.execute(db);
  return rows;
}
