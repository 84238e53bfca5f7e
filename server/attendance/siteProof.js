import { isSelfieInTime } from '../../rules/siteCode.js';
import { checkSiteCode } from '../places/siteCodes.js';

/** The scanned code and the selfie after it, and the site's location. No face is matched. */
export async function checkSiteProof(parts, { punch, pictures, time }) {
  const { problem, site, qrVersion, retiredAt } = await checkSiteCode(parts.db, punch.qrPayload ?? '');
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
      !(timed && pictures.photo) && 'not_checked',
    ],
    scannedBeforeRotation: scannedAt < retiredAt,
    columns: { siteId: site?.id, qrVersion },
  };
}
