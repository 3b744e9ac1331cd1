import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { registerGlobals, RTCView, type MediaStream as NativeMediaStream } from 'react-native-webrtc';
import type { HlsViewProps, Media, StreamViewProps } from './types';
import { webRtcGlobals } from './webrtc-globals';

function StreamView({ stream, isMuted, isMirrored, shouldFill }: StreamViewProps): ReactNode {
  const nativeStream = stream as unknown as NativeMediaStream;
  const [hasPortraitFrames, setHasPortraitFrames] = useState(true);
  // Android reports the camera's frame size before rotation. The app is locked to portrait, and so is its camera.
  const isPortrait = hasPortraitFrames || nativeStream.getVideoTracks().some((track) => !track.remote);

  useEffect(() => {
    // Remote audio plays independently of the view. A local track is the microphone, and must stay on.
    for (const track of nativeStream.getAudioTracks()) {
      if (track.remote) track.enabled = !isMuted;
    }
  }, [nativeStream, isMuted]);

  return (
    <RTCView
      streamURL={nativeStream.toURL()}
      mirror={isMirrored}
      objectFit={shouldFill && isPortrait ? 'cover' : 'contain'}
      onDimensionsChange={({ nativeEvent }) => setHasPortraitFrames(nativeEvent.height > nativeEvent.width)}
      style={StyleSheet.absoluteFill}
    />
  );
}

function HlsView({ url, isMuted, onPlaying, onError }: HlsViewProps): ReactNode {
  const player = useVideoPlayer({ uri: url, contentType: 'hls' }, (createdPlayer) => createdPlayer.play());
  useEffect(() => {
    player.muted = isMuted;
  }, [player, isMuted]);
  useEventListener(player, 'playToEnd', onError);
  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'readyToPlay') onPlaying();
    if (status === 'error') onError();
  });
  return (
    <VideoView player={player} nativeControls={false} contentFit="contain" style={StyleSheet.absoluteFill} />
  );
}

/** In react-native-webrtc, `track.stop()` only disables a track: its capturer and native objects remain. */
function releaseStream(stream: MediaStream): void {
  (stream as unknown as NativeMediaStream).release();
}

export function createPhoneMedia(): Media {
  registerGlobals();
  return { ...webRtcGlobals, runsInBackground: false, releaseStream, StreamView, HlsView };
}
