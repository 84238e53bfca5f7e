import { text } from 'node:stream/consumers';
import { read, SSF, utils } from '@e965/xlsx';
import yauzl from 'yauzl';
import { Refusal, refused } from '../../http/refusal.js';
import { isBlank, textCell } from './cells.js';
import { LARGEST_UNPACKED_BYTES, MOST_CELLS, tooHeavy } from './limits.js';

const MOST_PARTS = 2000;
// A format that spells a code, such as 00000 or "E"-0000, and not a quantity.
const CODE_FORMAT = /^(?:"[^"]*"|\\.|[0 -])+$/;

const LINKED_RANGE = /<(?:\w+:)?hyperlink [^<>]*?\bref="([^"<>]*)"/g;

/** The reader makes a cell for each one that a link covers, and one link can cover the whole worksheet. */
function countLinkedCells(xml) {
  let count = 0;
  for (const [, range] of xml.matchAll(LINKED_RANGE)) {
    const { s: first, e: last } = utils.decode_range(range);
    count += Math.abs((last.r - first.r + 1) * (last.c - first.c + 1));
  }
  return count;
}

/** yauzl stops a part that outgrows its stated size, so a false size cannot get past the limit. */
async function assertUnpacksSafely(bytes) {
  const zip = await yauzl.fromBufferPromise(bytes);
  if (zip.entryCount > MOST_PARTS) throw tooHeavy();
  let [unpacked, linkedCells] = [0, 0];
  for await (const entry of zip.eachEntry()) {
    unpacked += entry.uncompressedSize;
    if (unpacked > LARGEST_UNPACKED_BYTES) throw tooHeavy();
    linkedCells += countLinkedCells(await text(await zip.openReadStreamPromise(entry)));
    if (linkedCells > MOST_CELLS) throw tooHeavy();
  }
}

function numberCell({ v: number, z: format = 'General', f: formula }, date1904) {
  const shown = (as = format) => SSF.format(as, number, { date1904 }).trim();
  if (format === 'General') return { text: String(number), number, formula };
  if (SSF.is_date(format)) return { text: shown(), date: shown('yyyy-mm-dd') };
  if (format.includes('%')) return shown();
  const isCode = Number.isInteger(number) && CODE_FORMAT.test(format);
  const digits = /[0#](?:\.([0#?]*))?[^0#]*$/.exec(
    format.replace(/"[^"]*"|\\.|\[[^\]]*\]/g, '').split(';')[0],
  );
  return {
    text: isCode ? shown() : String(number),
    number,
    formula,
    decimals: digits ? (digits[1] ?? '').length : undefined,
  };
}

function toCell(cell, date1904) {
  if (!cell) return '';
  if (cell.t === 'e') return { text: '#ERROR', problem: 'This cell’s formula gives an error. Mend it' };
  if (cell.f && (cell.t === 'z' || cell.v == null || Number.isNaN(cell.v))) {
    const problem = 'This formula has no saved result. Open the file in a spreadsheet and save it again';
    return { text: `=${cell.f}`, problem };
  }
  if (cell.t === 'z' || cell.v == null) return '';
  return cell.t === 'n' ? numberCell(cell, date1904) : textCell(String(cell.v));
}

/** Visits only the cells that exist, whatever range the worksheet claims. */
function rowsOf(worksheet = {}, date1904) {
  const rows = new Map();
  for (const [index, stored = []] of Object.entries(worksheet['!data'] ?? {})) {
    const cells = [];
    for (const column of Object.keys(stored)) {
      const cell = toCell(stored[column], date1904);
      if (!isBlank(cell)) cells[column] = cell;
    }
    if (cells.length)
      rows.set(Number(index), {
        number: Number(index) + 1,
        cells,
        hidden: worksheet['!rows']?.[index]?.hidden,
      });
  }
  const merges = worksheet['!merges'] ?? [];
  if (merges.reduce((sum, { s, e }) => sum + Math.abs(e.r - s.r), 0) > MOST_CELLS) throw tooHeavy();
  for (const { s: first, e: last } of merges) {
    const top = rows.get(first.r)?.cells[first.c];
    for (let row = first.r + 1; top && row <= last.r; row += 1) {
      if (rows.has(row)) rows.get(row).cells[first.c] = { ...(top.text ? top : { text: top }), merged: true };
    }
  }
  return [...rows.values()];
}

/** The visible worksheets of an .xlsx (`zipped`) or .xls file. */
export async function readWorkbook(bytes, { zipped }) {
  try {
    if (zipped) await assertUnpacksSafely(bytes);
    const book = read(bytes, {
      dense: true,
      sheetStubs: true,
      cellNF: true,
      // Without styles, the reader does not say which rows are hidden.
      cellStyles: true,
      cellText: false,
      cellHTML: false,
    });
    return book.SheetNames.filter((name, index) => !book.Workbook?.Sheets?.[index]?.Hidden).map((name) => ({
      name,
      rows: rowsOf(book.Sheets[name], book.Workbook?.WBProps?.date1904),
    }));
  } catch (error) {
    if (error instanceof Refusal) throw error;
    throw refused(
      'unreadable_sheet',
      'This workbook is damaged or has a password. Save it again as a plain .xlsx or CSV file.',
    );
  }
}
