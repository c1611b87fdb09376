import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';

import * as SplashScreen from 'expo-splash-screen';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ThemeProvider } from 'styled-components/native';

import { ErrorState, ToastHost } from './components';
import { initializeApp, type AppConfig } from './initializeApp';
import { AppNavigation } from './navigation/AppNavigation';
import type { Platform } from './platform';
import { usePreferencesStore } from './store';
import { createTheme } from './theme';

void SplashScreen.preventAutoHideAsync();

interface AppProps extends PropsWithChildren {
  platform: Platform;
  config: AppConfig;
}

/** `children` are drawn over the screens, inside the theme and the navigation container. */
export function App({ platform, config, children }: AppProps): ReactElement | null {
  const [status, setStatus] = useState<'starting' | 'ready' | 'failed'>('starting');
  const themeIndex = usePreferencesStore(preferences => preferences.themeIndex);
  const theme = createTheme(
    themeIndex,
    useColorScheme() === 'dark',
    platform.layoutDirection.isRtl,
  );

  useEffect(() => {
    if (status !== 'starting') {
      SplashScreen.hide();
      return;
    }
    initializeApp(platform, config).then(
      () => setStatus('ready'),
      () => setStatus('failed'),
    );
  }, [platform, config, status]);

  if (status === 'starting') return null;
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: theme.color.background }}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ThemeProvider theme={theme}>
            {status === 'failed' ? (
              <ErrorState error={undefined} onRetry={() => setStatus('starting')} />
            ) : (
              <ErrorBoundary
                fallbackRender={({ error, resetErrorBoundary }) => (
                  <ErrorState error={error} onRetry={resetErrorBoundary} />
                )}
              >
                <AppNavigation>{children}</AppNavigation>
              </ErrorBoundary>
            )}
            <ToastHost />
          </ThemeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
