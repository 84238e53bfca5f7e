import { checkGeofence, hasPosition } from '../../rules/geofence.js';
import { wallClockIn } from '../../rules/localTime.js';
import { isLive, rebuildCaptureTime } from '../../rules/trustedTime.js';
import { deviceReasons } from '../../rules/verdict.js';
import { iso, toFlag, toJson } from '../db/values.js';
import { workplaceOf } from '../places/locations.js';
import { checkHeadOfficeProof } from './headOfficeProof.js';
import { findPictures } from './pictures.js';
import { checkSiteProof } from './siteProof.js';

const PROOF_CHECKS = { head_office: checkHeadOfficeProof, operational: checkSiteProof };

/** A punch with only the other mode's proof was captured before HR changed the work mode. */
function isOtherModesProof({ liveness, qrPayload }, workMode) {
  return workMode === 'head_office' ? qrPayload && !liveness : liveness && !qrPayload;
}

async function checkProof(parts, subject) {
  const { employee, punch } = subject;
  if (!isOtherModesProof(punch, employee.workMode)) return PROOF_CHECKS[employee.workMode](parts, subject);
  const { timeZone } = await workplaceOf(parts, employee);
  return { timeZone, location: null, reasons: [] };
}

const positionColumns = (punch) =>
  hasPosition(punch) ? { lat: punch.lat, lng: punch.lng, accuracyM: punch.accuracyM } : {};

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
  // With no location to measure from, the position goes unchecked.
  const { distanceM, problem } = proof.location
    ? checkGeofence(punch, proof.location)
    : { problem: 'not_checked' };
  const { date, utcOffsetMinutes } = wallClockIn(time, proof.timeZone);
  const allowBrowser = parts.allowBrowserClocking;

  return {
    time,
    pictures: pictures.all,
    reasons: [
      ...proof.reasons,
      problem,
      ...deviceReasons(punch, { ...timing, live, ageMs: arrivedAt - time, allowBrowser }),
    ],
    circumstances: { live, mode: employee.workMode, scannedBeforeRotation: proof.scannedBeforeRotation },
    row: {
      id: punch.id,
      employeeId: employee.id,
      kind: punch.kind,
      mode: employee.workMode,
      date,
      timestamp: iso(time),
      timeZone: proof.timeZone,
      utcOffsetMinutes,
      receivedAt: iso(arrivedAt),
      deviceTimestamp: iso(punch.timestamp),
      clock: toJson(punch.clock),
      offlineQueued: toFlag(Boolean(punch.offlineQueued)),
      platform: punch.platform,
      lens: punch.lens,
      ...positionColumns(punch),
      mocked: toFlag(punch.mocked),
      locationId: proof.location?.id,
      distanceM,
      photoKey: pictures.photo?.key,
      liveness: toJson(
        punch.liveness && {
          steps: punch.liveness.steps,
          frameKeys: pictures.frames.map((frame) => frame?.key ?? null),
        },
      ),
      ...proof.columns,
    },
  };
}
