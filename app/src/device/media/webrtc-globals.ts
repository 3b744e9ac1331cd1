import type { Media } from './types';

/** Browsers define these globals; on a phone, react-native-webrtc registers them. */
export const webRtcGlobals: Omit<Media, 'StreamView' | 'HlsView'> = {
  getUserMedia: async (constraints) => navigator.mediaDevices.getUserMedia(constraints),
  createPeerConnection: (configuration) => new RTCPeerConnection(configuration),
  createStream: (tracks) => new MediaStream(tracks),
  listVideoCodecs: () => RTCRtpSender.getCapabilities('video')?.codecs ?? [],
};
