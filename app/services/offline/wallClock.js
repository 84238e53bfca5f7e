import { wallClock } from '../../../rules/localTime.js';

/** The date and HH:mm of an instant at the workplace, or in the phone's zone while that is unknown. */
export function wallClockAt(ms, utcOffsetMinutes) {
  const { date, time } = wallClock(ms, utcOffsetMinutes ?? -new Date(ms).getTimezoneOffset());
  return { date, localTime: time };
}
