import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ComponentType, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { createRuntime, RuntimeContext, type Runtime } from './api/runtime';
import type { Device } from './device/device';
import { OutboxProvider } from './features/collection/outbox-provider';
import { Navigation } from './navigation/navigation';
import { ConfirmProvider } from './ui/confirm';
import { DoubleTapGuard } from './ui/double-tap-guard';
import { ToastHost } from './ui/toast';

/** A browser swaps fonts in as they load; a phone needs them before the first text is laid out. */
function useAreFontsReady(): boolean {
  const [areLoaded, error] = useFonts({ Inter_400Regular, Inter_600SemiBold, Inter_700Bold });
  return areLoaded || error !== null || Platform.OS === 'web';
}

export function createApp(device: Device): ComponentType {
  const pendingRuntime = createRuntime(device);

  return function App(): ReactNode {
    const [runtime, setRuntime] = useState<Runtime | null>(null);
    const areFontsReady = useAreFontsReady();
    useEffect(() => void pendingRuntime.then(setRuntime), []);
    if (!runtime || !areFontsReady) return null;

    return (
      <RuntimeContext value={runtime}>
        <QueryClientProvider client={runtime.queryClient}>
          <SafeAreaProvider>
            <StatusBar style="light" />
            <ConfirmProvider>
              <OutboxProvider>
                <Navigation />
              </OutboxProvider>
            </ConfirmProvider>
            <ToastHost />
            <DoubleTapGuard />
          </SafeAreaProvider>
        </QueryClientProvider>
      </RuntimeContext>
    );
  };
}
