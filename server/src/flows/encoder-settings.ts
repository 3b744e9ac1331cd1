import { encoderEndpoints } from '@lca/contract/encoder-settings';
import { lockHostedShow } from '../features/shows';
import type { StreamProvider } from '../outside/stream-provider';
import type { Platform } from '../platform/platform';

export function registerEncoderSettings({
  db,
  router,
  streamProvider,
}: Pick<Platform, 'db' | 'router'> & { streamProvider: StreamProvider }): void {
  router.handle(encoderEndpoints.getEncoderSettings, async ({ params, session }) => {
    const { id, ingestKey, ingestUrl } = await db.transact((tx) =>
      lockHostedShow(tx, params.id, session.userId),
    );
    if (!ingestKey) throw new Error(`Show ${id} has not ended but has no ingestKey`);
    return { rtmp: streamProvider.getRtmpTarget?.(id, ingestKey) ?? null, whipUrl: ingestUrl };
  });
}
