import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { StartupLoader } from '@/components/StartupLoader';
import { darkTheme, lightTheme } from '@/constants/theme';
import { DeviceContext } from '@/context/DeviceContext';
import { DialogProvider } from '@/context/DialogContext';
import { RealtimeProvider } from '@/context/RealtimeContext';
import { SnackbarProvider } from '@/context/SnackbarContext';
import { ThemeContext } from '@/context/ThemeContext';
import { RootNavigator } from '@/navigation/RootNavigator';
import type { Device } from '@/services/device/device';
import type { AppStore } from '@/store/store';

interface AppProps {
  device: Device;
  loadStore(): Promise<AppStore>;
}

export function App({ device, loadStore }: AppProps): ReactNode {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: theme.colors.background }}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ThemeContext value={theme}>
            <DeviceContext value={device}>
              <StartupLoader loadStore={loadStore}>
                <RealtimeProvider>
                  <SnackbarProvider>
                    <DialogProvider>
                      <RootNavigator />
                    </DialogProvider>
                  </SnackbarProvider>
                </RealtimeProvider>
              </StartupLoader>
            </DeviceContext>
          </ThemeContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
