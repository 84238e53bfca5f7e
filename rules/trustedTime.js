// Rebuilds when a punch was really made from readings of the phone's elapsed clock, which its owner cannot set.
// A reading is { bootId, elapsedMs, runId? }. `runId` is given by clocks that can miss a reboot or stop in
// sleep: between two readings of different runs, some time may have gone uncounted.

const MAX_DRIFT_MS = 300_000;
const LIVE_WITHIN_MS = 120_000;
/** A post that took longer than this to arrive is dated by when it left. */
const MAX_TRANSIT_MS = 15_000;
/** Two estimates this close leave no room for uncounted time. */
const AGREEMENT_MS = 20_000;
/** A phone's crystal gains or loses up to about four seconds a day. */
const MAX_SYNC_AGE_MS = 4 * 24 * 3_600_000;
const MAX_AHEAD_OF_ARRIVAL_MS = 30_000;

/** The time counted from one reading to another, or null when they are not of one boot. */
export function measureBetween(earlier, later) {
  if (earlier?.bootId == null || earlier.bootId !== later?.bootId) return null;
  if (!Number.isFinite(earlier.elapsedMs) || !Number.isFinite(later.elapsedMs)) return null;
  return {
    ms: later.elapsedMs - earlier.elapsedMs,
    unbroken: (earlier.runId ?? null) === (later.runId ?? null),
  };
}

/** Counts back from the post. Uncounted time makes this too late, never too early. */
function countBack({ captured, sent }, arrivedAt) {
  const span = measureBetween(captured, sent);
  if (!span) return null;
  const leftAt = Date.parse(sent.serverTime);
  const sentAt = arrivedAt - leftAt > MAX_TRANSIT_MS ? leftAt : arrivedAt;
  return { ...span, time: sentAt - span.ms };
}

/** Counts on from the last server contact. Uncounted time makes this too early, never too late. */
function countOn({ synced, captured }) {
  const span = measureBetween(synced, captured);
  const syncedAt = Date.parse(synced?.serverTime);
  if (!span || Number.isNaN(syncedAt)) return null;
  return { ...span, time: syncedAt + span.ms };
}

function chooseEstimate(back, on) {
  const gap = back && on ? Math.abs(back.time - on.time) : null;
  if (back?.unbroken) return back.ms < 0 || (on?.unbroken && gap > MAX_DRIFT_MS) ? null : back.time;
  if (!on || on.ms < 0 || on.ms > MAX_SYNC_AGE_MS) return null;
  if (on.unbroken) return on.time;
  return gap !== null && gap <= AGREEMENT_MS ? (back.time + on.time) / 2 : null;
}

/**
 * `timestamp` and `clock` are as in POST /attendance; `arrivedAt` and the returned `time` are in ms.
 * When the true time cannot be rebuilt, the phone's time stands, no later than arrival.
 */
export function rebuildCaptureTime({ timestamp, clock, arrivedAt }) {
  const phoneTime = Date.parse(timestamp);
  const estimate = chooseEstimate(countBack(clock ?? {}, arrivedAt), countOn(clock ?? {}));
  if (estimate === null || estimate < 0 || estimate > arrivedAt + MAX_AHEAD_OF_ARRIVAL_MS) {
    return { time: Math.min(phoneTime, arrivedAt), verified: false, drifted: false };
  }
  const time = Math.min(Math.round(estimate), arrivedAt);
  return { time, verified: true, drifted: Math.abs(phoneTime - time) > MAX_DRIFT_MS };
}

/** Whether the person is still waiting for the answer, and so can put a fault right on the spot. */
export function isLive({ offlineQueued, time, verified, arrivedAt }) {
  return !offlineQueued && verified && arrivedAt - time <= LIVE_WITHIN_MS;
}
