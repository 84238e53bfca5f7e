import { wallClockAt } from './wallClock.js';

const DAY_MS = 24 * 3_600_000;
const OVERNIGHT_SHIFT_MS = 16 * 3_600_000;

const dayBefore = (date) => wallClockAt(Date.parse(date) - DAY_MS, 0).date;

function fromRecord({ kind, date, localTime, timestamp, status }) {
  return { kind, date, localTime, at: Date.parse(timestamp), waiting: false, flagged: status === 'flagged' };
}

/** What stands on the server, as far as the phone knows. */
function standingPunches(snapshot, entries) {
  const answeredSince = entries.filter(({ state }) => state === 'answered').map(({ record }) => record);
  const records = [...(snapshot?.day?.records ?? []), ...answeredSince];
  const open = snapshot?.openYesterday;
  return [
    ...(open ? [fromRecord({ ...open, kind: 'in', localTime: open.in })] : []),
    ...records.filter(({ status }) => status !== 'rejected').map(fromRecord),
  ];
}

/**
 * Today as the person should see it: the last reply of GET /attendance/today (`snapshot`, perhaps days old
 * or missing), then the queue's entries that it does not know of, in the server's in/out sequence.
 */
export function describeToday({ snapshot, entries, now }) {
  const known = new Set([...(snapshot?.covers ?? []), ...(snapshot?.day?.records ?? []).map(({ id }) => id)]);
  const news = entries.filter(({ id }) => !known.has(id));
  const punches = standingPunches(snapshot, news);
  const find = (date, kind) => punches.find((punch) => punch.date === date && punch.kind === kind) ?? null;

  function openShiftBefore(date, at) {
    const start = find(dayBefore(date), 'in');
    const isOpen = start && !find(start.date, 'out') && at - start.at < OVERNIGHT_SHIFT_MS;
    return isOpen && !find(date, 'in') ? start : null;
  }

  for (const { kind, date, localTime, at } of news.filter(({ state }) => state === 'waiting')) {
    const filedUnder = (kind === 'out' && openShiftBefore(date, at)?.date) || date;
    punches.push({ kind, date: filedUnder, localTime, at, waiting: true, flagged: false });
  }

  // The server's day never goes back, whatever the phone's clock says.
  const byClock = wallClockAt(now, snapshot?.utcOffsetMinutes).date;
  const date = snapshot?.date > byClock ? snapshot.date : byClock;
  const [clockIn, clockOut] = [find(date, 'in'), find(date, 'out')];
  const openShift = openShiftBefore(date, now);
  const status = !clockIn ? 'not_clocked_in' : clockOut ? 'completed' : 'clocked_in';

  return {
    date,
    status,
    nextKind: { not_clocked_in: 'in', clocked_in: 'out', completed: null }[status],
    in: clockIn,
    out: clockOut,
    openYesterday: openShift && { date: openShift.date, in: openShift.localTime },
    blocked: Boolean(snapshot?.blocked) && snapshot.date === date,
    location: snapshot?.location ?? null,
    utcOffsetMinutes: snapshot?.utcOffsetMinutes,
  };
}
