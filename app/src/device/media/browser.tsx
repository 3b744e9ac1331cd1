import { useEffect, useEffectEvent, useRef, useState, type ComponentProps, type ReactNode } from 'react';
import type { HlsViewProps, Media, StreamViewProps } from './types';
import { webRtcGlobals } from './webrtc-globals';

type VideoProps = Omit<StreamViewProps, 'stream'> &
  Pick<ComponentProps<'video'>, 'ref' | 'onPlaying' | 'onError' | 'onEnded'>;

function Video({ isMuted, isMirrored, shouldFill, onSoundBlocked, ...videoProps }: VideoProps): ReactNode {
  const [isPortrait, setIsPortrait] = useState(true);

  async function startPlayback(video: HTMLVideoElement): Promise<void> {
    try {
      await video.play();
    } catch (error) {
      // Any other rejection means that the source was replaced or removed meanwhile.
      if (video.muted || !(error instanceof DOMException) || error.name !== 'NotAllowedError') return;
      video.muted = true;
      onSoundBlocked?.();
      await startPlayback(video);
    }
  }

  return (
    <video
      {...videoProps}
      muted={isMuted}
      playsInline
      aria-hidden
      onLoadedMetadata={({ currentTarget }) => void startPlayback(currentTarget)}
      onLoadedData={({ currentTarget }) =>
        setIsPortrait(currentTarget.videoHeight > currentTarget.videoWidth)
      }
      style={{
        position: 'absolute',
        width: '100%',
        height: '100%',
        objectFit: shouldFill && isPortrait ? 'cover' : 'contain',
        // Landscape video sits above the chat and the lot that cover a phone's lower half.
        objectPosition: shouldFill && !isPortrait ? '50% 25%' : undefined,
        transform: isMirrored ? 'scaleX(-1)' : undefined,
      }}
    />
  );
}

function StreamView({ stream, ...playerProps }: StreamViewProps): ReactNode {
  const video = useRef<HTMLVideoElement>(null);
  useEffect(() => {
    if (video.current) video.current.srcObject = stream;
  }, [stream]);
  return <Video ref={video} {...playerProps} />;
}

/** hls.js is loaded on demand: most viewers never need it. */
async function attachHls(
  video: HTMLVideoElement,
  url: string,
  onError: () => void,
  signal: AbortSignal,
): Promise<void> {
  const { default: Hls } = await import('hls.js');
  if (signal.aborted) return;
  if (!Hls.isSupported()) {
    video.src = url;
    return;
  }
  const hls = new Hls();
  signal.addEventListener('abort', () => hls.destroy());
  hls.on(Hls.Events.ERROR, (_event, { fatal }) => {
    if (fatal) onError();
  });
  hls.loadSource(url);
  hls.attachMedia(video);
}

function HlsView({ url, ...playerProps }: HlsViewProps): ReactNode {
  const video = useRef<HTMLVideoElement>(null);
  const reportError = useEffectEvent(playerProps.onError);
  useEffect(() => {
    const controller = new AbortController();
    if (video.current) attachHls(video.current, url, reportError, controller.signal).catch(reportError);
    return () => controller.abort();
  }, [url]);
  return <Video ref={video} {...playerProps} onEnded={playerProps.onError} />;
}

function releaseStream(stream: MediaStream): void {
  for (const track of stream.getTracks()) track.stop();
}

export const browserMedia: Media = {
  ...webRtcGlobals,
  runsInBackground: true,
  releaseStream,
  StreamView,
  HlsView,
};
