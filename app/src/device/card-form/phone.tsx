import type { ReactNode } from 'react';
import { WebView } from 'react-native-webview';
import { readCardToken, type CardFormProps } from './types';

/** iOS applies the list to subframes too, and processors put their fields in `about:` frames. */
const ALLOWED_ORIGINS = ['https://*', 'http://*', 'about:blank', 'about:srcdoc'];

export function PhoneCardForm({ url, onToken }: CardFormProps): ReactNode {
  return (
    <WebView
      source={{ uri: url }}
      originWhitelist={ALLOWED_ORIGINS}
      style={{ backgroundColor: 'transparent' }}
      onMessage={({ nativeEvent }) => {
        const token = readCardToken(url, nativeEvent.url, nativeEvent.data);
        if (token) onToken(token);
      }}
    />
  );
}
