import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { readPdf } from '../../testing/readPdf.js';
import { errorsOf, sendPayroll, workbook } from '../../testing/sheets.js';
import { startTestCompany } from '../../testing/testCompany.js';

let company, ana, budi, rizki;
before(async () => {
  company = await startTestCompany();
  ana = await company.hire({ employeeNo: '00417', fullName: 'Ana Lestari' });
  budi = await company.hire({ employeeNo: '00418', fullName: 'Budi Santoso' });
  rizki = await company.hire({ employeeNo: '00501', fullName: 'Muhammad Rizki' });
  await company.hire({ employeeNo: '00502', fullName: 'Muhammad Fajar' });
  await company.hire({ employeeNo: '00503', fullName: 'Muhammad Rizki Pratama' });
});
after(() => company.stop());

const send = (file, fields) => sendPayroll(company.hr, file, fields);
// A column called Pay is marked, as HR would.
const preview = (file, fields) =>
  send(file, {
    dryRun: true,
    period: '2030-01',
    ...(/[,;]Pay\b/.test(file) && { earnings: 'Pay' }),
    ...fields,
  });
const countsOf = ({ body }) => [body.created, body.updated, body.unchanged];
const rolesOf = ({ body }) => Object.fromEntries(body.columns.map(({ name, role }) => [name, role]));
const slipsOf = async (person, period) => (await person.get(`/slips?period=${period}`)).body.items;
const slipOf = async (person, period) =>
  (await person.get(`/slips/${(await slipsOf(person, period))[0].id}`)).body;

async function netsOf(file, fields) {
  const { body } = await preview(file, fields);
  assert.deepEqual(body.errors, []);
  return body.sample.map(({ net }) => net);
}

async function assertError(file, fields, cell, cause) {
  const errors = errorsOf(await preview(file, fields));
  assert.deepEqual(Object.keys(errors), [cell], JSON.stringify(errors));
  assert.match(errors[cell], cause);
}

test('00417;4.750.000,50 is that employee and that amount, in the preview and the import', async () => {
  const file = 'Employee No;Salary\n00417;4.750.000,50';
  const shown = await send(file, { dryRun: true, period: '2027-01', earnings: 'Salary' });
  assert.deepEqual(shown.body.sample, [
    { row: 2, action: 'created', employeeNo: '00417', fullName: 'Ana Lestari', net: 4750000.5 },
  ]);
  assert.deepEqual(await slipsOf(ana, '2027-01'), []);
  assert.deepEqual((await send(file, { period: '2027-01', earnings: 'Salary' })).body, shown.body);
  assert.deepEqual((await slipOf(ana, '2027-01')).lines, [
    { label: 'Salary', kind: 'earning', amount: 4750000.5 },
  ]);
});

test('a Net of 1400.00 for 1400.35 is refused, naming the row, and nobody gets a slip', async () => {
  const sheet = (net) =>
    `Employee No,Salary,Transport,Union,Net\n00418,10,,,10\n00417,1200.10,300.20,99.95,${net}`;
  const fields = { period: '2027-02', currency: 'USD', deductions: 'Union' };
  const refused = await send(sheet('1400.00'), fields);
  assert.deepEqual([refused.status, refused.body.errors[0].row], [422, 3]);
  assert.match(refused.body.message, /Row 3, “Net” \(E3\).*1,400\.00.*1,400\.35/);
  assert.deepEqual(await slipsOf(budi, '2027-02'), []);

  assert.deepEqual((await send(sheet('1400.35'), fields)).body.totals, {
    earnings: 1510.3,
    deductions: 99.95,
    net: 1410.35,
  });
  const slip = await slipOf(ana, '2027-02');
  assert.equal(slip.net, 1400.35);
  assert.match(await readPdf((await ana.get(`/media/${slip.fileKey}`)).bytes), /Net USD 1,400\.35/);
});

test('a repeat changes nothing, and a changed slip is replaced only when asked', async () => {
  const sheet = (pay) => `Employee No,THR\n00417,${pay}\n00418,200`;
  const fields = { type: 'holiday_bonus', period: '2027', earnings: 'THR' };
  const audit = async () => (await company.hr.get('/audit')).body.items;
  const both = await Promise.all([send(sheet(100), fields), send(sheet(100), fields)]);
  assert.deepEqual(both.map(countsOf).sort(), [
    [0, 0, 2],
    [2, 0, 0],
  ]);
  const entries = await audit();
  assert.deepEqual(
    entries.slice(0, 3).map(({ action }) => action),
    ['applied', 'published', 'published'],
  );
  await send(sheet(100), fields);
  assert.match(errorsOf(await send(sheet(150), fields)).A2, /already has a different slip/);
  assert.deepEqual(await audit(), entries);

  assert.deepEqual(countsOf(await send(sheet(150), { ...fields, replace: 'true' })), [0, 1, 1]);
  assert.equal((await slipOf(ana, '2027')).net, 150);
  const { body } = await company.hr.get(`/slips?employeeId=${ana.id}&period=2027`);
  assert.deepEqual(
    body.items.map(({ withdrawn }) => withdrawn),
    [false, true],
  );
});

const pay = (first, second = '1') => `Employee No;Pay\n00417;${first}\n00418;${second}`;

test('amounts are read as people write them', async () => {
  for (const written of [
    '4750000',
    'Rp 4,750,000',
    'Rp4.750.000,-',
    '4 750 000,00',
    'IDR 4,750,000.00',
    '4750000.0000000001',
  ]) {
    assert.deepEqual(await netsOf(pay(written)), [4750000, 1], written);
  }
});

test('1.234 is settled by the sheet, the currency or HR, and never by a guess', async () => {
  assert.deepEqual(await netsOf(pay('750.000', '4.750.000')), [750000, 4750000]);
  assert.deepEqual(await netsOf(pay('4,750', '99.95'), { currency: 'USD' }), [4750, 99.95]);
  assert.deepEqual(await netsOf(pay('Rp 750.000')), [750000, 1]);
  assert.deepEqual(await netsOf(pay('4,750'), { currency: 'JPY' }), [4750, 1]);
  assert.deepEqual(await netsOf(pay('1.234', '2.5'), { currency: 'KWD' }), [1.234, 2.5]);
  assert.deepEqual(await netsOf(pay('1.234'), { decimalMark: ',' }), [1234, 1]);

  await assertError(pay('1.234'), {}, 'B2', /“1.234” could be 1.234 or 1234/);
  await assertError(pay('750.000', '99.95'), {}, 'B2', /could be 750 or 750000/);
  await assertError(pay('1.234'), { decimalMark: '.' }, 'B2', /at most 2 decimals/);
  await assertError(pay('99.95'), { decimalMark: ',' }, 'B2', /not written with a decimal comma/);
  assert.equal((await preview(pay('1.234'))).body.needsDecimalMark, true);
});

test('what is not an amount, or not an employee, is an error in its cell', async () => {
  await assertError(pay('$100'), {}, 'B2', /not an amount in IDR/);
  await assertError(pay('5 jt'), {}, 'B2', /not an amount/);
  await assertError(pay('4.75E+06'), {}, 'B2', /may have lost digits/);
  await assertError('Employee No,Pay\n00417,4,750,000', {}, 'C2', /no heading/);
  await assertError('Employee No,Pay,Bonus\n00417,1,#REF!', { earnings: 'Pay,Bonus' }, 'C2', /not an amount/);
  await assertError('Employee No,Pay\n417,1', {}, 'A2', /“00417” \(Ana Lestari\) only in leading zeros/);
  await assertError('Employee No,Pay\n999,1', {}, 'A2', /No employee has the number “999”/);
  await assertError('Employee No,Pay\n00417,1\n00417,1', {}, 'A3', /in row 2 too/);
  await assertError('Employee No,Pay,PAY\n00417,1,5', {}, 'C1', /Column B holds this too/);
  await assertError('Employee No,Pay,Currency\n00417,1,USD', {}, 'C2', /for USD/);
  await assertError('Employee No,Pay\n00417,1\n,1', {}, 'A3', /If this row is a total/);
});

test('deductions count once, whether plain, negative or in brackets', async () => {
  for (const written of ['25', '-25', '(25)', '25-']) {
    assert.deepEqual(
      await netsOf(`Employee No,Pay,Union\n00417,100,${written}\n00418,100,-`, { deductions: '["Union"]' }),
      [75, 100],
    );
  }
  assert.deepEqual(await netsOf('Employee No,Pay,Union,Net\n00417,100,-25,75'), [75]);
});

test('a negative among positive amounts is a refund only when the Net confirms it', async () => {
  await assertError(
    'Employee No,Pay,Tax\n00417,100,25\n00418,100,-5',
    { deductions: 'Tax' },
    'C3',
    /would be an earning of 5\.00/,
  );
  assert.deepEqual(await netsOf('Employee No,Pay,Tax,Net\n00417,100,25,75\n00418,100,-5,105'), [75, 105]);
});

test('a payroll sheet as it is: columns that are not pay are not paid', async () => {
  const file = [
    'PT Contoh;Payroll March 2027',
    'No;NIK;Name;Bank Account;Joined;Work Days;Basic;Phone Allowance;Tunjangan Hari Raya;Gross;PPh 21;Total Deductions;Take Home Pay',
    '1;00417;Ana Lestari;123456789;01/02/2020;22;5.000.000;100.000;-;5.100.000;250.000;250.000;4.850.000',
    '2;00418;Budi S.;987654321;15/06/2021;20;4.000.000;;50.000;4.050.000;0;0;4.050.000',
    ';;TOTAL;;;;9.000.000;100.000;50.000;9.150.000;250.000;250.000;8.900.000',
  ].join('\n');
  const reply = await preview(file);
  assert.deepEqual(
    Object.entries(rolesOf(reply)).filter(([, role]) => /earning|deduction|net/.test(role)),
    [
      ['Basic', 'earning'],
      ['Phone Allowance', 'earning'],
      ['Tunjangan Hari Raya', 'earning'],
      ['PPh 21', 'deduction'],
      ['Take Home Pay', 'net'],
    ],
  );
  assert.deepEqual([reply.body.errors, reply.body.totals.net], [[], 8_900_000]);
  assert.deepEqual(
    reply.body.warnings.map(({ message }) => message),
    [
      'Row 2: Not on the slips: “Bank Account”, “Work Days”, “Gross”, “Total Deductions”.',
      'Row 5: Left out, because it is a total.',
    ],
  );
});

test('a Net sorts the other columns by their sums, whatever their headings', async () => {
  const reply = await preview(
    'NIK,Hadir,Pokok,Lembur,Bruttolohn,Pension,Tax,Firma,Gaji Diterima\n00417,22,5000,300,5300,100,50,185,5250\n00418,19,4000,0,4000,80,70,148,3990',
  );
  assert.deepEqual(reply.body.errors, []);
  assert.deepEqual(Object.values(rolesOf(reply)).slice(1), [
    'ignore',
    'earning',
    'earning',
    'ignore',
    'deduction',
    'earning',
    'ignore',
    'net',
  ]);
});

test('with no known Net nothing is published until HR marks the columns, which are then remembered', async () => {
  const file = 'Employee No,Lohn,Essen,Steuer,Auszahlung\n00417,1000,200,50,1150\n00418,900,0,70,830';
  const stopped = await send(file, { period: '2027-05' });
  assert.deepEqual([stopped.status, await slipsOf(ana, '2027-05')], [422, []]);
  assert.deepEqual(Object.values(rolesOf(stopped)).slice(1), ['earning', 'earning', 'deduction', 'net']);
  assert.equal((await send(file, { period: '2027-05', net: 'Auszahlung' })).body.totals.net, 1980);
  assert.deepEqual(await netsOf(file), [1150, 830]);

  const noNet = 'Employee No,Wage,Dues\n00417,1000,50';
  await assertError(noNet, { deductions: 'Dues' }, '1', /mark each of these.*: “Wage”/);
  await send(noNet, { period: '2027-06', earnings: 'Wage', deductions: 'Dues' });
  assert.deepEqual(await netsOf('Employee No,DUES,Wage\n00417,70,2000'), [1930]);
  await assertError('Employee No,Wage,Dues,Pension\n00417,1000,50,90', {}, '1', /: “Pension”/);
});

test('a Net that a later column goes on from is not taken on trust', async () => {
  await assertError(
    'NIK,Basic,Tax,Net,Advance,Transfer\n00417,1000,100,900,330,570',
    {},
    '1',
    /No column is known to be the Net/,
  );
});

test('a subtotal that is out of date does not stand in for its parts', async () => {
  const rows = ['00417,1000,210,1210,100,1110', '00418,900,170,1000,90,910'];
  await assertError(
    `NIK,Base,Meals,Zwischensumme,Tax,Net\n${rows.join('\n')}`,
    {},
    'D1',
    /not always the sum of “Base”, “Meals”/,
  );
  await assertError(`NIK,Base,Meals,Gross,Tax,Net\n${rows[1]}`, {}, 'D1', /not always the sum/);
  assert.deepEqual(await netsOf('NIK,Gross,Tax,Net\n00417,100,5,95'), [95]);
});

test('without a Net, subtotals are checked against the marks', async () => {
  const file = 'NIK,Base,Meals,Fund,Club,Taken\n00417,1000,210,50,33,83\n00418,900,170,45,60,105';
  const marks = { earnings: 'Base,Meals', deductions: 'Fund,Club', ignore: 'Taken' };
  assert.deepEqual(await netsOf(file, marks), [1127, 965]);
  await assertError(file, { ...marks, deductions: 'Fund,Club,Taken', ignore: '' }, 'F1', /counted twice/);
  await assertError(
    file,
    { ...marks, earnings: 'Base,Meals,Club', deductions: 'Fund' },
    'F1',
    /not as they are marked/,
  );
  await assertError(
    'NIK,Pay,Gross\n00417,1000,1200',
    { ignore: 'Gross' },
    'C2',
    /come to 1,000.00, not 1,200.00/,
  );
});

test('a name that is not this employee’s stops the import until HR confirms that very row', async () => {
  const sheet = (name) => `Employee No,Karyawan,Pay,Net\n00501,${name},100,100\n00417,Ana Lestari,100,100`;
  for (const name of ['MUHAMMAD RIZKI', 'M. Rizki', 'Rizki', '"Rizki, Muhammad"', 'Muhammad Rizki S.Kom'])
    await netsOf(sheet(name));
  await assertError(sheet('Muhammad Fajar'), {}, 'A2', /is Muhammad Rizki’s.*fits Muhammad Fajar \(00502\)/);
  await assertError(sheet('Muhammad Rizki P.'), {}, 'A2', /fits Muhammad Rizki Pratama/);

  const period = '2027-07';
  const { status, body } = await send(sheet('Muhammad Ilham'), { period });
  assert.deepEqual([status, body.errors[0].confirmable, await slipsOf(rizki, period)], [422, true, []]);
  assert.equal((await send(sheet('Muhammad Fajar'), { period, confirm: body.confirmation })).status, 422);
  assert.equal((await send(sheet('Muhammad Ilham'), { period, confirm: body.confirmation })).body.created, 2);
});

test('a hidden row and another period stop the import', async () => {
  const rows = (period) => [
    ['NIK', 'Periode', 'Basic', 'Net'],
    ['00417', period, 100, 100],
  ];
  const hidden = workbook(
    { Pay: rows('') },
    { edit: (book) => (book.Sheets.Pay['!rows'] = [{}, { hidden: true }]) },
  );
  await assertError(hidden, {}, '2', /“00417” is hidden/);
  const asDate = (serial) => ({ t: 'n', v: serial, z: 'mmm-yy' });
  for (const period of ['2029-12', 'Desember 2029', 'Jan 2029', '02/2030', 203002, asDate(47_453)])
    await assertError(workbook({ Pay: rows(period) }), {}, 'B2', /the slips are for 2030-01/);
  for (const period of ['2030-01', 'Januari 2030', '21 Dec 2029 – 20 Jan 2030', '31/01/2030', asDate(47_490)])
    await netsOf(workbook({ Pay: rows(period) }));
});

test('a Net is published as the sheet rounds it, with a line for the rounding', async () => {
  const money = (v, f) => ({ t: 'n', v, f, z: '"Rp "#,##0' });
  const formulas = workbook({
    Pay: [
      ['NIK', 'Basic', 'Lembur', 'BPJS', 'Net'],
      ['00417', money(5_000_000), money(216_763.00578), money(104_335.2601), money(5_112_427.74568)],
    ],
  });
  await send(formulas, { period: '2027-08' });
  const { net, lines } = await slipOf(ana, '2027-08');
  assert.deepEqual([net, lines.at(-1)], [5_112_428, { label: 'Rounding', kind: 'earning', amount: 0.25 }]);

  const sheet = (...nets) =>
    [
      'NIK,Pay,Tax,Net',
      ...nets.map((one, at) => `${['00417', '00418', '00501'][at]},5000300,10${at}123,${one}`),
    ].join('\n');
  assert.deepEqual(await netsOf(sheet(4_900_178)), [4_900_178]);
  assert.deepEqual(await netsOf(sheet(4_900_000, 4_899_000, 4_899_000)), [4_900_000, 4_899_000, 4_899_000]);
  await assertError(sheet(4_900_180), {}, 'D2', /come to 4,900,177/);
  await assertError(sheet(4_900_000, 4_899_177, 4_898_177), {}, 'D2', /come to 4,900,177/);
  await assertError(sheet(4_900_000, 4_899_000, 4_897_000), {}, 'D4', /come to 4,898,177/);
});

test('replacing a slip with a row of zeros withdraws it, and says so', async () => {
  const sheet = (pay) => `NIK,Basic,Net\n00417,${pay},${pay}\n00418,5,5`;
  const period = '2027-09';
  await send(sheet(100), { period });
  assert.match(errorsOf(await send(sheet(0), { period })).A2, /already has a different slip/);
  const reply = await send(sheet(0), { period, replace: 'true' });
  assert.match(reply.body.warnings[0].message, /Ana Lestari’s slip is withdrawn/);
  assert.deepEqual([countsOf(reply), await slipsOf(ana, period)], [[0, 1, 1], []]);
});

test('HR’s marks outrank the headings, and must name real columns', async () => {
  const file = 'Employee No,Pay,Tax,"Loan, car",Sick days\n00417,100,5,7,11';
  assert.deepEqual(await netsOf(file, { deductions: 'Loan, car', earnings: 'Pay,Sick days,Tax' }), [109]);
  assert.equal((await preview(file, { deductions: 'Taxes' })).body.code, 'unknown_column');
  assert.equal((await preview(file, { deductions: 'Tax', ignore: 'Tax' })).body.code, 'marked_twice');
  assert.equal((await preview(file, { period: '2027' })).body.fields.period, 'Give the month, like 2027-03');
});

test('a workbook’s numbers are taken by value, and formulas rounded to the cent', async () => {
  const book = (...cells) =>
    workbook({
      Pay: [
        ['Employee No', 'Pay', 'Tax'],
        [{ t: 'n', v: 417, z: '00000' }, ...cells],
      ],
    });
  const usd = { currency: 'USD', earnings: 'Pay', deductions: 'Tax' };
  assert.deepEqual(await netsOf(book({ t: 'n', v: 4750, z: '#,##0' }, 0.1 + 0.2), usd), [4749.7]);
  assert.deepEqual(await netsOf(book({ t: 'n', v: 1.005, f: '2.01/2' }), usd), [1.01]);
  await assertError(book(1.234), usd, 'B2', /at most 2 decimals/);
  await assertError(book(100, { t: 'n', v: 0.05, z: '0%' }), usd, 'C2', /“5%” is not an amount/);
  await assertError(book(100, { t: 'e', v: 7 }), usd, 'C2', /gives an error/);
});
