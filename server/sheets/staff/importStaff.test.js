import assert from 'node:assert/strict';
import { test } from 'node:test';
import { utils } from '@e965/xlsx';
import iconv from 'iconv-lite';
import { formWithFile } from '../../testing/apiClient.js';
import { leave, decide, submit } from '../../testing/requests.js';
import { csv, errorsOf, sendStaff, workbook } from '../../testing/sheets.js';
import { companyFor } from '../../testing/testCompany.js';

const STAFF = [
  [
    'Employee No',
    'Full Name',
    'Email',
    'Phone',
    'Work Mode',
    'Role',
    'Supervisor No',
    'Location',
    'Leave Balance Days',
  ],
  [
    '00417',
    'José Muñoz',
    'jose@company.example',
    '',
    'head_office',
    'employee',
    '00419',
    'Head Office',
    '12.5',
  ],
  ['00418', '=1+1 <b>', 'odd@company.example', '0812 345', 'operational', '', '', '', '3'],
  [
    '00419',
    'Sari Wulandari',
    'sari@company.example',
    '+62 811',
    'head_office',
    'supervisor',
    '',
    'Head Office',
    '0',
  ],
];
const NEW = 'Employee No,Full Name,Email,Work Mode';

const countsOf = ({ body }) => [body.created, body.updated, body.unchanged];
const find = async (hr, employeeNo) => (await hr.get(`/employees?q=${employeeNo}`)).body.items[0];
const auditOf = async (hr) => (await hr.get('/audit')).body.items;

test('a blank phone and a supervisor defined further down: all linked, and a repeat changes nothing', async (t) => {
  const { hr, office } = await companyFor(t);
  const preview = await sendStaff(hr, csv(STAFF), { dryRun: true });
  assert.deepEqual([...countsOf(preview), preview.body.rows, preview.body.errors], [3, 0, 0, 3, []]);
  assert.equal(await find(hr, '00417'), undefined);

  assert.deepEqual((await sendStaff(hr, csv(STAFF), { filename: 'staff.csv' })).body, preview.body);
  const jose = await find(hr, '00417');
  assert.deepEqual(
    [jose.fullName, jose.phone, jose.supervisorName, jose.locationId, jose.leaveBalanceDays, jose.active],
    ['José Muñoz', '', 'Sari Wulandari', office.id, 12.5, true],
  );
  assert.equal((await find(hr, '00418')).fullName, '=1+1 <b>');
  const audit = await auditOf(hr);
  assert.equal(audit.filter(({ reason }) => reason === 'Imported from staff.csv').length, 4);

  assert.deepEqual(countsOf(await sendStaff(hr, csv(STAFF))), [0, 0, 3]);
  assert.deepEqual(await auditOf(hr), audit);
});

test('other spellings of the same sheet change nothing', async (t) => {
  const { hr } = await companyFor(t);
  await sendStaff(hr, csv(STAFF));
  const respelt = csv(STAFF, { delimiter: ';', newline: '\r\n' })
    .replace(
      /^.*/,
      'employeeNo;FULL NAME;E-mail;phone;work_mode;role;supervisorNo;LOCATION;Leave balance (days)',
    )
    .replaceAll('Head Office', 'HEAD OFFICE')
    .replaceAll('head_office', 'Head Office')
    .replace('supervisor;', 'Supervisor;')
    .replace('jose@', 'Jose@')
    .replace('12.5', '12,5');
  const numbered = STAFF.map((row) =>
    row.map((cell) => (/^004/.test(cell) ? { t: 'n', v: Number(cell), z: '00000' } : cell)),
  );
  for (const file of [iconv.encode(respelt, 'windows-1252'), workbook({ Staff: numbered })]) {
    const reply = await sendStaff(hr, file);
    assert.deepEqual([countsOf(reply), reply.body.warnings], [[0, 0, 3], []]);
  }
});

test('an absent column and an empty cell leave their field alone', async (t) => {
  const { hr, hire } = await companyFor(t);
  await hire({ employeeNo: 'E1', phone: '0811', role: 'supervisor', department: 'Sales' });
  const reply = await sendStaff(hr, 'Employee No,Phone,Role,Active,Department,Shoe size\ne1,-,,,Finance,42');
  assert.deepEqual(reply.body.changes, [{ column: 'Department', count: 1 }]);
  assert.match(reply.body.warnings[0].message, /“Shoe size”.*left out/);
  const { phone, role, active, department, leaveBalanceDays } = await find(hr, 'E1');
  assert.deepEqual(
    [phone, role, active, department, leaveBalanceDays],
    ['0811', 'supervisor', true, 'Finance', 12],
  );
});

test('each error names its cell and cause, and nothing is imported', async (t) => {
  const { hr, hire } = await companyFor(t);
  await hire({ employeeNo: '00500', email: 'taken@company.example' });
  const good = 'G1,Good Row,good@company.example,Operational';
  const withColumn = (heading, value) =>
    `${NEW},${heading}\n${good}\n7,Ana,ana@company.example,Operational,${value}`;
  for (const [file, cell, cause] of [
    [`${NEW}\n${good}\n7,Ana,not-an-address,Operational`, 'C3', /valid email/],
    [`${NEW}\n${good}\n7,Ana,ana@company.example,Remote`, 'D3', /Head Office or Operational/],
    [`${NEW}\n${good}\n7,,ana@company.example,Operational`, 'B3', /needs a value under “Full Name”/],
    [`${NEW}\n${good}\n,Ana,ana@company.example,Operational`, 'A3', /Enter the employee number/],
    [`${NEW}\n${good}\ng1,Ana,ana@company.example,Operational`, 'A3', /in row 2 too/],
    [`${NEW}\n${good}\n7,Ana,GOOD@company.example,Operational`, 'C3', /in row 2 too/],
    [`${NEW}\n${good}\n7,Ana,taken@company.example,Operational`, 'C3', /\(00500\) already has/],
    [`${NEW}\n${good}\n500,Ana,ana@company.example,Operational`, 'A3', /leading zeros/],
    [`${NEW}\n${good}\n3.17E+15,Ana,ana@company.example,Operational`, 'A3', /Format the column as text/],
    [`${NEW}\n${good}\n7,JosÃ© Luis,ana@company.example,Operational`, 'B3', /garbled/],
    [
      iconv.encode(`${NEW}\n${good}\n7,Татьяна,ana@company.example,Operational`, 'windows-1251'),
      'B3',
      /garbled/,
    ],
    [`${NEW}\n${good}\n7,Ana,ana@company.example,Operational,spare`, 'E3', /no heading/],
    [withColumn('Supervisor No', 'X9'), 'E3', /No employee has the number “X9”/],
    [withColumn('Supervisor No', '7'), 'E3', /own supervisor/],
    [withColumn('Location', 'Moon'), 'E3', /No location is called “Moon”/],
    [withColumn('Leave Balance', '1.234'), 'E3', /could be 1.234 or 1234/],
    [withColumn('Active', 'maybe'), 'E3', /Yes or No/],
    [withColumn('Name', 'Ana'), 'E1', /Column B holds this too/],
    [withColumn('Joined On', '01/02/2024'), 'E3', /could be 2024-02-01 or 2024-01-02/],
    [withColumn('Joined On', '31/02/2024'), 'E3', /not a date/],
    [withColumn('Left On', '2024-02-01'), 'E3', /joined too/],
    [withColumn('Left On,Joined On', '2024-02-01,2025-01-01'), 'E3', /before the first/],
  ]) {
    const [preview, applied] = [await sendStaff(hr, file, { dryRun: true }), await sendStaff(hr, file)];
    assert.deepEqual(
      [preview.status, applied.status, Object.keys(errorsOf(preview))],
      [200, 422, [cell]],
      String(cause),
    );
    assert.match(errorsOf(preview)[cell], cause);
    assert.deepEqual(applied.body.errors, preview.body.errors);
  }
  assert.equal(await find(hr, 'G1'), undefined);
});

test('HR matches unknown columns once, and two can make the name', async (t) => {
  const { hr } = await companyFor(t);
  const sheet = (number) =>
    `Kennung;Vorname;Nachname;Post;Work Mode\n${number};Sari;Wulandari;s${number}@company.example;Operational`;
  assert.match(errorsOf(await sendStaff(hr, sheet(71)))[1], /holds the employee number/);
  await sendStaff(hr, sheet(71), { employeeNo: '$A', fullName: 'Vorname,Nachname', email: 'Post' });
  await sendStaff(hr, sheet(72));
  await sendStaff(
    hr,
    'Employee ID,Last Name,First Name,Email,Work Mode\n73,Wulandari,Sari,s@company.example,Operational',
  );
  for (const number of ['71', '72', '73']) assert.equal((await find(hr, number)).fullName, 'Sari Wulandari');
});

test('two rows of headings, a merged department and dates in their usual forms', async (t) => {
  const { hr } = await companyFor(t);
  const joined = [
    { t: 'n', v: 45_323, z: 'mm/dd/yyyy' },
    '01/02/2024',
    '1 Februari 2024',
    'Feb 1, 2024',
    '25.12.2023',
  ];
  const rows = [
    ['NIK', 'Nama', 'Contact', '', 'Job'],
    ['', '', 'Email', 'No HP', 'Departemen', 'Work Mode', 'Joined On'],
    ...joined.map((day, n) => [
      `K${n}`,
      `Person ${n}`,
      `k${n}@company.example`,
      '0812',
      n ? '' : 'Keuangan',
      'Operational',
      day,
    ]),
  ];
  const merges = ['A1:A2', 'B1:B2', 'C1:D1', 'E1:G1', 'E3:E6'].map(utils.decode_range);
  await sendStaff(hr, workbook({ Staff: rows }, { edit: (book) => (book.Sheets.Staff['!merges'] = merges) }));
  for (const number of ['K0', 'K1', 'K2', 'K3']) {
    const { department, phone, joinedOn } = await find(hr, number);
    assert.deepEqual([department, phone, joinedOn], ['Keuangan', '0812', '2024-02-01']);
  }
});

test('another person under an old number, an old balance and a phone without its zero wait for HR’s word', async (t) => {
  const { hr, hire } = await companyFor(t);
  const ana = await hire({ employeeNo: 'E1', fullName: 'Ana Lestari' });
  await hire({ employeeNo: 'E2', fullName: 'Budi Santoso' });
  const balance = (days) => `Employee No,Leave Balance\nE1,${days}`;
  assert.equal((await sendStaff(hr, balance(14))).status, 200);
  assert.match(errorsOf(await sendStaff(hr, balance(12))).B2, /moved to 14, and would be set to 12/);
  await decide(hr, await submit(ana, leave(2, 3)), 'approved');
  assert.equal((await sendStaff(hr, 'Employee No,Name\nE1,Ana Wijaya')).status, 200);

  for (const [file, cell, cause] of [
    [balance(15), 'B2', /moved to 12/],
    [
      workbook({
        Staff: [
          ['Employee No', 'Phone'],
          ['E1', 81234567801],
        ],
      }),
      'B2',
      /leading 0 or \+ may be lost/,
    ],
    ['Employee No,Name\nE1,Budi Santoso', 'A2', /fits Budi Santoso \(E2\)/],
    [
      'Employee No,Name,Email\nE2,Rina Putri,rina@company.example',
      'A2',
      /Budi Santoso’s, and would become “Rina Putri”/,
    ],
  ]) {
    const stopped = await sendStaff(hr, file);
    assert.match(errorsOf(stopped)[cell], cause);
    assert.equal((await sendStaff(hr, file, { confirm: stopped.body.confirmation })).body.updated, 1);
  }
});

test('a sheet meets the form’s rules and warnings', async (t) => {
  const { hr, hire } = await companyFor(t);
  const boss = await hire({ employeeNo: 'E1', role: 'supervisor' });
  await hire({ employeeNo: 'E2', supervisorId: boss.id });
  assert.match(
    errorsOf(await sendStaff(hr, 'Employee No,Supervisor No\nE1,E2')).B2,
    /already reports to them/,
  );

  const request = await submit(boss, leave(2, 3));
  const { body } = await sendStaff(hr, `${NEW},Active\nE1,,,,No\n9,Rina,rina@company.example,Head Office,`);
  assert.match(
    body.warnings.map(({ message }) => message).join('\n'),
    /1 person reports to them.*\n.*Rina. With no location/,
  );
  assert.equal((await hr.get(`/requests/${request.id}`)).body.status, 'cancelled');
});

test('headings alone and more than 50,000 rows are refused', async (t) => {
  const { hr } = await companyFor(t);
  assert.equal((await sendStaff(hr, NEW)).body.code, 'empty_sheet');
  assert.equal((await sendStaff(hr, `Employee No,Pay\n${'1,2\n'.repeat(50_001)}`)).status, 413);
});

test('a sheet cannot do to administrators what the form cannot', async (t) => {
  const { hr, hire } = await companyFor(t);
  const previewOf = async (file) => errorsOf(await sendStaff(hr, file, { dryRun: true }));
  assert.match((await previewOf('Employee No,Role\nHR1,Employee'))[2], /last active administrator/);
  await hire({ employeeNo: 'HR2', role: 'hr_admin' });
  assert.match((await previewOf('Employee No,Email\nHR2,mine@company.example'))[2], /theirs alone/);
  assert.match((await previewOf('Employee No,Leave Balance\nHR1,99'))[2], /your own/);
});

test('the same sheet sent twice at once adds everyone once', async (t) => {
  const { hr } = await companyFor(t);
  const replies = await Promise.all([sendStaff(hr, csv(STAFF)), sendStaff(hr, csv(STAFF))]);
  assert.deepEqual(replies.map(countsOf).sort(), [
    [0, 0, 3],
    [3, 0, 0],
  ]);
});

test('a file over 10 MB, a misspelt dryRun and anyone but HR are refused', async (t) => {
  const { hr, hire } = await companyFor(t);
  const large = await sendStaff(hr, Buffer.alloc(10 * 1024 * 1024 + 1, 'a'));
  assert.deepEqual([large.status, large.body.message], [413, 'A file can be at most 10 MB.']);
  assert.equal((await hr.post('/employees/import?dryrun=true', formWithFile(csv(STAFF)))).status, 400);
  assert.equal((await sendStaff(await hire(), csv(STAFF))).status, 403);
  assert.equal(await find(hr, '00417'), undefined);
});

test('the template, filled in, imports with no warning', async (t) => {
  const { hr } = await companyFor(t);
  const template = (await hr.get('/employees/import/template')).bytes.toString();
  const row =
    '7,Ana,ana@company.example,0811,Budi 0812,Sales,Clerk,Head Office,Employee,HR1,Head Office,No,12';
  assert.deepEqual((await sendStaff(hr, template + row)).body.warnings, []);
  const { emergencyContact, position, supervisorId, active } = await find(hr, '7');
  assert.deepEqual([emergencyContact, position, supervisorId, active], ['Budi 0812', 'Clerk', hr.id, false]);
});
