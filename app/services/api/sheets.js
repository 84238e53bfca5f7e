import { postFile } from './client';

/** The largest sheets take longer than an ordinary call may. */
export const SHEET_TIMEOUT_MS = 120_000;

const sender = (url) => (file, fields, dryRun) =>
  postFile(url, file, { fields, params: { dryRun }, timeout: SHEET_TIMEOUT_MS });

export const sendStaffSheet = sender('/employees/import');
export const sendPayrollSheet = sender('/slips/import');
