import { useEffect, type ReactElement } from 'react';
import { WriteFailureBanner } from '../components/layout/WriteFailureBanner';
import { useDiagnostics } from '../hooks/useDiagnostics';
import { useReportBuilder } from '../hooks/useReportBuilder';
import { useAppSelector } from '../store/hooks';
import { selectHasWriteFailure } from '../store/sessionSlice';
import { AppNavigator } from './AppNavigator';

/** The navigator, with the work that belongs to no single screen. */
export function AppShell(): ReactElement {
  const hasWriteFailure = useAppSelector(selectHasWriteFailure);
  const reportEvent = useDiagnostics();
  useEffect(() => reportEvent('appOpened'), [reportEvent]);
  useReportBuilder();
  return (
    <>
      <AppNavigator />
      {hasWriteFailure && <WriteFailureBanner />}
    </>
  );
}
