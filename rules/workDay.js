// What a date's shifts come to. History, Team and the export all show these figures.
import { MINUTE_MS, minuteOfDay, timeOfDay } from './localTime.js';
import { clockOutDueAt, instantOfEnd } from './shift.js';

const DAY_MINUTES = 24 * 60;

export const clockTimeOf = (end) => (end ? timeOfDay(end.timestamp, end.utcOffsetMinutes) : null);

export const toHours = (minutes) => (minutes == null ? null : Math.round((minutes / 60) * 100) / 100);

/** Seconds are dropped at both ends, as they are on every screen. */
export const minutesBetween = (from, to) => Math.floor(to / MINUTE_MS) - Math.floor(from / MINUTE_MS);

/** Past the grace, the minutes count from the start time. With no start time, or on a day off, there are none. */
export function minutesLate({ clockIn, workingDay, overnight, startsAt, graceMinutes }) {
  if (!clockIn || !workingDay || !startsAt) return 0;
  const sinceStart = minuteOfDay(clockTimeOf(clockIn)) - minuteOfDay(startsAt);
  // Where nights are worked, 00:10 is late for 22:00, and 23:50 is early for 00:00.
  const late = overnight ? ((sinceStart + 1.5 * DAY_MINUTES) % DAY_MINUTES) - DAY_MINUTES / 2 : sinceStart;
  return late > graceMinutes ? late : 0;
}

/** @param {import('./shift.js').Shift} shift */
export function describeShift(shift, now) {
  const { clockIn, clockOut } = shift;
  const span = clockIn && clockOut ? minutesBetween(instantOfEnd(clockIn), instantOfEnd(clockOut)) : null;
  const verified = clockIn?.status === 'accepted' && (!clockOut || clockOut.status === 'accepted');
  const missingClockOut = !clockOut && now >= clockOutDueAt(shift);

  let status = 'flagged';
  if (verified && !missingClockOut) status = clockOut ? 'completed' : 'open';
  return {
    in: clockTimeOf(clockIn),
    out: clockTimeOf(clockOut),
    status,
    missingClockOut,
    minutes: verified ? span : null,
    minutesAwaitingReview: verified ? null : span,
    lateMinutes: shift.lateMinutes ?? 0,
  };
}

/** The sum of a field, or null when no item has it. */
export const sumOf = (items, field) =>
  items.reduce((sum, item) => (item[field] == null ? sum : (sum ?? 0) + item[field]), null);

/** One date's shifts together. With none, the date holds only rejected punches. */
export function describeDay(shifts, now) {
  const described = shifts.map((shift) => describeShift(shift, now));
  const [minutes, minutesAwaitingReview] = [
    sumOf(described, 'minutes'),
    sumOf(described, 'minutesAwaitingReview'),
  ];
  const has = (status) => described.some((shift) => shift.status === status);
  return {
    in: described.find((shift) => shift.in)?.in ?? null,
    out: described.at(-1)?.out ?? null,
    status: ['flagged', 'open', 'completed'].find(has) ?? 'rejected',
    missingClockOut: described.some((shift) => shift.missingClockOut),
    minutes,
    minutesAwaitingReview,
    hours: toHours(minutes),
    hoursAwaitingReview: toHours(minutesAwaitingReview),
    lateMinutes: sumOf(described, 'lateMinutes') ?? 0,
  };
}

/** Why someone has no shift on a date: 'sick', 'leave', 'absent' or, when none was due, null. Today is not over. */
export function absenceOn(date, { joinedOn, leftOn, breaks = [] }, { isWorkingDay, today, approvedTypes }) {
  const excused = ['sick', 'leave'].find((type) => approvedTypes.includes(type));
  const isInBreak = ({ firstDate, lastDate }) => firstDate <= date && date <= lastDate;
  const wasEmployed = date >= joinedOn && !(leftOn && date > leftOn) && !breaks.some(isInBreak);
  const wasDue = isWorkingDay && date < today && wasEmployed;
  return excused ?? (wasDue ? 'absent' : null);
}
