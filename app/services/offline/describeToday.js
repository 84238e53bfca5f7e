import { DAY_MS, MINUTE_MS } from '../../../rules/localTime.js';
import {
  canClose,
  dateOfShift,
  END_OF,
  instantOfEnd,
  placePunch,
  standingAt,
  withPunch,
} from '../../../rules/shift.js';
import { wallClockAt } from './wallClock.js';

const startOfDay = (date, utcOffsetMinutes) => Date.parse(date) - utcOffsetMinutes * MINUTE_MS;

/** An entry holds the wall clock that it was made on, and so that clock's offset. */
function asPunch({ id, kind, at, date, localTime, state, message }) {
  const utcOffsetMinutes = Date.parse(`${date}T${localTime}:00Z`) / MINUTE_MS - Math.floor(at / MINUTE_MS);
  const timestamp = new Date(at).toISOString();
  return { id, kind, date, localTime, timestamp, utcOffsetMinutes, status: state, message, unsent: true };
}

function termsFor({ kind, date: ownDate, localTime, utcOffsetMinutes }, location) {
  const date = kind === 'in' ? dateOfShift({ date: ownDate, time: localTime }, location) : ownDate;
  const dayEndsAt = new Date(startOfDay(date, utcOffsetMinutes) + DAY_MS).toISOString();
  return { date, dayEndsAt, overnight: Boolean(location.overnight) };
}

/**
 * The server's last word (`snapshot`, perhaps days old or missing) with the queue's `entries` placed as the server
 * would place them. Gives the `shifts`, and the `punches` known, each with its `shiftDate`.
 */
function applyQueue(snapshot, entries) {
  const records = snapshot?.day?.records ?? [];
  const reflected = new Set([...(snapshot?.covers ?? []), ...records.map(({ id }) => id)]);
  const queued = entries
    .filter(({ id }) => !reflected.has(id))
    .map((entry) => entry.record ?? asPunch(entry));
  let shifts = snapshot?.shifts ?? [];

  const punches = [...records, ...queued].map((known) => {
    const punch = { utcOffsetMinutes: snapshot?.utcOffsetMinutes, ...known };
    const terms = termsFor(punch, snapshot?.location ?? {});
    const isPlaced = shifts.some(({ clockIn, clockOut }) => [clockIn?.id, clockOut?.id].includes(punch.id));
    const { date, reason } = placePunch({ ...punch, ...terms }, shifts);
    const stands = !['rejected', 'refused'].includes(punch.status) && !reason?.startsWith('already_');
    if (stands && !isPlaced) shifts = withPunch(shifts, punch, terms);
    return { shiftDate: date, ...punch };
  });
  return { shifts, punches };
}

const present = (end) =>
  end
    ? {
        at: instantOfEnd(end),
        localTime: wallClockAt(instantOfEnd(end), end.utcOffsetMinutes).localTime,
        waiting: end.status === 'waiting',
        flagged: end.status === 'flagged',
      }
    : null;

/** Today as the person should see it, from the last reply of GET /attendance/today and the queue's `entries`. */
export function describeToday({ snapshot, entries, now: phoneNow }) {
  const { shifts, punches } = applyQueue(snapshot, entries);
  const latest = shifts.at(-1);
  // The server's day never goes back, whatever the phone's clock says.
  const now = Math.max(phoneNow, snapshot ? startOfDay(snapshot.date, snapshot.utcOffsetMinutes) : 0);
  const isOpen = Boolean(latest) && canClose(latest, now);
  const { utcOffsetMinutes } =
    (isOpen && latest.clockIn.status === 'waiting' ? latest.clockIn : snapshot) ?? {};
  const { date, state, shift, ...offers } = standingAt(shifts, now, wallClockAt(now, utcOffsetMinutes).date);
  const endedToday =
    latest?.clockOut && wallClockAt(instantOfEnd(latest.clockOut), utcOffsetMinutes).date === date;
  const isUnansweredRejection = ({ rejectedByHr, shiftDate, kind }) =>
    rejectedByHr && shiftDate === (shift?.date ?? date) && !shift?.[END_OF[kind]];

  return {
    ...offers,
    date,
    status: state,
    in: present(shift?.clockIn),
    out: present(shift?.clockOut),
    /** The date on which the shift that is shown began, when that is not today. */
    since: shift && shift.date !== date ? shift.date : null,
    /** A night shift that ended today. */
    lastNight:
      !shift && endedToday && latest.clockIn
        ? { in: present(latest.clockIn), out: present(latest.clockOut) }
        : null,
    /** Where nights are worked, a very long shift can still be closed with proof. */
    mayStillClockOut: isOpen && !shift && latest.overnight,
    unsent: punches.filter(({ unsent }) => unsent),
    rejectedByHr: punches.findLast(isUnansweredRejection) ?? null,
    corrections: snapshot?.corrections ?? [],
    blocked: Boolean(snapshot?.blocked) && snapshot.date === date,
    location: snapshot?.location ?? null,
    utcOffsetMinutes,
  };
}
