import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { ErrorBoundary, useErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { AppFailure } from '@/components/shell/Failure';
import { PreferencesProvider } from '@/components/shell/PreferencesProvider';
import { iconFont, Toasts } from '@/components/ui';
import { fontAssets } from '@/constants/typography';
import { i18n } from '@/locales';
import { reportError } from '@/services/crashReports';
import type { AppStore } from '@/store';
import { openAppStore } from '@/store/openAppStore';

import { RootNavigator } from './navigation/RootNavigator';

void SplashScreen.preventAutoHideAsync();

function useOpenedStore(): AppStore | undefined {
  const [store, setStore] = useState<AppStore>();
  const { showBoundary } = useErrorBoundary();
  useEffect(() => {
    const opened = openAppStore();
    opened.ready.then(() => setStore(opened.store), showBoundary);
    return () => opened.close();
  }, [showBoundary]);
  return store;
}

function Capazo() {
  const store = useOpenedStore();
  const [fontsLoaded, fontError] = useFonts({ ...fontAssets, ...iconFont });
  if (!store || !(fontsLoaded || fontError)) return null;
  return (
    <Provider store={store}>
      <PreferencesProvider>
        <RootNavigator onReady={SplashScreen.hide} />
        <Toasts />
      </PreferencesProvider>
    </Provider>
  );
}

export function App() {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <I18nextProvider i18n={i18n}>
            <ErrorBoundary FallbackComponent={AppFailure} onError={reportError}>
              <Capazo />
            </ErrorBoundary>
          </I18nextProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
