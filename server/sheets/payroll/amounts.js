import { amountProblem, decimalsOf, toMajor } from '../../../rules/money.js';
import { possibleValues, readWrittenNumber } from '../../../rules/writtenNumber.js';
import { mapInSlices } from '../pacing.js';
import { isFigure, quoted, SCIENTIFIC, textOf } from '../reader/cells.js';

// Accounting formats show zero as a dash, with or without the currency's sign.
const NOTHING = /^([^\d\s]{0,3} ?[-–—] ?[^\d\s\p{L}]?)?$/u;
const MARK_NAMES = { '.': 'point', ',': 'comma' };
const DATE = /^\d{1,4}([-/.])\d{1,2}\1\d{1,4}\b/;
const ROUNDING_FORMULA = /ROUND|CEILING|FLOOR|TRUNC|\bINT\(/i;

const holdsNothing = (cell) => NOTHING.test(textOf(cell));

/** The ways a currency is written beside an amount: USD, US$ and $. */
function unitsOf(currency) {
  const signs = ['symbol', 'narrowSymbol'].map((currencyDisplay) => {
    const parts = new Intl.NumberFormat('en', { style: 'currency', currency, currencyDisplay }).formatToParts(
      1,
    );
    return parts.find(({ type }) => type === 'currency').value;
  });
  const all = [currency, ...signs, currency.slice(0, 2) + signs[1], currency[0] + signs[1]];
  return new Set(all.map((unit) => unit.toLowerCase()));
}

/** The decimal marks that a text cell proves: "4.750.000" and "12,5" both prove the comma. */
function markProvenBy(cell) {
  const marks = typeof cell === 'string' ? Object.keys(readWrittenNumber(cell)?.readings ?? {}) : [];
  return marks.length === 1 ? marks[0] : null;
}

/**
 * @typedef {object} Amount A cell in minor units, or its `problem`.
 * @property {number} [minor]
 * @property {number} [shown] As the cell's format rounds it.
 * @property {number} [unit] What its last written digit is worth: 1, or `major` when it has no decimals.
 * @property {number} [major] The minor units in a major one.
 * @property {boolean} [isRounded] By its formula.
 * @property {string} [problem]
 * @property {boolean} [ambiguous] Choosing the decimal mark would settle the problem.
 */

/** `chosenMark` is the decimal mark that HR states, and `provenMark` the one that the sheet's other amounts agree on. */
function amountReader({ currency, chosenMark, provenMark }) {
  const units = unitsOf(currency);
  const decimals = decimalsOf(currency);
  const major = 10 ** decimals;
  const nothing = { minor: 0, shown: 0, unit: 1, major };

  function settle(written) {
    const values = possibleValues(written);
    if (chosenMark) return written.readings[chosenMark];
    if (values.length === 1) return values[0];
    const asThousands = values.reduce((a, b) => (Math.abs(a) > Math.abs(b) ? a : b));
    if (decimals === 0 || /^rp/i.test(written.unit ?? '')) return asThousands;
    // In a currency without three decimals, "750.000" beside "99.95" is a slip of the pen, not 750.
    const proven = written.readings[provenMark];
    return proven === asThousands || decimals >= 3 ? proven : undefined;
  }

  function exactly(value, { text, formula, decimals: shownDecimals }) {
    // Fifteen digits drop the noise of binary fractions, as spreadsheets do.
    const roundedTo = (places) =>
      Math.sign(value) *
      Math.round(Number((Math.abs(value) * 10 ** places).toPrecision(15))) *
      10 ** (decimals - places);
    // A bare 1.234 may be a thousand that was misread. Other fractions come from sums such as 2% of a salary.
    const isSuspect = !formula && shownDecimals == null && /^-?\d{1,3}\.\d{3}$/.test(String(value));
    const minor = roundedTo(decimals);
    const problem = amountProblem(isSuspect ? value : toMajor(minor, currency), currency);
    if (problem) return { problem: `${quoted(text)} cannot be used. ${problem}` };
    const isWhole = minor % major === 0 && !/[.,]\d\d?\D*$/.test(text);
    const shown = shownDecimals < decimals ? roundedTo(shownDecimals) : minor;
    return {
      minor,
      shown,
      unit: isWhole ? major : 1,
      major,
      isRounded: ROUNDING_FORMULA.test(formula ?? ''),
    };
  }

  function fromText(text) {
    if (SCIENTIFIC.test(text))
      return {
        problem: `${quoted(text)} may have lost digits. Format the column as a number and save again`,
      };
    const written = readWrittenNumber(text);
    if (!written) return { problem: `${quoted(text)} is not an amount. Mend it, or ignore this column` };
    if (written.unit && !units.has(written.unit.toLowerCase().replace(/\.$/, ''))) {
      return { problem: `${quoted(text)} is not an amount in ${currency}` };
    }
    const value = settle(written);
    if (value != null) return exactly(value, { text });
    if (chosenMark)
      return { problem: `${quoted(text)} is not written with a decimal ${MARK_NAMES[chosenMark]}` };
    const readings = possibleValues(written).join(' or ');
    return {
      problem: `${quoted(text)} could be ${readings}. Choose the sheet’s decimal mark, or write it without a separator`,
      ambiguous: true,
    };
  }

  return (cell) => {
    if (cell?.problem) return cell;
    if (holdsNothing(cell)) return nothing;
    if (cell.merged)
      return { problem: 'This cell is merged with the one above. Give each row its own amount' };
    if (cell.date) return { problem: `${quoted(cell.text)} is a date, not an amount` };
    return cell.number == null ? fromText(cell) : exactly(cell.number, cell);
  };
}

const couldBeAmount = (cell) =>
  Boolean(cell.problem) ||
  isFigure(cell) ||
  (!cell.date && !DATE.test(textOf(cell)) && /^(\W*|rp\W*)\d|^[#=]/i.test(textOf(cell)));

/** Account and tax numbers start with a zero, or are longer than anyone's pay. A No column counts the rows. */
const isNoAmount = ({ key }, filled) =>
  /^(no|nr|nomor|)$/.test(key)
    ? filled.every((cell) => /^\d{1,5}\.?$/.test(textOf(cell)))
    : filled.every((cell) => /^(0\d{3,}|\d{12,})$/.test(textOf(cell)));

/**
 * Gives each column that has no role yet its `amounts`, one a row, and says whether it `hasNumbers`, mostly
 * `isReadable`, and is `negative`: written with a minus or in brackets throughout.
 */
export async function readAmounts({ columns, rows }, { currency, chosenMark }) {
  const open = columns.filter(({ role }) => !role);
  const marks = new Set();
  await mapInSlices(rows, ({ cells }) =>
    open.forEach(({ index, marked }) => marked !== 'ignore' && marks.add(markProvenBy(cells[index]))),
  );
  marks.delete(null);
  const read = amountReader({ currency, chosenMark, provenMark: marks.size === 1 ? [...marks][0] : null });

  for (const column of open) {
    const filled = rows
      .filter(({ isTotal }) => !isTotal)
      .map(({ cells }) => cells[column.index])
      .filter((cell) => !holdsNothing(cell));
    const amounts = await mapInSlices(rows, ({ cells }) => read(cells[column.index]));
    const own = amounts.filter((amount, at) => !rows[at].isTotal);
    const [good, bad] = [own.filter(({ minor }) => minor), own.filter(({ problem }) => problem)];
    const looksNumeric = good.length > 0 || (bad.length > 0 && filled.some(couldBeAmount));
    Object.assign(column, {
      amounts,
      hasNumbers: looksNumeric && (/earning|deduction/.test(column.marked) || !isNoAmount(column, filled)),
      isReadable: good.length >= bad.length,
      negative: good.length > 0 && good.every(({ minor }) => minor < 0),
    });
  }
}
