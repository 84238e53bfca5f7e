// A flag that waited on one of HR's decisions lifts with that decision.
import { fromJson, toJson } from '../db/values.js';
import { recognisePhone, trustPhone } from '../phones/phones.js';
import { awaitsHr, hasReason } from './records.js';
import { Timesheet } from './timesheet.js';

async function clearReason(trx, change, employeeId, reason, [column, value]) {
  const flagged = await trx
    .selectFrom('attendance')
    .selectAll()
    .where('id', 'in', trx.selectFrom('reviewItems').select('recordId').where('employeeId', '=', employeeId))
    .where(column, '=', value)
    .orderBy('timestamp')
    .execute();
  const punches = flagged.filter((punch) => awaitsHr(punch) && hasReason(punch, reason));
  if (!punches.length) return;

  const sheet = await Timesheet.open(trx, employeeId, ...punches.map(({ date }) => date));
  for (const punch of punches) {
    // An approved face brings its phone with it, which may not be the one that made this punch.
    const phone = await recognisePhone(trx, employeeId, punch.deviceHash);
    const reasons = fromJson(punch.reasons).filter((other) => ![reason, 'other_phone'].includes(other));
    if (phone === 'other') reasons.unshift('other_phone');
    const status = reasons.length ? 'flagged' : 'accepted';
    await sheet.revise(
      punch,
      { status, reasons: toJson(reasons) },
      change,
      reasons.length ? 'flagged' : status,
    );
    if (phone === 'unclaimed' && status === 'accepted')
      await trustPhone(trx, change, employeeId, punch.deviceHash);
  }
  await sheet.save();
}

/** Call it under the employee's lock, once the enrolment's phone is trusted. */
export const clearPendingFace = (trx, change, { id, employeeId }) =>
  clearReason(trx, change, employeeId, 'face_not_approved', ['faceReferenceId', id]);

/** Makes the phone of this punch the person's own, and clears what was flagged for coming from it. */
export async function adoptPhone(trx, change, { employeeId, deviceHash }) {
  await trustPhone(trx, change, employeeId, deviceHash);
  await clearReason(trx, change, employeeId, 'other_phone', ['deviceHash', deviceHash]);
}
