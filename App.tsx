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
import {createAppStore} from 'data/redux/store';
import {RootNavigator} from 'scenes';
import {Shell} from 'scenes/shell';
import {ServicesContext} from 'services/context';
import type {Services} from 'services/types';

export function App({services}: {services: Services}): ReactElement {
  const [store, setStore] = useState(() => createAppStore(services.fileSystem));
  // redux-persist loads only once, so a retry needs a new store.
  const retryLoad = (): void => setStore(createAppStore(services.fileSystem));

  return (
    <ServicesContext value={services}>
      <StoreProvider store={store}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <KeyboardProvider>
              <StatusBar barStyle="light-content" />
              <ToastProvider>
                <OverlayProvider>
                  <Shell onRetryLoad={retryLoad}>
                    <RootNavigator />
                  </Shell>
                </OverlayProvider>
              </ToastProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </StoreProvider>
    </ServicesContext>
  );
}
