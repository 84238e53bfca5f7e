import { endOfDay, shiftDate } from './localTime.js';

const HOUR_MS = 3_600_000;
const LONGEST_NIGHT_SHIFT_MS = 16 * HOUR_MS;

const timeOf = (punch) => Date.parse(punch.timestamp);

/** The accepted or flagged punch of a kind among one day's punches. There is at most one. */
export const standingPunch = (punches, kind) =>
  punches.find((punch) => punch.kind === kind && punch.status !== 'rejected');

/** Whether a clock-out at `time` would end the night shift in this day's punches. */
function endsNightShift(punches, time) {
  const clockIn = standingPunch(punches, 'in');
  return clockIn && !standingPunch(punches, 'out') && time - timeOf(clockIn) < LONGEST_NIGHT_SHIFT_MS;
}

/**
 * The day that a new punch is filed under, and what is wrong with its place in the sequence.
 * `punches` are the employee's others on that date and the one before.
 */
export function placePunch({ kind, time, date }, punches) {
  const on = (day) => punches.filter((punch) => punch.date === day);
  if (standingPunch(on(date), kind)) return { date, reason: `already_clocked_${kind}` };

  const clockIn = standingPunch(on(date), 'in');
  if (kind === 'in' || (clockIn && timeOf(clockIn) <= time)) return { date, reason: null };

  const yesterday = shiftDate(date, -1);
  if (endsNightShift(on(yesterday), time)) return { date: yesterday, reason: 'after_midnight' };
  return { date, reason: 'not_clocked_in' };
}

/** A day's status and hours, from its punches: `{date, kind, timestamp, timeZone, status}`. */
export function summariseDay(punches, now) {
  const clockIn = standingPunch(punches, 'in');
  const clockOut = standingPunch(punches, 'out');
  const spanMs = clockIn && clockOut && timeOf(clockOut) - timeOf(clockIn);
  const paired = spanMs >= 0;
  const hours = paired ? Math.round((spanMs / HOUR_MS) * 100) / 100 : null;
  const worked = paired && clockIn.status === 'accepted' && clockOut.status === 'accepted';
  const missingClockOut = Boolean(clockIn && !clockOut) && now >= endOfDay(clockIn.date, clockIn.timeZone);

  let status = 'flagged';
  if (worked) status = 'completed';
  else if (!clockIn && !clockOut) status = 'rejected';
  else if (clockIn?.status === 'accepted' && !clockOut && !missingClockOut) status = 'open';

  return {
    clockIn,
    clockOut,
    paired,
    status,
    missingClockOut,
    hours: worked ? hours : null,
    hoursAwaitingReview: worked ? null : hours,
  };
}
