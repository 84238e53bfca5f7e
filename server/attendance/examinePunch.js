import { checkGeofence, hasPosition } from '../../rules/geofence.js';
import { wallClockIn } from '../../rules/localTime.js';
import { isLive, rebuildCaptureTime } from '../../rules/trustedTime.js';
import { deviceReasons } from '../../rules/verdict.js';
import { iso, toFlag, toJson } from '../db/values.js';
import { hashDeviceId } from '../phones/phones.js';
import { checkHeadOfficeProof } from './headOfficeProof.js';
import { findPictures } from './pictures.js';
import { checkSiteProof } from './siteProof.js';
import { usualWorkplaceOf } from './workplace.js';

const PROOF_CHECKS = { head_office: checkHeadOfficeProof, operational: checkSiteProof };

/** A punch with only the other mode's proof was captured before HR changed the work mode. */
function isOtherModesProof({ liveness, qrPayload }, workMode) {
  return workMode === 'head_office' ? qrPayload && !liveness : liveness && !qrPayload;
}

/** The proof's findings, the zone that the punch is told in, and the `location` that its position must lie in. */
async function checkProof(parts, subject) {
  const { employee, punch } = subject;
  const isChecked = !isOtherModesProof(punch, employee.workMode);
  const proof = isChecked ? await PROOF_CHECKS[employee.workMode](parts, subject) : { reasons: [] };
  const { locationId } = proof.site ?? employee;
  const { location, timeZone } = await usualWorkplaceOf(parts.db, { id: employee.id, locationId });
  return { ...proof, timeZone, location: isChecked && locationId && location.active ? location : null };
}

const positionColumns = (punch) =>
  hasPosition(punch) ? { lat: punch.lat, lng: punch.lng, accuracyM: punch.accuracyM } : {};

const circleColumns = ({ id, latitude, longitude, radiusM }) => ({
  locationId: id,
  circleLat: latitude,
  circleLng: longitude,
  circleRadiusM: radiusM,
});

/**
 * Everything that can be told about a punch without looking at the employee's other punches, including the
 * slow face check. Returns its reasons so far, the circumstances for the verdict, and its row.
 */
export async function examinePunch(parts, employee, punch, arrivedAt) {
  const timing = rebuildCaptureTime({ timestamp: punch.timestamp, clock: punch.clock ?? {}, arrivedAt });
  const { time } = timing;
  const live = isLive({ ...timing, offlineQueued: punch.offlineQueued, arrivedAt });
  const pictures = await findPictures(parts.db, employee, punch);
  const proof = await checkProof(parts, { employee, punch, pictures, time });
  const { location, timeZone, scannedBeforeRotation } = proof;
  // With no location to measure from, the position goes unchecked.
  const { distanceM, problem } = location ? checkGeofence(punch, location) : { problem: 'not_checked' };
  const { photo, frames } = proof.kept ?? pictures;
  const note = punch.note?.trim() || null;
  const allowBrowser = parts.allowBrowserClocking;

  return {
    drifted: timing.drifted,
    inTransaction: proof.inTransaction,
    pictures: {
      sent: pictures.all,
      kept: [photo, ...frames].filter(Boolean),
      discarded: proof.discarded ?? [],
    },
    reasons: [
      ...proof.reasons,
      problem,
      ...deviceReasons(punch, { ...timing, live, ageMs: arrivedAt - time, allowBrowser }),
    ],
    circumstances: { live, mode: employee.workMode, hasNote: Boolean(note), scannedBeforeRotation },
    row: {
      id: punch.id,
      employeeId: employee.id,
      kind: punch.kind,
      mode: employee.workMode,
      date: wallClockIn(time, timeZone).date,
      timestamp: iso(time),
      timeZone,
      receivedAt: iso(arrivedAt),
      deviceTimestamp: iso(punch.timestamp),
      deviceHash: hashDeviceId(punch.deviceId),
      clock: toJson(punch.clock),
      offlineQueued: toFlag(Boolean(punch.offlineQueued)),
      platform: punch.platform,
      lens: punch.lens,
      note,
      ...positionColumns(punch),
      mocked: toFlag(punch.mocked),
      ...(location && circleColumns(location)),
      distanceM,
      photoKey: photo?.key,
      liveness: toJson(
        punch.liveness && {
          steps: punch.liveness.steps,
          frameKeys: frames.map((frame) => frame?.key ?? null),
        },
      ),
      ...proof.columns,
    },
  };
}
