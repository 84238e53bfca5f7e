/** The date and HH:mm of an instant at the workplace, or in the phone's zone while that is unknown. */
export function wallClockAt(ms, utcOffsetMinutes) {
  const offset = utcOffsetMinutes ?? -new Date(ms).getTimezoneOffset();
  const shifted = new Date(ms + offset * 60_000).toISOString();
  return { date: shifted.slice(0, 10), localTime: shifted.slice(11, 16) };
}
