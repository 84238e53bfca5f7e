import { isChallenge } from '../../rules/challenge.js';
import { faceReasons } from '../../rules/faceScore.js';
import { toFlag } from '../db/values.js';
import { rememberCapture, repeatsEarlierCapture } from '../faces/earlierCaptures.js';
import { readyFaceCheck } from '../faces/gallerySync.js';
import { findReferenceToMatch } from '../faces/references.js';
import { thinBurst } from './pictures.js';

async function readCapture(files, { photo, frames }, liveness) {
  const [front, ...answers] = await Promise.all(
    [photo, ...frames].map((picture) => picture && files.read(picture.key)),
  );
  const frontOnly = (reason) => ({ front, steps: [], frames: [], reason });
  if (!liveness) return frontOnly('not_checked');
  if (!isChallenge(liveness.steps)) return frontOnly('liveness_failed');
  if (answers.length < liveness.steps.length || answers.includes(null)) return frontOnly('not_checked');
  return { front, steps: liveness.steps, frames: answers };
}

/** Flags a copy of an earlier capture or the enrolment, and remembers any other capture. */
async function checkForCopy(db, { repeatsEnrolment, marks }, owner) {
  if (!marks) return {};
  if (repeatsEnrolment || (await repeatsEarlierCapture(db, owner, marks))) return { reason: 'frames_copied' };
  const capture = { ...owner, fingerprint: marks.fingerprint };
  return { inTransaction: (trx, punchId) => rememberCapture(trx, punchId, capture) };
}

async function checkFace(parts, employeeId, liveness, pictures) {
  const faceCheck = await readyFaceCheck(parts);
  const reference = await findReferenceToMatch(parts.db, employeeId);
  if (!reference) return { reasons: ['face_not_enrolled'] };

  const { reason, ...capture } = await readCapture(parts.files, pictures, liveness);
  const reasons = [reason, reference.status === 'pending' && 'face_not_approved'];
  const columns = { faceReferenceId: reference.id };
  const result =
    capture.front &&
    reference.template &&
    (await faceCheck
      .judge({ employeeId, template: reference.template, ...capture })
      .catch((error) => parts.log.error({ err: error }, 'The face check failed')));
  if (!result) return { reasons: [...reasons, 'not_checked'], columns };

  const { modelVersion } = faceCheck;
  const copy = await checkForCopy(parts.db, result, { employeeId, modelVersion });
  return {
    reasons: [...reasons, ...faceReasons(result), copy.reason],
    columns: {
      ...columns,
      faceScore: result.faceScore,
      livenessPassed: toFlag(reason === 'liveness_failed' ? false : result.livenessPassed),
      faceProblem: result.problem,
      modelVersion,
    },
    inTransaction: copy.inTransaction,
    used: reason ? null : result.used,
  };
}

/** The face and its head turns. Of a burst, only the pictures that the verdict rests on are kept. */
export async function checkHeadOfficeProof(parts, { employee, punch: { liveness }, pictures }) {
  const { used, ...proof } = await checkFace(parts, employee.id, liveness, pictures);
  return { ...proof, ...thinBurst(pictures, liveness?.steps ?? [], used) };
}
