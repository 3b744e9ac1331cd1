import { socialEndpoints } from '@lca/contract/social';
import type { Platform } from '../../platform/platform';
import { blockUser, followUser, getRelations, unblockUser, unfollowUser } from './relations';

const RELATION_ROUTES = [
  [socialEndpoints.followUser, followUser],
  [socialEndpoints.unfollowUser, unfollowUser],
  [socialEndpoints.blockUser, blockUser],
  [socialEndpoints.unblockUser, unblockUser],
] as const;

export function registerSocial({ db, router }: Pick<Platform, 'db' | 'router'>): void {
  router.handle(socialEndpoints.getRelations, ({ session }) => getRelations(db, session.userId));
  for (const [endpoint, changeRelation] of RELATION_ROUTES) {
    router.handle(endpoint, async ({ params, session }) => {
      await db.transact((tx) => changeRelation(tx, session.userId, params.id));
      return {};
    });
  }
}
