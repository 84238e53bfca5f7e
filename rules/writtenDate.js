import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

/** "5 Mar 2027", from a day or an instant. */
export const formatFullDay = (day) => format(parseISO(day), 'd MMM yyyy');

const dayWriter =
  (pattern) =>
  (day, today = day) =>
    format(parseISO(day), day.slice(0, 4) === today.slice(0, 4) ? pattern : `${pattern} yyyy`);

/** "Fri 5 Mar", with the year when it is not that of `today`. */
export const formatShortDay = dayWriter('EEE d MMM');
/** "Friday 5 March", likewise. */
export const formatLongDay = dayWriter('EEEE d MMMM');
/** "March 2027" for a month; a bare year stays as it is. */
export const formatPeriod = (period) => (period.length > 4 ? format(parseISO(period), 'MMMM yyyy') : period);
/** "5 Mar 2027, 08:02" in the phone's zone. Not for punches, which show the office's time. */
export const formatInstant = (instant) => format(parseISO(instant), 'd MMM yyyy, HH:mm');

/** "5 Mar 2027" or "5 Mar – 10 Mar 2027" */
export function formatDateRange(first, last) {
  if (first === last) return formatFullDay(first);
  const sameYear = first.slice(0, 4) === last.slice(0, 4);
  return `${sameYear ? format(parseISO(first), 'd MMM') : formatFullDay(first)} – ${formatFullDay(last)}`;
}
