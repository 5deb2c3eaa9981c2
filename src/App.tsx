import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useFonts } from 'expo-font';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { BackgroundTasks } from './BackgroundTasks';
import { ICON_FONT_ASSETS } from './components/Icon';
import { ToastHost } from './components/Toast';
import { CrashBoundary } from './modules/crashes/CrashBoundary';
import { PreferencesProvider } from './modules/preferences/PreferencesProvider';
import { AppNavigation } from './routes/AppNavigation';
import { ServicesContext } from './services/ServicesContext';
import type { Services } from './services/types';
import { StoreProvider } from './store/StoreProvider';
import { FONT_ASSETS } from './theme/typography';

// The splash screen stays until `AppNavigation` is ready.
void preventAutoHideAsync();

export function App({ services }: { services: Services }): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...ICON_FONT_ASSETS });
  if (!areFontsLoaded && !fontError) return null;

  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <StoreProvider>
              <PreferencesProvider>
                <CrashBoundary>
                  <BackgroundTasks />
                  <BottomSheetModalProvider>
                    <AppNavigation />
                  </BottomSheetModalProvider>
                  <ToastHost />
                </CrashBoundary>
              </PreferencesProvider>
            </StoreProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
