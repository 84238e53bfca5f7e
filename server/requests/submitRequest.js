import { overtimeEndDate } from '../../rules/overtime.js';
import { measureRequest, overlaps } from '../../rules/requestChecks.js';
import { requestForm } from '../../rules/requestForms.js';
import { formatDate } from '../../rules/writtenDate.js';
import { recordAudit } from '../audit/audit.js';
import { readCalendar } from '../calendar/calendar.js';
import { lockEmployee } from '../db/locks.js';
import { iso, newId } from '../db/values.js';
import { checkForm } from '../http/checkForm.js';
import { conflict } from '../http/refusal.js';
import { attachMedia, getAttachable } from '../media/attachments.js';
import { readBalance } from './balance.js';
import { STANDING, viewRequest } from './queries.js';

function describePeriod({ startDate, endDate, startTime, endTime }) {
  if (startTime) return `${formatDate(startDate)}, ${startTime} to ${endTime}`;
  return startDate === endDate ? formatDate(startDate) : `${formatDate(startDate)} to ${formatDate(endDate)}`;
}

async function assertNoOverlap(trx, employeeId, request) {
  const nearby = await trx
    .selectFrom('requests')
    .selectAll()
    .where('employeeId', '=', employeeId)
    .where('status', 'in', STANDING)
    .where('type', '=', request.type)
    .where('endDate', '>=', request.startDate)
    .where('startDate', '<=', request.endDate)
    .execute();
  const other = nearby.find((standing) => overlaps(standing, request));
  if (!other) return;

  const requestId = other.id;
  // What a phone sends when the reply to its first try was lost.
  if (Object.entries(request).every(([field, value]) => other[field] === value)) {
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
    const employee = await lockEmployee(trx, caller.id);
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
    return viewRequest(trx, caller, id);
  });
}
