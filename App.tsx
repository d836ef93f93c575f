import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { SplashView } from './src/components/layout/SplashView';
import { ServicesContext } from './src/context/ServicesContext';
import { StoreProvider } from './src/context/StoreProvider';
import { i18n } from './src/i18n';
import { AppShell } from './src/navigation/AppShell';
import type { Services } from './src/services/Services';
import { useFontsReady } from './src/ui/fonts';

interface AppProps {
  services: Services;
}

export function App({ services }: AppProps): ReactElement {
  const areFontsReady = useFontsReady();
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <I18nextProvider i18n={i18n}>
          <ServicesContext value={services}>
            <StatusBar />
            {areFontsReady ? (
              <StoreProvider>
                <AppShell />
              </StoreProvider>
            ) : (
              <SplashView />
            )}
          </ServicesContext>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
