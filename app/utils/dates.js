import { addMonths } from 'date-fns/addMonths';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { formatLongDay, formatShortDay } from '../../rules/writtenDate.js';

// Days (`YYYY-MM-DD`), months (`YYYY-MM`) and times (`HH:mm`) are wall-clock text with no zone, so they read
// the same on a phone set to any zone.

export const toDay = (date = new Date()) => lightFormat(date, 'yyyy-MM-dd');
export const toMonth = (date = new Date()) => lightFormat(date, 'yyyy-MM');
export const toTime = (date = new Date()) => lightFormat(date, 'HH:mm');
export const plusMonths = (month, by) => toMonth(addMonths(parseISO(month), by));

/** "Fri 5 Mar" and "Friday 5 March", each with the year unless it is this one. */
export const shortDayOf = (day) => formatShortDay(day, toDay());
export const longDayOf = (day) => formatLongDay(day, toDay());

/** While a year is being typed, a browser's date box holds such days as 0002-03-01. */
export const isWholeDay = (day) => /^[12]\d{3}-\d\d-\d\d$/.test(day ?? '');

export const isRange = ({ from, to }) => isWholeDay(from) && isWholeDay(to) && from <= to;

/** The text key of the greeting for the phone's time of day. */
export function greetingKey(now = new Date()) {
  const hour = now.getHours();
  if (hour >= 4 && hour < 12) return 'home.greeting.morning';
  return hour >= 12 && hour < 18 ? 'home.greeting.afternoon' : 'home.greeting.evening';
}
