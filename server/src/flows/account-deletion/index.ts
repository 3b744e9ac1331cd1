import { accountDeletionEndpoints } from '@lca/contract/account-deletion';
import { removePhotos } from '../../features/photos';
import type { ShowHooks } from '../../features/shows';
import type { PhotoStore } from '../../outside/photo-store';
import type { Platform } from '../../platform/platform';
import { listDeletionBlockers } from './blockers';
import { deleteAccount, eraseRecordsJob, eraseUserRecords, removePhotosJob } from './delete-account';

interface DeletionDependencies extends Pick<Platform, 'db' | 'router' | 'jobs'> {
  photoStore: PhotoStore;
  showHooks: ShowHooks;
}

export function registerAccountDeletion({
  db,
  router,
  jobs,
  photoStore,
  showHooks,
}: DeletionDependencies): void {
  router.handle(accountDeletionEndpoints.listBlockers, async ({ session }) => ({
    blockers: await listDeletionBlockers(db, session.userId),
  }));
  router.handle(accountDeletionEndpoints.deleteAccount, async ({ session }) => {
    await db.transact((tx) => deleteAccount(tx, showHooks, session.userId));
    return {};
  });
  jobs.handle(removePhotosJob, ({ userId }) => removePhotos(db, photoStore, userId));
  jobs.handle(eraseRecordsJob, ({ userId }) => db.transact((tx) => eraseUserRecords(tx, showHooks, userId)));
}
