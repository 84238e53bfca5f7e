import { writeEmployees } from '../../employees/writeEmployees.js';
import { countActions, SAMPLE_ROWS, startFindings } from '../findings.js';
import { runImport } from '../runImport.js';
import { headingOf, matchColumns } from './columns.js';
import { planStaff } from './planStaff.js';
import { readRows } from './readRows.js';

const SHEET_FIELDS = { supervisorId: 'supervisorNo', locationId: 'location' };

/** How many existing employees each column would change. An old sheet shows here as hundreds of balances. */
function countChanges(entries) {
  const counts = {};
  for (const field of entries.flatMap(({ changed }) => Object.keys(changed ?? {}))) {
    counts[field] = (counts[field] ?? 0) + 1;
  }
  return Object.entries(counts).map(([field, count]) => ({
    column: headingOf(SHEET_FIELDS[field] ?? field),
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
  const findings = startFindings(upload.table);
  const columns = matchColumns(upload.table, findings);
  const rows = await readRows(upload.table, columns, findings);
  return runImport(parts, actor, upload, {
    subject: 'staff',
    plan: (db) => planStaff(db, actor, rows, { columns, findings }),
    describe: (entries) => ({
      ...countActions(entries),
      ...findings.report(),
      changes: countChanges(entries),
      sample: sampleOf(entries),
    }),
    write: writeEmployees,
  });
}
