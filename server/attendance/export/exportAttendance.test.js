import assert from 'node:assert/strict';
import { test } from 'node:test';
import Papa from 'papaparse';
import { expectSuccess } from '../../testing/apiClient.js';
import { decide, leave, overtime, sick, submit, teamFor } from '../../testing/requests.js';
import { honestPunch, uploadCapture } from '../../testing/samples.js';
import { sendStaff } from '../../testing/sheets.js';

async function exported(hr, query) {
  const { bytes } = await hr.get(`/attendance/export?${query}`);
  return Papa.parse(bytes.toString(), { header: true, skipEmptyLines: true }).data;
}

const columns = (rows, ...names) => rows.map((row) => names.map((name) => row[name]));

async function punch({ clock }, person, kind, time, fields) {
  clock.set(time);
  expectSuccess(
    await person.post(
      '/attendance',
      honestPunch(time, { kind, ...(await uploadCapture(person)), ...fields }),
    ),
  );
}

test('hours that await review have a column of their own, and days fall in the workplace’s month', async (t) => {
  const company = await teamFor(t);
  const { hr, report } = company;
  await company.enrol(report);
  await punch(company, report, 'in', '2027-03-01T08:02+07:00');
  await punch(company, report, 'out', '2027-03-01T17:11+07:00');
  await punch(company, report, 'in', '2027-03-02T08:00+07:00', { mocked: true });
  await punch(company, report, 'out', '2027-03-02T16:30+07:00');
  await punch(company, report, 'in', '2027-03-03T08:00+07:00');
  await punch(company, report, 'in', '2027-03-31T23:30Z');

  assert.deepEqual(
    columns(
      await exported(hr, 'month=2027-03'),
      'Date',
      'In',
      'Out',
      'Hours',
      'Hours Awaiting Review',
      'Status',
    ),
    [
      ['2027-03-01', '08:02', '17:11', '9.15', '', 'completed'],
      ['2027-03-02', '08:00', '16:30', '', '8.50', 'flagged'],
      ['2027-03-03', '08:00', '', '', '', 'flagged'],
    ],
  );
  assert.deepEqual(columns(await exported(hr, 'month=2027-04'), 'Date', 'In', 'Status'), [
    ['2027-04-01', '06:30', 'open'],
  ]);
  assert.match(
    (await hr.get('/attendance/export?month=2027-03&decimalMark=,')).bytes.toString(),
    /;08:02;17:11;9,15;/,
  );
});

test('approved leave, sickness and overtime are listed on their days, and nothing unapproved is', async (t) => {
  const { hr, report, supervisor } = await teamFor(t);
  await hr.post('/holidays', { date: '2027-03-09', name: 'Nyepi' });
  const acrossMonths = leave(31, 31, { endDate: '2027-04-01' });
  for (const request of [
    leave(5, 10),
    sick(15),
    overtime(20, '10:00', '11:00'),
    overtime(20, '22:30', '01:00'),
    acrossMonths,
  ]) {
    expectSuccess(await decide(supervisor, await submit(report, request), 'approved'));
  }
  await submit(report, leave(22));
  await decide(supervisor, await submit(report, sick(23)), 'rejected', 'No');

  assert.deepEqual(
    columns(
      await exported(hr, 'month=2027-03'),
      'Date',
      'Status',
      'Working Day',
      'Leave Days',
      'Sick Days',
      'Overtime Hours',
    ),
    [
      ['2027-03-05', 'leave', 'yes', '1', '', ''],
      ['2027-03-08', 'leave', 'yes', '1', '', ''],
      ['2027-03-10', 'leave', 'yes', '1', '', ''],
      ['2027-03-15', 'sick', 'yes', '', '1', ''],
      ['2027-03-20', 'not_clocked', 'no', '', '', '3.50'],
      ['2027-03-31', 'leave', 'yes', '1', '', ''],
    ],
  );
  assert.deepEqual(columns(await exported(hr, 'month=2027-04'), 'Date', 'Leave Type'), [
    ['2027-04-01', 'annual'],
  ]);
});

test('=1+1 <b> stays text, and 00417 keeps its zeros', async (t) => {
  const { hr, report, supervisor } = await teamFor(t, {
    employeeNo: '00417',
    fullName: '=1+1 <b>',
    department: 'R&D;=2, "Zoë"',
  });
  await decide(supervisor, await submit(report, sick(1)), 'approved');
  const reply = await hr.get('/attendance/export?month=2027-03');
  assert.equal(reply.headers['content-type'], 'text/csv; charset=utf-8');
  assert.match(
    reply.bytes.toString(),
    /^\uFEFFEmployee No,.*\r\n00417,"'=1\+1 <b>","R&D;=2, ""Zoë""",2027-03-01,.*\r\n$/,
  );
  assert.equal((await exported(hr, 'month=2027-03&keepZeros=true'))[0]['Employee No'], '="00417"');
  assert.equal((await supervisor.get('/attendance/export?month=2027-03')).status, 403);
});

test('nobody is lost or repeated in a company of several hundred', async (t) => {
  const { hr, parts, clock } = await teamFor(t);
  const numbers = Array.from({ length: 450 }, (_, n) => `N${String(n).padStart(3, '0')}`);
  await sendStaff(
    hr,
    [
      'Employee No,Name,Email,Work Mode',
      ...numbers.map((no) => `${no},A B,${no}@c.example,Operational`),
    ].join('\n'),
  );
  const staff = await parts.db
    .selectFrom('employees')
    .select('id')
    .where('employeeNo', 'in', numbers)
    .execute();
  const day = { ...sick(1), note: '', status: 'approved', createdAt: new Date(clock.now()).toISOString() };
  await parts.db
    .insertInto('requests')
    .values(staff.map(({ id }) => ({ ...day, id, employeeId: id })))
    .execute();
  assert.deepEqual(columns(await exported(hr, 'month=2027-03'), 'Employee No').flat(), numbers);
});
