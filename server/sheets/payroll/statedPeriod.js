import { folded } from '../../employees/directory.js';
import { textOf } from '../reader/cells.js';

const MONTHS = [
  'jan',
  'fe[bv]|peb',
  'mar',
  'apr',
  'may|mei',
  'jun',
  'jul',
  'aug|ag[ut]',
  'sep',
  'o[ck]t',
  'no[vp]',
  'de[cs]',
].map((start) => new RegExp(`(?<!\\p{L})(${start})`, 'iu'));

/** Whether a cell such as "2027-02", "Februari 2027", "02/27" or a date speaks of another period than `period`. */
export function namesAnotherPeriod(cell, period) {
  const text = folded(cell?.date ?? textOf(cell))
    .replace(/^(20\d\d)(\d\d)$/, '$1-$2')
    .replace(/^(20\d\d-\d\d)-\d\d$/, '$1')
    .replace(/^(\p{L}+|\d\d)[-/ ](\d\d)$/u, '$1 20$2');
  const [year, month] = period.split('-').map(Number);
  const numbers = (text.match(/\d+/g) ?? []).map(Number);
  const years = numbers.filter((number) => number >= 2000);
  const named = MONTHS.flatMap((name, index) => (name.test(text) ? [index + 1] : []));
  const months = named.length ? named : numbers.filter((number) => number <= 12);
  const lacks = (stated, wanted) => Boolean(wanted) && stated.length > 0 && !stated.includes(wanted);
  return lacks(years, year) || lacks(months, month);
}
