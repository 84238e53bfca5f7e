import assert from 'node:assert/strict';
import { test } from 'node:test';
import { expectSuccess, refusalOf } from '../../testing/apiClient.js';
import { enter, exportOf } from '../../testing/punching.js';
import { decide, leave, overtime, sick, submit, teamFor } from '../../testing/requests.js';
import { honestPunch, uploadCapture } from '../../testing/samples.js';
import { sendStaff } from '../../testing/sheets.js';

/** The rows that tell of something other than a plain absence. */
const exported = async (hr, query) => (await exportOf(hr, query)).filter((row) => row.Status !== 'absent');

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
  const { hr } = await teamFor(t);
  const numbers = Array.from({ length: 450 }, (_, n) => `N${String(n).padStart(3, '0')}`);
  await sendStaff(
    hr,
    [
      'Employee No,Name,Email,Work Mode',
      ...numbers.map((no) => `${no},A B,${no}@c.example,Operational`),
    ].join('\n'),
  );
  const rows = await exportOf(hr, 'month=2027-03&by=employee');
  assert.deepEqual(
    columns(rows, 'Employee No')
      .flat()
      .filter((no) => no.startsWith('N')),
    numbers,
  );
});

test('the 21st to the 20th, with absences, lateness and totals worked by hand', async (t) => {
  const { hr, hire, office, clock, supervisor } = await teamFor(t);
  await hr.patch(`/locations/${office.id}`, { startsAt: '08:00', graceMinutes: 10 });
  const ayu = await hire({ employeeNo: 'A', joinedOn: '2027-03-15', supervisorId: supervisor.id });
  await hire({ employeeNo: 'B', joinedOn: '2027-02-01', leftOn: '2027-02-23' });
  await hire({ employeeNo: 'C', joinedOn: '2027-03-22' });
  await decide(supervisor, await submit(ayu, leave(18)), 'approved');
  clock.set('2027-03-22T09:00+07:00');
  for (const [day, from, to] of [
    [15, '08:10', '16:30'],
    [16, '08:11', '16:31'],
    [17, '08:45', '17:05'],
    [20, '10:00', '12:00'],
  ]) {
    await enter(hr, ayu, 'in', `2027-03-${day} ${from}`);
    await enter(hr, ayu, 'out', `2027-03-${day} ${to}`);
  }

  const range = 'from=2027-02-21&to=2027-03-20';
  const theirs = async (query) =>
    (await exportOf(hr, query)).filter((row) => row['Employee No'].length === 1);
  const days = await theirs(range);
  assert.equal(Object.keys(days[0]).at(-1), 'Late Minutes');
  assert.deepEqual(columns(days, 'Employee No', 'Date', 'Status', 'Hours', 'Late Minutes'), [
    ['A', '2027-03-15', 'completed', '8.33', ''],
    ['A', '2027-03-16', 'completed', '8.33', '11'],
    ['A', '2027-03-17', 'completed', '8.33', '45'],
    ['A', '2027-03-18', 'leave', '', ''],
    ['A', '2027-03-19', 'absent', '', ''],
    ['A', '2027-03-20', 'completed', '2.00', ''],
    ['B', '2027-02-22', 'absent', '', ''],
    ['B', '2027-02-23', 'absent', '', ''],
  ]);
  const totals = ['Employee No', 'Days Worked', 'Days Absent', 'Hours', 'Late Minutes', 'Leave Days'];
  assert.deepEqual(columns(await theirs(`${range}&by=employee`), ...totals), [
    ['A', '4', '1', '27.00', '56', '1'],
    ['B', '0', '2', '0.00', '0', '0'],
  ]);
  assert.deepEqual((await ayu.get('/attendance?month=2027-03')).body.absences, [
    { date: '2027-03-18', status: 'leave' },
    { date: '2027-03-19', status: 'absent' },
  ]);
});

test('sickness or work on a day of leave is marked as a clash', async (t) => {
  const { hr, report, supervisor, clock } = await teamFor(t);
  for (const request of [leave(2, 4), sick(3)])
    await decide(supervisor, await submit(report, request), 'approved');
  clock.set('2027-03-05T09:00+07:00');
  await enter(hr, report, 'in', '2027-03-04 08:00');
  assert.deepEqual(columns(await exported(hr, 'month=2027-03'), 'Date', 'Clash'), [
    ['2027-03-02', ''],
    ['2027-03-03', 'leave and sick'],
    ['2027-03-04', 'leave and work'],
  ]);
});

test('a range must be whole, in order, and no longer than a year', async (t) => {
  const { hr } = await teamFor(t);
  const queries = [
    '',
    'from=2027-03-01',
    'month=2027-03&to=2027-03-02',
    'from=2027-03-02&to=2027-03-01',
    'from=2026-01-01&to=2027-01-02',
  ];
  const replies = await Promise.all(queries.map((query) => hr.get(`/attendance/export?${query}`)));
  assert.deepEqual(replies.map(refusalOf), [
    ...Array(3).fill('400 malformed'),
    '422 end_before_start',
    '422 range_too_long',
  ]);
});

test('a day of only rejected punches says so, and counts as absent and as awaiting review', async (t) => {
  const company = await teamFor(t);
  const { hr, report, clock } = company;
  await company.enrol(report);
  await punch(company, report, 'in', '2027-03-01T08:02+07:00', { accuracyM: 140 });
  clock.set('2027-03-02T08:00+07:00');
  const theirs = async (query) =>
    (await exportOf(hr, query)).filter((row) => row['Employee No'] === report.employeeNo);
  assert.deepEqual(columns(await theirs('month=2027-03'), 'Status'), [['rejected']]);
  assert.deepEqual(
    columns(await theirs('month=2027-03&by=employee'), 'Days Absent', 'Days Awaiting Review'),
    [['1', '1']],
  );
});

test('the time between leaving and coming back is no absence', async (t) => {
  const { hr, report, clock } = await teamFor(t);
  await hr.patch(`/employees/${report.id}`, { active: false });
  clock.set('2027-03-05T09:00+07:00');
  await hr.patch(`/employees/${report.id}`, { active: true });
  clock.set('2027-03-08T09:00+07:00');
  const rows = (await exportOf(hr, 'month=2027-03')).filter(
    (row) => row['Employee No'] === report.employeeNo,
  );
  const { absences } = (await hr.get(`/attendance?month=2027-03&employeeId=${report.id}`)).body;
  assert.deepEqual(
    [columns(rows, 'Date').flat(), absences.map(({ date }) => date)],
    Array(2).fill(['2027-03-01', '2027-03-05']),
  );
});
