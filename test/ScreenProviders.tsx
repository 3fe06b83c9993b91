import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { OverlayProvider } from '../src/components/OverlayProvider';
import { ToastProvider } from '../src/components/ToastProvider';
import '../src/i18n/i18n';
import { NavigationProvider } from '../src/navigation/NavigationProvider';
import { ServicesContext } from '../src/services/ServicesContext';
import { createFakeServices } from './fakes/fakeServices';
import { PHONE_METRICS } from './renderApp';

const Stack = createNativeStackNavigator();

/** A `wrapper` that renders a shared component or hook as the content of a screen. */
export function ScreenProviders({ children }) {
  const [services] = useState(createFakeServices);
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={PHONE_METRICS}>
          <ToastProvider>
            <NavigationProvider>
              <OverlayProvider>
                <Stack.Navigator>
                  <Stack.Screen name="Home">{() => children}</Stack.Screen>
                </Stack.Navigator>
              </OverlayProvider>
            </NavigationProvider>
          </ToastProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
