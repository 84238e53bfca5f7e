import { utils, write } from '@e965/xlsx';
import Papa from 'papaparse';
import { formWithFile } from './apiClient.js';

export const csv = (rows, options) => Papa.unparse(rows, { newline: '\n', ...options });

/** A workbook of `{worksheetName: rows}`. A cell is a value, or a SheetJS cell such as `{t: 'n', v: 417, z: '00000'}`. */
export function workbook(worksheets, { bookType = 'xlsx', edit } = {}) {
  const book = utils.book_new();
  for (const [name, rows] of Object.entries(worksheets))
    utils.book_append_sheet(book, utils.aoa_to_sheet(rows), name);
  edit?.(book);
  return write(book, { type: 'buffer', bookType, compression: true });
}

const importer =
  (url, defaults) =>
  (client, file, { dryRun = false, ...fields } = {}) =>
    client.post(`${url}?dryRun=${dryRun}`, formWithFile(file, { filename: 'sheet', ...defaults, ...fields }));

export const sendStaff = importer('/employees/import');
export const sendPayroll = importer('/slips/import', { type: 'pay', period: '2027-03', currency: 'IDR' });

/** A report's errors as `{cell or row: message}`. */
export const errorsOf = ({ body }) =>
  Object.fromEntries(body.errors.map(({ cell, row, message }) => [cell ?? row, message]));
