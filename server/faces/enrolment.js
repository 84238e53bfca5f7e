import { JPEG, MOST_FRAME_MEGAPIXELS } from '../../rules/documents.js';
import { FACE_PROBLEM_MESSAGES } from '../../rules/faceQuality.js';
import { recordAudit } from '../audit/audit.js';
import { lockEmployee } from '../db/locks.js';
import { iso, newId, toJson } from '../db/values.js';
import { found, Refusal, refused } from '../http/refusal.js';
import { allowanceDate, countUse } from '../limits/allowances.js';
import { inFaceCheckTurn } from '../limits/turns.js';
import { attachMedia, getAttachable, isFrameSized } from '../media/attachments.js';
import { hashDeviceId } from '../phones/phones.js';
import { readyFaceCheck } from './gallerySync.js';
import { findReferenceOfPhotos, getReference } from './references.js';

async function readPhoto({ db, files }, employee, key) {
  const use = { field: 'photoKeys', purpose: 'face', ownerId: employee.id };
  const file = await getAttachable(db, employee, key, use);
  if (file.contentType !== JPEG) throw new Refusal(415, 'wrong_file_type', 'Enrolment needs JPG pictures.');
  if (!isFrameSized(file)) {
    const limit = `An enrolment photo can have at most ${MOST_FRAME_MEGAPIXELS} megapixels.`;
    throw new Refusal(413, 'too_large', limit);
  }
  return found(await files.read(key), 'file');
}

async function measurePhotos(parts, employee, photoKeys) {
  const photos = await Promise.all(photoKeys.map((key) => readPhoto(parts, employee, key)));
  const faceCheck = await readyFaceCheck(parts);
  const { template, problem, photo } = await faceCheck.enrol(photos);
  if (problem) throw refused(problem, FACE_PROBLEM_MESSAGES[problem], { photo });
  return { template, modelVersion: faceCheck.modelVersion };
}

/** Stores an enrolment in place of any that still waits, under the employee's lock. */
async function storePending(trx, change, { photoKeys, ...columns }) {
  const [id, employeeId, createdAt] = [newId(), change.actor.id, iso(change.now)];
  const replaced = await trx
    .updateTable('faceReferences')
    .set({ status: 'rejected', reason: 'Replaced by a newer enrolment' })
    .where('employeeId', '=', employeeId)
    .where('status', '=', 'pending')
    .returning('id')
    .execute();
  await trx
    .insertInto('faceReferences')
    .values({
      ...columns,
      id,
      employeeId,
      photoKeys: toJson(photoKeys),
      status: 'pending',
      inForce: 0,
      consentAt: createdAt,
      createdAt,
    })
    .execute();
  await attachMedia(trx, photoKeys, { purpose: 'face', ownerId: employeeId });
  await recordAudit(
    trx,
    change,
    replaced.map((older) => ({ entity: 'faceReference', entityId: older.id, action: 'replaced' })),
    { entity: 'faceReference', entityId: id, action: 'enrolled' },
  );
  return getReference(trx, id);
}

/**
 * Checks three photos and hands them to HR. An approved face stays in force meanwhile. Photos that are sent again
 * give the enrolment that they already made.
 */
export async function enrolFace(parts, employee, { photoKeys, consent, deviceId }) {
  if (!consent) throw refused('consent_required', 'Enrolment needs your consent.');
  return inFaceCheckTurn(parts, employee, 'enrolments', async () => {
    const known = await findReferenceOfPhotos(parts.db, employee.id, photoKeys);
    if (known) return known;
    const measured = await measurePhotos(parts, employee, photoKeys);
    const [now, today] = [parts.clock.now(), allowanceDate(parts)];

    return parts.db.transaction().execute(async (trx) => {
      await lockEmployee(trx, employee.id);
      // Another server may have taken the same photos during the check.
      const twin = await findReferenceOfPhotos(trx, employee.id, photoKeys);
      if (twin) return twin;
      await countUse(trx, employee.id, today, { enrolments: 1 });
      return storePending(
        trx,
        { actor: employee, now },
        { photoKeys, deviceHash: hashDeviceId(deviceId), ...measured },
      );
    });
  });
}
