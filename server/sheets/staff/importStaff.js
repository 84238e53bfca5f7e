import { STAFF_HEADINGS, STAFF_MARKS } from '../../../rules/sheetFile.js';
import { writeEmployees } from '../../employees/writeEmployees.js';
import { cancelRequestsOfLeavers } from '../../requests/leavers.js';
import { startImport, runImport, SAMPLE_ROWS } from '../runImport.js';
import { matchColumns } from './columns.js';
import { planStaff } from './planStaff.js';
import { readRows } from './readRows.js';

const SHEET_FIELDS = { supervisorId: 'supervisorNo', locationId: 'location' };

/** How many existing employees each column would change. */
function countChanges(entries) {
  const counts = {};
  for (const field of entries.flatMap(({ changed }) => Object.keys(changed ?? {}))) {
    counts[field] = (counts[field] ?? 0) + 1;
  }
  return Object.entries(counts).map(([field, count]) => ({
    column: STAFF_HEADINGS[SHEET_FIELDS[field] ?? field],
    count,
  }));
}

const sampleOf = (entries) =>
  entries
    .filter(({ action }) => action !== 'unchanged')
    .slice(0, SAMPLE_ROWS)
    .map(({ number, action, before, values }) => {
      const { employeeNo, fullName = '' } = { ...before, ...values };
      return { row: number, action, employeeNo, fullName };
    });

export async function importStaff(parts, actor, upload) {
  const sheet = await startImport(parts.db, upload, 'staff', STAFF_MARKS);
  const columnsOf = matchColumns(sheet);
  const rows = await readRows(sheet, columnsOf);
  const columns = Object.fromEntries(Object.entries(columnsOf).map(([field, [column]]) => [field, column]));
  return runImport(parts, actor, upload, {
    sheet,
    subject: 'staff',
    plan: (db) => planStaff(db, actor, rows, { columns, findings: sheet.findings }),
    describe: (entries) => ({ changes: countChanges(entries), sample: sampleOf(entries) }),
    write: (trx, change, entries) =>
      writeEmployees(trx, { ...change, onLeaving: cancelRequestsOfLeavers }, entries),
  });
}
