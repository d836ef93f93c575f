import { createSelector } from '@reduxjs/toolkit';
import { buildWeeklyReport, calculateWeekCounts } from '../progress/report/buildWeeklyReport';
import { listTrendWeeks } from '../progress/report/trend';
import { filterByWeek, findPreviousPlayedWeek, shiftWeek } from '../progress/report/weeks';
import type { GameRecord } from '../types/game';
import type { ChildProfile } from '../types/profile';
import type { WeekCounts, WeeklyReport, WeekStart } from '../types/report';
import type { GameEntry } from './gameStorage';
import { selectGameEntries } from './historySlice';
import { loadGameRecords } from './historyThunks';
import { selectProfiles } from './profilesSlice';
import { calendarChecked, reportBuilt, selectStoredReports } from './reportsSlice';
import type { AppThunk, RootState } from './rootReducer';

/** The state from which one profile's reports are derived. */
export interface ReportSource {
  profile: ChildProfile;
  gameEntries: readonly GameEntry[];
  storedReports: readonly WeeklyReport[];
}

export const selectReportSource = createSelector(
  [
    (_state: RootState, profile: ChildProfile) => profile,
    (state: RootState, profile: ChildProfile) => selectGameEntries(state, profile.id),
    (state: RootState, profile: ChildProfile) => selectStoredReports(state, profile.id),
  ],
  (profile, gameEntries, storedReports): ReportSource => ({ profile, gameEntries, storedReports }),
);

function findStoredReport(source: ReportSource, weekStart: WeekStart): WeeklyReport | undefined {
  return source.storedReports.find((report) => report.weekStart === weekStart);
}

function loadWeekRecords(
  source: ReportSource,
  weekStart: WeekStart,
): AppThunk<Promise<GameRecord[]>> {
  return loadGameRecords(filterByWeek(source.gameEntries, weekStart));
}

/** Resolves to the stored report, else to one built from that week's games, else to null. */
export function loadWeeklyReport(
  source: ReportSource,
  weekStart: WeekStart,
): AppThunk<Promise<WeeklyReport | null>> {
  return async (dispatch, _getState, { createUuid }) => {
    const storedReport = findStoredReport(source, weekStart);
    if (storedReport) {
      return storedReport;
    }
    const records = await dispatch(loadWeekRecords(source, weekStart));
    return buildWeeklyReport({ id: createUuid(), profile: source.profile, weekStart, records });
  };
}

/** Resolves to the counts of the four weeks that end with `lastWeekStart`, oldest first. */
export function loadTrend(
  source: ReportSource,
  lastWeekStart: WeekStart,
): AppThunk<Promise<WeekCounts[]>> {
  return (dispatch) =>
    Promise.all(
      listTrendWeeks(lastWeekStart).map(
        async (weekStart) =>
          findStoredReport(source, weekStart) ??
          calculateWeekCounts(weekStart, await dispatch(loadWeekRecords(source, weekStart))),
      ),
    );
}

/** Games are saved only while the app is open, so only the latest played week can lack a report. */
function storeDueReport(
  profile: ChildProfile,
  currentWeekStart: WeekStart,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const source = selectReportSource(getState(), profile);
    const weekStart = findPreviousPlayedWeek(source.gameEntries, currentWeekStart);
    const report = weekStart ? await dispatch(loadWeeklyReport(source, weekStart)) : null;
    // The profile can be deleted while its games load.
    if (report && selectProfiles(getState()).some(({ id }) => id === profile.id)) {
      dispatch(reportBuilt({ report, isUnread: weekStart === shiftWeek(currentWeekStart, -1) }));
    }
  };
}

/** Idempotent. Rejects when a week's games cannot be read. */
export function storeDueReports(currentWeekStart: WeekStart): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    dispatch(calendarChecked(currentWeekStart));
    const profiles = selectProfiles(getState());
    await Promise.all(
      profiles.map((profile) => dispatch(storeDueReport(profile, currentWeekStart))),
    );
  };
}
