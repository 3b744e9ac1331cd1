import { useEffect, useState } from 'react';
import { useRuntime } from '../../api/runtime';
import type { Media } from '../../device/media/types';

/** Browsers report a refusal as NotAllowedError, and react-native-webrtc as SecurityError. */
const PERMISSION_ERROR_NAMES = ['NotAllowedError', 'SecurityError'];

type CameraState =
  | { status: 'ready'; stream: MediaStream }
  | { status: 'opening' | 'denied' | 'unavailable'; stream?: undefined };

export type Camera = CameraState & {
  isFrontFacing: boolean;
  isMuted: boolean;
  flip: () => void;
  toggleMute: () => void;
  retry: () => void;
};

async function openCamera(media: Media, isFrontFacing: boolean): Promise<CameraState> {
  try {
    const video = {
      facingMode: isFrontFacing ? 'user' : 'environment',
      width: 1280,
      height: 720,
      frameRate: 30,
    };
    const stream = await media.getUserMedia({ audio: true, video });
    if (stream.getAudioTracks().length > 0 && stream.getVideoTracks().length > 0)
      return { status: 'ready', stream };
    // On a phone, granting only one of the two permissions yields a stream with one track.
    media.releaseStream(stream);
    return { status: 'denied' };
  } catch (error) {
    return { status: PERMISSION_ERROR_NAMES.includes((error as Error).name) ? 'denied' : 'unavailable' };
  }
}

/** Holds the camera and microphone while `isEnabled`. */
export function useCamera(isEnabled: boolean): Camera {
  const { media, subscribeToForeground } = useRuntime().device;
  const [state, setState] = useState<CameraState>({ status: 'opening' });
  const [isFrontFacing, setIsFrontFacing] = useState(false);
  const [isMuted, setIsMuted] = useState(false);
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    if (!isEnabled) return;
    let isCurrent = true;
    const opening = openCamera(media, isFrontFacing);
    void opening.then((opened) => isCurrent && setState(opened));
    return () => {
      isCurrent = false;
      void opening.then(({ stream }) => stream && media.releaseStream(stream));
    };
  }, [media, isEnabled, isFrontFacing, attemptCount]);

  useEffect(() => {
    for (const track of state.stream?.getAudioTracks() ?? []) track.enabled = !isMuted;
  }, [state.stream, isMuted]);

  // The user may be returning from Settings with the permission granted.
  useEffect(() => {
    if (state.status !== 'denied') return;
    return subscribeToForeground((isForeground) => {
      if (!isForeground) return;
      // Android's permission dialog backgrounds the app. Leaving `denied` keeps that from causing another attempt.
      setState({ status: 'opening' });
      setAttemptCount((count) => count + 1);
    });
  }, [state.status, subscribeToForeground]);

  // Android disconnects the camera of an app in the background, and does not reconnect it.
  useEffect(() => {
    if (state.status !== 'ready' || media.runsInBackground) return;
    return subscribeToForeground((isForeground) => isForeground && setAttemptCount((count) => count + 1));
  }, [state.status, media, subscribeToForeground]);

  return {
    ...state,
    isFrontFacing,
    isMuted,
    flip: () => setIsFrontFacing(!isFrontFacing),
    toggleMute: () => setIsMuted(!isMuted),
    retry: () => setAttemptCount(attemptCount + 1),
  };
}
