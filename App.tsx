import type { PropsWithChildren, ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { QueryProvider } from './src/api/QueryProvider';
import { OverlayProvider } from './src/components/OverlayProvider';
import { ToastProvider } from './src/components/ToastProvider';
import { queueCrashReport } from './src/features/crashReports';
import { LayoutDirectionProvider } from './src/i18n/LayoutDirectionProvider';
import { BackgroundTasks } from './src/navigation/BackgroundTasks';
import { NavigationProvider } from './src/navigation/NavigationProvider';
import { RootNavigator } from './src/navigation/RootNavigator';
import { FatalErrorScreen } from './src/screens/FatalErrorScreen';
import { ConnectivityProvider } from './src/services/ConnectivityProvider';
import { ServicesContext } from './src/services/ServicesContext';
import type { Services } from './src/services/types';
import { SettingsProvider } from './src/settings/SettingsProvider';
import { useStores } from './src/storage/StoresContext';
import { StoresProvider } from './src/storage/StoresProvider';
import { ThemeProvider } from './src/theme/ThemeProvider';

export function App({ services }: { services: Services }): ReactNode {
  return (
    <ServicesContext value={services}>
      <DeviceProviders>
        <ErrorBoundary FallbackComponent={FatalErrorScreen}>
          <StoresProvider>
            <SettingsProvider>
              <ToastProvider>
                <DatasetContent />
              </ToastProvider>
            </SettingsProvider>
          </StoresProvider>
        </ErrorBoundary>
      </DeviceProviders>
    </ServicesContext>
  );
}

/** The providers that need no stored data, and so also serve the error screen. */
function DeviceProviders({ children }: PropsWithChildren): ReactNode {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <ConnectivityProvider>
            <ThemeProvider preference="system">
              <LayoutDirectionProvider>{children}</LayoutDirectionProvider>
            </ThemeProvider>
          </ConnectivityProvider>
        </SafeAreaProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

/** Starts again at Home, with no cached server data, when a restore or a wipe replaces the dataset. */
function DatasetContent(): ReactNode {
  const stores = useStores();
  return (
    <ErrorBoundary
      key={stores.dataset.id}
      FallbackComponent={FatalErrorScreen}
      onError={error => queueCrashReport(stores, error)}
    >
      <QueryProvider>
        <NavigationProvider>
          <OverlayProvider>
            <RootNavigator />
            <BackgroundTasks />
          </OverlayProvider>
        </NavigationProvider>
      </QueryProvider>
    </ErrorBoundary>
  );
}
