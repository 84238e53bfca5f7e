export const LARGEST_SHEET_BYTES = 10 * 1024 * 1024;

export const DECIMAL_MARKS = ['.', ','];

/** The payroll upload's fields that list columns, and the role that each gives them. */
export const COLUMN_MARKS = { earnings: 'earning', deductions: 'deduction', net: 'net', ignore: 'ignore' };
