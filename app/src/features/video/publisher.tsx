import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { useRuntime } from '../../api/runtime';
import { startPublishing, type Publication } from './signalling';
import { VideoNotice } from './video-notice';

const RETRY_DELAY_MS = 1500;

/** Sends `stream` to the provider while mounted, and reconnects for as long as it takes. */
export function Publisher({ ingestUrl, stream }: { ingestUrl: string; stream: MediaStream }): ReactNode {
  const { media } = useRuntime().device;
  const publication = useRef<Publication>(null);
  const [isConnected, setIsConnected] = useState(false);
  const getCurrentStream = useEffectEvent(() => stream);

  useEffect(() => {
    let retryTimer: ReturnType<typeof setTimeout> | undefined;
    function connect(): void {
      publication.current = startPublishing(media, ingestUrl, getCurrentStream(), {
        onConnected: () => setIsConnected(true),
        onFailure() {
          setIsConnected(false);
          retryTimer = setTimeout(connect, RETRY_DELAY_MS);
        },
      });
    }
    connect();
    return () => {
      clearTimeout(retryTimer);
      publication.current?.close();
    };
  }, [media, ingestUrl]);

  useEffect(() => publication.current?.replaceStream(stream), [stream]);

  return isConnected ? null : <VideoNotice message="Connecting your video…" />;
}
