const LONGEST = 60;
const UNIT = String.raw`[^\d\s.,'’()+-]{1,4}\.?`;
// Sign and unit come in either order, and "5.000,-" is a whole amount.
const PARTS = new RegExp(
  String.raw`^([(+-]?) ?(${UNIT})? ?([(+-]?) ?([\d.,](?:[\d.,'’ ]*\d)?)(?:([.,])--?)? ?(\)?) ?(${UNIT})? ?([)-]?)$`,
);
const SIGNS = { '': 1, '+': 1, '-': -1, '()': -1 };

// Whole digits are plain, in threes, or in the Indian way: 47,50,000.
const digitsPattern = (decimal, group) =>
  new RegExp(
    String.raw`^(\d*|[1-9]\d{0,2}([${group}'’ ])\d{3}(?:\2\d{3})*|[1-9]\d?(?:,\d\d)+[${group}]\d{3})(?:[${decimal}](\d+))?$`,
  );
const DIGITS = { '.': digitsPattern('.', ','), ',': digitsPattern(',', '.') };

function valueWith(decimalMark, digits) {
  const [, whole, , fraction = '0'] = DIGITS[decimalMark].exec(digits) ?? [];
  return whole == null ? null : Number(`${whole.replace(/\D/g, '')}.${fraction}`);
}

/**
 * A number as people write it: "4.750.000,50", "Rp 4,750,000", "(99.95)". Null when it is not one.
 * `readings` holds its value under each decimal mark that fits: "4,750" is `{'.': 4750, ',': 4.75}`.
 * `unit` is the currency sign or word beside it, if any.
 */
export function readWrittenNumber(text) {
  if (text.length > LONGEST) return null;
  const parts = PARTS.exec(text.trim().replace(/\s+/g, ' ').replace(/[−–]/g, '-'));
  if (!parts) return null;
  const [, opening, unitBefore, inner, digits, wholeMark, closing, unitAfter, last] = parts;
  const sign = SIGNS[opening + inner + closing + last];
  if (!sign || (unitBefore && unitAfter)) return null;

  const readings = (wholeMark ? [wholeMark] : ['.', ','])
    .map((mark) => [mark, valueWith(mark, digits)])
    .filter(([, value]) => value != null)
    .map(([mark, value]) => [mark, value && sign * value]);
  return readings.length ? { readings: Object.fromEntries(readings), unit: unitBefore ?? unitAfter } : null;
}

/** The different values that a written number can have: one, or two when it is ambiguous. */
export const possibleValues = ({ readings }) => [...new Set(Object.values(readings))];
