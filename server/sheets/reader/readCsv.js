import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import Papa from 'papaparse';
import { LARGEST_SHEET_BYTES } from '../../../rules/sheetFile.js';
import { refused } from '../../http/refusal.js';
import { isBlank, textCell, tidy } from './cells.js';
import { findHeadings } from './headings.js';
import { MOST_COLUMNS, MOST_ROWS, MOST_TITLE_ROWS, tooManyColumns, tooManyRows } from './limits.js';

const DELIMITERS = [',', ';', '\t', '|'];
// What spreadsheets save. Given every code page to choose from, a detector reads "Muñoz" as "Muńoz".
const ENCODINGS = ['utf-8', 'utf-16', 'windows-1252'];

function decode(bytes) {
  const { encoding } = chardet.detect(bytes, { includeEncodings: ENCODINGS, maxBytes: LARGEST_SHEET_BYTES });
  if (encoding) return iconv.decode(bytes, encoding);
  throw refused('unreadable_sheet', 'This file cannot be read as a sheet. Save it as “CSV UTF-8” or .xlsx.');
}

const showsHeadings = (text, delimiter) =>
  findHeadings(
    Papa.parse(text, { delimiter, preview: MOST_TITLE_ROWS }).data.map((cells) => ({
      cells: cells.slice(0, MOST_COLUMNS).map(tidy),
    })),
  );

/** The file as one worksheet, or none when it has no headings. */
export function readCsv(bytes) {
  const text = decode(bytes).replace(/\r\n?/g, '\n');
  // The headings settle the delimiter. A title or a decimal comma would mislead a count.
  const delimiter = DELIMITERS.find((candidate) => showsHeadings(text, candidate));
  if (!delimiter) return [];

  const rows = [];
  let number = 0;
  function step({ data, errors }) {
    number += 1;
    if (errors.length)
      throw refused('unreadable_sheet', `Row ${number} has a quotation mark that is not closed properly.`);
    const width = data.findLastIndex((cell) => cell !== '') + 1;
    if (width > MOST_COLUMNS) throw tooManyColumns();
    const cells = data.slice(0, width).map(textCell);
    if (!cells.every(isBlank)) rows.push({ number, cells });
    if (rows.length > MOST_ROWS + MOST_TITLE_ROWS) throw tooManyRows();
  }
  Papa.parse(text, { delimiter, newline: '\n', step });
  return [{ name: '', rows }];
}
