import { hash } from 'node:crypto';
import { sql } from 'kysely';
import { addSecondsToNow, NOW, type Queryable } from './database/database';
import { RateLimitError } from './http/errors';

/** At most `maxCount` hits per subject in a window that starts with the first hit. Counted across all processes. */
export interface RateLimit {
  name: string;
  maxCount: number;
  windowSec: number;
  message: string;
}

/** Subjects include email and IP addresses, so only their hash is stored. */
function hashKey(limit: RateLimit, subject: string): string {
  return hash('sha256', `${limit.name}:${subject}`, 'base64url');
}

/** Counts one hit, and throws a 429 when `subject` is over the limit. */
export async function consumeRateLimit(db: Queryable, limit: RateLimit, subject: string): Promise<void> {
  const isExpired = sql`rate_limits.expires_at <= ${NOW}`;
  const counter = await db
    .insertInto('rateLimits')
    .values({ keyHash: hashKey(limit, subject), hitCount: 1, expiresAt: addSecondsToNow(limit.windowSec) })
    .onConflict((conflict) =>
      conflict.column('keyHash').doUpdateSet({
        hitCount: sql`case when ${isExpired} then 1 else rate_limits.hit_count + 1 end`,
        expiresAt: sql`case when ${isExpired} then excluded.expires_at else rate_limits.expires_at end`,
      }),
    )
    .returning(['hitCount', sql<number>`ceil(extract(epoch from expires_at - ${NOW}))`.as('remainingSec')])
    .executeTakeFirstOrThrow();
  if (counter.hitCount > limit.maxCount) throw new RateLimitError(limit.message, counter.remainingSec);
}

export async function resetRateLimit(db: Queryable, limit: RateLimit, subject: string): Promise<void> {
  await db.deleteFrom('rateLimits').where('keyHash', '=', hashKey(limit, subject)).execute();
}

export async function deleteExpiredRateLimits(db: Queryable): Promise<void> {
  await db.deleteFrom('rateLimits').where('expiresAt', '<', NOW).execute();
}
