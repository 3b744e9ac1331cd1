import type { Media } from '../../device/media/types';

const MONITOR_INTERVAL_MS = 500;
const CONNECT_TIMEOUT_MS = 6000;
const STALL_TIMEOUT_MS = 3000;
/** With this extension a phone sends sideways frames and a rotation, which HLS loses. Without it, they are upright. */
const VIDEO_ORIENTATION_PATTERN = /a=extmap:\d+ urn:3gpp:video-orientation\r\n/g;

/** `refused`: the provider has no such stream. `unreachable`: WebRTC cannot connect. `dropped`: it did, then stopped. */
export type SessionFailure = 'refused' | 'unreachable' | 'dropped';

interface SessionCallbacks {
  onConnected: () => void;
  onBeforeClose?: () => void;
  /** Called at most once, after the session has closed itself. */
  onFailure: (failure: SessionFailure) => void;
}

/**
 * One WHIP or WHEP session; both protocols are a single offer and answer. The provider's addresses are public, so
 * the offer needs no candidates and is sent at once. Returns a function that ends the session.
 */
function startSession(
  peer: RTCPeerConnection,
  url: string,
  isMediaFlowing: () => Promise<boolean>,
  callbacks: SessionCallbacks,
): () => void {
  let resourceUrl: string | null = null;
  let hasConnected = false;
  let isClosed = false;
  let idleMs = 0;
  const monitorTimer = setInterval(
    () => void monitorMedia().catch(() => fail('dropped')),
    MONITOR_INTERVAL_MS,
  );

  function close(): void {
    if (isClosed) return;
    isClosed = true;
    clearInterval(monitorTimer);
    // Best effort: the provider also times the session out.
    if (resourceUrl) fetch(resourceUrl, { method: 'DELETE' }).catch(() => undefined);
    callbacks.onBeforeClose?.();
    peer.close();
  }

  function fail(failure: SessionFailure): void {
    if (isClosed) return;
    close();
    callbacks.onFailure(failure);
  }

  async function monitorMedia(): Promise<void> {
    idleMs = (await isMediaFlowing()) ? 0 : idleMs + MONITOR_INTERVAL_MS;
    if (hasConnected && idleMs >= STALL_TIMEOUT_MS) fail('dropped');
    if (!hasConnected && idleMs >= CONNECT_TIMEOUT_MS) fail('unreachable');
  }

  async function negotiate(): Promise<void> {
    const offer = await peer.createOffer();
    await peer.setLocalDescription(offer);
    const response = await fetch(url, {
      method: 'POST',
      headers: { 'content-type': 'application/sdp' },
      body: offer.sdp?.replace(VIDEO_ORIENTATION_PATTERN, ''),
    });
    if (!response.ok) {
      fail('refused');
      return;
    }
    const location = response.headers.get('location');
    resourceUrl = location && new URL(location, url).href;
    await peer.setRemoteDescription({ type: 'answer', sdp: await response.text() });
  }

  peer.addEventListener('connectionstatechange', () => {
    if (isClosed || hasConnected || peer.connectionState !== 'connected') return;
    hasConnected = true;
    idleMs = 0;
    callbacks.onConnected();
  });
  negotiate().catch(() => fail('unreachable'));
  return close;
}

function createPeer(media: Media): RTCPeerConnection {
  return media.createPeerConnection({ bundlePolicy: 'max-bundle' });
}

export function startWatching(
  media: Media,
  whepUrl: string,
  onStream: (stream: MediaStream) => void,
  onFailure: SessionCallbacks['onFailure'],
): () => void {
  const peer = createPeer(media);
  const transceivers = ['video', 'audio'].map((kind) => peer.addTransceiver(kind, { direction: 'recvonly' }));

  // `connectionState` lags a lost stream by seconds, and stays "connected" when only the host has gone.
  let previousByteCount = 0;
  async function hasReceivedBytes(): Promise<boolean> {
    let byteCount = 0;
    (await peer.getStats()).forEach((stats: RTCInboundRtpStreamStats) => {
      if (stats.type === 'inbound-rtp') byteCount += stats.bytesReceived ?? 0;
    });
    const hasGrown = byteCount > previousByteCount;
    previousByteCount = byteCount;
    return hasGrown;
  }

  let stream: MediaStream | undefined;
  return startSession(peer, whepUrl, hasReceivedBytes, {
    onConnected() {
      stream = media.createStream(transceivers.map(({ receiver }) => receiver.track));
      onStream(stream);
    },
    onBeforeClose() {
      if (stream) media.releaseStream(stream);
    },
    onFailure,
  });
}

export interface Publication {
  /** Switches camera without interrupting the viewers. */
  replaceStream: (stream: MediaStream) => void;
  close: () => void;
}

export function startPublishing(
  media: Media,
  ingestUrl: string,
  stream: MediaStream,
  callbacks: SessionCallbacks,
): Publication {
  const peer = createPeer(media);
  const transceivers = new Map(
    stream.getTracks().map((track) => [track.kind, peer.addTransceiver(track, { direction: 'sendonly' })]),
  );
  // HLS cannot carry VP8, the default in Chromium: its viewers would get sound only.
  transceivers
    .get('video')
    ?.setCodecPreferences(media.listVideoCodecs().filter(({ mimeType }) => /h264|rtx/i.test(mimeType)));

  return {
    close: startSession(
      peer,
      ingestUrl,
      () => Promise.resolve(peer.connectionState === 'connected'),
      callbacks,
    ),
    replaceStream(nextStream) {
      if (peer.signalingState === 'closed') return;
      for (const track of nextStream.getTracks())
        void transceivers.get(track.kind)?.sender.replaceTrack(track);
    },
  };
}
