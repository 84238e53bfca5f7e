import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS } from '../../rules/localTime.js';
import { expectSuccess, refusalOf } from '../testing/apiClient.js';
import { enter, exportOf, headOfficeFor, inJakarta, siteFor, verdictOf } from '../testing/punching.js';

const reason = 'Seen at work';
const lateBy = (hours) => ({ offlineQueued: true, sentAfterMs: hours * HOUR_MS });
const summary = (day) => [day.date, day.in, day.out, day.hours, day.status];
const accept = (hr, { id }, fields) =>
  hr.patch(`/attendance/${id}`, { status: 'accepted', reason, ...fields });

async function paidShifts({ hr, worker }) {
  const rows = await exportOf(hr, 'month=2027-03');
  return rows
    .filter((row) => row['Employee No'] === worker.employeeNo && row.Status !== 'absent')
    .map((row) => [row.Date, row.In, row.Out, row.Hours, row.Status].join(' '));
}

async function siteOnUtcFor(t) {
  const company = await siteFor(t);
  expectSuccess(await company.hr.patch('/company', { timeZone: 'UTC' }));
  return company;
}

const teamRow = async ({ hr, worker }) =>
  (await hr.get('/team/today')).body.items.find(({ employee }) => employee.id === worker.id);

test('HR’s entries for a site worker with no location are read in the zone where they clocked', async (t) => {
  const company = await siteOnUtcFor(t);
  const { punchAt, hr, worker, clock } = company;
  await punchAt('2027-03-01 08:00', 'in');
  clock.set(inJakarta('2027-03-03 09:00'));
  await enter(hr, worker, 'out', '2027-03-01 16:00');
  const { body } = await enter(hr, worker, 'in', '2027-03-02 07:00');
  assert.equal(body.timestamp, '2027-03-02T00:00:00.000Z');
  assert.equal((await paidShifts(company))[0], '2027-03-01 08:00 16:00 8.00 completed');
});

for (const [timeZone, date, time] of [
  ['Asia/Jakarta', '2027-03-02', '06:30'],
  ['America/New_York', '2027-03-01', '18:30'],
]) {
  test(`a punch at a site in ${timeZone} has one time and day on Home, Team and History`, async (t) => {
    const company = await siteOnUtcFor(t);
    const { punchAt, hr, office, today, month } = company;
    await hr.patch(`/locations/${office.id}`, { timeZone });
    const record = await punchAt('2027-03-02 06:30', 'in');
    const [home, team, [history]] = [await today(), await teamRow(company), await month()];
    assert.deepEqual(
      [
        [record.date, record.localTime],
        [home.date, home.day.in],
        [team.date, team.day.in],
        [history.date, history.in],
      ],
      Array(4).fill([date, time]),
    );
    assert.deepEqual([home.state, team.state, home.timeZone], ['clocked_in', 'clocked_in', timeZone]);
  });
}

test('a clock-out is told in its shift’s zone, even when the location’s has changed', async (t) => {
  const { punchAt, hr, office, month } = await headOfficeFor(t);
  await punchAt('2027-03-01 08:00', 'in');
  await hr.patch(`/locations/${office.id}`, { timeZone: 'Asia/Jayapura' });
  await punchAt('2027-03-01 16:00', 'out');
  assert.deepEqual((await month()).map(summary), [['2027-03-01', '08:00', '16:00', 8, 'completed']]);
});

test('hours come from the minutes shown', async (t) => {
  const { punchAt, month } = await headOfficeFor(t);
  await punchAt('2027-03-01 08:00:59', 'in');
  await punchAt('2027-03-01 16:00:01', 'out');
  assert.equal((await month())[0].hours, 8);
});

test('in at 08:00 is still clocked in at 00:20, and HR can enter that clock-out', async (t) => {
  const { punchAt, clock, today, hr, worker, month } = await headOfficeFor(t);
  await punchAt('2027-03-01 08:00', 'in');
  clock.set(inJakarta('2027-03-02 00:20'));
  assert.deepEqual([(await today()).state, (await month())[0].status], ['clocked_in', 'flagged']);
  const { body } = await enter(hr, worker, 'out', '2027-03-02 00:20');
  assert.deepEqual([body.date, body.shiftDate], ['2027-03-02', '2027-03-01']);
  assert.equal(verdictOf(await punchAt('2027-03-02 08:00', 'in')), 'accepted');
  assert.deepEqual(summary((await month())[1]), ['2027-03-01', '08:00', '00:20', 16.33, 'completed']);
});

test('a clock-in meant as last night’s clock-out makes no unflagged day, and the morning’s real one reaches HR', async (t) => {
  const { punchAt, hr, month } = await headOfficeFor(t);
  await punchAt('2027-03-01 08:00', 'in');
  await punchAt('2027-03-02 00:20', 'in');
  const real = await punchAt('2027-03-02 08:00', 'in');
  const out = await punchAt('2027-03-02 17:00', 'out');
  assert.deepEqual([verdictOf(out), (await month())[0].hours], ['flagged: long_shift', null]);
  for (const record of [real, out]) await accept(hr, record);
  assert.deepEqual(summary((await month())[0]), ['2027-03-02', '08:00', '17:00', 9, 'completed']);
});

test('a clock-out closes a shift for exactly 24 hours, and after midnight awaits HR', async (t) => {
  const { punchAt, month } = await headOfficeFor(t);
  await punchAt('2027-03-01 18:00', 'in');
  assert.equal(verdictOf(await punchAt('2027-03-02 18:00:01', 'out')), 'rejected: not_clocked_in');
  assert.equal(verdictOf(await punchAt('2027-03-02 18:00', 'out')), 'flagged: after_midnight');
  assert.equal((await month()).at(-1).hoursAwaitingReview, 24);
});

test('at an overnight location, crossing midnight is ordinary', async (t) => {
  const { punchAt, hr, office, clock, month, review } = await headOfficeFor(t);
  await hr.patch(`/locations/${office.id}`, { overnight: true, startsAt: '22:00' });
  await punchAt('2027-03-01 22:00', 'in');
  // The shift keeps what held when it began.
  await hr.patch(`/locations/${office.id}`, { overnight: false });
  clock.set(inJakarta('2027-03-02 02:00'));
  assert.deepEqual([(await month())[0].status, await review()], ['open', []]);
  const out = await punchAt('2027-03-02 06:00', 'out');
  assert.deepEqual([verdictOf(out), out.date, out.shiftDate], ['accepted', '2027-03-02', '2027-03-01']);

  await hr.patch(`/locations/${office.id}`, { overnight: true });
  await punchAt('2027-03-03 00:10', 'in');
  assert.deepEqual(
    (await month()).map(({ hours, lateMinutes }) => [hours, lateMinutes]),
    [
      [null, 130],
      [8, 0],
    ],
  );
});

test('someone late for the night, after midnight, works that night and can still work the next', async (t) => {
  const company = await headOfficeFor(t);
  const { punchAt, hr, office, worker } = company;
  await hr.patch(`/locations/${office.id}`, { overnight: true, startsAt: '22:00' });
  for (const [when, kind] of [
    ['02 00:10', 'in'],
    ['02 06:00', 'out'],
    ['02 21:55', 'in'],
    ['03 06:00', 'out'],
  ])
    await punchAt(`2027-03-${when}`, kind);
  assert.deepEqual(await paidShifts(company), [
    '2027-03-01 00:10 06:00 5.83 completed',
    '2027-03-02 21:55 06:00 8.08 completed',
  ]);
  assert.deepEqual((await worker.get('/attendance?month=2027-03')).body.absences, []);
});

test('a shift of over 16 hours awaits HR at an overnight location too', async (t) => {
  const { punchAt, hr, office } = await headOfficeFor(t);
  await hr.patch(`/locations/${office.id}`, { overnight: true });
  await punchAt('2027-03-01 08:00', 'in');
  assert.equal(verdictOf(await punchAt('2027-03-02 07:55', 'out')), 'flagged: long_shift');
});

test('a clock-in that HR enters does not take the next day’s lone clock-out', async (t) => {
  const { punchAt, hr, worker, month } = await headOfficeFor(t);
  await punchAt('2027-03-02 12:00', 'out', lateBy(1));
  await enter(hr, worker, 'in', '2027-03-01 13:00');
  await enter(hr, worker, 'out', '2027-03-01 17:00');
  assert.deepEqual(
    (await month()).map(({ hours, out }) => [hours, out]),
    [
      [null, '12:00'],
      [4, '17:00'],
    ],
  );
});

test('HR can begin a shift in the minute in which another ended', async (t) => {
  const { punchAt, hr, worker, month, clock } = await headOfficeFor(t);
  await punchAt('2027-03-01 08:00', 'in');
  await punchAt('2027-03-01 16:00:30', 'out');
  clock.advance(4 * HOUR_MS);
  await enter(hr, worker, 'in', '2027-03-01 16:00');
  await enter(hr, worker, 'out', '2027-03-01 18:00');
  assert.equal((await month())[0].hours, 10);
});

test('each run of rejected tries reaches HR as one entry', async (t) => {
  const { punchAt, review } = await headOfficeFor(t);
  for (const time of ['07:55', '07:57', '17:00'])
    await punchAt(`2027-03-01 ${time}`, 'in', { accuracyM: 140 });
  assert.deepEqual((await review()).map(({ record }) => record.localTime).sort(), ['07:57', '17:00']);
});

test('a night that gains an hour of daylight saving counts the hours really worked', async (t) => {
  const { hr, worker, office, clock, month } = await headOfficeFor(t);
  await hr.patch(`/locations/${office.id}`, { timeZone: 'Europe/London' });
  clock.set('2027-11-01T00:00Z');
  await enter(hr, worker, 'in', '2027-10-30 22:00');
  await enter(hr, worker, 'out', '2027-10-31 06:00');
  assert.deepEqual((await month('2027-10')).map(summary), [['2027-10-30', '22:00', '06:00', 9, 'completed']]);
});

test('a forgotten clock-out is never closed by the next day’s punches or by HR’s rejection of one', async (t) => {
  const { punchAt, hr, month, today, clock } = await headOfficeFor(t);
  await punchAt('2027-03-01 17:30', 'in');
  clock.set(inJakarta('2027-03-02 08:00'));
  assert.equal((await today()).state, 'not_clocked_in');
  const { id } = await punchAt('2027-03-02 08:00', 'in');
  await punchAt('2027-03-02 17:00', 'out');
  await hr.patch(`/attendance/${id}`, { status: 'rejected', reason });
  assert.deepEqual((await month()).map(summary), [
    ['2027-03-02', null, '17:00', null, 'flagged'],
    ['2027-03-01', '17:30', null, null, 'flagged'],
  ]);
  assert.equal((await today()).state, 'clocked_out');

  await punchAt('2027-03-02 17:05', 'in');
  const { day, shifts } = await today();
  assert.deepEqual([day.hours, day.status, shifts.length], [null, 'flagged', 3]);
});

test('accepting a lone clock-out joins it to an open shift of its own date', async (t) => {
  const { punchAt, hr, worker, month } = await headOfficeFor(t);
  const mistaken = await punchAt('2027-03-01 11:00', 'in');
  const out = await punchAt('2027-03-01 17:00', 'out');
  await enter(hr, worker, 'in', '2027-03-01 08:00');
  await hr.patch(`/attendance/${mistaken.id}`, { status: 'rejected', reason });
  await accept(hr, out);
  assert.deepEqual((await month()).map(summary), [['2027-03-01', '08:00', '17:00', 9, 'completed']]);
});

const TWO_SHIFTS = [
  ['in', '2027-03-01 00:05'],
  ['out', '2027-03-01 07:00'],
  ['in', '2027-03-01 23:00'],
  ['out', '2027-03-02 07:00'],
];
const BOTH_PAID = ['2027-03-01 00:05 07:00 6.92 completed', '2027-03-01 23:00 07:00 8.00 completed'];

for (const order of [
  [0, 1, 2, 3],
  [2, 3, 0, 1],
  [2, 0, 3, 1],
]) {
  test(`HR records two shifts on one date, entered in the order ${order}`, async (t) => {
    const company = await headOfficeFor(t);
    company.clock.set(inJakarta('2027-03-02 09:00'));
    for (const index of order) expectSuccess(await enter(company.hr, company.worker, ...TWO_SHIFTS[index]));
    assert.deepEqual([await paidShifts(company), (await company.month())[0].hours], [BOTH_PAID, 14.92]);
  });
}

test('a second shift that the person clocked is refused, reaches HR, and can be accepted beside the first', async (t) => {
  const company = await headOfficeFor(t);
  for (const [kind, when] of TWO_SHIFTS) await company.punchAt(when, kind);
  const refused = (await company.review()).map(({ record }) => record).reverse();
  assert.deepEqual(refused.map(verdictOf), ['rejected: already_clocked_in', 'rejected: not_clocked_in']);
  for (const record of refused) await accept(company.hr, record);
  assert.deepEqual([await paidShifts(company), await company.review()], [BOTH_PAID, []]);
});

test('shifts back to back share their minute, and HR cannot make two overlap', async (t) => {
  const { hr, worker, clock, month } = await headOfficeFor(t);
  clock.set(inJakarta('2027-03-02 09:00'));
  const entries = [
    ['in', '12:00'],
    ['out', '17:00'],
    ['in', '08:00'],
    ['out', '13:00'],
    ['in', '16:00'],
    ['out', '12:00'],
  ];
  const replies = [];
  for (const [kind, time] of entries)
    replies.push(refusalOf(await enter(hr, worker, kind, `2027-03-01 ${time}`)));
  assert.deepEqual(replies, [
    '201',
    '201',
    '201',
    '409 already_clocked_out',
    '409 already_clocked_in',
    '201',
  ]);
  assert.equal((await month())[0].hours, 9);
});

for (const [name, punches, paid] of [
  [
    'an offline 08:00 clock-in that arrives after one at 11:00',
    [
      ['11:00', 'in'],
      ['17:00', 'out'],
      ['08:00', 'in', lateBy(10)],
    ],
    '08:00 17:00 9.00',
  ],
  [
    'the real clock-out after a mistaken one',
    [
      ['08:05', 'in'],
      ['09:32', 'out'],
      ['17:05', 'out'],
    ],
    '08:05 17:05 9.00',
  ],
]) {
  test(`HR sees ${name}, and accepting it replaces the other`, async (t) => {
    const company = await headOfficeFor(t);
    const { hr, review } = company;
    for (const [time, ...punch] of punches) await company.punchAt(`2027-03-01 ${time}`, ...punch);
    const [{ record }, ...others] = await review();
    const { replaces } = (await hr.get(`/attendance/${record.id}`)).body;
    assert.deepEqual([record.localTime, replaces.status, others], [punches[2][0], 'accepted', []]);

    await accept(hr, record);
    assert.deepEqual([await paidShifts(company), await review()], [[`2027-03-01 ${paid} completed`], []]);
    const [entry] = (await hr.get(`/audit?entityId=${replaces.id}`)).body.items;
    assert.deepEqual([entry.action, entry.after.status], ['replaced', 'rejected']);
  });
}

test('the second administrator to decide a punch is told that it changed', async (t) => {
  const { punch, hr, hire } = await headOfficeFor(t);
  const colleague = await hire({ role: 'hr_admin' });
  const { id, revision } = await punch({ mocked: true });
  const { body } = await hr.patch(`/attendance/${id}`, { status: 'rejected', reason, revision });
  assert.equal(refusalOf(await accept(colleague, { id }, { revision })), '409 changed_meanwhile');
  assert.equal((await accept(colleague, { id }, { revision: body.revision })).body.revision, revision + 2);
});

test('a punch keeps the circle that it was judged against, and a shift its working day', async (t) => {
  const { punch, hr, office, worker } = await headOfficeFor(t);
  const { id } = await punch();
  await hr.patch(`/locations/${office.id}`, { latitude: -7, radiusM: 300 });
  await hr.patch('/calendar', { workWeek: [2, 3] });
  const { latitude, radiusM } = (await hr.get(`/attendance/${id}`)).body.location;
  const row = (await exportOf(hr, 'month=2027-03')).find((each) => each['Employee No'] === worker.employeeNo);
  assert.deepEqual([latitude, radiusM, row['Working Day']], [-6.2, 100, 'yes']);
});

test('three unrecognised faces after midnight block the new date, not the shift’s', async (t) => {
  const { punchAt, faceCheck, today, review } = await headOfficeFor(t);
  await punchAt('2027-03-01 22:00', 'in');
  faceCheck.answer({ faceScore: 0.3 });
  const replies = [];
  for (const minute of [1, 2, 3]) replies.push(await punchAt(`2027-03-02 02:0${minute}`, 'out'));
  assert.deepEqual(
    replies.map(({ blocked }) => blocked),
    [false, false, true],
  );
  assert.equal((await today()).blocked, true);
  assert.deepEqual((await review()).map(({ type }) => type).sort(), ['blocked', 'missing_clock_out']);
});
