// A queue entry, as stored. Entries outlive app updates: a later release must go on reading version 1.
import { wallClockAt } from './wallClock.js';

const VERSION = 1;
const STATES = ['waiting', 'answered', 'refused'];

export const entryIdOfFrame = (name) => name.split('_')[0];
export const frameUrisOf = (draft) => [draft.photoUri, ...(draft.liveness?.frameUris ?? [])];
export const isWaiting = (entry) => entry.state === 'waiting';

export function buildEntry({ id, employeeId, sequence, platform, draft }) {
  const { kind, position, liveness, moment, utcOffsetMinutes } = draft;
  const { scanned, ...site } = draft.site ?? {};
  return {
    version: VERSION,
    id,
    employeeId,
    sequence,
    state: 'waiting',
    kind,
    at: moment.shownAt,
    ...wallClockAt(moment.shownAt, utcOffsetMinutes),
    offlineQueued: false,
    punch: {
      timestamp: moment.timestamp,
      lat: position?.lat ?? null,
      lng: position?.lng ?? null,
      accuracyM: position?.accuracyM ?? null,
      mocked: position?.mocked ?? null,
      platform,
      clock: { captured: moment.captured, synced: moment.synced, scanned },
      ...site,
    },
    steps: liveness?.steps ?? null,
    frames: frameUrisOf(draft).map((_, index) => ({ name: `${id}_${index}.jpg`, key: null })),
  };
}

/** The entry in `text`, or null if it is damaged or from a later release. */
export function parseEntry(text) {
  try {
    const entry = JSON.parse(text);
    const isWhole =
      entry.version === VERSION &&
      STATES.includes(entry.state) &&
      Number.isInteger(entry.sequence) &&
      entry.punch.clock &&
      entry.frames.every((frame) => frame.name) &&
      (entry.state !== 'answered' || entry.record.status);
    return isWhole ? entry : null;
  } catch {
    return null;
  }
}

/** The body of POST /attendance. `keys` are the frames' media keys, null for a frame that is lost. */
export function toRequestBody({ id, kind, offlineQueued, punch, steps }, [photoKey, ...frameKeys], sent) {
  return {
    ...punch,
    id,
    kind,
    offlineQueued,
    clock: { ...punch.clock, sent },
    photoKey,
    ...(steps && { liveness: { steps, frameKeys } }),
  };
}
