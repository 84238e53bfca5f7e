import { judgeSelfie } from '../../rules/selfie.js';
import { isSelfieInTime } from '../../rules/siteCode.js';
import { busy } from '../http/refusal.js';
import { checkSiteCode } from '../places/siteCodes.js';

/** Needs no enrolled faces, so it does not wait for them after a model upgrade. */
async function checkSelfie({ files, faceCheck, log }, photo) {
  if (photo && faceCheck.isBusy()) throw busy();
  const bytes = photo && (await files.read(photo.key));
  const survey =
    bytes &&
    (await faceCheck
      .surveySelfie(bytes)
      .catch((error) => log.error({ err: error }, 'The selfie check failed')));
  return survey ? judgeSelfie(survey) : { reason: 'not_checked' };
}

/** The scanned code and the selfie after it, and the site's location. No face is matched. */
export async function checkSiteProof(parts, { punch, pictures, time }) {
  const [selfie, { problem, site, qrVersion, retiredAt }] = await Promise.all([
    checkSelfie(parts, pictures.photo),
    checkSiteCode(parts.db, punch.qrPayload ?? ''),
  ]);
  const { scanned, captured } = punch.clock ?? {};
  const timed = scanned && captured;
  const scannedAt = timed ? time - (captured.elapsedMs - scanned.elapsedMs) : time;
  const contradictsCode =
    (punch.siteId ?? site?.id) !== site?.id || (punch.qrVersion ?? qrVersion) !== qrVersion;

  return {
    site,
    reasons: [
      contradictsCode ? 'qr_invalid' : problem,
      timed && !isSelfieInTime(scanned, captured) && 'selfie_too_late',
      !timed && 'not_checked',
      selfie.reason,
    ],
    scannedBeforeRotation: scannedAt < retiredAt,
    columns: { siteId: site?.id, qrVersion, faceProblem: selfie.problem },
  };
}
