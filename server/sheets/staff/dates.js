import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { id } from 'date-fns/locale/id';
import { parse } from 'date-fns/parse';
import { quoted, textOf } from '../reader/cells.js';

const [DAY_FIRST, MONTH_FIRST] = ['d M yyyy', 'M d yyyy'];
const FORMATS = ['yyyy M d', DAY_FIRST, MONTH_FIRST, 'd MMMM yyyy', 'MMMM d yyyy'];

function dayIn(text, pattern) {
  const words = text.replace(/[ T]\d\d?:\d\d.*/, '').replace(/[-/., ]+/g, ' ');
  // A two-digit year is the nearest to 2000. In 24-01-15 it could stand first, so that form is refused.
  const isShort = /^\S+ \S+ \d\d$/.test(words) && /[\p{L}/.]/u.test(text) && pattern.endsWith('yyyy');
  const locales = pattern.includes('MMMM') ? [enGB, id] : [enGB];
  const day = locales
    .map((locale) => parse(words, isShort ? pattern.slice(0, -2) : pattern, new Date(2000, 0), { locale }))
    .find((date) => date.getFullYear() > 1900);
  return day && format(day, 'yyyy-MM-dd');
}

/** Reads one column's cells as `{value}` or `{problem}`. 01/02/2024 is read only when another cell shows the order. */
export function dateReader(cells) {
  const only = (pattern, other) =>
    cells.some((cell) => !cell?.date && !dayIn(textOf(cell), other) && dayIn(textOf(cell), pattern));
  let formats;
  return (cell) => {
    if (cell.date) return { value: cell.date };
    const text = textOf(cell);
    const daysIn = (patterns) => [
      ...new Set(patterns.map((pattern) => dayIn(text, pattern)).filter(Boolean)),
    ];
    let days = daysIn(/^\d{4}/.test(text) ? FORMATS.slice(0, 1) : FORMATS);
    if (days.length > 1) {
      formats ??= [
        [DAY_FIRST, MONTH_FIRST],
        [MONTH_FIRST, DAY_FIRST],
      ]
        .filter((pair) => only(...pair))
        .map(([pattern]) => pattern);
      if (formats.length) days = daysIn(formats);
    }
    if (days.length === 1) return { value: days[0] };
    const fault = days.length ? `could be ${days.join(' or ')}` : 'is not a date';
    return { problem: `${quoted(text)} ${fault}. Write it like 2027-03-25` };
  };
}
