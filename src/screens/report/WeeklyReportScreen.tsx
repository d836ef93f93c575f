export function WeeklyReportScreen(): null {
  return null;
}
