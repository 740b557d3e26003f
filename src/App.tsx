import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { AppearanceProvider } from './components/AppearanceProvider';
import { ErrorBoundary } from './components/ErrorBoundary';
import { showToast, ToastHost } from './components/ToastHost';
import { TouchBlocker } from './components/TouchBlocker';
import { ServicesContext } from './hooks/useServices';
import { RootNavigation } from './navigation/RootNavigation';
import type { Services } from './services/types';
import { type AppStore, createAppStore } from './store/createAppStore';
import { LIGHT_PALETTE } from './theme/palettes';

function showSaveFailure() {
  showToast('error', 'Progress could not be saved');
}

export function App({ services }: { services: Services }) {
  const [appStore, setAppStore] = useState<AppStore | null>(null);

  useEffect(() => {
    const { store, clock } = services;
    createAppStore({ store, clock, onSaveFailure: showSaveFailure }).then(
      setAppStore,
    );
  }, [services]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        {appStore && (
          <ServicesContext value={services}>
            <Provider store={appStore}>
              <AppearanceProvider>
                <ErrorBoundary>
                  <TouchBlocker>
                    <RootNavigation />
                  </TouchBlocker>
                </ErrorBoundary>
                <ToastHost />
              </AppearanceProvider>
            </Provider>
          </ServicesContext>
        )}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  // The launch screen's color, which stays until the stored theme is loaded.
  root: { flex: 1, backgroundColor: LIGHT_PALETTE.colors.header },
});
