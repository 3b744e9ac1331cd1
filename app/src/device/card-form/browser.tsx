import { useEffect, useRef, type ReactNode } from 'react';
import { readCardToken, type CardFormProps } from './types';

export function BrowserCardForm({ url, onToken }: CardFormProps): ReactNode {
  const frame = useRef<HTMLIFrameElement>(null);

  useEffect(() => {
    function handleMessage({ source, origin, data }: MessageEvent<unknown>): void {
      const token = source === frame.current?.contentWindow && readCardToken(url, origin, data);
      if (token) onToken(token);
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [url, onToken]);

  return <iframe ref={frame} src={url} title="Card form" style={{ flex: 1, border: 0 }} />;
}
