import { useCallback, useEffect } from 'react';
import { useAsyncValue, type AsyncValue } from '../../hooks/useAsyncValue';
import { useIsScreenActive } from '../../hooks/useIsScreenActive';
import { useAppDispatch } from '../../store/hooks';
import { reportRead } from '../../store/reportsSlice';
import { loadTrend, loadWeeklyReport, type ReportSource } from '../../store/reportThunks';
import type { WeekCounts, WeeklyReport, WeekStart } from '../../types/report';

interface ReportWithTrend {
  /** Null for a week without games. */
  report: WeeklyReport | null;
  trend: WeekCounts[];
}

/** Loads one week's report, and marks it as read once it is visible. */
export function useWeeklyReport(
  source: ReportSource,
  weekStart: WeekStart,
): AsyncValue<ReportWithTrend> {
  const dispatch = useAppDispatch();
  const isScreenActive = useIsScreenActive();
  const result = useAsyncValue(
    useCallback(async () => {
      const [report, trend] = await Promise.all([
        dispatch(loadWeeklyReport(source, weekStart)),
        dispatch(loadTrend(source, weekStart)),
      ]);
      return { report, trend };
    }, [dispatch, source, weekStart]),
  );

  const visibleReport = isScreenActive && result.status === 'loaded' ? result.value.report : null;
  useEffect(() => {
    if (visibleReport) {
      dispatch(reportRead(visibleReport));
    }
  }, [dispatch, visibleReport]);

  return result;
}
