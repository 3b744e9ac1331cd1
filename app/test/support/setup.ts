import { configure } from '@testing-library/react-native';
import NodeWebSocket from 'ws';
import { FetchBackedRequest } from './fetch-backed-request';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

/** `ws` throws an `error` event that has no listener, whereas a phone's WebSocket ignores it. */
class PhoneWebSocket extends NodeWebSocket {
  constructor(url) {
    super(url);
    this.on('error', () => undefined);
  }
}

// The presets mock React Native's networking, so Node's takes its place.
Object.assign(globalThis, { WebSocket: PhoneWebSocket, XMLHttpRequest: FetchBackedRequest });

configure({ asyncUtilTimeout: 20_000 });

beforeEach(() => {
  // A real server's responses and events arrive outside any `act` scope.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
