import { endOfISOWeek } from 'date-fns/endOfISOWeek';
import { format } from 'date-fns/format';
import { isSameMonth } from 'date-fns/isSameMonth';
import { parseISO } from 'date-fns/parseISO';
import type { WeekStart } from '../../types/report';

/** Returns text such as "4–10 Jan". A week that ended in an earlier year also gets that year. */
export function formatWeekRange(weekStart: WeekStart, currentWeekStart: WeekStart): string {
  const monday = parseISO(weekStart);
  const sunday = endOfISOWeek(monday);
  const isEarlierYear = sunday.getFullYear() < parseISO(currentWeekStart).getFullYear();
  const endText = format(sunday, isEarlierYear ? 'd MMM yyyy' : 'd MMM');
  return isSameMonth(monday, sunday)
    ? `${format(monday, 'd')}–${endText}`
    : `${format(monday, 'd MMM')} – ${endText}`;
}
