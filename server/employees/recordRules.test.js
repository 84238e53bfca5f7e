import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '../../rules/localTime.js';
import { employeeWarnings, findSupervisorLoops } from '../../rules/recordRules.js';
import { describeChanges } from '../exportLog/exportLog.js';
import { refusalOf } from '../testing/apiClient.js';
import { exportOf } from '../testing/punching.js';
import { companyFor } from '../testing/testCompany.js';
import { breaksOf } from './employment.js';

async function recordsFor(t) {
  const company = await companyFor(t);
  return {
    ...company,
    change: ({ id }, fields) => company.hr.patch(`/employees/${id}`, fields),
    plant: ({ id }, values) =>
      company.parts.db.updateTable('employees').set(values).where('id', '=', id).execute(),
  };
}

test('employee numbers cannot differ only in case, but twins that exist can be edited', async (t) => {
  const { hire, change, plant } = await recordsFor(t);
  const [first, second] = [
    await hire({ employeeNo: 'E001' }),
    await hire(),
    await hire({ employeeNo: 'Дб7' }),
  ];
  for (const employeeNo of ['e001', 'дБ7'])
    assert.equal(refusalOf(await change(second, { employeeNo })), '409 already_taken');
  assert.equal((await change(first, { employeeNo: 'e001' })).status, 200);
  await plant(second, { employeeNo: 'E001' });
  assert.equal((await change(second, { phone: '0812' })).status, 200);
});

test('nobody becomes their own superior, but a loop that exists can be edited, joined and broken', async (t) => {
  const { hire, change, plant } = await recordsFor(t);
  const top = await hire();
  const middle = await hire({ supervisorId: top.id });
  const bottom = await hire({ supervisorId: middle.id });
  for (const { id } of [top, middle, bottom])
    assert.equal(refusalOf(await change(top, { supervisorId: id })), '422 invalid_supervisor');

  await plant(top, { supervisorId: middle.id });
  assert.equal((await change(top, { phone: '0812' })).status, 200);
  assert.equal((await change(bottom, { supervisorId: top.id })).status, 200);
  assert.equal((await change(top, { supervisorId: null })).status, 200);
});

test('a loop holds those who are in it, and not those who lead into it', () => {
  const supervisorOf = new Map(Object.entries({ a: 'b', b: 'c', c: 'b', d: 'a', e: null, f: 'f', g: 'e' }));
  assert.deepEqual([...findSupervisorLoops(supervisorOf)].sort(), ['b', 'c', 'f']);
});

test('deactivating or demoting a supervisor names their reports', async (t) => {
  const { hr, hire } = await recordsFor(t);
  const { id } = await hire({ role: 'supervisor' });
  for (const active of [true, true, false]) await hire({ supervisorId: id, active });
  const before = (await hr.get(`/employees/${id}`)).body;
  const warned = (fields) => employeeWarnings(before, { ...before, ...fields }, before.reportCount);
  assert.match(warned({ active: false }).active, /2 people report to them\. HR decides/);
  assert.match(warned({ role: 'employee' }).role, /2 people report to them\. They go on deciding/);
  assert.deepEqual(Object.keys(warned({ locationId: null })), ['locationId']);
  assert.deepEqual(warned({ role: 'hr_admin', phone: '1' }), {});
});

test('search finds a name whichever apostrophe or dash is typed', async (t) => {
  const { hr, hire } = await recordsFor(t);
  const { id } = await hire({ fullName: 'Seán O’Brien–Li', email: "o'brien@company.example" });
  for (const q of ["o'brien", 'O’Brien', 'obrien', 'brien-li', "O'Brien@company.example"]) {
    const { items } = (await hr.get(`/employees?q=${encodeURIComponent(q)}`)).body;
    assert.deepEqual(
      items.map((found) => found.id),
      [id],
      q,
    );
  }
});

test('people join when added and leave when deactivated, by their location’s date, unless HR says otherwise', async (t) => {
  const { hire, change, clock } = await recordsFor(t);
  const datesAfter = async (fields) => {
    const { joinedOn, leftOn } = (await change(person, fields)).body;
    return [joinedOn, leftOn];
  };
  clock.set('2027-03-01T18:00:00Z');
  const person = await hire();
  clock.advance(7 * DAY_MS);
  assert.deepEqual(await datesAfter({ active: false }), ['2027-03-02', '2027-03-09']);
  assert.deepEqual(await datesAfter({ joinedOn: '2020-01-06', leftOn: '2027-03-05' }), [
    '2020-01-06',
    '2027-03-05',
  ]);
  assert.equal(refusalOf(await change(person, { leftOn: '2019-12-31' })), '422 left_before_joining');
  assert.deepEqual(await datesAfter({ active: true }), ['2020-01-06', null]);
});

test('a last day set back over exported days is noted as a change to them', async (t) => {
  const { hr, hire, change, clock, parts } = await recordsFor(t);
  const person = await hire();
  clock.set('2027-03-09T03:00:00Z');
  await exportOf(hr, 'month=2027-03');
  await change(person, { active: false, leftOn: '2027-03-04' });
  const { items } = await describeChanges(parts.db, '2027-03-01', '2027-03-31');
  assert.deepEqual(
    items.map(({ date }) => date.slice(8)),
    ['05', '08', '09'],
  );
});

test('coming back keeps the time away as a break, and changes no exported day', async (t) => {
  const { hr, hire, change, clock, parts } = await recordsFor(t);
  const person = await hire();
  for (const active of [false, true, false]) await change(person, { active });
  clock.set('2027-06-01T03:00:00Z');
  await exportOf(hr, 'month=2027-04');
  await change(person, { active: true });
  const breaks = await breaksOf(parts.db, [person.id]);
  assert.deepEqual(breaks.get(person.id), [{ firstDate: '2027-03-02', lastDate: '2027-05-31' }]);
  assert.equal((await describeChanges(parts.db, '2027-04-01', '2027-04-30')).count, 0);
});
