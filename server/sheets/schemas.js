import { DECIMAL_MARKS, ENCODINGS, PAYROLL_MARKS, STAFF_MARKS } from '../../rules/sheetFile.js';
import { SLIP_TYPES } from '../../rules/slipForm.js';
import { arrayOf, boolean, integer, nullable, number, object, oneOf, string } from '../http/schema.js';

const flag = oneOf('true', 'false');
const decimalMark = oneOf(...DECIMAL_MARKS);

const columnList = {
  ...string,
  description: 'Headings, or column letters such as $C, comma-separated or as a JSON array',
};
const sheetFields = (marks) => ({
  file: { ...string, format: 'binary' },
  worksheet: string,
  encoding: oneOf(...ENCODINGS),
  confirm: {
    ...string,
    description: 'The preview’s confirmation, once its confirmable errors have been checked',
  },
  ...Object.fromEntries(Object.keys(marks).map((field) => [field, columnList])),
});

export const staffUpload = object(sheetFields(STAFF_MARKS), ['file']);
export const slipsUpload = object(
  {
    ...sheetFields(PAYROLL_MARKS),
    type: oneOf(...SLIP_TYPES),
    period: string,
    currency: string,
    decimalMark,
    replace: flag,
  },
  ['file', 'type', 'period', 'currency'],
);

const findings = arrayOf(
  object({
    row: integer,
    column: nullable(string),
    cell: nullable(string),
    message: string,
    confirmable: boolean,
  }),
);
const sampled = {
  row: integer,
  action: oneOf('created', 'updated', 'unchanged'),
  employeeNo: string,
  fullName: string,
};

const report = {
  created: integer,
  updated: integer,
  unchanged: integer,
  rows: integer,
  errors: findings,
  errorCount: integer,
  warnings: findings,
  warningCount: integer,
  doubtCount: integer,
  confirmation: nullable(string),
  encoding: nullable(string),
  columns: arrayOf(
    object({
      letter: string,
      name: string,
      role: nullable(string),
      isProposal: boolean,
      example: string,
      total: nullable(number),
    }),
  ),
};

export const staffReport = object({
  ...report,
  changes: arrayOf(object({ column: string, count: integer })),
  sample: arrayOf(object(sampled)),
});

export const slipsReport = object({
  ...report,
  currency: string,
  totals: object({ earnings: number, deductions: number, net: number }),
  needsDecimalMark: boolean,
  sample: arrayOf(object({ ...sampled, net: number })),
});
