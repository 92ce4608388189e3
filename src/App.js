import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider, Portal } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';
import { AppNavigator } from './AppNavigator.js';
import { createAppStore } from './common/store/appStore.js';
import { FONT_ASSETS } from './common/theme/fontAssets.js';
import { navigationTheme, paperTheme } from './common/theme/libraryThemes.js';
import { ErrorBoundary } from './components/ErrorBoundary.js';
import { IncomingLinkHandler } from './features/sharing/IncomingLinkHandler.js';
import { ServicesContext } from './hooks/useServices.js';

function DataProviders({ services, store, persistor, children }) {
  return (
    <ServicesContext value={services}>
      <StoreProvider store={store}>
        <PersistGate persistor={persistor}>{children}</PersistGate>
      </StoreProvider>
    </ServicesContext>
  );
}

function InterfaceProviders({ onError, children }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <PaperProvider theme={paperTheme}>
          <StatusBar style="light" />
          <ErrorBoundary onError={onError}>
            <Portal.Host>{children}</Portal.Host>
          </ErrorBoundary>
        </PaperProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

/** `onReady({ store, navigation })` is called once the first screen has mounted. */
export function App({ services, onReady }) {
  const [{ store, persistor }] = useState(() => createAppStore(services.settingsStorage));
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const navigation = useNavigationContainerRef();
  const [hasCrashed, setHasCrashed] = useState(false);

  function handleError() {
    services.splashScreen.hide();
    setHasCrashed(true);
  }

  function handleReady() {
    services.splashScreen.hide();
    onReady?.({ store, navigation });
  }

  if (!areFontsLoaded && !fontError) return null;
  return (
    <DataProviders services={services} store={store} persistor={persistor}>
      <InterfaceProviders onError={handleError}>
        <NavigationContainer ref={navigation} theme={navigationTheme} onReady={handleReady}>
          <AppNavigator />
          <IncomingLinkHandler navigation={navigation} shouldOpenInitialUrl={!hasCrashed} />
        </NavigationContainer>
      </InterfaceProviders>
    </DataProviders>
  );
}
