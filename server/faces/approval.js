import { recordAudit } from '../audit/audit.js';
import { assertNotOwnCase } from '../auth/access.js';
import { lockCompany, lockEmployee } from '../db/locks.js';
import { toFlag } from '../db/values.js';
import { conflict } from '../http/refusal.js';
import { tell } from '../inbox/tell.js';
import { trustPhone } from '../phones/phones.js';
import { noteGalleryChanges } from './gallerySync.js';
import { getReference } from './references.js';

const NEWS = {
  approved: { tone: 'success', title: 'Your face is approved' },
  rejected: { tone: 'error', title: 'Your face photos were not approved' },
  withdrawn: { tone: 'warning', title: 'Your face’s approval was withdrawn' },
};

async function storeDecision(trx, change, { id, employeeId, status: earlier }, status) {
  const approved = status === 'approved';
  const references = trx.updateTable('faceReferences');
  if (approved) await references.set({ inForce: 0 }).where('employeeId', '=', employeeId).execute();
  await references
    .set({ status, inForce: toFlag(approved), reviewedBy: change.actor.id, reason: change.reason || null })
    .where('id', '=', id)
    .execute();
  await noteGalleryChanges(trx, [employeeId]);
  const difference = { before: { status: earlier }, after: { status } };
  await recordAudit(trx, change, { entity: 'faceReference', entityId: id, action: status, ...difference });
}

/** Approves or rejects a pending enrolment, or withdraws an approval that was a mistake. */
export function decideEnrolment({ db, clock, onFaceApproved }, actor, id, { status, reason }) {
  return db.transaction().execute(async (trx) => {
    const { employeeId } = await getReference(trx, id);
    await assertNotOwnCase(trx, actor, employeeId);
    await lockCompany(trx);
    await lockEmployee(trx, employeeId);
    const before = await getReference(trx, id);
    if (before.status !== 'pending' && !(before.inForce && status === 'rejected')) {
      throw conflict('already_decided', `This enrolment is already ${before.status}.`);
    }

    const change = { actor, now: clock.now(), reason };
    await storeDecision(trx, change, before, status);
    if (status === 'approved') {
      await trustPhone(trx, change, employeeId, before.deviceHash);
      await onFaceApproved(trx, change, before);
    }
    const news = NEWS[before.inForce ? 'withdrawn' : status];
    await tell(trx, change.now, {
      to: employeeId,
      about: 'faceReference',
      aboutId: id,
      ...news,
      text: reason,
    });
    return getReference(trx, id);
  });
}
