import { Refusal } from '../../http/refusal.js';

export const LARGEST_UNPACKED_BYTES = 80 * 1024 * 1024;
export const MOST_ROWS = 50_000;
export const MOST_COLUMNS = 200;
export const MOST_CELLS = 2_000_000;
/** Excel's own limit. */
export const LONGEST_CELL = 32_767;
/** The headings are looked for this far down, under any title. */
export const MOST_TITLE_ROWS = 100;

export const tooLarge = (message) => new Refusal(413, 'too_large', message);

export const tooManyRows = () =>
  tooLarge(`A sheet can have at most ${MOST_ROWS.toLocaleString('en')} rows. Split it into several files.`);

export const tooManyColumns = () => tooLarge(`A sheet can have at most ${MOST_COLUMNS} columns.`);

export const tooManyCells = () =>
  tooLarge(`A sheet can have at most ${MOST_CELLS.toLocaleString('en')} cells. Split it into several files.`);

export const tooLongCell = () =>
  tooLarge(`A cell can hold at most ${LONGEST_CELL.toLocaleString('en')} characters.`);

export const tooHeavy = () =>
  tooLarge('This workbook unpacks to far more than a sheet can hold. Save the one sheet as CSV.');
