import { TZDate, tzOffset } from '@date-fns/tz';

const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;

/** The date and time on a wall clock that is `utcOffsetMinutes` ahead of UTC. */
export function wallClock(instant, utcOffsetMinutes) {
  const shifted = new Date(new Date(instant).getTime() + utcOffsetMinutes * MINUTE_MS).toISOString();
  return { date: shifted.slice(0, 10), time: shifted.slice(11, 16), utcOffsetMinutes };
}

export const wallClockIn = (instant, timeZone) =>
  wallClock(instant, Math.round(tzOffset(timeZone, new Date(instant))));

/** The instant, in milliseconds, at which the wall clock in `timeZone` shows `date` and `time`. */
export function instantOf(date, time, timeZone) {
  const [year, month, day] = date.split('-').map(Number);
  const [hours, minutes] = time.split(':').map(Number);
  return new TZDate(year, month - 1, day, hours, minutes, timeZone).getTime();
}

export const shiftDate = (date, days) => wallClock(Date.parse(date) + days * DAY_MS, 0).date;

export const endOfDay = (date, timeZone) => instantOf(shiftDate(date, 1), '00:00', timeZone);

export function isTimeZone(timeZone) {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
}
