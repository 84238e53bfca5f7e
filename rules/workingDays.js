import { DAY_MS, shiftDate } from './localTime.js';

/** ISO numbers: Monday is 1 and Sunday is 7. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
export const DEFAULT_WORK_WEEK = [1, 2, 3, 4, 5];

export const weekdayOf = (date) => new Date(date).getUTCDay() || 7;

/** Both ends count. */
export const countCalendarDays = (first, last) => (Date.parse(last) - Date.parse(first)) / DAY_MS + 1;

/** The dates from `first` to `last` on which people work. The calendar's `holidays` are dates. */
export function listWorkingDays(first, last, { workWeek, holidays }) {
  const daysOff = new Set(holidays);
  const length = Math.max(0, countCalendarDays(first, last));
  return Array.from({ length }, (_, offset) => shiftDate(first, offset)).filter(
    (date) => workWeek.includes(weekdayOf(date)) && !daysOff.has(date),
  );
}

export const countWorkingDays = (first, last, calendar) => listWorkingDays(first, last, calendar).length;

/** A balance may be fractional, and 2.3 − 2 must stay 0.3. */
export const adjustBalance = (balance, days) => Number((balance + days).toFixed(6));
