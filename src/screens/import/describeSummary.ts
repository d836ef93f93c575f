import { format, isValid, parseISO } from 'date-fns';
import type { TFunction } from 'i18next';
import type { PgnSummary } from '../../chess/pgn/summary';

/** Joins the date, `detail` and the result, omitting whichever is unknown. */
export function describeSummary(
  t: TFunction,
  { date, result }: Pick<PgnSummary, 'date' | 'result'>,
  detail: string | null,
): string {
  const parsedDate = parseISO(date ?? '');
  return [
    isValid(parsedDate) && format(parsedDate, 'd MMMM yyyy'),
    detail,
    result !== '*' && t(`importGame.outcomes.${result}`),
  ]
    .filter(Boolean)
    .join(', ');
}
