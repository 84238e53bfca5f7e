import { reasonForm } from '../../rules/decisionForms.js';
import { PDF } from '../../rules/documents.js';
import { toMinor } from '../../rules/money.js';
import { slipForm, slipPeriodForm } from '../../rules/slipForm.js';
import { formatPeriod } from '../../rules/writtenDate.js';
import { recordAudit } from '../audit/audit.js';
import { readCompany } from '../calendar/company.js';
import { batches, insertAll } from '../db/batches.js';
import { lockCompany } from '../db/locks.js';
import { iso, newId } from '../db/values.js';
import { getEmployee } from '../employees/queries.js';
import { checkForm } from '../http/checkForm.js';
import { conflict, refusedField } from '../http/refusal.js';
import { tell } from '../inbox/tell.js';
import { attachMedia, getAttachable } from '../media/attachments.js';
import { newFileKey } from '../media/fileStore.js';
import { getSlip, presentSlip, selectCurrentSlips } from './queries.js';

const NAMES = { pay: 'pay slip', holiday_bonus: 'holiday bonus slip' };

/** Lines as they are stored. Equal lines give equal text. */
export const storedLines = (lines) =>
  JSON.stringify(lines.map(({ label, kind, minor }) => ({ label, kind, minor })));

/**
 * The one way slips are written, in a transaction that holds the company lock. Each is
 * `{employee, lines, ownFileKey?}`, with stored lines. Returns their ids. The audit holds no amounts.
 */
export async function writeSlips(trx, change, { type, period, currency }, slips) {
  const { name: companyName } = await readCompany(trx);
  const rows = slips.map(({ employee, lines, ownFileKey = null }) => ({
    id: newId(),
    employeeId: employee.id,
    employeeName: employee.fullName,
    employeeNo: employee.employeeNo,
    position: employee.position,
    department: employee.department,
    companyName,
    type,
    period,
    currency,
    lines,
    fileKey: ownFileKey ?? newFileKey(),
    storedKey: ownFileKey,
    publishedBy: change.actor.id,
    publishedAt: iso(change.now),
  }));
  await insertAll(trx, 'slips', rows);
  const published = rows.map(({ id, employeeId }) => ({
    entity: 'slip',
    entityId: id,
    action: 'published',
    after: { employeeId, type, period },
  }));
  await recordAudit(trx, change, published);
  const title = `Your ${NAMES[type]} for ${formatPeriod(period)} is ready`;
  await tell(
    trx,
    change.now,
    rows.map(({ id, employeeId }) => ({ to: employeeId, about: 'slip', aboutId: id, title })),
  );
  return rows.map(({ id }) => id);
}

export async function markWithdrawn(trx, change, ids) {
  for (const batch of batches(ids)) {
    await trx
      .updateTable('slips')
      .set({ withdrawnAt: iso(change.now), withdrawalReason: change.reason })
      .where('id', 'in', batch)
      .execute();
  }
  const difference = { before: { withdrawn: false }, after: { withdrawn: true } };
  const withdrawn = ids.map((id) => ({ entity: 'slip', entityId: id, action: 'withdrawn', ...difference }));
  await recordAudit(trx, change, withdrawn);
}

async function attachOwnPdf(trx, actor, key, ownerId) {
  const use = { field: 'fileKey', purpose: 'slip', ownerId };
  const file = await getAttachable(trx, actor, key, use);
  if (file.contentType !== PDF) throw refusedField('fileKey', 'not_a_pdf', 'A slip’s file must be a PDF.');
  await attachMedia(trx, [key], use);
}

/** The employee's slip that this one `replaces` is withdrawn in the same step. */
export function publishSlip({ db, clock }, actor, { employeeId, fileKey, replaces, ...fields }) {
  const slip = checkForm(slipForm, fields);
  const lines = storedLines(
    slip.lines.map((line) => ({ ...line, minor: toMinor(line.amount, slip.currency) })),
  );
  return db.transaction().execute(async (trx) => {
    await lockCompany(trx);
    const employee = await getEmployee(trx, employeeId);
    const change = { actor, now: clock.now() };
    const old = replaces != null && (await getSlip(trx, replaces));
    if (old && old.employeeId !== employeeId)
      throw refusedField('replaces', 'other_employee', 'That slip is another employee’s.');
    if (old && !old.withdrawnAt)
      await markWithdrawn(trx, { ...change, reason: 'Replaced by a corrected slip' }, [old.id]);
    if (await selectCurrentSlips(trx, slip).where('employeeId', '=', employeeId).executeTakeFirst()) {
      const message = `${employee.fullName} already has a slip for this period. Withdraw it first.`;
      throw conflict('already_published', message, { fields: { period: message } });
    }
    if (fileKey != null) await attachOwnPdf(trx, actor, fileKey, employeeId);
    const [id] = await writeSlips(trx, change, slip, [{ employee, lines, ownFileKey: fileKey }]);
    return presentSlip(await getSlip(trx, id));
  });
}

export function withdrawSlip({ db, clock }, actor, id, fields) {
  const { reason } = checkForm(reasonForm, fields);
  return db.transaction().execute(async (trx) => {
    await lockCompany(trx);
    if ((await getSlip(trx, id)).withdrawnAt)
      throw conflict('already_withdrawn', 'This slip is already withdrawn.');
    await markWithdrawn(trx, { actor, now: clock.now(), reason }, [id]);
    return presentSlip(await getSlip(trx, id));
  });
}

export function withdrawPeriod({ db, clock }, actor, fields) {
  const { reason, ...period } = checkForm(slipPeriodForm.omit(['currency']).concat(reasonForm), fields);
  return db.transaction().execute(async (trx) => {
    await lockCompany(trx);
    const ids = (await selectCurrentSlips(trx, period).execute()).map(({ id }) => id);
    await markWithdrawn(trx, { actor, now: clock.now(), reason }, ids);
    return { withdrawn: ids.length };
  });
}
