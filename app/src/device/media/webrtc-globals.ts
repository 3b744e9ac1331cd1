import type { Media } from './types';

/** Browsers define these globals; on a phone, react-native-webrtc registers them. */
export const webRtcGlobals: Pick<
  Media,
  'getUserMedia' | 'createPeerConnection' | 'createStream' | 'listVideoCodecs'
> = {
  getUserMedia: async (constraints) => navigator.mediaDevices.getUserMedia(constraints),
  createPeerConnection: (configuration) => new RTCPeerConnection(configuration),
  createStream: (tracks) => new MediaStream(tracks),
  listVideoCodecs: () => RTCRtpSender.getCapabilities('video')?.codecs ?? [],
};
