import type { Alert, AlertEvent } from '@lca/contract/alerts';
import type { Page, PageQuery } from '@lca/contract/common';
import { addSecondsToNow, type Queryable, type Transaction } from '../../platform/database/database';
import { fetchNewestFirstPage } from '../../platform/database/pagination';
import { toAlertContent } from './content';

const RETENTION_SEC = 30 * 24 * 3600;
const MAX_DELETIONS_PER_SWEEP = 5000;

export function publishAlertEvent(tx: Transaction, userId: string, event: AlertEvent): void {
  tx.publish(`user:${userId}`, event);
}

export async function listAlerts(db: Queryable, userId: string, pageQuery: PageQuery): Promise<Page<Alert>> {
  const entries = db
    .selectFrom('inboxEntries')
    .select(['alertId as id', 'isRead', 'createdAt'])
    .where('userId', '=', userId);
  const query = db
    .selectFrom(entries.as('entries'))
    .innerJoin('alerts', 'alerts.id', 'entries.id')
    .leftJoin('users', 'users.id', 'alerts.senderId')
    .selectAll('entries')
    .select(['title', 'body', 'data', 'handle as senderHandle']);
  const page = await fetchNewestFirstPage(query, 'entries', pageQuery);
  return {
    ...page,
    items: page.items.map((row) => ({
      ...toAlertContent(row),
      id: row.id,
      isRead: row.isRead,
      createdAt: row.createdAt.toISOString(),
    })),
  };
}

export async function countUnreadAlerts(db: Queryable, userId: string): Promise<number> {
  const { unreadCount } = await db
    .selectFrom('inboxEntries')
    .select((eb) => eb.fn.countAll<number>().as('unreadCount'))
    .where((eb) => eb.and({ userId, isRead: false }))
    .executeTakeFirstOrThrow();
  return unreadCount;
}

/** Alerts that arrived after `newestAlertId` stay unread: the user has not seen them. */
export async function markAlertsRead(tx: Transaction, userId: string, newestAlertId: string): Promise<void> {
  const newestCreatedAt = tx
    .selectFrom('inboxEntries')
    .select('createdAt')
    .where((eb) => eb.and({ userId, alertId: newestAlertId }));
  await tx
    .updateTable('inboxEntries')
    .set({ isRead: true })
    .where((eb) => eb.and({ userId, isRead: false }))
    .where('createdAt', '<=', newestCreatedAt)
    .execute();
  publishAlertEvent(tx, userId, { type: 'alerts_read' });
}

export async function deleteExpiredAlerts(db: Queryable): Promise<void> {
  const alerts = await db
    .selectFrom('alerts')
    .select('id')
    .where('createdAt', '<', addSecondsToNow(-RETENTION_SEC))
    .limit(MAX_DELETIONS_PER_SWEEP)
    .execute();
  // One statement each, because a single alert can cascade to 100,000 inbox entries.
  for (const { id } of alerts) await db.deleteFrom('alerts').where('id', '=', id).execute();
}
