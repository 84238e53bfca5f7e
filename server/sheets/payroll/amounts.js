import { amountProblem, decimalsOf, toMajor, toMinor } from '../../../rules/money.js';
import { possibleValues, readWrittenNumber } from '../../../rules/writtenNumber.js';
import { quoted, SCIENTIFIC, textOf } from '../reader/cells.js';

// Accounting formats show zero as a dash, with or without the currency's sign.
const NOTHING = /^([^\d\s]{0,3} ?[-–—] ?[^\d\s\p{L}]?)?$/u;
const MARK_NAMES = { '.': 'point', ',': 'comma' };

export const holdsNothing = (cell) => NOTHING.test(textOf(cell));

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
export function markProvenBy(cell) {
  const marks = typeof cell === 'string' ? Object.keys(readWrittenNumber(cell)?.readings ?? {}) : [];
  return marks.length === 1 ? marks[0] : null;
}

/**
 * Reads cells as `{minor, rounded}` or `{problem}`. `chosenMark` is the decimal mark that HR states, and
 * `provenMark` the one that the sheet's other amounts agree on. `ambiguous` comes with a problem that a choice would settle.
 */
export function amountReader({ currency, chosenMark, provenMark }) {
  const units = unitsOf(currency);
  const decimals = decimalsOf(currency);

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

  function exactly(value, text, mayRound) {
    // Fifteen digits drop the noise of binary fractions, as spreadsheets do.
    const clean = Number(value.toPrecision(15));
    const scaled = Number((Math.abs(clean) * 10 ** decimals).toPrecision(15));
    const amount = mayRound ? toMajor(Math.sign(clean) * Math.round(scaled), currency) : clean;
    const problem = amountProblem(amount, currency);
    if (problem) return { problem: `${quoted(text)} cannot be used. ${problem}` };
    return { minor: toMinor(amount, currency), rounded: Math.abs(amount - clean) > 1e-6 };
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
    if (value != null) return exactly(value, text, false);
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
    if (holdsNothing(cell)) return { minor: 0 };
    if (cell.isDate) return { problem: `${quoted(cell.text)} is a date, not an amount` };
    return cell.number == null ? fromText(cell) : exactly(cell.number, cell.text, cell.shownRounded);
  };
}
