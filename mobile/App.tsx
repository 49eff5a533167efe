import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useState, type PropsWithChildren } from 'react';
import { I18nextProvider } from 'react-i18next';
import { Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from './src/components/ErrorBoundary';
import { KeyboardAvoidingArea } from './src/components/KeyboardAvoidingArea';
import { createI18n } from './src/i18n/createI18n';
import { RootNavigator } from './src/navigation/RootNavigator';
import { ActionHistoriesProvider } from './src/portfolio/ActionHistoriesProvider';
import { MarketStatusProvider } from './src/quotes/MarketStatusProvider';
import { RuntimeContext } from './src/runtime/RuntimeContext';
import { useStartedRuntime } from './src/runtime/useStartedRuntime';
import type { AppServices } from './src/services/appServices';
import { ThemeProvider } from './src/theme/ThemeProvider';
import { FONT_SOURCES } from './src/theme/typography';
import { ToastHost } from './src/toasts/ToastHost';

// RootNavigator hides it once the first screen has rendered.
void SplashScreen.preventAutoHideAsync();

/** `children` are drawn over the screens, inside every provider. */
type AppProps = PropsWithChildren<{ services: AppServices }>;

export function App(props: AppProps) {
  const [i18n] = useState(createI18n);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <I18nextProvider i18n={i18n}>
          <ErrorBoundary>
            <AppContent {...props} />
          </ErrorBoundary>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function AppContent({ services, children }: AppProps) {
  const runtime = useStartedRuntime(services);
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  if (!runtime || !(areFontsLoaded || fontError)) return null;

  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={runtime.queryClient}>
        <ThemeProvider>
          <MarketStatusProvider>
            <ActionHistoriesProvider>
              {/* Android does not resize an edge-to-edge window. On iOS, scroll views add an inset. */}
              <KeyboardAvoidingArea isEnabled={Platform.OS === 'android'}>
                <RootNavigator />
              </KeyboardAvoidingArea>
            </ActionHistoriesProvider>
            <ToastHost />
            {children}
          </MarketStatusProvider>
        </ThemeProvider>
      </QueryClientProvider>
    </RuntimeContext>
  );
}
