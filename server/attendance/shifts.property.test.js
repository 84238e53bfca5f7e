// Random weeks of punches, late arrivals, HR's edits, zones and calendar changes, through the API.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { describeToday } from '../../app/services/offline/describeToday.js';
import { HOUR_MS, MINUTE_MS, plusDays, wallClockIn } from '../../rules/localTime.js';
import { expectSuccess } from '../testing/apiClient.js';
import { exportOf, headOfficeFor } from '../testing/punching.js';
import { honestPunch, uploadCapture } from '../testing/samples.js';
import { NO_RATE_LIMITS } from '../testing/testCompany.js';

const RUNS = process.env.HRIS_THOROUGH ? 300 : 12;
const ZONES = ['Asia/Jakarta', 'America/New_York', 'Europe/London', 'Pacific/Kiritimati', 'Asia/Kolkata'];
// New York's clocks go forward on the 14th, and London's on the 28th.
const STARTS = ['2027-03-12T01:00Z', '2027-03-26T01:00Z'];
const RANGE = 'from=2027-03-01&to=2027-04-30';
const reason = 'Checked';

const kind = fc.constantFrom('in', 'out');
const minutes = (hours) => fc.integer({ min: 0, max: hours * 60 }).map((count) => count * MINUTE_MS);
const step = (type, fields, weight = 1) => ({
  weight,
  arbitrary: fc.record({ type: fc.constant(type), afterMs: minutes(9), pick: fc.nat(), ...fields }),
});
const steps = fc.array(
  fc.oneof(
    step('follow', { mocked: fc.boolean() }, 6),
    step('punch', { kind, agoMs: fc.oneof(fc.constant(0), minutes(40)) }, 4),
    step('enter', { kind, agoMs: minutes(48) }, 3),
    step('decide', { status: fc.constantFrom('accepted', 'accepted', 'rejected') }, 4),
    step('move', { agoMs: minutes(48) }, 2),
    step('place', { timeZone: fc.constantFrom(...ZONES), overnight: fc.boolean() }, 2),
    step('week', { workWeek: fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 }) }),
    step('holiday', { days: fc.integer({ min: -3, max: 2 }) }),
    step('leave', { days: fc.integer({ min: -2, max: 2 }) }),
  ),
  { minLength: 25, maxLength: 35 },
);

async function sendPunch({ worker, clock }, { agoMs = 0, ...fields }) {
  const late = agoMs && { offlineQueued: true, sentAfterMs: agoMs };
  const body = honestPunch(clock.now() - agoMs, { ...(await uploadCapture(worker)), ...fields, ...late });
  return worker.post('/attendance', body);
}

const wallClockAgo = ({ clock }, { timeZone }, agoMs) => {
  const { date, time } = wallClockIn(clock.now() - agoMs, timeZone);
  return { date, time };
};
const anyOf = ({ records }, pick) => records[pick % records.length]?.id ?? 'none';

const ACTIONS = {
  follow: (company, seen, { mocked }) => sendPunch(company, { kind: seen.phone.nextKind ?? 'out', mocked }),
  punch: (company, seen, { kind, agoMs }) => sendPunch(company, { kind, agoMs }),
  enter: (company, seen, { kind, agoMs }) =>
    company.hr.post('/attendance/manual', {
      employeeId: company.worker.id,
      kind,
      reason,
      ...wallClockAgo(company, seen.home, agoMs),
    }),
  decide: ({ hr }, seen, { pick, status }) =>
    hr.patch(`/attendance/${anyOf(seen, pick)}`, { status, reason }),
  move: (company, seen, { pick, agoMs }) =>
    company.hr.patch(`/attendance/${anyOf(seen, pick)}`, {
      status: 'accepted',
      reason,
      ...wallClockAgo(company, seen.home, agoMs),
    }),
  place: ({ hr, office }, seen, { timeZone, overnight }) =>
    hr.patch(`/locations/${office.id}`, { timeZone, overnight, startsAt: '08:00' }),
  week: ({ hr }, seen, { workWeek }) => hr.patch('/calendar', { workWeek }),
  holiday: ({ hr }, { home }, { days }) =>
    hr.post('/holidays', { date: plusDays(home.date, days), name: 'Feast' }),
  async leave({ hr, worker }, { home }, { days }) {
    const startDate = plusDays(home.date, days);
    const { body } = await worker.post('/requests', {
      type: 'leave',
      startDate,
      endDate: plusDays(startDate, 1),
    });
    return hr.patch(`/requests/${body.id}`, { status: 'approved' });
  },
};

/** Everything that the worker's screens and HR's show. */
async function look({ hr, worker, clock, month }) {
  const days = [...(await month('2027-04')), ...(await month('2027-03'))].reverse();
  const home = expectSuccess(await worker.get('/attendance/today'));
  const audit = expectSuccess(await hr.get('/audit?limit=20')).items;
  return {
    days,
    home,
    audit,
    records: days.flatMap(({ records }) => records),
    phone: describeToday({ snapshot: home, entries: [], now: clock.now() }),
    team: (await hr.get('/team/today')).body.items.find(({ employee }) => employee.id === worker.id),
    rows: (await exportOf(hr, RANGE)).filter((row) => row['Employee No'] === worker.employeeNo),
  };
}

function assertCountedOnce({ days, records }) {
  const shifts = days.flatMap((day) => day.shifts);
  const ends = shifts.flatMap(({ clockIn, clockOut }) => [clockIn, clockOut]).filter(Boolean);
  const brief = ({ id, timestamp, status, utcOffsetMinutes }) =>
    [id, timestamp, status, utcOffsetMinutes].join(' ');
  const standing = records.filter(({ status }) => status !== 'rejected');
  assert.deepEqual(ends.map(brief).sort(), standing.map(brief).sort(), 'each standing punch is in one shift');

  for (const { clockIn, clockOut } of shifts.filter((shift) => shift.clockIn && shift.clockOut)) {
    const length = Date.parse(clockOut.timestamp) - Date.parse(clockIn.timestamp);
    assert.ok(length >= 0 && length <= 24 * HOUR_MS, 'a shift lasts 0 to 24 hours');
    const inside = ends.filter(
      ({ timestamp }) => clockIn.timestamp < timestamp && timestamp < clockOut.timestamp,
    );
    const twins = shifts.filter((other) => other.clockOut && other.clockIn?.timestamp === clockIn.timestamp);
    assert.deepEqual([inside, twins.length], [[], 1], 'shifts never overlap');
  }
}

function assertScreensAgree({ days, home, team, phone, rows }) {
  const figures = (day) => day && [day.in, day.out, day.hours, day.status];
  assert.deepEqual(
    [team.date, team.state, figures(team.day)],
    [home.date, home.state, figures(home.day)],
    'Team',
  );
  assert.deepEqual([phone.date, phone.status], [home.date, home.state], 'the phone');
  assert.deepEqual(
    figures(days.find(({ date }) => date === home.date) ?? null),
    figures(home.day),
    'History',
  );
  for (const { date, shifts, records, minutes } of days) {
    const timeOfEnd = (end) => (end ? records.find(({ id }) => id === end.id).localTime : '');
    const lines = rows.filter((row) => row.Date === date && (row.In || row.Out));
    assert.deepEqual(
      [
        lines.map((row) => [row.In, row.Out]),
        lines.reduce((sum, row) => sum + Math.round(row.Hours * 60), 0),
      ],
      [shifts.map(({ clockIn, clockOut }) => [timeOfEnd(clockIn), timeOfEnd(clockOut)]), minutes ?? 0],
      'the export',
    );
  }
}

/** Only an audited change to a punch, a holiday or leave may alter a date that is over everywhere. */
function assertPastStands(before, after, now) {
  const over = wallClockIn(now - 24 * HOUR_MS, 'America/New_York').date;
  const past = ({ rows }) => rows.filter((row) => row.Date < over);
  const entries = after.audit.filter(({ id }) => !before.audit.some((entry) => entry.id === id));
  if (!entries.some(({ entity }) => ['attendance', 'holiday', 'request'].includes(entity)))
    assert.deepEqual(past(after), past(before), 'the past changed with no audit entry');
}

test('shifts never overlap, count a minute twice, differ between screens or change unaudited', async () => {
  const met = new Set();
  const schedule = fc.asyncProperty(fc.constantFrom(...STARTS), steps, async (start, chosen) => {
    let stop;
    const company = await headOfficeFor(
      { after: (cleanUp) => (stop = cleanUp) },
      { rateLimits: NO_RATE_LIMITS },
    );
    try {
      company.clock.set(start);
      let seen = await look(company);
      for (const { type, afterMs, ...fields } of chosen) {
        company.clock.advance(afterMs + 1007);
        const { status, body } = await ACTIONS[type](company, seen, fields);
        assert.ok(status < 500, body?.message);
        const after = await look(company);
        assertCountedOnce(after);
        assertScreensAgree(after);
        assertPastStands(seen, after, company.clock.now() - afterMs - 1007);
        seen = after;
      }
      for (const { reasons } of seen.records) for (const code of reasons) met.add(code);
      for (const { action } of seen.audit) met.add(action);
    } finally {
      await stop();
    }
  });
  await fc.assert(schedule, { seed: 11, numRuns: RUNS, endOnFailure: true });
  const hardCases = [
    'after_midnight',
    'already_clocked_in',
    'already_clocked_out',
    'replaced',
    'corrected',
    'received',
  ];
  assert.deepEqual(
    hardCases.filter((name) => !met.has(name)),
    [],
  );
});
