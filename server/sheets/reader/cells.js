import { isCurrency } from '../../../rules/money.js';
import { readWrittenNumber } from '../../../rules/writtenNumber.js';
import { LONGEST_CELL, tooLongCell } from './limits.js';

// A cell is its text. A workbook's cell that is more than text is an object:
// `{text, number, decimals, formula}` with the decimals that its format shows, `{text, date}` or `{text, problem}`.
// One that a cell above it covers has that cell's value, and is `merged`.

export const textOf = (cell = '') => (typeof cell === 'string' ? cell : cell.text);

export const isBlank = (cell) => textOf(cell) === '';

/** Whether a cell is a number, bare or beside a currency. "TK/0" and "PPh 21" are not. */
export function isFigure(cell) {
  const { unit = '$' } = readWrittenNumber(textOf(cell)) ?? { unit: '' };
  return cell?.number != null || /\p{Sc}|^rp\.?$/iu.test(unit) || isCurrency(unit);
}

/** How a spreadsheet shortens a long number, and then saves it: 4.75E+06. */
export const SCIENTIFIC = /^\d([.,]\d+)?e\+\d+$/i;

/** Text without the invisible characters, odd spaces and formula guards that spreadsheets add. */
export const tidy = (text) =>
  text
    .replace(/\s+/g, ' ')
    .replace(/[\p{Cc}\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060]/gu, '')
    .trim()
    .replace(/^="([^"]*)"$/, '$1')
    .replace(/^'(?=[\d=+@-])/, '')
    .normalize();

/** A cell's tidied text. One of absurd length refuses the file. */
export function textCell(text) {
  if (text.length > LONGEST_CELL) throw tooLongCell();
  return tidy(text);
}

/** What is left of a heading or a choice without case, spacing and punctuation: "Employee No." is `employeeno`. */
export const keyOf = (text) => text.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');

/** A heading's key, without a remark such as "(IDR)". */
export const headingKeyOf = (text) => keyOf(text.replace(/\([^()]*\)$/, ''));

const LONGEST_QUOTE = 60;

export const quoted = (text) =>
  `“${text.length > LONGEST_QUOTE ? `${text.slice(0, LONGEST_QUOTE)}…` : text}”`;

/** 0 is A, 26 is AA. */
export const columnLetter = (index) =>
  (index >= 26 ? columnLetter(Math.floor(index / 26) - 1) : '') + String.fromCharCode(65 + (index % 26));
