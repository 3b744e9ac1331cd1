import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { createMemoryStorage } from '@lca/dev/testing/memory-storage';
import { View } from 'react-native';

export const SERVER_URL = process.env.TEST_SERVER_URL;
const PHOTO_PATH = path.join(__dirname, '../../assets/icon.png');

export function createCameraStream({ hasAudio = true } = {}) {
  const videoTracks = [{ kind: 'video' }];
  const audioTracks = hasAudio ? [{ kind: 'audio' }] : [];
  return { id: randomUUID(), getVideoTracks: () => videoTracks, getAudioTracks: () => audioTracks };
}

/** Connects without signalling, and keeps receiving bytes. */
function createPeerConnection() {
  return {
    connectionState: 'connected',
    addTransceiver: (kind) => ({ receiver: { track: { kind } } }),
    addEventListener: (_eventName, listener) => setTimeout(listener),
    createOffer: () => new Promise(() => undefined),
    getStats: async () => [{ type: 'inbound-rtp', bytesReceived: Date.now() }],
    close: jest.fn(),
  };
}

/** A `Device` without native modules. `setForeground` simulates leaving the app and returning to it. */
export function createTestDevice() {
  const foregroundListeners = new Set();
  return {
    serverUrl: SERVER_URL,
    storage: createMemoryStorage(),
    cacheStorage: createMemoryStorage(),
    secureStorage: createMemoryStorage(),
    subscribeToNetwork: () => () => undefined,
    subscribeToForeground(listener) {
      foregroundListeners.add(listener);
      return () => void foregroundListeners.delete(listener);
    },
    setForeground(isForeground) {
      for (const listener of [...foregroundListeners]) listener(isForeground);
    },
    createId: randomUUID,
    playHaptic: jest.fn(),
    keepAwake: () => () => undefined,
    guardUnload: () => () => undefined,
    openSettings: jest.fn(),
    CardForm: View,
    documents: { shareLink: jest.fn(async () => undefined) },
    keyboard: null,
    apple: { SignInButton: null, store: null },
    media: {
      runsInBackground: false,
      getUserMedia: jest.fn(async () => createCameraStream()),
      createPeerConnection: jest.fn(createPeerConnection),
      createStream: (tracks) => ({ tracks }),
      releaseStream: jest.fn(),
      StreamView: () => <View testID="video" />,
      HlsView: () => null,
    },
    notifications: {
      getPermission: async () => 'denied',
      requestPermission: async () => 'denied',
      getDeviceToken: async () => null,
      showNotification: async () => undefined,
      subscribeToTaps: () => () => undefined,
    },
    photos: {
      cropper: { openScreen: async () => null },
      pick: jest.fn(async () => [
        { previewUri: `file://${PHOTO_PATH}`, file: new Blob([readFileSync(PHOTO_PATH)]) },
      ]),
    },
  };
}
