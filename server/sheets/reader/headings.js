import { columnLetter, headingKeyOf, isBlank, isFigure, textOf } from './cells.js';
import { MOST_TITLE_ROWS } from './limits.js';

// In order of preference: beside an Employee No, a NIK is the national number.
const EMPLOYEE_NO = `employeeno employeenumber empno staffno staffnumber employeeid staffid
  nokaryawan nomorkaryawan idkaryawan nopegawai nip nik`.split(/\s+/);

const filledIn = ({ cells }) => cells.filter((cell) => !isBlank(cell));

function employeeNoIndex(texts) {
  const keys = Array.from(texts, (text) => headingKeyOf(textOf(text)));
  return keys.indexOf(EMPLOYEE_NO.find((key) => keys.includes(key)));
}

/**
 * The row of headings as `{position, width, isKnown}`, or null. It is the first that names the employee number,
 * or else the first that is all words and more than half as wide as the widest.
 */
export function findHeadings(rows) {
  const top = rows.slice(0, MOST_TITLE_ROWS).map(filledIn);
  const widest = Math.max(2, ...top.map(({ length }) => length));
  const known = top.findIndex((cells) => cells.length > 1 && employeeNoIndex(cells) >= 0);
  const position =
    known >= 0 ? known : top.findIndex((cells) => 2 * cells.length > widest && !cells.some(isFigure));
  return position < 0 ? null : { position, width: top[position].length, isKnown: known >= 0 };
}

/** A further row of headings has only words, and divides a heading that spans several columns. */
function continuesHeadings({ cells }, upper) {
  const own = cells.map((cell) => (cell.merged ? '' : textOf(cell)));
  const [first, known] = [upper.findIndex(Boolean), employeeNoIndex(upper)];
  if (own[known < 0 ? first : known] || own.some((text) => isFigure(text) || text.includes('@')))
    return false;
  return own.some(
    (text, index) => text && index > first && (!upper[index] || upper[index] === upper[index - 1]),
  );
}

/** 1, 2, 3 or (1), (2), (3 = 1 + 2) under the headings. */
function numbersTheColumns(row) {
  const numbers = filledIn(row).map((cell) => /^\(?-?(\d{1,3})\)?( ?[=(].*|-)?$/.exec(textOf(cell))?.[1]);
  return numbers.length > 2 && numbers.every((number, index) => number === String(index + 1));
}

/**
 * @typedef {object} Column
 * @property {number} index
 * @property {string} letter
 * @property {string} name Its lowest heading, after its group's when another column shares it.
 * @property {string} key The lowest heading without case, spacing and punctuation.
 * @property {string} group The heading over several columns that it stands under, or ''.
 * @property {boolean} namesEmployeeNo
 */

/** `{columns, headings, end}`: the columns, the texts of each row of headings, and the position under them. */
export function readHeadings(rows, position) {
  const textsAt = (at) => Array.from(rows[at].cells, (cell) => textOf(cell));
  const headings = [textsAt(position)];
  let end = position + 1;
  while (rows[end] && continuesHeadings(rows[end], headings.at(-1))) headings.push(textsAt(end++));
  if (rows[end + 1] && numbersTheColumns(rows[end])) headings.push(textsAt(end++));
  const levels = headings.filter((cells) => !numbersTheColumns({ cells }));
  // The row above may hold groups. A title starts at the table's left edge, and is no group.
  const first = headings[0].findIndex(Boolean);
  if (rows[position - 1]?.number === rows[position].number - 1) {
    const above = textsAt(position - 1);
    if (above.findLastIndex(Boolean) > first) levels.unshift(above);
  }

  let group = '';
  const all = Array.from({ length: Math.max(...levels.map(({ length }) => length)) }, (_, index) => {
    const texts = [...new Set(levels.map((level) => level[index]).filter(Boolean))];
    if (texts.length !== 1 || levels.at(-2)?.[index]) group = (index > first && texts.at(-2)) || '';
    const name = texts.at(-1);
    return { index, letter: columnLetter(index), name, key: headingKeyOf(name ?? ''), group };
  });
  const numbered = employeeNoIndex(all.map(({ name }) => name));
  const columns = all
    .filter(({ name }) => name)
    .map((column) => {
      const isShared = all.some(({ key, group }) => key === column.key && group !== column.group);
      const name = isShared ? `${column.group} ${column.name}`.trim() : column.name;
      return { ...column, name, namesEmployeeNo: column.index === numbered };
    });
  return { columns, headings, end };
}
