import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import Papa from 'papaparse';
import { LARGEST_SHEET_BYTES } from '../../../rules/sheetFile.js';
import { refused } from '../../http/refusal.js';
import { isBlank, quoted, textCell, tidy } from './cells.js';
import { findHeadings } from './headings.js';
import { MOST_COLUMNS, MOST_ROWS, MOST_TITLE_ROWS, tooManyColumns, tooManyRows } from './limits.js';

const DELIMITERS = [',', ';', '\t', '|'];
// What spreadsheets save. Given every code page to choose from, a detector reads "Muñoz" as "Muńoz".
const ENCODINGS = ['utf-8', 'utf-16', 'windows-1252'];

// How Polish, Czech and Turkish letters look in Windows-1252: “Micha³”, “Èerný”, “Ayþe”. The bytes cannot tell which is meant.
const OTHER_ALPHABET = /[ðþýœ]|\p{L}[£¥¯³¹¿]|[£¥¯³¹]\p{L}/iu;

function assertWesternLetters(text) {
  const found = OTHER_ALPHABET.exec(text);
  if (!found) return;
  const line = text.slice(0, found.index).split(/\r\n?|\n/).length;
  throw refused(
    'unreadable_sheet',
    `This file does not say which alphabet it uses, so ${quoted(found[0])} in line ${line} may be the wrong letter. Save it as “CSV UTF-8” or .xlsx.`,
  );
}

function decode(bytes) {
  const { encoding } = chardet.detect(bytes, { includeEncodings: ENCODINGS, maxBytes: LARGEST_SHEET_BYTES });
  if (!encoding) {
    throw refused(
      'unreadable_sheet',
      'This file cannot be read as a sheet. Save it as “CSV UTF-8” or .xlsx.',
    );
  }
  const text = iconv.decode(bytes, encoding);
  if (encoding === 'Windows-1252') assertWesternLetters(text);
  return text;
}

// Papa's fast mode splits the whole file before it gives the first row.
const ROW_BY_ROW = { newline: '\n', fastMode: false };

const showsHeadings = (text, delimiter) =>
  findHeadings(
    Papa.parse(text, { ...ROW_BY_ROW, delimiter, preview: MOST_TITLE_ROWS }).data.map((cells) => ({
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
  Papa.parse(text, { ...ROW_BY_ROW, delimiter, step });
  return [{ name: '', rows }];
}
