import { type ReactElement, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AppSnackbar } from '@/components/snackbar/AppSnackbar';
import { SnackbarProvider } from '@/components/snackbar/SnackbarProvider';
import { RootNavigator } from '@/navigation/RootNavigator';
import type { Services } from '@/services/services';
import { ServicesContext } from '@/services/servicesContext';
import { AppearanceProvider } from '@/startup/AppearanceProvider';
import { AppErrorBoundary } from '@/startup/AppErrorBoundary';
import { BackgroundTasks } from '@/startup/BackgroundTasks';
import { StartupGate } from '@/startup/StartupGate';
import { createStores } from '@/stores/createStores';
import { StoresContext } from '@/stores/storesContext';

export function App({ services }: { services: Services }): ReactElement {
  const [stores] = useState(() => createStores(services));

  return (
    <ServicesContext value={services}>
      <StoresContext value={stores}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            {/* Preloading can flash the keyboard over the splash screen on iOS. */}
            <KeyboardProvider preload={false}>
              <AppearanceProvider>
                <AppErrorBoundary>
                  <StartupGate>
                    <SnackbarProvider>
                      <BackgroundTasks />
                      <RootNavigator />
                      <AppSnackbar />
                    </SnackbarProvider>
                  </StartupGate>
                </AppErrorBoundary>
              </AppearanceProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </StoresContext>
    </ServicesContext>
  );
}
