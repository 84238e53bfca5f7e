import { unanswered } from '../api/ApiError.js';
import { SERVER_TIME_HEADER } from '../api/createClient.js';
import { receiptOf, toRequestBody } from './punchEntry.js';

/** As many calls as Android makes to one host at a time. In series, round trips would be most of the wait. */
export const UPLOADS_AT_ONCE = 5;

const VERDICTS = ['accepted', 'flagged', 'rejected'];

/** The server's last word on a call. An expired token is not one. */
export const isRefusal = (error) => error.status >= 400 && error.status !== 401 && !error.isTemporary;

/** Only a verdict that echoes the id counts: a Wi-Fi login page may answer 200 too. */
export function verdictOn(entry, { data }) {
  if (data?.id !== entry.id || !VERDICTS.includes(data.status)) throw unanswered('unexpected_reply');
  return data;
}

/** Takes one entry as far as its verdict or refusal, or throws if it must be tried again. Safe to repeat. */
export function createPunchSender({ client, store, frames, timekeeper, readDeviceId, resendLost }) {
  async function upload(entry, frame) {
    const file = await frames.find(frame.name);
    if (!file) return null;
    try {
      return await client.uploadFile(file, { asEmployee: entry.employeeId });
    } catch (error) {
      if (isRefusal(error) && error.code !== 'account_inactive') return null;
      throw error;
    }
  }

  const withKeys = (keys) => (stored) => ({
    frames: stored.frames.map((frame, index) => ({ ...frame, key: keys[index] ?? null })),
  });

  /** The frames' keys, in order. After a failure no more are begun, and those that arrived are remembered. */
  async function uploadFrames(entry) {
    const keys = entry.frames.map(({ key }) => key);
    const unsent = [...keys.keys()].filter((index) => !keys[index]);
    const failures = [];
    async function takeTurns() {
      while (unsent.length > 0 && failures.length === 0) {
        const index = unsent.shift();
        keys[index] = await upload(entry, entry.frames[index]).catch((error) => void failures.push(error));
      }
    }
    await Promise.all(Array.from({ length: UPLOADS_AT_ONCE }, takeTurns));
    await store.update(entry, withKeys(keys));
    if (failures.length > 0) throw failures[0];
    return keys;
  }

  /** A post can be held up on its way, so it should say when it left. That takes a recent contact. */
  async function readSentClock({ employeeId }) {
    const reading = timekeeper.readForSending();
    if (reading.serverTime) return reading;
    const { headers } = await client.api.get('/me', { asEmployee: employeeId });
    const again = timekeeper.readForSending();
    if (headers[SERVER_TIME_HEADER] && !again.serverTime) throw unanswered('timeout');
    return again;
  }

  async function post(entry) {
    const [keys, deviceId] = await Promise.all([uploadFrames(entry), readDeviceId()]);
    const stored = await store.list(entry.employeeId);
    // The person may have been told "Will send when online" while the frames went up.
    const offlineQueued = stored.find(({ id }) => id === entry.id)?.offlineQueued ?? true;
    const body = {
      ...toRequestBody({ ...entry, offlineQueued }, keys, await readSentClock(entry)),
      deviceId,
      // With these, a server that has lost the punch before or a frame says so, and does not judge without it.
      previousPunchId: stored.filter(({ receipt }) => receipt).at(-1)?.id ?? null,
      canUploadAgain: true,
    };
    return verdictOn(entry, await client.api.post('/attendance', body, { asEmployee: entry.employeeId }));
  }

  const REPAIRS = {
    earlier_punch_lost: ({ employeeId }) => resendLost(employeeId),
    frames_lost: (entry) => store.update(entry, withKeys([])),
  };

  return async function send(entry) {
    try {
      const { seal, ...record } = await post(entry);
      const receipt = receiptOf({ ...record, seal });
      const answeredAt = timekeeper.now();
      await store.update(entry, () => ({ state: 'answered', record, receipt, answeredAt, seen: false }));
    } catch (error) {
      const repair = REPAIRS[error.code];
      await repair?.(entry);
      if (repair || !isRefusal(error)) throw error;
      await store.update(entry, () => ({ state: 'refused', code: error.code, message: error.message }));
    }
  };
}
