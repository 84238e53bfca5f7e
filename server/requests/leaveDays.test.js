import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { DAY_MS } from '../../rules/localTime.js';
import { listWorkingDays } from '../../rules/workingDays.js';
import { expectSuccess, refusalOf } from '../testing/apiClient.js';
import { exportOf } from '../testing/punching.js';
import { balanceOf, decide, leave, march, overtime, sick, submit, teamFor } from '../testing/requests.js';
import { approvedTimeBetween } from './approvedTime.js';

const SIX_DAYS = [1, 2, 3, 4, 5, 6];

async function leaveFor(t, fields) {
  const team = await teamFor(t, fields);
  const { hr, report, supervisor, parts } = team;
  const approvedDays = async () =>
    (await approvedTimeBetween(parts.db, [report.id], march(1), march(31))).sort((one, other) =>
      one.date.localeCompare(other.date),
    );
  return {
    ...team,
    approvedDays,
    approve: async (request) =>
      expectSuccess(await decide(supervisor, await submit(report, request), 'approved')),
    charged: async () =>
      (await approvedDays()).filter(({ type }) => type === 'leave').map(({ date }) => +date.slice(8)),
    exported: async () =>
      (await exportOf(hr, 'month=2027-03'))
        .filter((row) => row['Leave Days'])
        .map((row) => +row.Date.slice(8)),
    view: async ({ id }) => expectSuccess(await hr.get(`/requests/${id}`)),
    addHoliday: async (day) => expectSuccess(await hr.post('/holidays', { date: march(day), name: 'Nyepi' })),
    withdraw: async ({ id }) => expectSuccess(await hr.patch(`/holidays/${id}`, { withdrawn: true })),
    setDay: ({ id }, day, charged, caller = hr) =>
      caller.patch(`/requests/${id}/days`, { date: march(day), charged, reason: 'Checked' }),
  };
}

const clashesOf = ({ leaveDays }) => leaveDays.map(({ clash }) => clash);

test('Friday to Monday stays 2 days when Saturday joins the week months later', async (t) => {
  const { hr, report, clock, approve, exported, view } = await leaveFor(t);
  const request = await approve(leave(5, 8));
  clock.advance(90 * DAY_MS);
  assert.equal(
    refusalOf(await hr.patch('/calendar', { workWeek: SIX_DAYS, startsOn: march(1) })),
    '422 starts_in_past',
  );
  const calendar = (await hr.patch('/calendar', { workWeek: SIX_DAYS })).body;
  assert.deepEqual([await exported(), (await view(request)).days, await balanceOf(report)], [[5, 8], 2, 10]);
  assert.deepEqual(listWorkingDays(march(5), march(8), calendar), [march(5), march(8)]);
  assert.deepEqual(listWorkingDays('2027-06-05', '2027-06-06', calendar), ['2027-06-05']);
});

test('a Saturday added inside coming leave is put to HR, who may charge it', async (t) => {
  const { hr, report, approve, charged, view, setDay } = await leaveFor(t);
  const request = await approve(leave(5, 8));
  const { approvedLeave } = (await hr.patch('/calendar', { workWeek: SIX_DAYS, startsOn: march(3) })).body;
  assert.deepEqual(approvedLeave, { daysRefunded: 0, daysCharged: 0, requestsToCheck: 1 });
  assert.equal((await hr.get('/inbox')).body.items[0].aboutId, request.id);
  assert.deepEqual(clashesOf(await view(request)), [null, 'not_charged', null]);
  assert.equal(refusalOf(await setDay(request, 7, true)), '422 no_working_days');
  await setDay(request, 6, true);
  assert.deepEqual([await charged(), await balanceOf(report)], [[5, 6, 8], 9]);
});

test('a holiday inside approved leave is refunded and audited, and charged again when withdrawn', async (t) => {
  const { hr, report, approve, charged, exported, view, addHoliday, withdraw } = await leaveFor(t);
  const request = await approve(leave(8, 10));
  const holiday = await addHoliday(9);
  assert.deepEqual([await exported(), (await view(request)).days, await balanceOf(report)], [[8, 10], 2, 10]);
  const [{ action, after, reason }] = (await hr.get(`/audit?entityId=${request.id}`)).body.items;
  assert.deepEqual(
    [action, after, reason],
    ['days_given_back', { days: 2, dates: [march(9)] }, 'Nyepi became a holiday'],
  );
  assert.equal((await report.get('/inbox')).body.items[0].title, '1 day returned to your leave balance');

  assert.equal((await withdraw(holiday)).approvedLeave.daysCharged, 1);
  assert.deepEqual([await charged(), await balanceOf(report)], [[8, 9, 10], 9]);
});

test('a withdrawn holiday never takes a balance below zero', async (t) => {
  const { report, approve, addHoliday, withdraw, setDay } = await leaveFor(t, { leaveBalanceDays: 2 });
  const request = await approve(leave(8, 9));
  const holiday = await addHoliday(9);
  await approve(leave(15));
  assert.deepEqual((await withdraw(holiday)).approvedLeave, {
    daysRefunded: 0,
    daysCharged: 0,
    requestsToCheck: 1,
  });
  assert.equal(refusalOf(await setDay(request, 9, true)), '422 over_balance');
  assert.equal(await balanceOf(report), 0);
});

test('pending leave shows the count that will be deducted, and another count is refused', async (t) => {
  const { hr, report, supervisor } = await leaveFor(t);
  const { id, days } = await submit(report, leave(5, 8));
  await hr.patch('/calendar', { workWeek: SIX_DAYS });
  assert.equal((await supervisor.get('/team/pending')).body.items[0].days, 3);
  assert.equal((await report.get('/requests/balance')).body.reservedDays, 3);
  const approve = (shown) => supervisor.patch(`/requests/${id}`, { status: 'approved', days: shown });
  assert.deepEqual([refusalOf(await approve(days)), await balanceOf(report)], ['409 days_changed', 12]);
  assert.deepEqual([(await approve(3)).body.days, await balanceOf(report)], [3, 9]);
});

test('sickness on a day of leave is a clash, and HR alone gives the day back, once', async (t) => {
  const { hr, report, supervisor, approve, charged, view, setDay } = await leaveFor(t);
  const request = await approve(leave(8, 10));
  await approve(sick(9));
  assert.deepEqual(clashesOf(await view(request)), [null, 'sick', null]);
  assert.equal((await setDay(request, 9, false, supervisor)).status, 403);
  assert.equal(refusalOf(await setDay(request, 11, false)), '422 outside_leave');

  await Promise.all([setDay(request, 9, false), setDay(request, 9, false)]);
  assert.deepEqual([await charged(), await balanceOf(report)], [[8, 10], 10]);
  assert.deepEqual(clashesOf(await view(request)), [null, null, null]);
  await decide(hr, request, 'cancelled', 'Plans changed');
  assert.deepEqual([await charged(), await balanceOf(report)], [[], 12]);
});

test('approved time has a row for each day of sickness, and for the day that overtime began', async (t) => {
  const { report, approve, approvedDays, parts } = await leaveFor(t);
  await approve(sick(6));
  await approve(overtime(8, '22:00', '01:00'));
  await submit(report, leave(9));
  const rows = await approvedDays();
  assert.deepEqual(
    rows.map(({ date, type, hours }) => [date, type, hours]),
    [
      [march(6), 'sick', null],
      [march(8), 'overtime', 3],
    ],
  );
  assert.deepEqual(await approvedTimeBetween(parts.db, null, march(7), march(9)), [rows[1]]);
});

test('whatever HR does to the calendar and the days, the balance and the charged dates add up', async (t) => {
  const { hr, report, charged, setDay } = await leaveFor(t);
  const day = fc.integer({ min: 1, max: 14 });
  const step = fc.record({
    action: fc.nat(6),
    day,
    week: fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 3 }),
  });
  const [requests, holidays] = [[], []];
  const keep = (list, { status, body }) => status === 201 && list.push(body);
  const pick = (list, index) => list.at(-1 - (index % 2)) ?? { id: 'none' };
  const actions = [
    async ({ day }) => {
      const reply = await report.post('/requests', leave(day, day + 4));
      if (keep(requests, reply)) await decide(hr, reply.body, 'approved');
    },
    ({ day }) => decide(hr, pick(requests, day), 'cancelled', 'Mistake'),
    async ({ day }) => keep(holidays, await hr.post('/holidays', { date: march(day), name: 'Feast' })),
    ({ day }) => hr.patch(`/holidays/${pick(holidays, day).id}`, { withdrawn: true }),
    ({ day, week }) => hr.patch('/calendar', { workWeek: week, startsOn: march(day) }),
    ({ day }) => setDay(pick(requests, day), day, false),
    ({ day }) => setDay(pick(requests, day), day, true),
  ];
  for (const one of fc.sample(step, { seed: 11, numRuns: 150 })) {
    await actions[one.action](one);
    const days = await charged();
    const approved = (await report.get('/requests?status=approved')).body.items;
    const working = listWorkingDays(march(1), march(31), (await hr.get('/calendar')).body);
    assert.equal(await balanceOf(report), 12 - days.length);
    assert.equal(
      approved.reduce((sum, request) => sum + request.days, 0),
      days.length,
    );
    assert.deepEqual(
      days.filter((charge) => !working.includes(march(charge))),
      [],
    );
  }
  assert.ok(requests.length > 3);
});

test('one change of the week refunds everyone, across all their requests', async (t) => {
  const { hr, report, supervisor, approve, charged } = await leaveFor(t);
  await approve(leave(4, 12));
  await approve(leave(19));
  await decide(hr, await submit(supervisor, leave(5)), 'approved');
  const { approvedLeave } = (await hr.patch('/calendar', { workWeek: [1, 2, 3, 4] })).body;
  assert.equal(approvedLeave.daysRefunded, 4);
  assert.deepEqual(
    [await charged(), await balanceOf(report), await balanceOf(supervisor)],
    [[4, 8, 9, 10, 11], 7, 12],
  );
});
