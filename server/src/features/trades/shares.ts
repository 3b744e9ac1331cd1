import { randomBytes } from 'node:crypto';
import { ApiError } from '@lca/contract/errors';
import { SHARE_NOT_AVAILABLE, type CollectionShare, type SharedCollection } from '@lca/contract/sharing';
import { sql } from 'kysely';
import { NOW, type Queryable } from '../../platform/database/database';
import { getPublicUser } from '../accounts';
import { assertVip } from '../vip';

const SLUG_BYTES = 16;

type StoredShare = Omit<CollectionShare, 'url'>;
type SharedCollectionHeading = Pick<SharedCollection, 'title' | 'owner'>;

/** Reads the membership itself, so that a link closes at the instant that VIP lapses, before any sweep. */
const IS_AVAILABLE = sql<boolean>`(active and exists (
  select from users join vip_memberships on vip_memberships.user_id = users.id
  where users.id = collection_shares.user_id and suspended_at is null and expires_at > ${NOW}
))`;

export function findShare(db: Queryable, userId: string): Promise<StoredShare | undefined> {
  return db
    .selectFrom('collectionShares')
    .select(['slug', 'isOnProfile', IS_AVAILABLE.as('active')])
    .where('userId', '=', userId)
    .executeTakeFirst();
}

/** Keeps an existing slug, so that a link works again when its owner renews VIP and shares. */
export async function startSharing(
  db: Queryable,
  userId: string,
  isOnProfile: boolean | undefined,
): Promise<StoredShare> {
  await assertVip(db, userId);
  return db
    .insertInto('collectionShares')
    .values({ userId, slug: randomBytes(SLUG_BYTES).toString('hex'), active: true, isOnProfile })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet({ active: true, isOnProfile }))
    .returning(['slug', 'active', 'isOnProfile'])
    .executeTakeFirstOrThrow();
}

export async function deactivateShare(db: Queryable, userId: string): Promise<void> {
  await db.updateTable('collectionShares').set({ active: false }).where('userId', '=', userId).execute();
}

export async function deleteShare(db: Queryable, userId: string): Promise<void> {
  await db.deleteFrom('collectionShares').where('userId', '=', userId).execute();
}

/** The title and owner of the collection that is shared under `slug`, or null when it is not available. */
export async function findSharedCollection(
  db: Queryable,
  slug: string,
): Promise<SharedCollectionHeading | null> {
  const share = await db
    .selectFrom('collectionShares')
    .select('userId')
    .where('slug', '=', slug)
    .where(IS_AVAILABLE)
    .executeTakeFirst();
  if (!share) return null;
  const owner = await getPublicUser(db, share.userId);
  return { title: `${owner.handle}'s collection`, owner };
}

export async function getSharedCollection(db: Queryable, slug: string): Promise<SharedCollectionHeading> {
  const collection = await findSharedCollection(db, slug);
  if (!collection) throw new ApiError(404, { code: SHARE_NOT_AVAILABLE, message: 'Not available.' });
  return collection;
}
