import type { AlertTopic } from '@lca/contract/alerts';
import type { Queryable } from '../../platform/database/database';

export async function listMutedTopics(db: Queryable, userId: string): Promise<AlertTopic[]> {
  const rows = await db.selectFrom('mutedAlertTopics').select('topic').where('userId', '=', userId).execute();
  return rows.map((row) => row.topic);
}

export async function setTopicEnabled(
  db: Queryable,
  userId: string,
  topic: AlertTopic,
  enabled: boolean,
): Promise<void> {
  if (enabled) {
    await db
      .deleteFrom('mutedAlertTopics')
      .where((eb) => eb.and({ userId, topic }))
      .execute();
  } else {
    await db
      .insertInto('mutedAlertTopics')
      .values({ userId, topic })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
}
