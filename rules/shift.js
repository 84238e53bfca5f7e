// How punches make shifts. The server stores the result; the phone runs the same rule over what still waits.
import { DAY_MS, HOUR_MS, MINUTE_MS, minuteOfDay, plusDays, wallClock } from './localTime.js';

/**
 * An accepted or flagged punch. On the phone its status can also be 'waiting'.
 * @typedef {object} ShiftEnd
 * @property {string} id
 * @property {string} timestamp
 * @property {number} utcOffsetMinutes
 * @property {string} status
 */

/**
 * One clock-in, its clock-out, and what held when it began. One end may be missing. Lists are oldest first.
 * @typedef {object} Shift
 * @property {string} date
 * @property {string} dayEndsAt The midnight that ends `date`, in the shift's zone.
 * @property {boolean} overnight Crossing midnight is ordinary at its location.
 * @property {?ShiftEnd} clockIn
 * @property {?ShiftEnd} clockOut
 */

/**
 * Where a new punch falls among a person's shifts.
 * @typedef {object} Placement
 * @property {string} date The date of its shift.
 * @property {?string} reason What is wrong with its place in the sequence.
 * @property {Shift} [joins] The shift whose missing end it is.
 * @property {Shift} [rival] The shift whose end of the same kind stands in its way.
 */

export const END_OF = { in: 'clockIn', out: 'clockOut' };
export const LONGEST_SHIFT_MS = DAY_MS;

/** Two clock-ins further apart than this are not two tries at one arrival. */
const SAME_ARRIVAL_MS = 12 * HOUR_MS;
/** A longer shift usually hides a forgotten punch, so HR looks at it. */
const LONGEST_ORDINARY_MS = 16 * HOUR_MS;
const SMALL_HOURS_MS = 4 * HOUR_MS;
const LIKELY_SHIFT_MS = { ordinary: 13 * HOUR_MS, overnight: 16 * HOUR_MS, intoSmallHours: 20 * HOUR_MS };

export const instantOfEnd = (end) => Date.parse(end.timestamp);
const startOf = (shift) => instantOfEnd(shift.clockIn ?? shift.clockOut);
const finishOf = (shift) => (shift.clockOut ? instantOfEnd(shift.clockOut) : Number.MAX_SAFE_INTEGER);
const midnightOf = (shift) => Date.parse(shift.dayEndsAt);

export const inTimeOrder = (shifts) =>
  shifts
    .map((shift) => ({ shift, start: startOf(shift) }))
    .sort((a, b) => a.start - b.start || finishOf(a.shift) - finishOf(b.shift))
    .map(({ shift }) => shift);

/** Until then, someone who has not clocked out is probably still at work. After it, they probably forgot. */
function likelyEndOf(shift) {
  if (!shift.clockIn) return midnightOf(shift);
  const longest = shift.overnight ? LIKELY_SHIFT_MS.overnight : LIKELY_SHIFT_MS.ordinary;
  const smallHoursEnd = Math.min(
    midnightOf(shift) + SMALL_HOURS_MS,
    startOf(shift) + LIKELY_SHIFT_MS.intoSmallHours,
  );
  return Math.max(midnightOf(shift), smallHoursEnd, startOf(shift) + longest);
}

/** Whether a clock-out at `at` would still close this shift. */
export const canClose = (shift, at) => !shift.clockOut && at - startOf(shift) <= LONGEST_SHIFT_MS;

export const isRunning = (shift, at) => !shift.clockOut && at < likelyEndOf(shift);

/** When a shift with no clock-out goes to HR. It stays open all the same. */
export const clockOutDueAt = (shift) =>
  shift.overnight ? startOf(shift) + LONGEST_SHIFT_MS : midnightOf(shift);

/** The date of the shift that a clock-in begins. Where nights are worked, 00:10 is late for yesterday's 22:00. */
export function dateOfShift({ date, time }, { overnight, startsAt } = {}) {
  const sinceLastNightsStart = DAY_MS + (minuteOfDay(time) - minuteOfDay(startsAt ?? time)) * MINUTE_MS;
  return overnight && sinceLastNightsStart <= SMALL_HOURS_MS ? plusDays(date, -1) : date;
}

function placeClockIn({ date, overnight }, at, shifts) {
  const next = shifts.findIndex((shift) => startOf(shift) > at || (startOf(shift) === at && !shift.clockIn));
  const [before, after] = next < 0 ? [shifts.at(-1)] : [shifts[next - 1], shifts[next]];
  const covers = before?.clockIn && (startOf(before) === at || (before.clockOut && finishOf(before) > at));
  const isSameArrival = (shift) =>
    shift?.clockIn && shift.date === date && Math.abs(startOf(shift) - at) < SAME_ARRIVAL_MS;
  const rival = covers ? before : [!before?.clockOut && before, after].find(isSameArrival);
  const reachMs = after?.date === date ? LONGEST_SHIFT_MS : LONGEST_ORDINARY_MS;
  const joins = after && !after.clockIn && startOf(after) - at <= reachMs ? after : undefined;

  let reason = null;
  if (rival || shifts.some((shift) => shift.clockIn && shift.date === date)) reason = 'already_clocked_in';
  else if (joins && !overnight && wallClock(startOf(joins), joins.clockOut.utcOffsetMinutes).date > date)
    reason = 'after_midnight';
  return { date, reason, rival, joins };
}

function doubtOnClosing(shift, at) {
  if (at >= midnightOf(shift) && !shift.overnight) return 'after_midnight';
  return at - startOf(shift) > LONGEST_ORDINARY_MS ? 'long_shift' : null;
}

function placeClockOut({ date }, at, shifts) {
  // Of two shifts back to back, a clock-out at the minute between them ends the first.
  const beganBefore = (shift) =>
    startOf(shift) < at || (startOf(shift) === at && !(shift.clockOut && finishOf(shift) > at));
  const before = shifts.findLast(beganBefore);
  if (before && canClose(before, at))
    return { date: before.date, reason: doubtOnClosing(before, at), joins: before };
  if (before?.clockOut && (at <= finishOf(before) || at < likelyEndOf(before)))
    return { date: before.date, reason: 'already_clocked_out', rival: before };
  return { date, reason: 'not_clocked_in' };
}

/**
 * `punch` is `{kind, timestamp, date, overnight}`, with the date and the habit of the place where it was made.
 * @returns {Placement}
 */
export const placePunch = (punch, shifts) =>
  (punch.kind === 'in' ? placeClockIn : placeClockOut)(punch, instantOfEnd(punch), shifts);

/** The shifts with a punch added. `terms` are the fields of the shift that it begins, if it begins one. */
export function withPunch(shifts, punch, terms) {
  const { kind, id, timestamp, utcOffsetMinutes, status } = punch;
  const { joins } = placePunch({ ...terms, kind, timestamp }, shifts);
  const shift = {
    clockIn: null,
    clockOut: null,
    ...joins,
    ...((kind === 'in' || !joins) && terms),
    [END_OF[kind]]: { id, timestamp, utcOffsetMinutes, status },
  };
  return inTimeOrder([...shifts.filter((other) => other !== joins), shift]);
}

/** The shifts with a punch taken out. Its other end stays alone, and joins no other shift by itself. */
export function withoutPunch(shifts, id) {
  const unless = (end) => (end?.id === id ? null : end);
  return inTimeOrder(
    shifts
      .map((shift) => ({ ...shift, clockIn: unless(shift.clockIn), clockOut: unless(shift.clockOut) }))
      .filter(({ clockIn, clockOut }) => clockIn || clockOut),
  );
}

/**
 * Where a person stands at `now`, when the calendar of their own zone shows `today`.
 * `shift` is the one that is running or belongs to today, and `unfinished` are those that lack an end for good.
 */
export function standingAt(shifts, now, today) {
  const latest = shifts.at(-1);
  const running = Boolean(latest) && isRunning(latest, now);
  // A shift in another zone than the person's keeps its own date for as long as that date lasts there.
  const isTodays = Boolean(latest) && (now < midnightOf(latest) || latest.date >= today);
  const date = isTodays ? latest.date : today;

  let state = 'not_clocked_in';
  if (running) state = 'clocked_in';
  else if (isTodays && latest.clockOut) state = latest.clockIn ? 'completed' : 'clocked_out';

  const mayClockIn = !shifts.some((shift) => shift.clockIn && shift.date === date);
  return {
    date,
    state,
    shift: state === 'not_clocked_in' ? null : latest,
    nextKind: running ? 'out' : mayClockIn ? 'in' : null,
    mayClockIn,
    unfinished: shifts.filter(
      (shift) => !(shift.clockIn && shift.clockOut) && !(running && shift === latest),
    ),
  };
}
