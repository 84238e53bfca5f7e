// A queue entry, as stored. Entries outlive app updates: a later release must go on reading every version.
import { wallClockAt } from './wallClock.js';

/**
 * @typedef {object} QueueEntry
 * @property {string} id Made on the phone, so that sending twice stores once
 * @property {string} employeeId
 * @property {string} [employeeName] Shown to HR if the account is deactivated before the punch is sent
 * @property {number} sequence Capture order
 * @property {'waiting' | 'answered' | 'settled' | 'refused' | 'unreadable'} state
 * @property {'in' | 'out'} kind
 * @property {number} at The time shown to the person, in ms; `date` and `localTime` spell it
 * @property {boolean} offlineQueued Whether the person has stopped waiting
 * @property {?object} punch The post's fixed fields
 * @property {?string[]} steps
 * @property {{name: string, key: ?string}[]} frames The front picture first
 * @property {object} [record] The server's reply, until it is `seen` and the cached day holds it
 * @property {Receipt} [receipt] There from the verdict on
 */

/**
 * @typedef {object} Receipt What a server that has lost the punch needs to have it back.
 * @property {?string} seal The record, which only the server can open
 * @property {?number} revision
 * @property {string} status
 * @property {string[]} reasons
 * @property {string} timestamp
 */

const VERSION = 2;
const STATES = ['waiting', 'answered', 'settled', 'refused'];

export const entryIdOfFrame = (name) => name.split('_')[0];
export const frameUrisOf = (draft) => [draft.photoUri, ...(draft.liveness?.frameUris ?? [])];
export const isWaiting = (entry) => entry.state === 'waiting';
export const isOfDeactivated = (entry) => entry.state === 'refused' && entry.code === 'account_inactive';

/** @returns {Receipt} */
export const receiptOf = ({ seal = null, revision = null, status, reasons = [], timestamp }) => ({
  seal,
  revision,
  status,
  reasons,
  timestamp,
});

/** @returns {QueueEntry} */
export function buildEntry({ draft, platform, ...identity }) {
  const { kind, position, note, liveness, moment, utcOffsetMinutes } = draft;
  const { scanned, ...site } = draft.site ?? {};
  return {
    version: VERSION,
    ...identity,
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
      ...(note && { note }),
      ...site,
    },
    steps: liveness?.steps ?? null,
    frames: frameUrisOf(draft).map((_, index) => ({ name: `${identity.id}_${index}.jpg`, key: null })),
  };
}

const fromVersion1 = (entry) => ({
  ...entry,
  version: VERSION,
  ...(entry.record && { receipt: receiptOf(entry.record), answeredAt: entry.at }),
});

/** The entry in `text`, or null if it is damaged or from a later release. */
export function parseEntry(text) {
  try {
    const stored = JSON.parse(text);
    const entry = stored.version === 1 ? fromVersion1(stored) : stored;
    const isWhole =
      entry.version === VERSION &&
      STATES.includes(entry.state) &&
      Number.isInteger(entry.sequence) &&
      entry.frames.every((frame) => frame.name) &&
      (entry.state !== 'waiting' || entry.punch.clock) &&
      (entry.state !== 'answered' || entry.record.status) &&
      (entry.state !== 'settled' || entry.receipt.status);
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
