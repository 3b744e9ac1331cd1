import * as z from 'zod';
import { createSignInRequiredError } from '../platform/http/errors';
import { httpUrlSchema } from '../platform/settings';
import type { StreamProvider } from './stream-provider';

const API_TIMEOUT_MS = 5000;

export const mediaMtxSettingsSchema = z.object({
  MEDIAMTX_WEBRTC_URL: httpUrlSchema,
  MEDIAMTX_HLS_URL: httpUrlSchema,
  MEDIAMTX_API_URL: httpUrlSchema.default('http://127.0.0.1:9997'),
  MEDIAMTX_RTMP_URL: z.url({ protocol: /^rtmps?$/, error: 'must be an rtmp:// or rtmps:// URL' }).optional(),
});

const authRequestSchema = z.object({
  action: z.string(),
  path: z.string(),
  token: z.string().default(''),
  query: z.string().default(''),
});

const pathListSchema = z.object({
  items: z.array(
    z.object({
      name: z.string(),
      bytesReceived: z.number(),
      source: z.object({ type: z.string(), id: z.string() }).nullable(),
    }),
  ),
});

/** The API collection that holds each type of publisher. */
const PUBLISHER_COLLECTIONS: Record<string, string> = {
  webRTCSession: 'webrtcsessions',
  rtmpConn: 'rtmpconns',
  rtmpsConn: 'rtmpsconns',
  rtspSession: 'rtspsessions',
};

/** Viewers watch `show/{showId}`. An RTMP encoder publishes to `encoder/{showId}_{ingestKey}`. */
function parsePath(path: string): { prefix: string; showId: string; ingestKey: string } {
  const [prefix = '', showId = '', ingestKey = ''] = path.split(/[/_]/);
  return { prefix, showId, ingestKey };
}

function readIngestKey({ path, token, query }: z.output<typeof authRequestSchema>): string {
  return parsePath(path).ingestKey || token || (/(?:^|&)token=(\w+)/.exec(query)?.[1] ?? '');
}

/** Requires the configuration in deploy/mediamtx.yml. */
export function createMediaMtxProvider(settings: z.output<typeof mediaMtxSettingsSchema>): StreamProvider {
  let previousByteCounts = new Map<string, number>();

  async function callApi(method: 'GET' | 'POST', path: string): Promise<string> {
    const response = await fetch(`${settings.MEDIAMTX_API_URL}/v3/${path}`, {
      method,
      signal: AbortSignal.timeout(API_TIMEOUT_MS),
    });
    // A kick answers 404 when the publisher has already left.
    const isPublisherGone = method === 'POST' && response.status === 404;
    if (!response.ok && !isPublisherGone)
      throw new Error(`MediaMTX answered ${method} ${path} with status ${response.status}`);
    return response.text();
  }

  async function listPaths(): Promise<z.infer<typeof pathListSchema>['items']> {
    return pathListSchema.parse(JSON.parse(await callApi('GET', 'paths/list?itemsPerPage=100000'))).items;
  }

  return {
    origins: [settings.MEDIAMTX_WEBRTC_URL, settings.MEDIAMTX_HLS_URL].map((url) => new URL(url).origin),

    registerIngestCheck(http, isIngestAllowed) {
      const schema = { hide: true, body: authRequestSchema };
      http.post<{ Body: z.output<typeof authRequestSchema> }>(
        '/api/mediamtx/auth',
        { schema },
        async ({ body }) => {
          const { showId } = parsePath(body.path);
          if (body.action !== 'publish' || !(await isIngestAllowed(showId, readIngestKey(body))))
            throw createSignInRequiredError();
          return {};
        },
      );
    },

    createStream: (showId, ingestKey) =>
      Promise.resolve({
        ingestUrl: `${settings.MEDIAMTX_WEBRTC_URL}/show/${showId}/whip?token=${ingestKey}`,
        whepUrl: `${settings.MEDIAMTX_WEBRTC_URL}/show/${showId}/whep`,
        playbackUrl: `${settings.MEDIAMTX_HLS_URL}/show/${showId}/index.m3u8`,
      }),

    getRtmpTarget(showId, ingestKey) {
      if (!settings.MEDIAMTX_RTMP_URL) return null;
      return {
        serverUrl: new URL('/encoder', settings.MEDIAMTX_RTMP_URL).href,
        streamKey: `${showId}_${ingestKey}`,
      };
    },

    // A killed publisher's path stays "ready" for 30 s, but its byte count stops at once.
    async listStreamingShowIds() {
      const paths = await listPaths();
      const activePaths = paths.filter(
        ({ name, bytesReceived }) => bytesReceived > 0 && bytesReceived !== previousByteCounts.get(name),
      );
      previousByteCounts = new Map(paths.map(({ name, bytesReceived }) => [name, bytesReceived]));
      return activePaths
        .map(({ name }) => parsePath(name))
        .filter(({ prefix }) => prefix === 'show')
        .map(({ showId }) => showId);
    },

    async endStream(showId) {
      for (const { name, source } of await listPaths()) {
        const collection = source && PUBLISHER_COLLECTIONS[source.type];
        if (collection && parsePath(name).showId === showId)
          await callApi('POST', `${collection}/kick/${source.id}`);
      }
    },
  };
}
