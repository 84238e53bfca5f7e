import { MOST_LINES } from '../../../rules/money.js';
import { LONGEST_LABEL } from '../../../rules/slipForm.js';
import { checkDistinct } from '../findings.js';
import { giveRole } from '../marks.js';
import { mapInSlices } from '../pacing.js';
import { keyOf, quoted } from '../reader/cells.js';
import { findSigns, roundingLeeway } from './arithmetic.js';

const whole = (words) => new RegExp(`^(${words.trim().split(/\s+/).join('|')})$`);

// Headings in English and Indonesian. Apart from the Net's, they only choose among readings that add up.
const NET =
  whole(`nett?o? (total)?nett?(pay(able)?|salary|wages?|total|amount|bonus) totalnet (total)?takehome(pay)? thp
  (gaji|total|jumlah|thr)(bersih|nett?o|(yang)?diterima) (gaji|total)?dibulatkan`);
export const SUMS = {
  earnings: whole('(total)?gross(pay|salary|total)? total(earnings?|income|pendapatan) (gaji)?bruto'),
  deductions: whole('totaldeductions? (total|jumlah)potongan'),
};
const NOT_PAY =
  /^((sub|grand)?total|jumlah|ytd.*)$|\b(employer|company|perusahaan|balance|sisa|saldo)\b|(\D%|^%|\b(no|number|id|code|account|days|hours|rate|ytd|year))\W*$/i;
const DEDUCTION =
  /\b(tax|deductions?|loan|pension|dues|pph ?\d*|bpjs|jht|jp|iuran|koperasi|pot(ongan)?|pinjaman|kasbon|pajak)\b/i;
const STILL_EARNING = /\b(allowances?|refund|earnings?|tunj(angan)?|pendapatan)\b/i;
const EARNING = /\b(overtime|bonus|commission|lembur|insentif)\b/i;

const SPARE_ROWS = 20;
const MOST_DAYS = 31;
/** What it costs to read a column as added (1), taken off (-1) or left out (0), by what it looks like. */
const COSTS = {
  earning: { 1: 0, 0: 1, [-1]: 1 },
  deduction: { [-1]: 0, 0: 1, 1: 3 },
  ignore: { 0: 0, 1: 3, [-1]: 4 },
  subtotal: { 0: 0, 1: 100, [-1]: 100 },
};

export const isLine = ({ role }) => role === 'earning' || role === 'deduction';

const isHeadedSum = ({ key }) => Object.values(SUMS).some((sum) => sum.test(key));
const namesOf = (columns) => columns.map(({ name }) => quoted(name)).join(', ');

/** How a column's values enter the net in a role. A column of minuses is taken off by adding it. */
const signOf = ({ negative }, role) => ({ earning: 1, deduction: negative ? 1 : -1 })[role] ?? 0;
const roleOf = ({ negative }, sign) => (sign ? (sign > 0 && !negative ? 'earning' : 'deduction') : 'ignore');

const isCount = ({ amounts }, rows) =>
  rows.every((row) => Math.abs(amounts[row].minor) <= MOST_DAYS * amounts[row].major);

function roleByLooks(column, rows) {
  const { name, key, group, negative, parts, varies } = column;
  if (NOT_PAY.test(name) || NET.test(key) || isHeadedSum({ key })) return 'ignore';
  if (parts && varies && /total|jumlah/.test(key)) return 'ignore';
  const words = `${group} ${name}`;
  if (negative || DEDUCTION.test(group) || (DEDUCTION.test(name) && !STILL_EARNING.test(words)))
    return 'deduction';
  return isCount(column, rows) || (parts && varies) ? 'ignore' : 'earning';
}

/** What a column is known to be from last month or from its heading, if anything. */
function expectedRole(column) {
  const { remembered, name, looks } = column;
  const isNamed =
    looks === 'deduction' || (looks === 'earning' && (STILL_EARNING.test(name) || EARNING.test(name)));
  return remembered ?? (isNamed && !isHeadedSum(column) ? looks : null);
}

const AS_READ = { earning: 'adds', deduction: 'takes off', ignore: 'leaves out' };

/** A wrong Net can add up too, by forgetting a loan, and of two equal columns it cannot say which it means. */
function checkReading(column, terms, rows, { headingRow, findings }) {
  const expected = expectedRole(column);
  const isSummed = terms.some((sum) => isLine(sum) && sum.parts?.some(([part]) => part === column));
  if (column.marked || (column.role === 'ignore' && (isSummed || (column.parts && column.varies)))) return;
  const isTwin = (line) =>
    isLine(line) && rows.every((row) => line.amounts[row].minor === column.amounts[row].minor);
  const twin =
    column.role === 'ignore' && !column.remembered && column.looks !== 'ignore' && terms.find(isTwin);
  if (twin)
    findings.doubt(
      headingRow,
      column,
      `This column equals ${quoted(twin.name)}, and the Net counts only one. Mark which`,
    );
  else if (expected && expected !== column.role) {
    const since = column.remembered
      ? 'was marked otherwise before'
      : `looks like ${expected === 'earning' ? 'an' : 'a'} ${expected}`;
    // Row after row of sums outweighs a heading, but says nothing for a column that they never use.
    const rowsAtWork = rows.filter((row) => column.amounts[row].minor).length;
    const isProven =
      !column.remembered && (isLine(column) ? rowsAtWork > 1 || rows.length === 1 : isCount(column, rows));
    findings[isProven ? 'warn' : 'doubt'](
      headingRow,
      column,
      `The Net ${AS_READ[column.role]} this column, which ${since}. Check the Net, or mark the column`,
    );
  }
}

function costsOf(column, net) {
  const { marked, remembered, negative, parts, varies, role } = column;
  if (marked) return { [signOf(column, marked)]: 0 };
  const costs = remembered
    ? { 0: 5, 1: 5, [-1]: 5, [signOf(column, role)]: 0 }
    : COSTS[role === 'ignore' && parts && varies ? 'subtotal' : role];
  // Of two equal columns the first is the line, and what follows the Net is more often how it is paid.
  const late = column.index / 10_000 + Number(column.index > net.index);
  if (negative) return { 0: costs[0], 1: costs[remembered ? 1 : -1] + late };
  // Of two that cancel out, the later is the deduction.
  return { 0: costs[0], 1: costs[1] + late, [-1]: costs[-1] + late * 0.99 };
}

/** The first rows, and enough further ones to show each column at work. Totals and bad cells would mislead. */
function sampleRows(rows, columns) {
  const readable = [...rows.keys()].filter(
    (row) => !rows[row].isTotal && columns.every(({ amounts }) => !amounts[row].problem),
  );
  const numbered = readable.filter((row) => /\d/.test(rows[row].employeeNo));
  const usable = numbered.length ? numbered : readable;
  const atWork = columns.flatMap(({ amounts }) => usable.filter((row) => amounts[row].minor).slice(0, 2));
  return [...new Set([...usable.slice(0, columns.length + SPARE_ROWS), ...atWork])];
}

/** The signs with which `columns` add up to `sum` in the sampled `rows`, or null. */
function explain(sum, columns, rows, { costs = () => ({ 0: 0, 1: 1, [-1]: 1 }), leeway = () => 0 } = {}) {
  const valuesOf = ({ amounts }) => rows.map((row) => amounts[row].minor);
  const leewayIn = (row) =>
    Math.max(
      leeway(sum.amounts[row]),
      roundingLeeway(
        columns.map(({ amounts }) => amounts[row]),
        sum.amounts[row],
      ),
    );
  if (!valuesOf(sum).some(Boolean)) return null;
  const leeways = rows.map(leewayIn);
  const terms = columns.map((column) => {
    const values = valuesOf(column);
    // No sum can confirm a column that its rounding would hide, such as days beside rupiah.
    const isHidden = values.some(Boolean) && values.every((value, at) => Math.abs(value) <= 2 * leeways[at]);
    return {
      values,
      costs: isHidden && !column.marked && !column.remembered ? { 0: 0 } : costs(column, sum),
    };
  });
  return findSigns(terms, valuesOf(sum), leeways);
}

/** `[column, sign]` for the two or more earlier columns that add up to this one, or null. */
function partsOf(sum, columns, rows) {
  const earlier = columns.filter(({ index }) => index < sum.index);
  const parts = explain(sum, earlier, rows)?.flatMap((sign, at) => (sign ? [[earlier[at], sign]] : []));
  return parts?.length > 1 ? parts : null;
}

const halvesOf = (rows) => [0, 1].map((half) => rows.filter((row, at) => at % 2 === half));

/** Reads `columns` so that they give the Net, and says whether it could. One wrong row must not hide the reading that suits the others. */
function followNet(net, columns, rows, leeway) {
  const asTheyLook = (column) => ({ [signOf(column, column.role)]: 0 });
  const attempts = [
    [rows, { costs: costsOf }],
    ...[asTheyLook, costsOf].map((costs) => [rows, { costs, leeway }]),
    ...[asTheyLook, costsOf].flatMap((costs) => halvesOf(rows).map((half) => [half, { costs, leeway }])),
  ];
  const signs = attempts.reduce((found, attempt) => found ?? explain(net, columns, ...attempt), null);
  signs?.forEach((sign, at) => (columns[at].role = columns[at].marked ?? roleOf(columns[at], sign)));
  return Boolean(signs);
}

/** Without a Net, a subtotal is all that can show a wrong mark. */
function checkSubtotal(sum, { headingRow, findings }) {
  const ways = new Set(sum.parts.map(([part, sign]) => sign * signOf(part, part.role)));
  const names = namesOf(sum.parts.map(([part]) => part));
  if (isLine(sum) && sum.parts.some(([part]) => isLine(part)))
    findings.doubt(headingRow, sum, `This column adds up ${names}, which would be counted twice`);
  else if (ways.size > 1 && !ways.has(0))
    findings.doubt(headingRow, sum, `This column adds up ${names}, but not as they are marked`);
}

/** A subtotal that disagrees with its parts would give the Net in their place, and hide the fault. */
function checkStandIn(line, unused, rows, { headingRow, findings }) {
  const mayBeParts = unused.filter(
    (column) => column.index < line.index && !column.marked && !column.remembered,
  );
  const parts =
    halvesOf(rows)
      .map((half) => partsOf(line, mayBeParts, half)?.map(([part]) => part))
      .find(Boolean) ?? mayBeParts.filter((column) => isHeadedSum(line) && column.looks === line.role);
  if (parts.length)
    findings.doubt(
      headingRow,
      line,
      `This column gives the Net, but is not always the sum of ${namesOf(parts)}`,
    );
}

function checkRoles(sheet, net) {
  const { columns, headingRow, findings } = sheet;
  const error = (column, sentence) => findings.error(headingRow, column, sentence);
  const [lines, proposed] = [columns.filter(isLine), columns.filter(({ isProposal }) => isProposal)];
  const leftOut = columns.filter(
    ({ role, marked, hasNumbers }) => role === 'ignore' && hasNumbers && !marked,
  );

  if (proposed.length)
    error(
      null,
      `No column is known to be the Net, so mark it, or mark each of these as an earning, a deduction or ignored: ${namesOf(proposed)}`,
    );
  else if (leftOut.length) findings.warn(headingRow, null, `Not on the slips: ${namesOf(leftOut)}`);
  if (!net && !proposed.length) {
    findings.warn(
      headingRow,
      null,
      'There is no Net column to check against, so compare the totals with payroll’s own',
    );
    for (const sum of columns.filter(({ parts, varies }) => parts && varies)) checkSubtotal(sum, sheet);
  }
  for (const column of lines.filter(({ name }) => name.length > LONGEST_LABEL)) {
    error(column, `A line’s name can have at most ${LONGEST_LABEL} characters`);
  }
  for (const column of columns.filter(({ role }) => role === 'net').slice(1)) {
    error(column, 'Only one column can be the Net. Ignore the other');
  }
  // "BPJS" can stand on both sides of a slip, but not twice on one.
  checkDistinct(lines, ({ role, name }) => `${role} ${keyOf(name)}`, sheet);
  if (lines.length > MOST_LINES) error(null, `A slip has at most ${MOST_LINES} lines. Ignore some columns`);
}

/**
 * Gives each column that has `amounts` its role, and returns the Net's column, if any.
 * Arithmetic cannot tell Net = Pay - Tax from Pay = Net + Tax, so only HR or a heading can name the Net. Until
 * one does, every number column that HR has not marked `isProposal`, and stops the import.
 */
export async function assignRoles(sheet, leewayIn) {
  const columns = sheet.columns.filter(({ amounts }) => amounts);
  const named = giveRole(columns, 'net', ({ key }) => NET.test(key.replace(/(idr|rp|usd|eur)$/, '')));
  for (const spare of named.slice(0, -1).filter(({ marked }) => !marked)) delete spare.role;
  let net = named.at(-1);
  const others = columns.filter(({ role }) => !role);
  const terms = others.filter(({ hasNumbers, isReadable }) => hasNumbers && isReadable).slice(0, MOST_LINES);
  const rows = sampleRows(sheet.rows, net ? [...terms, net] : terms);

  await mapInSlices(terms, (column) => {
    column.parts = partsOf(column, terms, rows);
    // One value can be a sum by chance.
    column.varies = new Set(rows.map((row) => column.amounts[row].minor).filter(Boolean)).size > 1;
  });
  for (const column of others) {
    const remembered = column.remembered?.match(/^(earning|deduction|ignore)$/)?.[0];
    column.looks = column.hasNumbers ? roleByLooks(column, rows) : 'ignore';
    column.role = column.marked ?? remembered ?? column.looks;
    column.remembered = remembered;
  }

  const last = terms.findLast((column) => column.parts || isLine(column));
  if (!net && last?.parts && !last.marked && !last.remembered) net = Object.assign(last, { role: 'net' });
  const beside = terms.filter((column) => column !== net);
  if (net && followNet(net, beside, rows, leewayIn(net)) && !beside.filter(isLine).some(isHeadedSum)) {
    // The Net has no need of columns such as tax numbers and addresses, which only start like amounts.
    for (const column of others.filter(
      ({ isReadable, marked, remembered }) => !isReadable && !marked && !remembered,
    ))
      column.role = 'ignore';
  }

  const unused = terms.filter(({ role }) => role === 'ignore');
  const unproven = terms.filter(
    (column) => net && isLine(column) && !column.parts && !column.marked && !column.remembered,
  );
  if (others.filter(isLine).every(({ isReadable }) => isReadable))
    await mapInSlices(unproven, (line) => checkStandIn(line, unused, rows, sheet));

  // "Net salary" less a loan may be what is really paid.
  const isInDoubt = named.length === 1 && !net.marked && !net.remembered;
  const sums = await mapInSlices(isInDoubt ? unused : [], (later) => partsOf(later, [net, ...unused], rows));
  const goesOn = sums.some((parts) => parts?.some(([part]) => part === net));
  const isKnown = named.length === 1 ? !goesOn : Boolean(named[0]?.marked);
  for (const column of columns) {
    column.isProposal =
      !isKnown && (column === net ? !net.marked : column.hasNumbers && !column.marked && !column.remembered);
  }
  if (isKnown) for (const column of beside) checkReading(column, terms, rows, sheet);
  checkRoles(sheet, net);
  return net;
}
