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

function numberCell({ v: number, z: format = 'General', f: formula }) {
  if (format === 'General') return { text: String(number), number, shownRounded: Boolean(formula) };
  const shown = () => SSF.format(format, number).trim();
  if (SSF.is_date(format)) return { text: shown(), isDate: true };
  if (format.includes('%')) return shown();
  const isCode = Number.isInteger(number) && CODE_FORMAT.test(format);
  return { text: isCode ? shown() : String(number), number, shownRounded: true };
}

function toCell(cell) {
  if (!cell) return '';
  if (cell.t === 'e') return { text: '#ERROR', problem: 'This cell’s formula gives an error. Mend it' };
  if (cell.f && (cell.t === 'z' || cell.v == null || Number.isNaN(cell.v))) {
    const problem = 'This formula has no saved result. Open the file in a spreadsheet and save it again';
    return { text: `=${cell.f}`, problem };
  }
  if (cell.t === 'z' || cell.v == null) return '';
  return cell.t === 'n' ? numberCell(cell) : textCell(String(cell.v));
}

/** Visits only the cells that exist, whatever range the worksheet claims. */
function rowsOf(worksheet) {
  return Object.entries(worksheet?.['!data'] ?? {}).flatMap(([index, stored = []]) => {
    const cells = [];
    for (const column of Object.keys(stored)) {
      const cell = toCell(stored[column]);
      if (!isBlank(cell)) cells[column] = cell;
    }
    return cells.length ? [{ number: Number(index) + 1, cells }] : [];
  });
}

/** The visible worksheets of an .xlsx (`zipped`) or .xls file. */
export async function readWorkbook(bytes, { zipped }) {
  try {
    if (zipped) await assertUnpacksSafely(bytes);
    const book = read(bytes, {
      dense: true,
      sheetStubs: true,
      cellNF: true,
      cellText: false,
      cellHTML: false,
    });
    return book.SheetNames.filter((name, index) => !book.Workbook?.Sheets?.[index]?.Hidden).map((name) => ({
      name,
      rows: rowsOf(book.Sheets[name]),
    }));
  } catch (error) {
    if (error instanceof Refusal) throw error;
    throw refused(
      'unreadable_sheet',
      'This workbook is damaged or has a password. Save it again as a plain .xlsx or CSV file.',
    );
  }
}
