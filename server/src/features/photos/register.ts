import { MAX_PHOTO_BYTES, photoEndpoints } from '@lca/contract/photos';
import type { PhotoStore } from '../../outside/photo-store';
import { createNotFoundError } from '../../platform/http/errors';
import { readUpload } from '../../platform/http/upload';
import type { Platform } from '../../platform/platform';
import { consumeRateLimit, type RateLimit } from '../../platform/rate-limit';
import { savePhoto } from './photos';

const UPLOADS_PER_USER: RateLimit = {
  name: 'photo-uploads-per-user',
  maxCount: 2000,
  windowSec: 3600,
  message: "You've uploaded a lot of photos. Try again in a while.",
};

export function registerPhotos({
  db,
  router,
  http,
  photoStore,
}: Pick<Platform, 'db' | 'router' | 'http'> & { photoStore: PhotoStore }): void {
  router.handle(photoEndpoints.uploadPhoto, async ({ session, request }) => {
    await consumeRateLimit(db, UPLOADS_PER_USER, session.userId);
    const { bytes } = await readUpload(request, MAX_PHOTO_BYTES);
    return savePhoto(db, photoStore, session.userId, bytes);
  });

  http.get<{ Params: { fileName: string } }>(
    '/photos/:fileName',
    { schema: { hide: true } },
    async ({ params }, reply) => {
      const bytes = /^[0-9a-f]{32}(-grid)?\.jpg$/.test(params.fileName)
        ? await photoStore.read(params.fileName)
        : null;
      if (!bytes) throw createNotFoundError('photo');
      return reply
        .type('image/jpeg')
        .header('cache-control', 'public, max-age=31536000, immutable')
        .send(bytes);
    },
  );
}
