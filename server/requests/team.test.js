import assert from 'node:assert/strict';
import { test } from 'node:test';
import { decide, leave, overtime, sick, submit, teamFor } from '../testing/requests.js';
import { OFFICE } from '../testing/samples.js';

const waitingFor = async (person) =>
  (await person.get('/team/pending')).body.items.map(({ employeeName }) => employeeName);
const todayOf = async (person) => (await person.get('/team/today')).body.items;
const countsOf = async (person) => (await person.get('/requests/counts')).body;

const enterPunch = (hr, { id }, date, time) =>
  hr.post('/attendance/manual', { employeeId: id, kind: 'in', date, time, reason: 'Flat battery' });

test('a request waits for the supervisor, or for HR when there is no active one', async (t) => {
  const { report, supervisor, hr } = await teamFor(t);
  await submit(report, leave(1));
  await submit(supervisor, leave(1));
  await decide(supervisor, await submit(report, sick(2)), 'approved');
  assert.deepEqual(await waitingFor(supervisor), ['Sari Wulandari']);
  assert.deepEqual(await waitingFor(hr), ['Budi Santoso']);
  assert.deepEqual(await waitingFor(report), []);
  assert.deepEqual(await countsOf(supervisor), { pending: 1, awaitingMyDecision: 1 });

  await hr.patch(`/employees/${supervisor.id}`, { active: false });
  assert.deepEqual(await waitingFor(hr), ['Sari Wulandari']);
  assert.deepEqual(await countsOf(hr), { pending: 0, awaitingMyDecision: 1 });
  assert.deepEqual(
    (await todayOf(hr)).map(({ employee }) => employee.id),
    [report.id],
  );
});

test('an administrator’s request waits for a colleague as soon as there is one', async (t) => {
  const { hr, hire } = await teamFor(t);
  await submit(hr, sick(1));
  assert.deepEqual(await waitingFor(hr), ['Hana Rahman']);
  const colleague = await hire({ role: 'hr_admin' });
  assert.deepEqual([await waitingFor(hr), await waitingFor(colleague)], [[], ['Hana Rahman']]);
});

test('today shows who is in, on leave, sick or not seen, by name and in pages', async (t) => {
  const { report, supervisor, hr, hire } = await teamFor(t);
  const hireReport = (fullName) => hire({ fullName, supervisorId: supervisor.id });
  const [ayu, citra, dewi] = [await hireReport('Ayu'), await hireReport('Citra'), await hireReport('Dewi')];
  await enterPunch(hr, report, '2027-03-01', '07:55');
  await submit(ayu, sick(1));
  await decide(supervisor, await submit(ayu, leave(1, 2)), 'approved');
  await submit(citra, sick(1));
  await decide(dewi, await submit(dewi, leave(1)), 'cancelled');
  await submit(dewi, leave(2));
  await submit(dewi, overtime(1, '18:00', '19:00'));

  const rows = await todayOf(supervisor);
  assert.deepEqual(
    rows.map(({ employee, day, absence }) => [employee.fullName, day?.in, absence?.type, absence?.status]),
    [
      ['Ayu', undefined, 'leave', 'approved'],
      ['Citra', undefined, 'sick', 'pending'],
      ['Dewi', undefined, undefined, undefined],
      ['Sari Wulandari', '07:55', undefined, undefined],
    ],
  );
  const { next } = (await supervisor.get('/team/today?limit=3')).body;
  assert.deepEqual((await supervisor.get(`/team/today?cursor=${next}`)).body, {
    items: [rows[3]],
    next: null,
  });
  assert.deepEqual(await todayOf(report), []);
});

test('today is each person’s own date, and a night shift shows after midnight', async (t) => {
  const { report, supervisor, hr, hire, clock } = await teamFor(t);
  const london = (await hr.post('/locations', { ...OFFICE, name: 'London', timeZone: 'Europe/London' })).body;
  const abroad = await hire({ fullName: 'Ayu', supervisorId: supervisor.id, locationId: london.id });
  await submit(abroad, sick(1));
  await submit(report, sick(1));
  clock.set('2027-03-01T19:00:00Z');
  await enterPunch(hr, report, '2027-03-01', '22:00');

  const [there, here] = await todayOf(supervisor);
  assert.deepEqual([there.date, there.absence.type], ['2027-03-01', 'sick']);
  assert.deepEqual([here.date, here.absence, here.openYesterday.in], ['2027-03-02', null, '22:00']);
});
