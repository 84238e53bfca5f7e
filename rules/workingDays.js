import { DAY_MS, plusDays } from './localTime.js';

/** ISO numbers: Monday is 1 and Sunday is 7. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
export const DEFAULT_WORK_WEEK = [1, 2, 3, 4, 5];

export const weekdayOf = (date) => new Date(date).getUTCDay() || 7;

/** Both ends count. */
export const countCalendarDays = (first, last) => (Date.parse(last) - Date.parse(first)) / DAY_MS + 1;

export const listDates = (first, last) =>
  Array.from({ length: Math.max(0, countCalendarDays(first, last)) }, (_, offset) => plusDays(first, offset));

/**
 * @typedef {object} Calendar
 * @property {number[]} [workWeek] The working weekdays of any date that `workWeeks` does not reach.
 * @property {{startsOn: string, workWeek: number[]}[]} [workWeeks] Each week that HR has set, oldest first.
 * @property {string[]} holidays
 */

export const workWeekOn = (date, { workWeek, workWeeks = [] }) =>
  workWeeks.findLast(({ startsOn }) => startsOn <= date)?.workWeek ?? workWeek;

/** The dates from `first` to `last` on which people work, by a {@link Calendar}. */
export function listWorkingDays(first, last, calendar) {
  const daysOff = new Set(calendar.holidays);
  return listDates(first, last).filter(
    (date) => workWeekOn(date, calendar).includes(weekdayOf(date)) && !daysOff.has(date),
  );
}

export const countWorkingDays = (first, last, calendar) => listWorkingDays(first, last, calendar).length;

/** A balance may be fractional, and 2.3 − 2 must stay 0.3. */
export const adjustBalance = (balance, days) => Number((balance + days).toFixed(6));
