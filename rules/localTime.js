import { TZDate, tzOffset } from '@date-fns/tz';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 3_600_000;
export const DAY_MS = 86_400_000;

export const TIME_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;
export const MONTH_PATTERN = /^[12]\d{3}-(0[1-9]|1[0-2])$/;

const twoDigits = (number) => String(number).padStart(2, '0');

const shifted = (instant, utcOffsetMinutes) =>
  new Date(new Date(instant).getTime() + utcOffsetMinutes * MINUTE_MS);

/** A wall clock's time alone, which is several times quicker to write than its date. */
export function timeOfDay(instant, utcOffsetMinutes) {
  const onTheWall = shifted(instant, utcOffsetMinutes);
  return `${twoDigits(onTheWall.getUTCHours())}:${twoDigits(onTheWall.getUTCMinutes())}`;
}

export const minuteOfDay = (time) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

/** The date and time on a wall clock that is `utcOffsetMinutes` ahead of UTC. */
export function wallClock(instant, utcOffsetMinutes) {
  const date = shifted(instant, utcOffsetMinutes).toISOString().slice(0, 10);
  return { date, time: timeOfDay(instant, utcOffsetMinutes), utcOffsetMinutes };
}

export const wallClockIn = (instant, timeZone) =>
  wallClock(instant, Math.round(tzOffset(timeZone, new Date(instant))));

/** The instant, in milliseconds, at which the wall clock in `timeZone` shows `date` and `time`. */
export function instantOf(date, time, timeZone) {
  const [year, month, day] = date.split('-').map(Number);
  const [hours, minutes] = time.split(':').map(Number);
  return new TZDate(year, month - 1, day, hours, minutes, timeZone).getTime();
}

export const plusDays = (date, days) => wallClock(Date.parse(date) + days * DAY_MS, 0).date;

export const endOfDay = (date, timeZone) => instantOf(plusDays(date, 1), '00:00', timeZone);

export function isTimeZone(timeZone) {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
}
