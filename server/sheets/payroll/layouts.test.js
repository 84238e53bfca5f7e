import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { utils } from '@e965/xlsx';
import { csv, errorsOf, sendPayroll, workbook } from '../../testing/sheets.js';
import { startTestCompany } from '../../testing/testCompany.js';

let company;
before(async () => {
  company = await startTestCompany();
  await company.hire({ employeeNo: '00417', fullName: 'Ana Lestari' });
  await company.hire({ employeeNo: '00418', fullName: 'Budi Santoso' });
});
after(() => company.stop());

const preview = (file, fields) => sendPayroll(company.hr, file, { dryRun: true, ...fields });
const merged = (rows, ...ranges) =>
  workbook({ Pay: rows }, { edit: (book) => (book.Sheets.Pay['!merges'] = ranges.map(utils.decode_range)) });

const HEADINGS = ['No', 'NIK', 'Nama', 'PTKP', 'Pokok', 'Makan', 'JHT', 'Koperasi', 'Gaji Bersih'];
const ANA = [1, '00417', 'Ana Lestari', 'TK/0', 4_000_000, 500_000, 80_000, 20_000, 4_400_000];
const BUDI = [2, '00418', 'Budi Santoso', 'K/2', 6_000_000, 450_000, 120_000, 0, 6_330_000];
const total = (label, ...rows) => [
  label,
  '',
  '',
  '',
  ...[4, 5, 6, 7, 8].map((at) => rows.reduce((sum, row) => sum + row[at], 0)),
];
const TWO_ROWS = [
  ['No', 'NIK', 'Nama', 'PTKP', 'Pendapatan', '', 'Potongan', '', 'Gaji Bersih'],
  ['', '', '', '', 'Pokok', 'Makan', 'JHT', 'Koperasi', ''],
];
const GROUPS = ['', '', '', '', 'Pendapatan', '', 'Potongan'];
const SIGNATURES = [
  [],
  ['', '', '', '', '', '', 'Jakarta, 25 Maret 2027'],
  ['', 'Dibuat oleh,', '', '', '', '', 'Disetujui oleh,'],
  [],
  ['', 'Hana', '', '', '', '', 'Direktur'],
];

for (const [layout, rows, ...merges] of [
  ['a text column', [HEADINGS, ANA, BUDI]],
  [
    'two rows of headings',
    [['Payroll'], ...TWO_ROWS, ANA, BUDI],
    'A2:A3',
    'B2:B3',
    'C2:C3',
    'E2:F2',
    'G2:H2',
    'I2:I3',
  ],
  [
    'tax numbers and addresses',
    [
      [...HEADINGS, 'NPWP', 'Alamat', 'BCA'],
      ...[ANA, BUDI].map((row) => [...row, '01.234.567.8-901.000', '12 Jalan Mawar', 5270123450 + row[0]]),
    ],
  ],
  ['groups above the headings', [GROUPS, HEADINGS, ANA, BUDI], 'E1:F1', 'G1:H1'],
  ['numbered columns', [HEADINGS, [1, 2, 3, 4, 5, 6, 7, 8, '9=5+6-7-8'], ANA, BUDI]],
  [
    'departments and their subtotals',
    [
      HEADINGS,
      ['Keuangan'],
      ANA,
      total('Subtotal', ANA),
      ['', 'Gudang Utama'],
      BUDI,
      total('Subtotal', BUDI),
      total('Total', ANA, BUDI),
    ],
  ],
  ['a total in another language', [HEADINGS, ANA, BUDI, total('合计', ANA, BUDI)]],
  ['signatures', [HEADINGS, ANA, BUDI, total('JUMLAH', ANA, BUDI), ...SIGNATURES], 'A4:D4'],
  ['a row of units', [HEADINGS, ['', '', '', '', 'Rp', 'Rp', 'Rp', 'Rp', 'Rp'], ANA, BUDI]],
  ['headings on every page', [...TWO_ROWS, ANA, ...TWO_ROWS, BUDI]],
  ['spare rows of zeros', [HEADINGS, ANA, BUDI, [], [3, '', '', '', '', '', 0, 0, 0]]],
]) {
  test(`a sheet with ${layout} reads like a plain one`, async () => {
    for (const file of [csv(rows), merged(rows, ...merges)]) {
      const { body } = await preview(file);
      assert.deepEqual(
        [body.errors, body.rows, body.sample.map(({ net }) => net)],
        [[], 2, [4_400_000, 6_330_000]],
      );
      assert.deepEqual(
        body.columns.slice(4, 9).map(({ name, role }) => `${name} ${role}`),
        ['Pokok earning', 'Makan earning', 'JHT deduction', 'Koperasi deduction', 'Gaji Bersih net'],
      );
    }
  });
}

test('with no Net, the groups propose the marks and nothing is published', async () => {
  const { body } = await preview(csv([GROUPS, ...[HEADINGS, ANA, BUDI].map((row) => row.slice(0, -1))]));
  assert.equal(body.errorCount, 1);
  assert.deepEqual(
    body.columns.filter(({ isProposal }) => isProposal).map(({ role }) => role),
    ['earning', 'earning', 'deduction', 'deduction'],
  );
});

test('a heading that two groups share takes its group’s name', async () => {
  const { body } = await preview('NIK,Tunjangan,,Potongan,Net\n,Pokok,BPJS,BPJS,\n00417,1000,40,40,1000');
  assert.deepEqual(
    body.columns.slice(2, 4).map(({ name, role }) => `${name} ${role}`),
    ['Tunjangan BPJS earning', 'Potongan BPJS deduction'],
  );
});

test('HR says which column is the employee number', async () => {
  const file = 'Lohnliste\nMitarbeiter;Personalnr.;KTP;Lohn\nAna Lestari;00417;3201000000000001;5600';
  const unknown = await preview(file);
  assert.match(errorsOf(unknown)[2], /Choose the column that holds the employee number/);
  assert.equal(unknown.body.columns[1].example, '00417');
  const { body } = await preview(file, { employeeNo: '$B', earnings: 'Lohn' });
  assert.deepEqual([body.errors, body.totals.net, body.columns[0].role], [[], 5600, 'fullName']);
});

test('a total that is not the sum of its rows stops the import', async () => {
  assert.match(
    errorsOf(await preview(csv([HEADINGS, ANA, total('Total', ANA, BUDI)]))).E3,
    /not the sum of its rows/,
  );
});

test('an amount that is merged over two employees is paid to neither', async () => {
  const file = merged([['NIK', 'Pay'], ['00417', 900], ['00418']], 'B2:B3');
  assert.match(errorsOf(await preview(file, { earnings: 'Pay' })).B3, /merged with the one above/);
});
