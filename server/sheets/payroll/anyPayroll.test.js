import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { csv, sendPayroll, workbook } from '../../testing/sheets.js';
import { companyFor } from '../../testing/testCompany.js';

const NAMES = ['Sari Wulandari', 'Budi Santoso', 'Dewi Lestari', 'Agus Salim', 'Rina Putri', 'Joko Susilo'];
// Any heading can stand over any column but the Net, so the words mislead as often as they help.
const HEADINGS =
  `Basic,Pension,Tax,Loan,Lembur,Koperasi,BPJS,Total,Gross,Jumlah,Hari,Days,Zulage,Abzug,Prime,奖金,Bonus,Meals,Transfer,Rate`.split(
    ',',
  );
const NET_HEADINGS = ['Net', 'Take Home Pay', 'Gaji Diterima'];

const amounts = (least, most) =>
  fc.array(fc.integer({ min: least, max: most }), { minLength: 6, maxLength: 6 });
const line = fc.record({
  form: fc.constantFrom('own', 'fixed', 'share', 'rare'),
  values: amounts(10_000, 300_000),
});
const payroll = fc.record({
  size: fc.integer({ min: 1, max: NAMES.length }),
  salaries: amounts(3_000_000, 20_000_000),
  earnings: fc.array(line, { maxLength: 4 }),
  deductions: fc.array(line, { maxLength: 4 }),
  extras: fc.subarray(['gross', 'taken', 'days', 'employer']),
  net: fc.constantFrom('known', 'known', 'unknown', 'absent'),
  headings: fc.shuffledSubarray(HEADINGS, { minLength: HEADINGS.length }),
  netHeading: fc.constantFrom(...NET_HEADINGS),
  order: fc.option(fc.array(fc.nat(), { minLength: 14, maxLength: 14 }), { freq: 2 }),
  totalLabel: fc.constantFrom(null, 'Total', 'Gesamt'),
  step: fc.constantFrom(1, 100, 1000),
  asWorkbook: fc.boolean(),
});

const sum = (values) => values.reduce((total, value) => total + value, 0);

/** The payroll's file, and its true nets: as its Net column shows them, or the sum of its lines. */
function build({ size, salaries, extras, net, headings, order, totalLabel, asWorkbook, ...plan }) {
  const each = (valueOf) => Array.from({ length: size }, (_, row) => valueOf(row));
  const valuesOf = ({ form, values }) =>
    each(
      (row) =>
        ({
          own: values[row],
          fixed: values[0],
          share: (salaries[row] * values[0]) / 7_654_321,
          rare: row === 1 ? values[1] : 0,
        })[form],
    );
  const [earnings, deductions] = [
    [each((row) => salaries[row]), ...plan.earnings.map(valuesOf)],
    plan.deductions.map(valuesOf),
  ];
  const [gross, taken] = [earnings, deductions].map((columns) =>
    each((row) => sum(columns.map((values) => values[row]))),
  );
  const step = size > 2 ? plan.step : 1;
  const nets = each((row) =>
    step > 1 ? Math.round((gross[row] - taken[row]) / step) * step : gross[row] - taken[row],
  );
  const extra = (name, values) => (extras.includes(name) ? [{ values, mark: 'ignore' }] : []);
  const columns = [
    ...extra(
      'days',
      each((row) => 20 + (row % 3)),
    ),
    ...earnings.map((values) => ({ values, mark: 'earnings' })),
    ...extra('gross', gross),
    ...deductions.map((values) => ({ values, mark: 'deductions' })),
    ...extra('taken', taken),
    ...(net === 'absent'
      ? []
      : [{ values: nets, mark: 'net', ...(net === 'known' && { heading: plan.netHeading }) }]),
    ...extra(
      'employer',
      each((row) => salaries[row] * 0.037),
    ),
  ]
    .map((column, at) => ({ heading: headings[at], place: order?.[at] ?? at, ...column }))
    .sort((a, b) => a.place - b.place);

  const cell = (value) => (asWorkbook ? { t: 'n', v: value, z: '#,##0' } : Math.round(value));
  const rows = [
    ['Employee No', 'Name', ...columns.map(({ heading }) => heading)],
    ...each((row) => [`E${row}`, NAMES[row], ...columns.map(({ values }) => cell(values[row]))]),
    ...(totalLabel && size > 1 ? [[totalLabel, '', ...columns.map(({ values }) => cell(sum(values)))]] : []),
  ];
  const written = (value) => (asWorkbook ? Math.round(value * 100) / 100 : Math.round(value));
  const ofLines = (row) =>
    sum(earnings.map((values) => written(values[row]))) -
    sum(deductions.map((values) => written(values[row])));
  const marks = Object.fromEntries(
    ['earnings', 'deductions', 'net', 'ignore'].map((name) => [
      name,
      columns
        .filter(({ mark }) => mark === name)
        .map(({ heading }) => heading)
        .join(),
    ]),
  );
  const trueNets = each((row) =>
    net === 'absent' ? Number(ofLines(row).toFixed(2)) : Math.round(nets[row]),
  );
  return { file: asWorkbook ? workbook({ Pay: rows }) : csv(rows), marks, trueNets };
}

test('whatever its headings, order, subtotals and rounding, a payroll gives its true nets or stops', async (t) => {
  const { hr, hire } = await companyFor(t);
  for (const [row, fullName] of NAMES.entries()) await hire({ employeeNo: `E${row}`, fullName });
  const preview = async (file, fields) => (await sendPayroll(hr, file, { dryRun: true, ...fields })).body;
  const netsIn = ({ sample }) => sample.map(({ net }) => net);
  const unaided = { known: 0, unmarked: 0, unasked: 0 };

  await fc.assert(
    fc.asyncProperty(payroll, async (plan) => {
      const { file, marks, trueNets } = build(plan);
      const first = await preview(file);
      const needsNoMarks = first.errorCount === first.doubtCount;
      if (needsNoMarks) assert.deepEqual([plan.net, netsIn(first)], ['known', trueNets]);
      const days = first.columns.find(({ example }) => example === '20');
      if (!first.errorCount && days) assert.equal(days.role, 'ignore');
      if (plan.net === 'known') unaided.known += 1;
      if (needsNoMarks) unaided.unmarked += 1;
      if (!first.errorCount) unaided.unasked += 1;

      const marked = await preview(file, marks);
      assert.deepEqual(
        marked.errors.filter(({ confirmable }) => !confirmable),
        [],
      );
      assert.deepEqual(netsIn(marked), trueNets);
    }),
    { seed: 15, numRuns: 200 },
  );
  t.diagnostic(
    `Of ${unaided.known} with a named Net, ${unaided.unmarked} needed no marks and ${unaided.unasked} no question`,
  );
  // A heading that contradicts the sums earns a question, and here they do so at random.
  assert.ok(unaided.unmarked > 0.9 * unaided.known && unaided.unasked > 0.5 * unaided.known);
});
