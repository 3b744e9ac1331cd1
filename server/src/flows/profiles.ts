import type { PublicUser } from '@lca/contract/accounts';
import type { Page, PageQuery } from '@lca/contract/common';
import { socialEndpoints, type Profile } from '@lca/contract/social';
import { getActiveUserId, getPublicUser, getUser, loadPublicUsers, setAvatar } from '../features/accounts';
import { assertPhotosOwned } from '../features/photos';
import { countRelatedUsers, listRelatedUserIds, registerSocial, type RelationList } from '../features/social';
import type { Queryable } from '../platform/database/database';
import type { Platform } from '../platform/platform';

async function getProfile(db: Queryable, handle: string): Promise<Profile> {
  const userId = await getActiveUserId(db, handle);
  return {
    ...(await getPublicUser(db, userId)),
    followerCount: await countRelatedUsers(db, userId, 'followers'),
    followingCount: await countRelatedUsers(db, userId, 'following'),
  };
}

async function listRelatedUsers(
  db: Queryable,
  userId: string,
  list: RelationList,
  pageQuery: PageQuery,
): Promise<Page<PublicUser>> {
  const page = await listRelatedUserIds(db, userId, list, pageQuery);
  return { ...page, items: page.items.map(await loadPublicUsers(db, page.items)) };
}

export function registerProfiles({ db, router }: Pick<Platform, 'db' | 'router'>): void {
  registerSocial({ db, router });
  router.handle(socialEndpoints.getProfile, ({ params }) => getProfile(db, params.handle));
  router.handle(socialEndpoints.listFollows, async ({ params, query }) =>
    listRelatedUsers(db, await getActiveUserId(db, params.handle), query.side, query),
  );
  router.handle(socialEndpoints.listBlockedUsers, ({ query, session }) =>
    listRelatedUsers(db, session.userId, 'blocked', query),
  );
  router.handle(socialEndpoints.setAvatar, ({ body, session }) =>
    db.transact(async (tx) => {
      await assertPhotosOwned(tx, session.userId, [body.avatarUrl]);
      await setAvatar(tx, session.userId, body.avatarUrl);
      return getUser(tx, session.userId);
    }),
  );
}
