import { findPreviousPlayedWeek, shiftWeek } from '../progress/report/weeks';
import { useAppSelector } from '../store/hooks';
import { selectActiveProfile } from '../store/profilesSlice';
import { selectReportSource, type ReportSource } from '../store/reportThunks';
import type { WeekStart } from '../types/report';
import { useCurrentWeekStart } from './useCurrentWeekStart';

interface ActiveReportSource {
  source: ReportSource;
  currentWeekStart: WeekStart;
  /** Last week, or the running week when last week had no games. */
  defaultWeekStart: WeekStart;
}

/** What the active profile's reports are derived from, and the week to show first. */
export function useReportSource(): ActiveReportSource {
  const source = useAppSelector((state) => selectReportSource(state, selectActiveProfile(state)));
  const currentWeekStart = useCurrentWeekStart();
  const lastWeekStart = shiftWeek(currentWeekStart, -1);
  const hasLastWeekReport =
    source.storedReports.at(0)?.weekStart === lastWeekStart ||
    findPreviousPlayedWeek(source.gameEntries, currentWeekStart) === lastWeekStart;
  return {
    source,
    currentWeekStart,
    defaultWeekStart: hasLastWeekReport ? lastWeekStart : currentWeekStart,
  };
}
