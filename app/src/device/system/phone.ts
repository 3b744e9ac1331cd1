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

export function createPhoneSystem(): System {
  const serverUrl: unknown = process.env.EXPO_PUBLIC_SERVER_URL;
  if (typeof serverUrl !== 'string')
    throw new Error('EXPO_PUBLIC_SERVER_URL must be set when the app is built');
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
      setItem: SecureStore.setItemAsync,
      removeItem: SecureStore.deleteItemAsync,
    },
    subscribeToNetwork: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
    subscribeToForeground(listener) {
      const subscription = AppState.addEventListener('change', (state) => listener(state === 'active'));
      return () => subscription.remove();
    },
    createId: randomUUID,
    playHaptic: (kind) => void HAPTICS[kind](),
    keepAwake() {
      const tag = randomUUID();
      void activateKeepAwakeAsync(tag);
      return () => void deactivateKeepAwake(tag);
    },
    openSettings: () => void Linking.openSettings(),
  };
}
