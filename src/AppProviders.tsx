import type { ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ToastHost } from './components/Toast';
import { LocationProvider } from './context/LocationContext';
import { ServicesProvider } from './context/ServicesContext';
import { i18n } from './i18n';
import { DataProvider } from './offline/DataProvider';
import type { Services } from './services';

interface AppProvidersProps {
  services: Services;
  children: ReactNode;
}

/** Everything that a screen needs around it, except the navigator. */
export function AppProviders({ services, children }: AppProvidersProps) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <I18nextProvider i18n={i18n}>
          <ServicesProvider services={services}>
            <DataProvider>
              <LocationProvider>{children}</LocationProvider>
            </DataProvider>
          </ServicesProvider>
          <ToastHost />
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
