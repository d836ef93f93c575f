import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { shiftWeek } from '../progress/report/weeks';
import type { WeeklyReport, WeekStart } from '../types/report';
import { profileDeleted } from './sharedActions';
import { weeklyReportSchema } from './weeklyReportSchema';

/** Keyed by profile id. */
export const reportsStateSchema = z.record(
  z.string(),
  z.object({
    /** Newest first. */
    reports: z.array(weeklyReportSchema),
    unreadWeekStart: z.iso.date().nullable(),
  }),
);

type ReportsState = z.infer<typeof reportsStateSchema>;

/** The slice shares one storage row with the live game, which is written after every ply. */
const MAX_REPORTS_PER_PROFILE = 52;
const INITIAL_STATE: ReportsState = {};
/** One instance, so that the selector returns a stable reference. */
const NO_REPORTS: WeeklyReport[] = [];

export const reportsSlice = createSlice({
  name: 'reports',
  initialState: INITIAL_STATE,
  reducers: {
    /** Ignores a report unless it is newer than all of that profile's stored reports. */
    reportBuilt(state, { payload }: PayloadAction<{ report: WeeklyReport; isUnread: boolean }>) {
      const { report, isUnread } = payload;
      const reports = state[report.profileId]?.reports ?? [];
      if (reports.every(({ weekStart }) => weekStart < report.weekStart)) {
        state[report.profileId] = {
          reports: [report, ...reports].slice(0, MAX_REPORTS_PER_PROFILE),
          unreadWeekStart: isUnread ? report.weekStart : null,
        };
      }
    },
    reportRead(state, { payload }: PayloadAction<Pick<WeeklyReport, 'profileId' | 'weekStart'>>) {
      if (state[payload.profileId]?.unreadWeekStart === payload.weekStart) {
        state[payload.profileId].unreadWeekStart = null;
      }
    },
    calendarChecked(state, { payload: currentWeekStart }: PayloadAction<WeekStart>) {
      for (const entry of Object.values(state)) {
        // After the clock or the time zone moves back, a reported week can be running again.
        if (entry.reports.at(0)?.weekStart === currentWeekStart) {
          entry.reports.shift();
        }
        // Only last week's report counts as new.
        if (entry.unreadWeekStart !== shiftWeek(currentWeekStart, -1)) {
          entry.unreadWeekStart = null;
        }
      }
    },
  },
  extraReducers: (builder) => {
    builder.addCase(profileDeleted, (state, { payload: profileId }) => {
      delete state[profileId];
    });
  },
  selectors: {
    /** Newest first. */
    selectStoredReports: (state, profileId: string): WeeklyReport[] =>
      state[profileId]?.reports ?? NO_REPORTS,
    selectUnreadProfileIds: createSelector([(state: ReportsState) => state], (state) =>
      Object.keys(state).filter((profileId) => state[profileId].unreadWeekStart !== null),
    ),
    /** True when any profile has one. */
    selectHasUnreadReport: (state) =>
      Object.values(state).some(({ unreadWeekStart }) => unreadWeekStart !== null),
  },
});

export const { reportBuilt, reportRead, calendarChecked } = reportsSlice.actions;
export const { selectStoredReports, selectUnreadProfileIds, selectHasUnreadReport } =
  reportsSlice.selectors;
