import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, type ReactElement } from 'react';
import { I18nextProvider, useTranslation } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { ErrorBoundary } from './components/ErrorBoundary';
import { StoresContext, useAppStore } from './hooks/useAppStore';
import { FormatterContext } from './hooks/useFormatter';
import { ReduceMotionContext, useSystemReduceMotion } from './hooks/useReduceMotion';
import { ServicesContext } from './hooks/useServices';
import { createFormatter } from './i18n/formatter';
import { RootNavigator } from './navigation/RootNavigator';
import { FailureScreen } from './screens/FailureScreen';
import type { Services } from './services/services';
import { getLaunchStore } from './stores/launchStore';
import { FONT_ASSETS } from './theme/typography';
import { ColorSchemeContext } from './theme/useColors';

export function App({ services }: { services: Services }): ReactElement | null {
  const { i18n, stores, failure, openStores } = useStore(getLaunchStore(services));
  const [hasFonts, fontError] = useFonts({ ...FONT_ASSETS, ...Ionicons.font });
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const shouldReduceMotion = useSystemReduceMotion();
  const isReady = (hasFonts || fontError !== null) && (stores !== null || failure !== null);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <SafeAreaProvider>
      <ServicesContext value={services}>
        <I18nextProvider i18n={i18n}>
          <ColorSchemeContext value={colorScheme}>
            <ReduceMotionContext value={shouldReduceMotion}>
              <StatusBar style="auto" />
              {failure && <FailureScreen failure={failure} onRetry={() => void openStores()} />}
              {stores && (
                <StoresContext value={stores}>
                  <AppContent />
                </StoresContext>
              )}
            </ReduceMotionContext>
          </ColorSchemeContext>
        </I18nextProvider>
      </ServicesContext>
    </SafeAreaProvider>
  );
}

function AppContent(): ReactElement {
  const { t } = useTranslation();
  const localeTag = useAppStore('settings', (state) => state.localeTag);
  const units = useAppStore('settings', (state) => state.settings.units);
  const formatter = useMemo(() => createFormatter(t, localeTag, units), [t, localeTag, units]);
  return (
    <ErrorBoundary renderFallback={(retry) => <FailureScreen failure="render" onRetry={retry} />}>
      <FormatterContext value={formatter}>
        <RootNavigator />
      </FormatterContext>
    </ErrorBoundary>
  );
}
