import { COLUMN_MARKS, DECIMAL_MARKS } from '../../rules/sheetFile.js';
import { SLIP_TYPES } from '../../rules/slipForm.js';
import { arrayOf, boolean, integer, nullable, number, object, oneOf, string } from '../http/schema.js';

export const flag = oneOf('true', 'false');
export const decimalMark = oneOf(...DECIMAL_MARKS);

const sheetFields = { file: { ...string, format: 'binary' }, worksheet: string };
export const staffUpload = object(sheetFields, ['file']);

const columnList = {
  ...string,
  description: 'Headings, or column letters such as $C, comma-separated or as a JSON array',
};
export const slipsUpload = object(
  {
    ...sheetFields,
    type: oneOf(...SLIP_TYPES),
    period: string,
    currency: string,
    ...Object.fromEntries(Object.keys(COLUMN_MARKS).map((field) => [field, columnList])),
    decimalMark,
    replace: flag,
  },
  ['file', 'type', 'period', 'currency'],
);

const findings = arrayOf(
  object({ row: integer, column: nullable(string), cell: nullable(string), message: string }),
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
  columns: arrayOf(
    object({
      letter: string,
      name: string,
      role: nullable(oneOf(...Object.values(COLUMN_MARKS))),
      example: string,
      total: nullable(number),
    }),
  ),
  needsDecimalMark: boolean,
  sample: arrayOf(object({ ...sampled, net: number })),
});
