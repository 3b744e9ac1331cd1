import type { ReactNode } from 'react';
import { WebView } from 'react-native-webview';
import { readCardToken, type CardFormProps } from './types';

export function PhoneCardForm({ url, onToken }: CardFormProps): ReactNode {
  return (
    <WebView
      source={{ uri: url }}
      style={{ backgroundColor: 'transparent' }}
      onMessage={({ nativeEvent }) => {
        const token = readCardToken(url, nativeEvent.url, nativeEvent.data);
        if (token) onToken(token);
      }}
    />
  );
}
