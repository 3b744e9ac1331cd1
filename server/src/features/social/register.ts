import { socialEndpoints } from '@lca/contract/social';
import { createBatchReader } from '../../platform/batcher';
import type { Platform } from '../../platform/platform';
import { blockUser, followUser, listRelations, unblockUser, unfollowUser } from './relations';

const RELATION_ROUTES = [
  [socialEndpoints.followUser, followUser],
  [socialEndpoints.unfollowUser, unfollowUser],
  [socialEndpoints.blockUser, blockUser],
  [socialEndpoints.unblockUser, unblockUser],
] as const;

export function registerSocial({ db, router }: Pick<Platform, 'db' | 'router'>): void {
  const readRelations = createBatchReader((userIds: string[]) => listRelations(db, userIds));
  router.handle(socialEndpoints.getRelations, ({ session }) => readRelations(session.userId));
  for (const [endpoint, changeRelation] of RELATION_ROUTES) {
    router.handle(endpoint, async ({ params, session }) => {
      await db.transact((tx) => changeRelation(tx, session.userId, params.id));
      return {};
    });
  }
}
