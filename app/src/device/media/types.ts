import type { ComponentType } from 'react';

interface PlayerProps {
  isMuted: boolean;
  /** Crops portrait video to fill the view. Landscape video is always shown whole. */
  shouldFill: boolean;
  /** The platform refused to play sound before the user has interacted with it. */
  onSoundBlocked?: () => void;
}

export interface StreamViewProps extends PlayerProps {
  stream: MediaStream;
  isMirrored?: boolean;
}

export interface HlsViewProps extends PlayerProps {
  url: string;
  onPlaying: () => void;
  onError: () => void;
}

/** The standard WebRTC objects, so that signalling is written once, and the views that display them. */
export interface Media {
  /** False on a phone, where the system takes the camera and the network from an app in the background. */
  runsInBackground: boolean;
  getUserMedia: (constraints: MediaStreamConstraints) => Promise<MediaStream>;
  createPeerConnection: (configuration: RTCConfiguration) => RTCPeerConnection;
  createStream: (tracks: MediaStreamTrack[]) => MediaStream;
  /** Ends the stream's tracks and frees their resources. Release a received stream before closing its peer. */
  releaseStream: (stream: MediaStream) => void;
  listVideoCodecs: () => RTCRtpCodec[];
  StreamView: ComponentType<StreamViewProps>;
  HlsView: ComponentType<HlsViewProps>;
}
