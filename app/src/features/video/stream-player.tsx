import type { ShowState } from '@lca/contract/shows';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { useEffect, useReducer, useState, type ReactNode } from 'react';
import { useRuntime } from '../../api/runtime';
import { useIsSocketConnected } from '../../api/use-channel';
import { Button } from '../../ui/button';
import { useIsWide } from '../../ui/theme';
import { getRetryDelayMs, INITIAL_PLAYBACK_STATE, reducePlayback } from './playback-state';
import { startWatching } from './signalling';
import { VideoNotice } from './video-notice';

interface StreamPlayerProps {
  show: Pick<ShowState, 'whepUrl' | 'playbackUrl' | 'isStreaming'>;
  isMuted: boolean;
}

function ActivePlayer({
  show: { whepUrl, playbackUrl, isStreaming },
  isMuted,
}: StreamPlayerProps): ReactNode {
  const { media } = useRuntime().device;
  const [{ phase, isPlaying, hasPlayed, retryCount }, dispatch] = useReducer(
    reducePlayback,
    INITIAL_PLAYBACK_STATE,
  );
  const [stream, setStream] = useState<MediaStream | null>(null);
  const [isSoundBlocked, setIsSoundBlocked] = useState(false);
  const isConnected = useIsSocketConnected();

  useEffect(() => {
    if (phase !== 'whep') return;
    function showStream(receivedStream: MediaStream): void {
      setStream(receivedStream);
      dispatch('playing');
    }
    return startWatching(media, whepUrl, showStream, dispatch);
  }, [media, whepUrl, phase]);

  useEffect(() => {
    if (phase !== 'waiting') return;
    const timer = setTimeout(() => dispatch('retry'), getRetryDelayMs(retryCount));
    return () => clearTimeout(timer);
  }, [phase, retryCount]);

  // The picture returns by itself when the host, or this device's network, does.
  useEffect(() => {
    if (isStreaming && isConnected) dispatch('restart');
  }, [isStreaming, isConnected]);

  const playerProps = {
    isMuted: isMuted || isSoundBlocked,
    shouldFill: !useIsWide(),
    onSoundBlocked: () => setIsSoundBlocked(true),
  };
  return (
    <>
      {phase === 'whep' && isPlaying && stream && <media.StreamView stream={stream} {...playerProps} />}
      {phase === 'hls' && (
        <media.HlsView
          url={playbackUrl}
          onPlaying={() => dispatch('playing')}
          onError={() => dispatch('dropped')}
          {...playerProps}
        />
      )}
      {phase === 'ended' && (
        <VideoNotice message={hasPlayed ? 'Stream ended.' : "Waiting for the host's video."}>
          <Button isCompact variant="secondary" label="Try again" onPress={() => dispatch('restart')} />
        </VideoNotice>
      )}
      {phase !== 'ended' && !isPlaying && <VideoNotice message="Connecting to the video…" />}
      {isPlaying && isSoundBlocked && (
        <VideoNotice>
          <Button
            isCompact
            variant="light"
            icon={VolumeX}
            label="Tap for sound"
            onPress={() => setIsSoundBlocked(false)}
          />
        </VideoNotice>
      )}
    </>
  );
}

/** On a phone, playback stops in the background and starts afresh on return, without waiting for a timeout. */
export function StreamPlayer(props: StreamPlayerProps): ReactNode {
  const { media, subscribeToForeground } = useRuntime().device;
  const [isForeground, setIsForeground] = useState(true);
  useEffect(() => subscribeToForeground(setIsForeground), [subscribeToForeground]);
  return isForeground || media.runsInBackground ? <ActivePlayer {...props} /> : null;
}
