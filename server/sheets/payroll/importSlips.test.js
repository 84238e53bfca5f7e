import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { readPdf } from '../../testing/readPdf.js';
import { errorsOf, sendPayroll, workbook } from '../../testing/sheets.js';
import { startTestCompany } from '../../testing/testCompany.js';

let company, ana, budi;
before(async () => {
  company = await startTestCompany();
  ana = await company.hire({ employeeNo: '00417', fullName: 'Ana Lestari' });
  budi = await company.hire({ employeeNo: '00418', fullName: 'Budi Santoso' });
});
after(() => company.stop());

const send = (file, fields) => sendPayroll(company.hr, file, fields);
const preview = (file, fields) => send(file, { dryRun: true, period: '2030-01', ...fields });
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
  const shown = await send(file, { dryRun: true, period: '2027-01' });
  assert.deepEqual(shown.body.sample, [
    { row: 2, action: 'created', employeeNo: '00417', fullName: 'Ana Lestari', net: 4750000.5 },
  ]);
  assert.deepEqual(await slipsOf(ana, '2027-01'), []);
  assert.deepEqual((await send(file, { period: '2027-01' })).body, shown.body);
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
  const fields = { type: 'holiday_bonus', period: '2027' };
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
  await assertError('Employee No,Pay,Bonus\n00417,1,#REF!', {}, 'C2', /not an amount/);
  await assertError('Employee No,Pay\n417,1', {}, 'A2', /“00417” \(Ana Lestari\) only in leading zeros/);
  await assertError('Employee No,Pay\n999,1', {}, 'A2', /No employee has the number “999”/);
  await assertError('Employee No,Pay\n00417,1\n00417,1', {}, 'A3', /in row 2 too/);
  await assertError('Employee No,Pay,PAY\n00417,1,5', {}, 'C1', /Column B has this heading too/);
  await assertError('Employee No,Pay,Currency\n00417,1,USD', {}, 'C2', /for USD/);
  await assertError('Employee No,Pay,Period\n00417,1,2029-12', {}, 'C2', /for 2029-12/);
  await assertError('Employee No,Pay\n00417,1\n,1', {}, 'A3', /If this row is a total/);
});

test('deductions count once, whether plain, negative or in brackets', async () => {
  for (const written of ['25', '-25', '(25)', '25-']) {
    assert.deepEqual(
      await netsOf(`Employee No,Pay,Union\n00417,100,${written}\n00418,100,-`, { deductions: '["Union"]' }),
      [75, 100],
    );
  }
  assert.deepEqual(await netsOf('Employee No,Pay,Union\n00417,100,-25'), [75]);
});

test('a negative among positive amounts is a refund only when the Net confirms it', async () => {
  await assertError(
    'Employee No,Pay,Tax\n00417,100,25\n00418,100,-5',
    {},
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
    '2;00418;Someone Else;987654321;15/06/2021;20;4.000.000;;50.000;4.050.000;0;0;4.050.000',
    ';;TOTAL;;;;9.000.000;100.000;50.000;9.150.000;250.000;250.000;8.900.000',
  ].join('\n');
  const reply = await preview(file);
  assert.deepEqual(
    Object.entries(rolesOf(reply)).filter(([, role]) => role !== 'ignore'),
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
      'Row 4, “NIK” (B4): This number is Budi Santoso’s, but the sheet says “Someone Else”.',
      'Row 5: Left out, because it is a total.',
    ],
  );
});

test('a rate or a count is ignored, and an amount that names its rate is not', async () => {
  const reply = await preview(
    'Employee No,Leave pay (14 days),BPJS 2%,Tax %,overtimeHours,Daily rate\n00417,100,2,5,7,9',
  );
  assert.deepEqual(Object.values(rolesOf(reply)), ['earning', 'deduction', 'ignore', 'ignore', 'ignore']);
  assert.match(
    reply.body.warnings[0].message,
    /no Net column.*Not on the slips: “Tax %”, “overtimeHours”, “Daily rate”/,
  );
});

test('an unknown column that looks like an account or a sum waits for HR’s mark', async () => {
  const account = 'Employee No,Pay,BCA\n00417,100,5270123456';
  await assertError(account, {}, 'C1', /account or reference number/);
  assert.deepEqual(await netsOf(account, { ignore: 'bca' }), [100]);
  const sum = 'Employee No,Pay,Meals,Tax,To transfer\n00417,100,20,5,115\n00418,90,0,0,90';
  await assertError(sum, {}, 'E1', /adds up the ones before it/);
  assert.deepEqual(await netsOf(sum, { net: '$E' }), [115, 90]);
  assert.deepEqual(await netsOf('Employee No,Gross,Tax,Net\n00417,100,5,95'), [95]);
});

test('HR’s marks outrank the headings, and must name real columns', async () => {
  const file = 'Employee No,Pay,Tax,"Loan, car",Sick days\n00417,100,5,7,11';
  assert.deepEqual(await netsOf(file, { deductions: 'Loan, car', earnings: 'Sick days,Tax' }), [109]);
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
  const usd = { currency: 'USD' };
  assert.deepEqual(await netsOf(book({ t: 'n', v: 4750, z: '#,##0' }, 0.1 + 0.2), usd), [4749.7]);
  assert.deepEqual(await netsOf(book({ t: 'n', v: 1.005, f: '2.01/2' }), usd), [1.01]);
  await assertError(book(1.234), usd, 'B2', /at most 2 decimals/);
  await assertError(book(100, { t: 'n', v: 0.05, z: '0%' }), usd, 'C2', /“5%” is not an amount/);
  await assertError(book(100, { t: 'e', v: 7 }), usd, 'C2', /gives an error/);
});
