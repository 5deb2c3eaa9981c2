import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type PropsWithChildren, type ReactElement, useEffect } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { Wordmark } from '../../components/Wordmark';
import { useServices } from '../../services/ServicesContext';
import { useAppSelector } from '../../store/hooks';
import { layout } from '../../theme/layout';

function RecoveryScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={<Wordmark />} leading={null}>
      <View style={[layout.fill, layout.center]}>
        <EmptyState
          icon="construct"
          title={t('common.crashTitle')}
          message={t('common.crashMessage')}
          action={{ label: t('common.restart'), onPress: () => resetErrorBoundary() }}
        />
      </View>
    </Screen>
  );
}

/** Applies the crash report opt-in, and replaces a failed render with the recovery screen. */
export function CrashBoundary({ children }: PropsWithChildren): ReactElement {
  const { crashReporter } = useServices();
  const isEnabled = useAppSelector((state) => state.preferences.isCrashReportingEnabled);

  useEffect(() => {
    void crashReporter?.setEnabled(isEnabled);
  }, [crashReporter, isEnabled]);

  function handleError(error: unknown): void {
    hideSplashScreen();
    if (error instanceof Error) void crashReporter?.recordError(error);
  }

  return (
    <ErrorBoundary FallbackComponent={RecoveryScreen} onError={handleError}>
      {children}
    </ErrorBoundary>
  );
}
