import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import Papa from 'papaparse';
import { LARGEST_SHEET_BYTES } from '../../../rules/sheetFile.js';
import { refused } from '../../http/refusal.js';
import { isBlank, textCell, tidy } from './cells.js';
import { findHeadings } from './headings.js';
import { MOST_COLUMNS, MOST_ROWS, MOST_TITLE_ROWS, tooManyColumns, tooManyRows } from './limits.js';

const DELIMITERS = [',', ';', '\t', '|'];
// Given every code page to choose from, a detector reads "Muñoz" as "Muńoz". HR chooses any other.
const DETECTED = { includeEncodings: ['utf-8', 'utf-16', 'windows-1252'], maxBytes: LARGEST_SHEET_BYTES };

const unreadable = (cause) =>
  refused('unreadable_sheet', `${cause}. From your spreadsheet, save it as “CSV UTF-8” or .xlsx.`);

// Papa's fast mode splits the whole file before it gives the first row.
const ROW_BY_ROW = { newline: '\n', fastMode: false };

const headingsWith = (text, delimiter) =>
  findHeadings(
    Papa.parse(text, { ...ROW_BY_ROW, delimiter, preview: MOST_TITLE_ROWS }).data.map((cells) => ({
      cells: cells.slice(0, MOST_COLUMNS).map(tidy),
    })),
  );

/** The file as one worksheet, or none when it has no headings. */
export function readCsv(bytes, chosenEncoding) {
  const encoding =
    chosenEncoding ?? chardet.detect(bytes, DETECTED).encoding?.toLowerCase().replace('-sig', '');
  if (!encoding) throw unreadable('This file cannot be read as a sheet');
  const text = iconv.decode(bytes, encoding).replace(/\r\n?/g, '\n');
  if (/^\s*<(!doctype|html|table|meta|\?xml)/i.test(text)) throw unreadable('This file is a web page');

  // The headings settle the delimiter. A title or a decimal comma would mislead a count.
  const [{ delimiter, width }] = DELIMITERS.map((one) => ({
    delimiter: one,
    isKnown: false,
    width: 0,
    ...headingsWith(text, one),
  })).sort((a, b) => b.isKnown - a.isKnown || b.width - a.width);
  if (!width) return [];

  const rows = [];
  let number = 0;
  function step({ data, errors }) {
    number += 1;
    if (errors.length)
      throw refused('unreadable_sheet', `Row ${number} has a quotation mark that is not closed properly.`);
    const filled = data.findLastIndex((cell) => cell !== '') + 1;
    if (filled > MOST_COLUMNS) throw tooManyColumns();
    const cells = data.slice(0, filled).map(textCell);
    if (!cells.every(isBlank)) rows.push({ number, cells });
    if (rows.length > MOST_ROWS + MOST_TITLE_ROWS) throw tooManyRows();
  }
  Papa.parse(text, { ...ROW_BY_ROW, delimiter, step });
  return [{ name: '', rows, encoding }];
}
