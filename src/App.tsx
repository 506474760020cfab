import {Provider as StoreProvider} from 'jotai';
import {useState} from 'react';
import {useColorScheme} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {ThemeProvider} from 'styled-components/native';

import {createAppStore} from '@/atoms/createAppStore';
import {ErrorBoundary} from '@/components/ErrorBoundary';
import {ToastHost} from '@/components/ToastHost';
import {AppNavigator} from '@/navigation/AppNavigator';
import {StorageGate} from '@/navigation/StorageGate';
import type {Services} from '@/services/Services';
import {ServicesContext} from '@/services/ServicesContext';
import {darkTheme, lightTheme} from '@/theme/themes';

const ROOT_STYLE = {flex: 1};

export function App({services}: {services: Services}) {
  const [store] = useState(() => createAppStore(services));
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  return (
    <GestureHandlerRootView style={ROOT_STYLE}>
      <ServicesContext value={services}>
        <StoreProvider store={store}>
          <ThemeProvider theme={theme}>
            <SafeAreaProvider>
              <KeyboardProvider>
                <ErrorBoundary>
                  <StorageGate>
                    <AppNavigator />
                  </StorageGate>
                </ErrorBoundary>
                <ToastHost />
              </KeyboardProvider>
            </SafeAreaProvider>
          </ThemeProvider>
        </StoreProvider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}
