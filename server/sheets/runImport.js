import { recordAudit } from '../audit/audit.js';
import { lockCompany } from '../db/locks.js';
import { newId } from '../db/values.js';
import { refused } from '../http/refusal.js';
import { sortRows } from './employeeRows.js';
import { checkDistinct, startFindings } from './findings.js';
import { giveRole, markColumns, rememberMarks } from './marks.js';
import { textOf, tidy } from './reader/cells.js';

export const SAMPLE_ROWS = 10;
export const IMPORT_REASON = 'Imported from';

/**
 * @typedef {object} Sheet An upload's table, as both imports start from it.
 * @property {string} kind What HR's marks are remembered for: staff, or a type of slip.
 * @property {number} headingRow
 * @property {object[]} columns With HR's marks. Each import gives them their `role`.
 * @property {object} [numberColumn] Until HR has said which it is, there are no rows.
 * @property {object[]} rows As `sortRows` gives them.
 * @property {object} findings
 */

/** @returns {Promise<Sheet>} */
export async function startImport(db, upload, kind, roleFields) {
  const { table, fields } = upload;
  const findings = startFindings(fields.confirm);
  const columns = await markColumns(db, kind, upload, roleFields);
  const numbered = giveRole(columns, 'employeeNo', ({ namesEmployeeNo }) => namesEmployeeNo);
  const sheet = { kind, headingRow: table.headingRow, columns, numberColumn: numbered[0], findings };
  checkDistinct(numbered, ({ role }) => role, sheet);
  if (!numbered.length)
    findings.error(table.headingRow, null, 'Choose the column that holds the employee number');
  return { ...sheet, rows: numbered.length ? await sortRows(table, numbered[0], findings) : [] };
}

function reportOn({ table }, { columns, rows, findings }, entries) {
  const count = (wanted) => entries.filter(({ action }) => action === wanted).length;
  const examples = rows.length ? rows : table.rows;
  const exampleIn = ({ index }) => textOf(examples.find(({ cells }) => textOf(cells[index]))?.cells[index]);
  return {
    rows: rows.filter(({ isTotal }) => !isTotal).length,
    created: count('created'),
    updated: count('updated'),
    unchanged: count('unchanged'),
    ...findings.report(),
    encoding: table.encoding,
    columns: columns.map(({ letter, name, role = null, isProposal = false, total = null, ...column }) => ({
      ...{ letter, name, role, isProposal, total },
      example: exampleIn(column).slice(0, 60),
    })),
  };
}

function assertNoErrors(report) {
  const { errors, errorCount } = report;
  if (!errorCount) return;
  const others = errorCount > 1 ? ` The sheet has ${errorCount} errors in all.` : '';
  throw refused('sheet_has_errors', `Nothing was imported. ${errors[0].message}${others}`, report);
}

/**
 * A preview and an import make the same `plan(db)` and `describe(entries)` it the same way.
 * An import does so under the company lock, then writes every entry that changes something, or none.
 */
export async function runImport({ db, clock }, actor, upload, { sheet, subject, plan, describe, write }) {
  const reportOf = (entries) => ({ ...reportOn(upload, sheet, entries), ...describe(entries) });
  if (upload.dryRun) return reportOf(await plan(db));
  return db.transaction().execute(async (trx) => {
    await lockCompany(trx);
    const entries = await plan(trx);
    const report = reportOf(entries);
    assertNoErrors(report);
    await rememberMarks(trx, sheet.kind, sheet.columns);

    const changing = entries.filter(({ action }) => action !== 'unchanged');
    if (!changing.length) return report;
    const change = {
      actor,
      now: clock.now(),
      reason: `${IMPORT_REASON} ${tidy(upload.filename).slice(0, 200)}`,
    };
    await write(trx, change, changing);
    const { created, updated, unchanged } = report;
    const after = { subject, created, updated, unchanged };
    await recordAudit(trx, change, { entity: 'import', entityId: newId(), action: 'applied', after });
    return report;
  });
}
