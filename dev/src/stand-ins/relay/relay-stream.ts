import { randomUUID } from 'node:crypto';
import { MediaStreamTrack, type RtpPacket } from 'werift';
import { createRelayPeer, type RelayPeer } from './peer';

const ACTIVITY_TIMEOUT_MS = 2000;

export interface RelaySession {
  id: string;
  answerSdp: string;
}

/** One broadcast: a source of RTP packets, forwarded to each viewer. A returning host gets a new one. */
export interface RelayStream {
  addPublisher: (offerSdp: string) => Promise<RelaySession>;
  addViewer: (offerSdp: string) => Promise<RelaySession>;
  forwardPacket: (kind: string, packet: RtpPacket) => void;
  isActive: () => boolean;
  closeSession: (sessionId: string) => void;
  close: () => void;
}

export function createRelayStream(ipAddress: string): RelayStream {
  const peers = new Map<string, RelayPeer & { tracks: MediaStreamTrack[] }>();
  let lastPacketMs = -Infinity;
  let requestKeyFrame: (() => void) | undefined;

  function addPeer(id: string, tracks: MediaStreamTrack[]): RelayPeer {
    const peer = createRelayPeer(ipAddress, () => peers.delete(id));
    peers.set(id, { ...peer, tracks });
    return peer;
  }

  function forwardPacket(kind: string, packet: RtpPacket): void {
    lastPacketMs = performance.now();
    for (const { tracks } of peers.values())
      tracks.find((track) => track.kind === kind)?.writeRtp(packet.clone());
  }

  return {
    async addPublisher(offerSdp) {
      const id = randomUUID();
      const peer = addPeer(id, []);
      peer.connection.ontrack = ({ track, receiver }) => {
        track.onReceiveRtp.subscribe((packet) => forwardPacket(track.kind, packet));
        if (track.kind !== 'video') return;
        track.onReceiveRtp.once(({ header }) => {
          requestKeyFrame = () => void receiver.sendRtcpPLI(header.ssrc);
        });
      };
      return { id, answerSdp: await peer.answerOffer(offerSdp) };
    },

    async addViewer(offerSdp) {
      const id = randomUUID();
      const tracks = [new MediaStreamTrack({ kind: 'video' }), new MediaStreamTrack({ kind: 'audio' })];
      const peer = addPeer(id, tracks);
      for (const track of tracks) {
        const { sender } = peer.connection.addTransceiver(track, { direction: 'sendonly' });
        sender.onReady.subscribe(() => requestKeyFrame?.());
        sender.onPictureLossIndication.subscribe(() => requestKeyFrame?.());
      }
      return { id, answerSdp: await peer.answerOffer(offerSdp) };
    },

    forwardPacket,
    isActive: () => performance.now() - lastPacketMs < ACTIVITY_TIMEOUT_MS,
    closeSession: (sessionId) => peers.get(sessionId)?.close(),
    close() {
      for (const peer of peers.values()) peer.close();
    },
  };
}
