import { Refusal } from '../../http/refusal.js';
import { findTable } from './table.js';

const ZIP = '504b0304';
const OLD_EXCEL = 'd0cf11e0';

// Each reader is large, so only the one that is needed is loaded.
async function readWorksheets(bytes, encoding) {
  const signature = bytes.toString('hex', 0, 4);
  if (signature !== ZIP && signature !== OLD_EXCEL)
    return (await import('./readCsv.js')).readCsv(bytes, encoding);
  return (await import('./readWorkbook.js')).readWorkbook(bytes, { zipped: signature === ZIP });
}

export default async function readTable({ bytes, worksheet, encoding }) {
  try {
    return { table: findTable(await readWorksheets(Buffer.from(bytes), encoding), worksheet) };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    // An error loses its class on the way between threads.
    return { refusal: [error.status, error.code, error.message, error.details] };
  }
}
