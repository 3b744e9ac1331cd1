import path from 'node:path';
import { getGridPhotoUrl } from '@lca/contract/photos';
import type { PhotoStore } from '../../outside/photo-store';
import type { Queryable } from '../../platform/database/database';

/** Removes every photo that `userId` uploaded. A row goes after its files, so an interrupted run can be repeated. */
export async function removePhotos(db: Queryable, photoStore: PhotoStore, userId: string): Promise<void> {
  const photos = await db.selectFrom('photos').select('url').where('userId', '=', userId).execute();
  for (const { url } of photos) {
    await photoStore.remove(path.basename(url));
    await photoStore.remove(path.basename(getGridPhotoUrl(url)));
    await db.deleteFrom('photos').where('url', '=', url).execute();
  }
}
