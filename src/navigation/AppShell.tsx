import { useEffect, type ReactElement } from 'react';
import { WriteFailureBanner } from '../components/layout/WriteFailureBanner';
import { useDiagnostics } from '../hooks/useDiagnostics';
import { useIsForeground } from '../hooks/useIsForeground';
import { useReportBuilder } from '../hooks/useReportBuilder';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { recordFinishedGames } from '../store/liveGameThunks';
import { selectHasWriteFailure } from '../store/sessionSlice';
import { AppNavigator } from './AppNavigator';

/** The navigator, with the work that belongs to no single screen. */
export function AppShell(): ReactElement {
  const dispatch = useAppDispatch();
  const isForeground = useIsForeground();
  const hasWriteFailure = useAppSelector(selectHasWriteFailure);
  const reportEvent = useDiagnostics();
  useEffect(() => reportEvent('appOpened'), [reportEvent]);
  useEffect(() => {
    // Completes a recording that a kill or a full disk interrupted.
    void dispatch(recordFinishedGames());
  }, [dispatch, isForeground]);
  useReportBuilder();
  return (
    <>
      <AppNavigator />
      {hasWriteFailure && <WriteFailureBanner />}
    </>
  );
}
