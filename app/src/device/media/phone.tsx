import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { registerGlobals, RTCView, type MediaStream as NativeMediaStream } from 'react-native-webrtc';
import type { HlsViewProps, Media, StreamViewProps } from './types';
import { webRtcGlobals } from './webrtc-globals';

interface FrameSize {
  width: number;
  height: number;
}

/** Fills its parent. With `landscapeSize`, it sits above the chat and the lot that cover a phone's lower half. */
function VideoFrame({
  landscapeSize,
  children,
}: {
  landscapeSize: FrameSize | undefined;
  children: ReactNode;
}): ReactNode {
  // A player reports a size of 0 until it knows the real one.
  const style = landscapeSize?.height
    ? { aspectRatio: landscapeSize.width / landscapeSize.height }
    : styles.fullHeight;
  return (
    <View style={StyleSheet.absoluteFill}>
      <View style={styles.spaceAbove} />
      <View testID="video-frame" style={[styles.frame, style]}>
        {children}
      </View>
      <View style={styles.spaceBelow} />
    </View>
  );
}

function StreamView({ stream, isMuted, isMirrored, shouldFill }: StreamViewProps): ReactNode {
  const nativeStream = stream as unknown as NativeMediaStream;
  const [frameSize, setFrameSize] = useState<FrameSize>();
  const hasPortraitFrames = !frameSize || frameSize.height > frameSize.width;
  // Android reports the camera's frame size before rotation. The app is locked to portrait, and so is its camera.
  const isPortrait = hasPortraitFrames || nativeStream.getVideoTracks().some((track) => !track.remote);

  useEffect(() => {
    // Remote audio plays independently of the view. A local track is the microphone, and must stay on.
    for (const track of nativeStream.getAudioTracks()) {
      if (track.remote) track.enabled = !isMuted;
    }
  }, [nativeStream, isMuted]);

  return (
    <VideoFrame landscapeSize={shouldFill && !isPortrait ? frameSize : undefined}>
      <RTCView
        streamURL={nativeStream.toURL()}
        mirror={isMirrored}
        objectFit={shouldFill && isPortrait ? 'cover' : 'contain'}
        onDimensionsChange={({ nativeEvent }) => setFrameSize(nativeEvent)}
        style={StyleSheet.absoluteFill}
      />
    </VideoFrame>
  );
}

function HlsView({ url, isMuted, shouldFill, onPlaying, onError }: HlsViewProps): ReactNode {
  const player = useVideoPlayer({ uri: url, contentType: 'hls' }, (createdPlayer) => createdPlayer.play());
  const [frameSize, setFrameSize] = useState<FrameSize>();
  const isPortrait = frameSize !== undefined && frameSize.height > frameSize.width;
  useEffect(() => {
    player.muted = isMuted;
  }, [player, isMuted]);
  useEventListener(player, 'videoTrackChange', ({ videoTrack }) => setFrameSize(videoTrack?.size));
  useEventListener(player, 'playToEnd', onError);
  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'readyToPlay') onPlaying();
    if (status === 'error') onError();
  });
  return (
    <VideoFrame landscapeSize={shouldFill && !isPortrait ? frameSize : undefined}>
      <VideoView
        player={player}
        nativeControls={false}
        contentFit={shouldFill && isPortrait ? 'cover' : 'contain'}
        style={StyleSheet.absoluteFill}
      />
    </VideoFrame>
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

const styles = StyleSheet.create({
  frame: { width: '100%', maxHeight: '100%', alignSelf: 'center' },
  fullHeight: { height: '100%' },
  spaceAbove: { flex: 1 },
  spaceBelow: { flex: 3 },
});
