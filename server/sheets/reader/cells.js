import { LONGEST_CELL, tooLongCell } from './limits.js';

// A cell is its text. A workbook's cell that is more than text is an object:
// `{text, number, shownRounded}`, `{text, isDate}` or `{text, problem}`.

export const textOf = (cell = '') => (typeof cell === 'string' ? cell : cell.text);

export const isBlank = (cell) => textOf(cell) === '';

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
