import { RTCPeerConnection, RTCRtpCodecParameters } from 'werift';

/** Browsers send an ICE consent check every few seconds; a peer that stops is gone. */
const PEER_TIMEOUT_MS = 15_000;

export interface RelayPeer {
  connection: RTCPeerConnection;
  answerOffer: (offerSdp: string) => Promise<string>;
  close: () => void;
}

function createCodecs(): Record<'audio' | 'video', RTCRtpCodecParameters[]> {
  return {
    audio: [new RTCRtpCodecParameters({ mimeType: 'audio/opus', clockRate: 48_000, channels: 2 })],
    video: [
      new RTCRtpCodecParameters({
        mimeType: 'video/H264',
        clockRate: 90_000,
        rtcpFeedback: [{ type: 'nack' }, { type: 'nack', parameter: 'pli' }, { type: 'goog-remb' }],
        parameters: 'profile-level-id=42e01f;packetization-mode=1;level-asymmetry-allowed=1',
      }),
    ],
  };
}

export function createRelayPeer(ipAddress: string, onClose: () => void): RelayPeer {
  const timeout = setTimeout(close, PEER_TIMEOUT_MS);
  const connection = new RTCPeerConnection({
    codecs: createCodecs(),
    bundlePolicy: 'max-bundle',
    // Without `iceLite`, werift contacts a public STUN server even when `iceServers` is empty.
    iceLite: true,
    iceServers: [],
    iceUseIpv4: false,
    iceUseIpv6: false,
    iceAdditionalHostAddresses: [ipAddress],
    iceInterfaceAddresses: { udp4: ipAddress },
    iceFilterStunResponse() {
      timeout.refresh();
      return true;
    },
  });

  function close(): void {
    clearTimeout(timeout);
    void connection.close();
    onClose();
  }

  async function answerOffer(offerSdp: string): Promise<string> {
    // An ICE-lite peer only answers checks, so it needs none of the remote candidates.
    await connection.setRemoteDescription({
      type: 'offer',
      sdp: offerSdp.replace(/^a=candidate:.*\r?\n/gm, ''),
    });
    await connection.setLocalDescription(await connection.createAnswer());
    if (!connection.localDescription) throw new Error('werift produced no localDescription');
    return connection.localDescription.sdp;
  }

  return { connection, answerOffer, close };
}
