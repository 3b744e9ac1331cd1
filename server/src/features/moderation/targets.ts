import type { Page, PageQuery } from '@lca/contract/common';
import type { ModerationTarget, TargetSearchQuery, TargetType } from '@lca/contract/moderation';
import { sql, type RawBuilder, type SelectQueryBuilder, type SqlBool } from 'kysely';
import { addSecondsToNow, type Queryable } from '../../platform/database/database';
import { fetchNewestFirstPage } from '../../platform/database/pagination';
import type { DB } from '../../platform/database/schema.generated';
import { createNotFoundError } from '../../platform/http/errors';
import { matchSearchWord } from './search-words';

/** A younger payment is still in its ordinary retries. */
const UNANSWERED_PAYMENT_AGE_SEC = 60;

type TargetRow = Omit<ModerationTarget, 'createdAt'> & { createdAt: Date };
type SourceRow = Omit<TargetRow, 'type' | 'handle' | 'userStatus'>;
type TargetQuery = SelectQueryBuilder<DB & { targets: SourceRow }, 'targets' | 'users', TargetRow>;

const USER_STATUS = sql<ModerationTarget['userStatus']>`
  case when deleted_at is not null then 'deleted' when suspended_at is not null then 'suspended' else 'active' end`;

const SOURCE_ALIAS = sql`targets (id, user_id, created_at, title, status, amount_cents, photo_url, show_id, detail)`;

/** Each selects the columns of `SOURCE_ALIAS`, in that order. */
const SOURCES: Record<TargetType, RawBuilder<SourceRow>> = {
  user: sql`(select id, id, created_at, handle, ${USER_STATUS}, null, avatar_url, null, email from users)`,
  listing: sql`(
    select id, seller_id, created_at, title, status, price_cents, photos[1], null, grade from listings)`,
  show: sql`(
    select id, host_id, scheduled_at, title, status, null, thumbnail_url, id, pinned_message from shows)`,
  message: sql`(
    select id, user_id, created_at, text, case when hidden then 'hidden' else 'visible' end, null, null, show_id, null
    from chat_messages)`,
  order: sql`(
    select orders.id, seller_id, orders.created_at, title, status, total_cents, photo_url, null, 'Bought by ' || handle
    from orders join users on users.id = buyer_id)`,
  payment: sql`(
    select attempt.id, user_id, attempt.created_at, concat_ws(': ', initcap(attempt.kind::text), title),
      case when attempt.kind = 'refund' and attempt.status = 'declined' then 'refund_declined'
        else attempt.status::text end,
      amount_cents, photo_url, null, decline_reason
    from payment_attempts attempt left join sales on sales.charge_id = coalesce(refunded_charge_id, attempt.id))`,
};

function selectTargets(db: Queryable, type: TargetType): TargetQuery {
  return db
    .selectFrom(SOURCES[type].as<'targets'>(SOURCE_ALIAS))
    .innerJoin('users', 'users.id', 'targets.userId')
    .selectAll('targets')
    .select([sql.lit(type).as('type'), 'handle', USER_STATUS.as('userStatus')]);
}

function toTarget(row: TargetRow): ModerationTarget {
  return { ...row, createdAt: row.createdAt.toISOString() };
}

export async function getTarget(db: Queryable, type: TargetType, id: string): Promise<ModerationTarget> {
  return toTarget(
    await selectTargets(db, type)
      .where('targets.id', '=', id)
      .executeTakeFirstOrThrow(() => createNotFoundError(type)),
  );
}

interface TargetReference {
  targetType: TargetType;
  targetId: string;
  createdAt: Date;
}

/** Adds its target to each report or log entry of `page`, with one query per target type. */
export async function attachTargets<Row extends TargetReference>(
  db: Queryable,
  page: Page<Row>,
): Promise<Page<Omit<Row, 'createdAt'> & { target: ModerationTarget | null; createdAt: string }>> {
  const targetIds = page.items.map((row) => row.targetId);
  const targetsByKey = new Map<string, ModerationTarget>();
  for (const type of new Set(page.items.map((row) => row.targetType))) {
    const rows = await selectTargets(db, type).where('targets.id', 'in', targetIds).execute();
    for (const row of rows) targetsByKey.set(`${type}:${row.id}`, toTarget(row));
  }
  const items = page.items.map((row) => ({
    ...row,
    target: targetsByKey.get(`${row.targetType}:${row.targetId}`) ?? null,
    createdAt: row.createdAt.toISOString(),
  }));
  return { ...page, items };
}

async function fetchTargetPage(query: TargetQuery, pageQuery: PageQuery): Promise<Page<ModerationTarget>> {
  const page = await fetchNewestFirstPage(query, 'targets', pageQuery);
  return { ...page, items: page.items.map(toTarget) };
}

/** Each word of `q` must match. */
export function searchTargets(
  db: Queryable,
  { type, q, ...pageQuery }: TargetSearchQuery,
): Promise<Page<ModerationTarget>> {
  let query = selectTargets(db, type);
  for (const word of q.match(/\S+/g) ?? []) query = query.where(matchSearchWord(type, word));
  return fetchTargetPage(query, pageQuery);
}

export function listPaymentProblems(db: Queryable, pageQuery: PageQuery): Promise<Page<ModerationTarget>> {
  const attemptIds = db.selectFrom('paymentAttempts').select('id');
  const unansweredIds = attemptIds
    .where('status', 'in', ['pending', 'stuck'])
    .where('createdAt', '<', addSecondsToNow(-UNANSWERED_PAYMENT_AGE_SEC));
  const declinedRefundIds = attemptIds.where('kind', '=', 'refund').where('status', '=', 'declined');
  const isResolved = sql`exists (
    select from moderation_log_entries where target_id = targets.id and action = 'resolve_refund'
  )`;
  const query = selectTargets(db, 'payment')
    .where('targets.id', 'in', unansweredIds.union(declinedRefundIds))
    .where(sql<SqlBool>`not ${isResolved}`);
  return fetchTargetPage(query, pageQuery);
}
