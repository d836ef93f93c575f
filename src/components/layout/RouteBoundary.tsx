import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ScreenVisibilityContext } from '../../context/ScreenVisibilityContext';
import { useDiagnostics } from '../../hooks/useDiagnostics';
import { useNarration } from '../../hooks/useNarration';
import { useScreenTimeout } from '../../hooks/useScreenTimeout';
import { RetryScreen } from './RetryScreen';

interface RouteBoundaryProps {
  children: ReactNode;
}

const DOUBLE_TAP_INTERVAL_MS = 350;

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

/** Covers a screen as it opens, so that the second tap of a double tap does not land on it. */
function DoubleTapGuard(): ReactElement | null {
  const [isBlocking, setIsBlocking] = useState(true);
  useScreenTimeout(() => setIsBlocking(false), DOUBLE_TAP_INTERVAL_MS);
  return isBlocking ? <View collapsable={false} style={StyleSheet.absoluteFill} /> : null;
}

/** Wraps every route: contains its errors, and takes no touches while it opens or closes. */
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
        {isFocused && <DoubleTapGuard />}
      </View>
    </ScreenVisibilityContext>
  );
}

const styles = StyleSheet.create({
  route: { flex: 1 },
  inert: { pointerEvents: 'none' },
});
