import { HOUR_MS } from './localTime.js';
import { REASON_MESSAGES } from './reasons.js';

export const STRIKES_TO_BLOCK = 3;
const VERY_LATE_MS = 72 * HOUR_MS;
const LIVENESS_REJECTIONS = 2;

const REASON_ORDER = Object.keys(REASON_MESSAGES);

const always = () => true;
// The person can put these right on the spot. Once the moment has passed, HR decides.
const whileLive = ({ live }) => live;
// A note asks HR to excuse the position, and nothing else.
const unlessExplained = ({ live, mode, hasNote }) => live && mode === 'head_office' && !hasNote;

/** When each reason rejects a punch. Otherwise, and for any reason not listed, it flags it. */
const REJECTS = {
  already_clocked_in: always,
  already_clocked_out: always,
  frames_reused: always,
  face_not_recognised: always,
  qr_invalid: always,
  selfie_too_late: always,
  not_clocked_in: whileLive,
  no_face: whileLive,
  face_not_enrolled: whileLive,
  blocked: whileLive,
  outside_geofence: unlessExplained,
  accuracy_too_low: unlessExplained,
  location_unavailable: unlessExplained,
  liveness_failed: ({ live, livenessFailures }) => live && livenessFailures < LIVENESS_REJECTIONS,
  qr_outdated: ({ live, scannedBeforeRotation }) => live || !scannedBeforeRotation,
};

/** The status for a punch's reasons, which come back with those that reject it first. */
export function decideVerdict(found, circumstances) {
  const reasons = REASON_ORDER.filter((reason) => found.includes(reason));
  const rejecting = reasons.filter((reason) => REJECTS[reason]?.(circumstances));
  if (rejecting.length) return { status: 'rejected', reasons: [...new Set([...rejecting, ...reasons])] };
  return { status: reasons.length ? 'flagged' : 'accepted', reasons };
}

/** Reasons that come from when and on what a punch was made, in either work mode. */
export function deviceReasons({ mocked, platform }, { live, verified, drifted, ageMs, allowBrowser }) {
  return [
    mocked && 'mock_location',
    platform === 'web' && !allowBrowser && 'browser',
    !verified && 'time_unverified',
    // A live punch carries the server's own time, so the phone's clock changed nothing.
    !live && drifted && 'clock_drift',
    ageMs > VERY_LATE_MS && 'sent_very_late',
  ].filter(Boolean);
}
