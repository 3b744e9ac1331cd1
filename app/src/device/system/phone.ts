import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { randomUUID } from 'expo-crypto';
import * as Haptics from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as SecureStore from 'expo-secure-store';
import { AppState, Linking } from 'react-native';
import type { System } from './types';

const HAPTICS = {
  tap: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
};

/** The token is readable when iOS starts the app on a locked phone, and is never restored to another device. */
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** iOS's `inactive` state, as under Control Center or a system prompt, counts as foreground: the app keeps running. */
function subscribeToForeground(listener: (isForeground: boolean) => void): () => void {
  let wasForeground = AppState.currentState !== 'background';
  const subscription = AppState.addEventListener('change', (state) => {
    const isForeground = state !== 'background';
    if (isForeground !== wasForeground) listener(isForeground);
    wasForeground = isForeground;
  });
  return () => subscription.remove();
}

export function createPhoneSystem(): System {
  const configuredUrl: unknown = process.env.EXPO_PUBLIC_SERVER_URL;
  if (typeof configuredUrl !== 'string')
    throw new Error('EXPO_PUBLIC_SERVER_URL must be set when the app is built');
  const serverUrl = new URL(configuredUrl).origin;
  // By default NetInfo probes a third-party host.
  NetInfo.configure({
    reachabilityUrl: `${serverUrl}/api/health`,
    reachabilityTest: (response) => Promise.resolve(response.ok),
  });

  return {
    serverUrl,
    storage: AsyncStorage,
    cacheStorage: AsyncStorage,
    secureStorage: {
      getItem: SecureStore.getItemAsync,
      setItem: (key, value) => SecureStore.setItemAsync(key, value, KEYCHAIN_OPTIONS),
      removeItem: SecureStore.deleteItemAsync,
    },
    subscribeToNetwork: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
    subscribeToForeground,
    createId: randomUUID,
    playHaptic: (kind) => void HAPTICS[kind](),
    keepAwake() {
      const tag = randomUUID();
      void activateKeepAwakeAsync(tag);
      return () => void deactivateKeepAwake(tag);
    },
    // A phone gives no notice before it ends an app.
    guardUnload: () => () => undefined,
    openSettings: () => void Linking.openSettings(),
  };
}
