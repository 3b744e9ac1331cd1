import path from 'node:path';
import type { mediaMtxSettingsSchema } from '@lca/server/outside/mediamtx';
import type * as z from 'zod';
import { REPOSITORY_ROOT } from '../expo';
import { findFreePort, startService } from './service-process';

interface MediaMtx {
  settings: z.output<typeof mediaMtxSettingsSchema>;
  stop: () => Promise<void>;
}

/** Runs MediaMTX with deploy/mediamtx.yml, on free loopback ports, for the server on `serverPort`. */
export async function startMediaMtx(
  serverPort: number,
  variables: NodeJS.ProcessEnv = {},
): Promise<MediaMtx> {
  const [apiPort, webRtcPort, icePort, hlsPort, rtmpPort, rtspPort] = await Promise.all([
    findFreePort(),
    findFreePort(),
    findFreePort(),
    findFreePort(),
    findFreePort(),
    findFreePort(),
  ]);
  const stop = await startService('mediamtx', [path.join(REPOSITORY_ROOT, 'deploy/mediamtx.yml')], apiPort, {
    MTX_AUTHHTTPADDRESS: `http://127.0.0.1:${serverPort}/api/mediamtx/auth`,
    MTX_APIADDRESS: `127.0.0.1:${apiPort}`,
    MTX_WEBRTCADDRESS: `127.0.0.1:${webRtcPort}`,
    MTX_WEBRTCLOCALUDPADDRESS: `127.0.0.1:${icePort}`,
    MTX_WEBRTCIPSFROMINTERFACES: 'false',
    MTX_WEBRTCADDITIONALHOSTS: '127.0.0.1',
    MTX_HLSADDRESS: `127.0.0.1:${hlsPort}`,
    MTX_RTMPADDRESS: `127.0.0.1:${rtmpPort}`,
    MTX_RTSPADDRESS: `127.0.0.1:${rtspPort}`,
    ...variables,
  });
  const settings = {
    MEDIAMTX_RTMP_URL: `rtmp://127.0.0.1:${rtmpPort}`,
    MEDIAMTX_API_URL: `http://127.0.0.1:${apiPort}`,
    MEDIAMTX_WEBRTC_URL: `http://127.0.0.1:${webRtcPort}`,
    MEDIAMTX_HLS_URL: `http://127.0.0.1:${hlsPort}`,
  };
  return { settings, stop };
}
