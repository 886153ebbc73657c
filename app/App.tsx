import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ParentLook } from '@/components/common/Looks';
import { Toast } from '@/components/ui/Toast';
import { FONT_FILES } from '@/constants/type';
import type { Device } from '@/device/device';
import { queryClient } from '@/hooks/queryClient';
import { DeviceProvider } from '@/hooks/useDevice';
import { i18n } from '@/locales/i18n';

import { FailureScreen } from './FailureScreen';
import { Launcher } from './Launcher';
import { Viewport } from './Viewport';

export function App({ device }: { device: Device }): ReactElement | null {
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  if (!fontsLoaded && !fontError) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <DeviceProvider value={device}>
          <QueryClientProvider client={queryClient}>
            <I18nextProvider i18n={i18n}>
              <ParentLook>
                <Viewport>
                  <StatusBar style="auto" />
                  <ErrorBoundary FallbackComponent={FailureScreen} onReset={() => queryClient.clear()}>
                    <Launcher />
                  </ErrorBoundary>
                  <Toast />
                </Viewport>
              </ParentLook>
            </I18nextProvider>
          </QueryClientProvider>
        </DeviceProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
