import { DAY_MS, MINUTE_MS, wallClock } from '../../rules/localTime.js';
import { instantOfEnd } from '../../rules/shift.js';
import { clockTimeOf } from '../../rules/workDay.js';

/** The person's latest proposal for the end that a shift lacks. */
export function proposalFor({ clockIn, clockOut }, corrections) {
  const known = clockIn ?? clockOut;
  return corrections.findLast(({ kind, date, time }) => {
    const at = Date.parse(`${date}T${time}:00Z`) - known.utcOffsetMinutes * MINUTE_MS;
    const length = (at - instantOfEnd(known)) * (clockIn ? 1 : -1);
    return kind === (clockIn ? 'out' : 'in') && length > -MINUTE_MS && length <= DAY_MS;
  });
}

/** The params of the ProposeTime screen for the end that a shift lacks. */
export function missingEndOf({ date, clockIn }) {
  if (!clockIn) return { kind: 'in', date };
  return { kind: 'out', date, after: wallClock(clockIn.timestamp, clockIn.utcOffsetMinutes) };
}

export const knownTimeOf = ({ clockIn, clockOut }) => clockTimeOf(clockIn ?? clockOut);
