import { overtimeEndDate } from '../../rules/overtime.js';
import { measureRequest, overlaps } from '../../rules/requestChecks.js';
import { requestForm } from '../../rules/requestForms.js';
import { recordAudit } from '../audit/audit.js';
import { assertActive } from '../auth/access.js';
import { readCalendar } from '../calendar/calendar.js';
import { lockEmployee } from '../db/locks.js';
import { iso, newId } from '../db/values.js';
import { checkForm } from '../http/checkForm.js';
import { conflict } from '../http/refusal.js';
import { attachMedia, getAttachable } from '../media/attachments.js';
import { readBalance } from './balance.js';
import { describePeriod, tellApprovers } from './messages.js';
import { standingRequestsBetween, viewRequest } from './queries.js';

/** Whether `request` is `standing` sent again, as after a lost reply. Its document may have been uploaded anew. */
async function repeats(trx, standing, { attachmentKey, ...request }) {
  if (Object.entries(request).some(([field, value]) => standing[field] !== value)) return false;
  if (!attachmentKey || attachmentKey === standing.attachmentKey) return true;
  const files = await trx
    .selectFrom('media')
    .select('sha256')
    .where('key', 'in', [attachmentKey, standing.attachmentKey])
    .where('uploaderId', '=', standing.employeeId)
    .execute();
  return files.length === 2 && files[0].sha256 === files[1].sha256;
}

async function assertNoOverlap(trx, employeeId, request) {
  const nearby = await standingRequestsBetween(trx, employeeId, request.startDate, request.endDate);
  const other = nearby.find((standing) => standing.type === request.type && overlaps(standing, request));
  if (!other) return;

  const requestId = other.id;
  if (await repeats(trx, other, request)) {
    throw conflict('already_submitted', `You have already sent this request. It is ${other.status}.`, {
      requestId,
    });
  }
  const message = `This overlaps your ${other.status} ${other.type} request for ${describePeriod(other)}`;
  const field = request.type === 'overtime' ? 'startTime' : 'startDate';
  throw conflict('overlap', message, { requestId, fields: { [field]: message } });
}

async function attachDocument(trx, employee, key) {
  const use = { purpose: 'request', ownerId: employee.id };
  await getAttachable(trx, employee, key, { field: 'attachmentKey', ...use });
  await attachMedia(trx, [key], use);
}

export async function submitRequest({ db, clock }, caller, { type, ...fields }) {
  // A null or an empty text leaves a field out, as it does in the app's form.
  const given = Object.fromEntries(Object.entries(fields).filter(([, value]) => value));
  const values = checkForm(requestForm(type), given);
  const request = { type, ...values, ...(type === 'overtime' && { endDate: overtimeEndDate(values) }) };

  return db.transaction().execute(async (trx) => {
    const employee = assertActive(await lockEmployee(trx, caller.id));
    // Before the balance, which a request sent twice has already reserved.
    await assertNoOverlap(trx, employee.id, request);
    const calendar = type === 'leave' && (await readCalendar(trx, request.startDate, request.endDate));
    if (calendar)
      checkForm(requestForm(type, { calendar, balance: await readBalance(trx, employee) }), values);
    if (request.attachmentKey) await attachDocument(trx, employee, request.attachmentKey);

    const id = newId();
    const now = clock.now();
    const measures = measureRequest(type, values, calendar);
    await trx
      .insertInto('requests')
      .values({
        ...request,
        ...measures,
        id,
        employeeId: employee.id,
        status: 'pending',
        createdAt: iso(now),
      })
      .execute();
    const submission = { entity: 'request', entityId: id, action: 'submitted', after: measures };
    await recordAudit(trx, { actor: caller, now }, submission);
    await tellApprovers(trx, now, { ...request, id }, employee);
    return viewRequest(trx, caller, id);
  });
}
