import { placePunch, standingPunch } from '../../../rules/workDay.js';
import { wallClockAt } from './wallClock.js';

const NEXT_KIND = { not_clocked_in: 'in', clocked_in: 'out', completed: null };

function present(punch) {
  if (!punch) return null;
  const { localTime, timestamp, status } = punch;
  return {
    localTime,
    at: Date.parse(timestamp),
    waiting: status === 'waiting',
    flagged: status === 'flagged',
  };
}

/** The server's records, then the queue's entries that they do not reflect, placed as the server would. */
function knownPunches(snapshot, entries) {
  const records = snapshot?.day?.records ?? [];
  const nightShift = snapshot?.openYesterday;
  const punches = nightShift
    ? [{ ...nightShift, kind: 'in', localTime: nightShift.in }, ...records]
    : [...records];
  const reflected = new Set([...(snapshot?.covers ?? []), ...records.map(({ id }) => id)]);

  for (const { id, state, record, kind, at, date, localTime } of entries) {
    if (reflected.has(id)) continue;
    if (state === 'answered') punches.push(record);
    if (state !== 'waiting') continue;
    const placed = placePunch({ kind, time: at, date }, punches);
    punches.push({
      kind,
      date: placed.date,
      localTime,
      timestamp: new Date(at).toISOString(),
      status: state,
    });
  }
  return punches;
}

/**
 * Today as the person should see it, from the last reply of GET /attendance/today (`snapshot`, perhaps days
 * old or missing) and the queue's `entries`.
 */
export function describeToday({ snapshot, entries, now }) {
  const punches = knownPunches(snapshot, entries);
  const find = (day, kind) =>
    standingPunch(
      punches.filter((punch) => punch.date === day),
      kind,
    );

  // The server's day never goes back, whatever the phone's clock says.
  const byClock = wallClockAt(now, snapshot?.utcOffsetMinutes).date;
  const date = snapshot?.date > byClock ? snapshot.date : byClock;
  const [clockIn, clockOut] = [find(date, 'in'), find(date, 'out')];
  const status = !clockIn ? 'not_clocked_in' : clockOut ? 'completed' : 'clocked_in';
  const shiftDay = clockIn ? date : placePunch({ kind: 'out', time: now, date }, punches).date;

  return {
    date,
    status,
    nextKind: NEXT_KIND[status],
    in: present(clockIn),
    out: present(clockOut),
    openYesterday: shiftDay === date ? null : { date: shiftDay, in: find(shiftDay, 'in').localTime },
    blocked: Boolean(snapshot?.blocked) && snapshot.date === date,
    location: snapshot?.location ?? null,
    utcOffsetMinutes: snapshot?.utcOffsetMinutes,
  };
}
