import assert from 'node:assert/strict';
import { test } from 'node:test';
import { refusalOf } from '../testing/apiClient.js';
import { companyFor } from '../testing/testCompany.js';

const NEWCOMER = {
  employeeNo: '00417',
  fullName: ' Siti Aminah ',
  email: 'Siti@Company.example',
  workMode: 'operational',
};
const names = ({ body }) => body.items.map(({ fullName }) => fullName);

test('four fields make an employee', async (t) => {
  const { hr } = await companyFor(t);
  const { status, body } = await hr.post('/employees', NEWCOMER);
  const { employeeNo, fullName, email, role, active, leaveBalanceDays, supervisorId } = body;
  assert.deepEqual(
    [status, employeeNo, fullName, email, role, active, leaveBalanceDays, supervisorId],
    [201, '00417', 'Siti Aminah', 'siti@company.example', 'employee', true, 0, null],
  );
});

test('each wrong field gets its own sentence', async (t) => {
  const { hr } = await companyFor(t);
  const fieldsFor = async (fields) => (await hr.post('/employees', { ...NEWCOMER, ...fields })).body.fields;
  assert.deepEqual(await fieldsFor({ email: 'siti', fullName: ' ', leaveBalanceDays: -1 }), {
    email: 'Enter a valid email address',
    fullName: 'Enter the full name',
    leaveBalanceDays: 'Enter a number of days from 0 to 999',
  });
  assert.deepEqual(await fieldsFor({ email: hr.email.toUpperCase() }), {
    email: 'Hana Rahman already has this email address.',
  });
  assert.deepEqual(await fieldsFor({ workMode: undefined }), { workMode: 'workMode is required.' });
  assert.deepEqual(await fieldsFor({ locationId: 'nowhere' }), { locationId: 'Choose a location.' });
  assert.deepEqual(await fieldsFor({ supervisorId: 'nobody' }), {
    supervisorId: 'Choose another employee as the supervisor.',
  });
});

test('an edit changes only its fields, and is audited with both values and the reason', async (t) => {
  const { hr, hire } = await companyFor(t);
  const { id } = await hire({ phone: '0812 345', supervisorId: hr.id });
  const { body } = await hr.patch(`/employees/${id}`, {
    department: 'Sales',
    supervisorId: null,
    reason: 'Moved',
  });
  assert.deepEqual([body.phone, body.leaveBalanceDays], ['0812 345', 12]);
  await hr.patch(`/employees/${id}`, { department: 'Sales' });

  const [latest, ...earlier] = (await hr.get(`/audit?entityId=${id}`)).body.items;
  assert.deepEqual(
    [latest.before, latest.after, latest.reason, earlier.length],
    [{ department: '', supervisorId: hr.id }, { department: 'Sales', supervisorId: null }, 'Moved', 1],
  );
});

test('employees change their contact details and nothing else', async (t) => {
  const { hire } = await companyFor(t);
  const worker = await hire();
  const { body } = await worker.patch('/me', { phone: '+62 812', role: 'hr_admin', leaveBalanceDays: 99 });
  assert.deepEqual([body.phone, body.role, body.leaveBalanceDays], ['+62 812', 'employee', 12]);
});

test('a new role counts from the next request', async (t) => {
  const { hr, hire } = await companyFor(t);
  const other = await hire({ role: 'hr_admin' });
  assert.equal((await other.get('/audit')).status, 200);
  await hr.patch(`/employees/${other.id}`, { role: 'employee' });
  assert.equal((await other.get('/audit')).status, 403);
});

test('one active administrator always remains, even when two step down at once', async (t) => {
  const { hr, hire } = await companyFor(t);
  assert.equal(refusalOf(await hr.patch(`/employees/${hr.id}`, { active: false })), '409 last_administrator');
  const other = await hire({ role: 'hr_admin' });
  const replies = await Promise.all(
    [hr, other].map((one) => one.patch(`/employees/${one.id}`, { role: 'employee' })),
  );
  assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 409]);
});

test('only a sole administrator edits their own balance, and nobody supervises themselves', async (t) => {
  const { hr, hire } = await companyFor(t);
  const editSelf = (fields) => hr.patch(`/employees/${hr.id}`, fields);
  assert.equal((await editSelf({ leaveBalanceDays: 5 })).status, 200);
  assert.equal(refusalOf(await editSelf({ supervisorId: hr.id })), '422 invalid_supervisor');
  await hire({ role: 'hr_admin' });
  assert.equal(refusalOf(await editSelf({ leaveBalanceDays: 50 })), '403 own_case');
  assert.equal((await editSelf({ leaveBalanceDays: 5, position: 'Head of HR' })).status, 200);
});

test('the directory finds names and departments without case or accents, and wildcards are text', async (t) => {
  const { hr, hire } = await companyFor(t);
  await hire({ fullName: 'José Müller', department: 'Finance' });
  await hire({ fullName: 'Ani 100% Putri', department: 'Sales' });
  const search = async (text) => names(await hr.get(`/employees?q=${encodeURIComponent(text)}`));
  assert.deepEqual(await search('MULLER jose'), ['José Müller']);
  assert.deepEqual(await search('fin'), ['José Müller']);
  assert.deepEqual(await search('%'), ['Ani 100% Putri']);
  assert.deepEqual(await search("_' or 1=1 --"), []);
  assert.deepEqual(await search('E0002'), ['Ani 100% Putri']);
});

test('colleagues see five fields of active people, and cannot search by private ones', async (t) => {
  const { hr, hire } = await companyFor(t);
  const worker = await hire();
  await hr.patch(`/employees/${(await hire()).id}`, { active: false });
  const list = await worker.get('/employees');
  assert.deepEqual(names(list), ['Employee 1', 'Hana Rahman']);
  for (const entry of [list.body.items[1], (await worker.get(`/employees/${hr.id}`)).body]) {
    assert.deepEqual(Object.keys(entry).sort(), ['department', 'fullName', 'id', 'position', 'workMode']);
  }
  assert.deepEqual(names(await worker.get(`/employees?q=${hr.email}`)), []);
});

test('pages give everyone once, namesakes too, and have a largest size', async (t) => {
  const { hr, hire } = await companyFor(t);
  for (let count = 0; count < 6; count += 1) await hire({ fullName: 'Budi Santoso' });
  const ids = [];
  for (let cursor = ''; cursor != null;) {
    const { body } = await hr.get(`/employees?limit=2&cursor=${cursor}`);
    ids.push(...body.items.map(({ id }) => id));
    cursor = body.next;
  }
  assert.deepEqual([ids.length, new Set(ids).size], [7, 7]);
  assert.equal((await hr.get('/employees?limit=201')).body.message, 'A page holds at most 200 items.');
  assert.equal(refusalOf(await hr.get('/employees?cursor=nonsense')), '400 malformed');
});
