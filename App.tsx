import {useState, type ReactElement} from 'react';
import {StatusBar} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {Provider as StoreProvider} from 'react-redux';
import {OverlayProvider} from 'components/Overlay/OverlayProvider';
import {ToastProvider} from 'components/Toast';
import {createAppStore, type AppStore} from 'data/redux/store';
import {applyLanguage} from 'i18n';
import {RootNavigator} from 'scenes';
import {Shell} from 'scenes/shell';
import {ErrorBoundary} from 'scenes/shell/ErrorBoundary';
import {ServicesContext} from 'services/context';
import type {Services} from 'services/types';

function createLocalizedStore({fileSystem, locale}: Services): AppStore {
  const store = createAppStore(fileSystem);
  const systemLanguageCodes = locale.listLanguageCodes();
  const syncLanguage = (): void =>
    applyLanguage(store.getState().settings.language, systemLanguageCodes);
  syncLanguage();
  // Subscribed before any component, so each renders in the new language.
  store.subscribe(syncLanguage);
  return store;
}

export function App({services}: {services: Services}): ReactElement {
  const [store, setStore] = useState(() => createLocalizedStore(services));
  // redux-persist loads only once, so a retry needs a new store.
  const retryLoad = (): void => setStore(createLocalizedStore(services));

  return (
    <ServicesContext value={services}>
      <StoreProvider store={store}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <KeyboardProvider>
              <StatusBar barStyle="light-content" />
              <ToastProvider>
                <ErrorBoundary>
                  <OverlayProvider>
                    <Shell onRetryLoad={retryLoad}>
                      <RootNavigator />
                    </Shell>
                  </OverlayProvider>
                </ErrorBoundary>
              </ToastProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </StoreProvider>
    </ServicesContext>
  );
}
