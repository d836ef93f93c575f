import { useEffect } from 'react';
import { useAppDispatch } from '../store/hooks';
import { storeDueReports } from '../store/reportThunks';
import { useCurrentWeekStart } from './useCurrentWeekStart';
import { useDiagnostics } from './useDiagnostics';
import { useIsForeground } from './useIsForeground';

/** Builds the due weekly reports at launch, on return to the foreground and when a week begins. */
export function useReportBuilder(): void {
  const dispatch = useAppDispatch();
  const currentWeekStart = useCurrentWeekStart();
  const isForeground = useIsForeground();
  const reportEvent = useDiagnostics();

  useEffect(() => {
    if (isForeground) {
      dispatch(storeDueReports(currentWeekStart)).catch(() => reportEvent('storageReadFailed'));
    }
  }, [currentWeekStart, dispatch, isForeground, reportEvent]);
}
