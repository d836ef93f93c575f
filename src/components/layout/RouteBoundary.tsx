import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ScreenVisibilityContext } from '../../context/ScreenVisibilityContext';
import { useDiagnostics } from '../../hooks/useDiagnostics';
import { useNarration } from '../../hooks/useNarration';
import { RetryScreen } from './RetryScreen';

interface RouteBoundaryProps {
  children: ReactNode;
}

function CrashFallback({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  useNarration({ lines: ['error.retry'] });
  return (
    <RetryScreen
      title={t('common.crash.title')}
      message={t('common.crash.message')}
      onRetry={resetErrorBoundary}
      onBack={navigation.canGoBack() ? () => navigation.goBack() : undefined}
    />
  );
}

/** Wraps every route: contains its errors, and ignores the second half of a double tap that left it. */
export function RouteBoundary({ children }: RouteBoundaryProps): ReactElement {
  const isFocused = useIsFocused();
  const reportEvent = useDiagnostics();
  return (
    <ScreenVisibilityContext value={isFocused}>
      <View style={[styles.route, !isFocused && styles.inert]}>
        <ErrorBoundary
          FallbackComponent={CrashFallback}
          onError={() => reportEvent('screenCrashed')}
        >
          {children}
        </ErrorBoundary>
      </View>
    </ScreenVisibilityContext>
  );
}

const styles = StyleSheet.create({
  route: { flex: 1 },
  inert: { pointerEvents: 'none' },
});
