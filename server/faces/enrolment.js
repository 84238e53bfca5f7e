import { JPEG } from '../../rules/documents.js';
import { FACE_PROBLEM_MESSAGES } from '../../rules/faceQuality.js';
import { recordAudit } from '../audit/audit.js';
import { assertNotOwnCase } from '../auth/access.js';
import { lockCompany, lockEmployee } from '../db/locks.js';
import { iso, newId, toFlag, toJson } from '../db/values.js';
import { conflict, found, Refusal, refused } from '../http/refusal.js';
import { tell } from '../inbox/tell.js';
import { attachMedia, getAttachable } from '../media/attachments.js';
import { noteGalleryChanges } from './gallerySync.js';
import { readyFaceCheck } from './readyFaceCheck.js';
import { getReference } from './references.js';

async function readPhoto({ db, files }, employee, key) {
  const use = { field: 'photoKeys', purpose: 'face', ownerId: employee.id };
  const { contentType } = await getAttachable(db, employee, key, use);
  if (contentType !== JPEG) throw new Refusal(415, 'wrong_file_type', 'Enrolment needs JPG pictures.');
  return found(await files.read(key), 'file');
}

/** Checks three photos and hands them to HR. An approved face stays in force meanwhile. */
export async function enrolFace(parts, employee, { photoKeys, consent }) {
  if (!consent) throw refused('consent_required', 'Enrolment needs your consent.');
  const photos = await Promise.all(photoKeys.map((key) => readPhoto(parts, employee, key)));
  const faceCheck = await readyFaceCheck(parts);
  const { template, problem, photo } = await faceCheck.enrol(photos);
  if (problem) throw refused(problem, FACE_PROBLEM_MESSAGES[problem], { photo });

  return parts.db.transaction().execute(async (trx) => {
    await lockEmployee(trx, employee.id);
    await trx
      .updateTable('faceReferences')
      .set({ status: 'rejected', reason: 'Replaced by a newer enrolment' })
      .where('employeeId', '=', employee.id)
      .where('status', '=', 'pending')
      .execute();
    const id = newId();
    const now = iso(parts.clock.now());
    await trx
      .insertInto('faceReferences')
      .values({
        id,
        employeeId: employee.id,
        photoKeys: toJson(photoKeys),
        status: 'pending',
        inForce: 0,
        template,
        modelVersion: faceCheck.modelVersion,
        consentAt: now,
        createdAt: now,
      })
      .execute();
    await attachMedia(trx, photoKeys, { purpose: 'face', ownerId: employee.id });
    return getReference(trx, id);
  });
}

const NEWS = {
  approved: { tone: 'success', title: 'Your face is approved' },
  rejected: { tone: 'error', title: 'Your face photos were not approved' },
  withdrawn: { tone: 'warning', title: 'Your face’s approval was withdrawn' },
};

/** Approves or rejects a pending enrolment, or withdraws an approval that was a mistake. */
export function decideEnrolment({ db, clock }, actor, id, { status, reason }) {
  return db.transaction().execute(async (trx) => {
    const { employeeId } = await getReference(trx, id);
    await assertNotOwnCase(trx, actor, employeeId);
    await lockCompany(trx);
    await lockEmployee(trx, employeeId);
    const before = await getReference(trx, id);
    if (before.status !== 'pending' && !(before.inForce && status === 'rejected')) {
      throw conflict('already_decided', `This enrolment is already ${before.status}.`);
    }

    const approved = status === 'approved';
    if (approved) {
      await trx
        .updateTable('faceReferences')
        .set({ inForce: 0 })
        .where('employeeId', '=', employeeId)
        .execute();
    }
    await trx
      .updateTable('faceReferences')
      .set({ status, inForce: toFlag(approved), reviewedBy: actor.id, reason: reason || null })
      .where('id', '=', id)
      .execute();
    await noteGalleryChanges(trx, [employeeId]);
    await recordAudit(
      trx,
      { actor, now: clock.now(), reason },
      {
        entity: 'faceReference',
        entityId: id,
        action: status,
        before: { status: before.status },
        after: { status },
      },
    );
    const news = NEWS[before.inForce ? 'withdrawn' : status];
    await tell(trx, clock.now(), {
      to: employeeId,
      about: 'faceReference',
      aboutId: id,
      ...news,
      text: reason,
    });
    return getReference(trx, id);
  });
}
