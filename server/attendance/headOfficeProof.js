import { isChallenge } from '../../rules/challenge.js';
import { faceReasons } from '../../rules/faceScore.js';
import { toFlag } from '../db/values.js';
import { readyFaceCheck } from '../faces/readyFaceCheck.js';
import { findReferenceToMatch } from '../faces/references.js';
import { workplaceOf } from '../places/locations.js';

async function readCapture(files, { photo, frames }, liveness) {
  const [front, ...answers] = await Promise.all(
    [photo, ...frames].map((picture) => picture && files.read(picture.key)),
  );
  const frontOnly = (reason) => ({ front, steps: [], frames: [], reason });
  if (!liveness) return frontOnly('not_checked');
  if (!isChallenge(liveness.steps)) return frontOnly('liveness_failed');
  if (answers.length !== liveness.steps.length || answers.includes(null)) return frontOnly('not_checked');
  return { front, steps: liveness.steps, frames: answers };
}

async function checkFace(parts, employee, punch, pictures) {
  const reference = await findReferenceToMatch(parts.db, employee.id);
  if (!reference) return { reasons: ['face_not_enrolled'] };

  const faceCheck = await readyFaceCheck(parts);
  const { reason, ...capture } = await readCapture(parts.files, pictures, punch.liveness);
  const result =
    capture.front &&
    reference.template &&
    (await faceCheck
      .judge({ employeeId: employee.id, template: reference.template, ...capture })
      .catch((error) => parts.log.error({ err: error }, 'The face check failed')));

  return {
    reasons: [
      reason,
      reference.status === 'pending' && 'face_not_approved',
      ...(result ? faceReasons(result) : ['not_checked']),
    ],
    columns: {
      faceReferenceId: reference.id,
      ...(result && {
        faceScore: result.faceScore,
        livenessPassed: toFlag(reason === 'liveness_failed' ? false : result.livenessPassed),
        faceProblem: result.problem,
        modelVersion: faceCheck.modelVersion,
      }),
    },
  };
}

/** The face and its head turns, and the location that the position must lie in. */
export async function checkHeadOfficeProof(parts, { employee, punch, pictures }) {
  return { ...(await workplaceOf(parts, employee)), ...(await checkFace(parts, employee, punch, pictures)) };
}
