import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import type { ReactNode } from 'react';
import { useRuntime } from '../../api/runtime';
import { Button, IconButton } from '../../ui/button';
import { useIsWide } from '../../ui/theme';
import type { Camera } from './use-camera';
import { VideoNotice } from './video-notice';

/** The host's own picture, or why there is none. */
export function CameraView({ camera }: { camera: Camera }): ReactNode {
  const { media, openSettings } = useRuntime().device;
  const isWide = useIsWide();
  const retryButton = <Button isCompact variant="light" label="Try again" onPress={camera.retry} />;

  switch (camera.status) {
    case 'ready':
      return (
        <media.StreamView
          stream={camera.stream}
          isMuted
          isMirrored={camera.isFrontFacing}
          shouldFill={!isWide}
        />
      );
    case 'opening':
      return <VideoNotice message="Starting the camera…" />;
    case 'unavailable':
      return (
        <VideoNotice message="We couldn't start a camera and microphone. Close other apps that use them.">
          {retryButton}
        </VideoNotice>
      );
    case 'denied':
      return (
        <VideoNotice
          message={`Viewers need to see and hear you. Allow the camera and microphone in ${openSettings ? 'Settings' : "your browser's site settings"}.`}
        >
          {openSettings ? (
            <Button isCompact variant="light" label="Open Settings" onPress={openSettings} />
          ) : (
            retryButton
          )}
        </VideoNotice>
      );
  }
}

export function CameraControls({ camera }: { camera: Camera }): ReactNode {
  return (
    <>
      <IconButton icon={SwitchCamera} label="Flip camera" onPress={camera.flip} />
      <IconButton
        icon={camera.isMuted ? MicOff : Mic}
        label={camera.isMuted ? 'Unmute microphone' : 'Mute microphone'}
        color={camera.isMuted ? 'red' : 'text'}
        onPress={camera.toggleMute}
      />
    </>
  );
}
