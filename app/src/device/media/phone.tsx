import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { registerGlobals, RTCView, type MediaStream as NativeMediaStream } from 'react-native-webrtc';
import type { HlsViewProps, Media, StreamViewProps } from './types';
import { webRtcGlobals } from './webrtc-globals';

function StreamView({ stream, isMuted, isMirrored, shouldFill }: StreamViewProps): ReactNode {
  const nativeStream = stream as unknown as NativeMediaStream;
  const [isPortrait, setIsPortrait] = useState(true);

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
      onDimensionsChange={({ nativeEvent }) => setIsPortrait(nativeEvent.height > nativeEvent.width)}
      style={StyleSheet.absoluteFill}
    />
  );
}

function HlsView({ url, isMuted, onPlaying, onError }: HlsViewProps): ReactNode {
  const player = useVideoPlayer(url, (createdPlayer) => createdPlayer.play());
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

export function createPhoneMedia(): Media {
  registerGlobals();
  return { ...webRtcGlobals, StreamView, HlsView };
}
