import { randomBytes } from 'node:crypto';
import path from 'node:path';
import { getGridPhotoUrl } from '@lca/contract/photos';
import type { PhotoStore } from '../../outside/photo-store';
import type { Queryable } from '../../platform/database/database';
import { createFieldError } from '../../platform/http/errors';
import { createWorkerProcess } from '../../platform/worker-process';
import type { ResizedPhoto } from './resize';

const resizeInWorker = createWorkerProcess<Buffer, ResizedPhoto>(
  path.join(import.meta.dirname, 'resize-worker.ts'),
  { concurrency: 1, maxQueuedCalls: 64 },
);

export async function savePhoto(
  db: Queryable,
  photoStore: PhotoStore,
  userId: string,
  upload: Buffer,
): Promise<{ url: string; gridUrl: string }> {
  const { full, grid } = await resizeInWorker(upload);
  const url = `/photos/${randomBytes(16).toString('hex')}.jpg`;
  const gridUrl = getGridPhotoUrl(url);
  // The row comes first, so that no stored file is ever without an owner.
  await db.insertInto('photos').values({ url, userId }).execute();
  await Promise.all([
    photoStore.write(path.basename(url), full),
    photoStore.write(path.basename(gridUrl), grid),
  ]);
  return { url, gridUrl };
}

/** Refuses URLs that `userId` did not upload. Nulls are ignored. */
export async function assertPhotosOwned(
  db: Queryable,
  userId: string,
  urls: (string | null)[],
): Promise<void> {
  const distinctUrls = [...new Set(urls)].filter((url) => url !== null);
  if (distinctUrls.length === 0) return;
  const owned = await db
    .selectFrom('photos')
    .select('url')
    .where('userId', '=', userId)
    .where('url', 'in', distinctUrls)
    .execute();
  if (owned.length < distinctUrls.length)
    throw createFieldError('photos', 'Use photos that you uploaded yourself.');
}
