// Sheets that add up, or nearly, and must still be read rightly or asked about.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { csv, sendPayroll, sendStaff } from '../../testing/sheets.js';
import { companyFor } from '../../testing/testCompany.js';

const NAMES = ['Muhammad Rizki', 'Muhammad Fajar', 'Dewi Lestari', 'Agus Salim'];
const BASIC = [5_200_000, 6_150_000, 4_725_000, 829_000];
const TAX = [51_300, 120_700, 87_500, 1_100];

async function payrollFor(t) {
  const company = await companyFor(t);
  for (const [row, fullName] of NAMES.entries()) await company.hire({ employeeNo: `E${row}`, fullName });
  /** `cellsOf(basic, tax, row)` gives a row under `headings`. */
  async function send(headings, cellsOf, fields = { dryRun: true }) {
    const rows = NAMES.map((_, row) => [`E${row}`, ...cellsOf(BASIC[row], TAX[row], row)]);
    return (await sendPayroll(company.hr, csv([['Employee No', ...headings.split(', ')], ...rows]), fields))
      .body;
  }
  return { ...company, send };
}

const doubted = ({ errors }) => errors.filter(({ confirmable }) => confirmable).map(({ column }) => column);
const rolesOf = ({ errors, columns }) => [
  errors,
  columns
    .slice(1)
    .map(({ role }) => role)
    .join(' '),
];

test('a Net that forgets or reverses a line, or cannot tell two apart, is asked about', async (t) => {
  const { send } = await payrollFor(t);
  const loan = (row) => (row === 2 ? 500_000 : 0);
  const sheets = [
    await send('Basic, Tax, Loan, Net', (basic, tax, row) => [basic, tax, loan(row), basic - tax]),
    await send('Basic, Tax, Loan, Net', (basic, tax, row) => [
      basic,
      tax,
      loan(row),
      basic - tax + loan(row),
    ]),
    await send('Basic, Overtime, Tax, Net', (basic, tax) => [basic, 300_000, tax, basic - tax]),
    await send('Basic, THR, Tax, Net', (basic, tax) => [basic, basic, tax, basic - tax]),
  ];
  assert.deepEqual(sheets.map(doubted), [['Loan'], ['Loan'], ['Overtime'], ['THR']]);
});

test('equal and proportional columns keep their own sides', async (t) => {
  const { send } = await payrollFor(t);
  const sheets = [
    await send('Gaji, Transport, Arisan, Pajak, Gaji Netto', (basic, tax) => [
      basic,
      100_000,
      100_000,
      tax,
      basic - tax,
    ]),
    await send('Basic, Housing 20%, Transport 10%, Pension 10%, Net Payable', (basic) => [
      basic,
      basic / 5,
      basic / 10,
      basic / 10,
      basic * 1.2,
    ]),
    await send('Basic, Employer Pension, Employee Pension, Net Pay IDR', (basic) => [
      basic,
      basic / 20,
      basic / 20,
      basic * 0.95,
    ]),
    await send('Gaji, Tunj. PPh 21, PPh 21, THP', (basic, tax) => [basic, tax, tax, basic]),
  ];
  assert.deepEqual(sheets.map(rolesOf), [
    [[], 'earning earning deduction deduction net'],
    [[], 'earning earning earning deduction net'],
    [[], 'earning ignore deduction net'],
    [[], 'earning earning deduction net'],
  ]);
});

test('a part-timer’s Net may be rounded to a thousand like everyone’s', async (t) => {
  const { send } = await payrollFor(t);
  const { errors, sample } = await send('Basic, Tax, Net', (basic, tax) => [
    basic,
    tax,
    Math.round((basic - tax) / 1000) * 1000,
  ]);
  assert.deepEqual([errors, sample.at(-1).net], [[], 828_000]);
});

test('swapped people are caught under any heading and spelling of their names', async (t) => {
  const { send } = await payrollFor(t);
  const swapped = ['M. Fajar', 'Rizki, Muhammad', 'Mrs Dewi Lestari', 'Agus'];
  const { errors } = await send('Who, Basic, Net', (basic, tax, row) => [swapped[row], basic, basic]);
  assert.deepEqual(
    errors.map(({ row }) => row),
    [2, 3],
  );
});

test('another period is caught however it is written', async (t) => {
  const { send } = await payrollFor(t);
  const stops = [];
  for (const period of ['Mar-26', '2027-02-03', 'Février 2027', '02/27', 'Mar-27', '2027-03-02', '03/27'])
    stops.push((await send('Salary Month, Basic, Net', (basic) => [period, basic, basic])).errorCount > 0);
  assert.deepEqual(stops, [true, true, true, true, false, false, false]);
});

test('a column that was ignored while empty is asked about once it holds pay', async (t) => {
  const { send } = await payrollFor(t);
  const march = await send('Basic, Overtime', (basic) => [basic, 0], {
    earnings: 'Basic',
    ignore: 'Overtime',
  });
  const april = await send('Basic, Overtime', (basic, tax) => [basic, tax], { period: '2027-04' });
  assert.deepEqual([march.created, april.code], [4, 'sheet_has_errors']);
});

test('a staff row cannot hand a record to a stranger by leaving the email out, and reads short years', async (t) => {
  const { hr } = await payrollFor(t);
  const preview = async (text) => (await sendStaff(hr, text, { dryRun: true })).body;
  assert.deepEqual(doubted(await preview('Employee No,Name\nE2,Joko Susilo\nE3,Agus Santoso')), [
    'Employee No',
  ]);
  const dates = await preview('Employee No,Joined On\nE0,15-Jan-24\nE1,15/01/24\nE2,24-01-15');
  assert.deepEqual(
    dates.errors.map(({ row }) => row),
    [4],
  );
});
