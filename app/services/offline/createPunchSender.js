import { unanswered } from '../api/ApiError.js';
import { SERVER_TIME_HEADER } from '../api/createClient.js';
import { receiptOf, toRequestBody } from './punchEntry.js';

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
  /** A picture that the server will never take must not hold the punch back. */
  const nullIfRefused = (error) =>
    isRefusal(error) && error.code !== 'account_inactive' ? null : Promise.reject(error);

  const withKeys = (keys) => (stored) => ({
    frames: stored.frames.map((frame, index) => ({ ...frame, key: keys[index] ?? null })),
  });

  /** The frames' keys, in order. They go together; if that is refused, one by one, so that a bad one is lost alone. */
  async function uploadFrames(entry) {
    const config = { asEmployee: entry.employeeId };
    const keys = entry.frames.map(({ key }) => key);
    const files = await Promise.all(entry.frames.map(({ key, name }) => (key ? null : frames.find(name))));
    const unsent = [...files.keys()].filter((index) => files[index]);
    const together =
      unsent.length > 1 && (await client.uploadFrames(files.filter(Boolean), config).catch(nullIfRefused));
    try {
      for (const [place, index] of unsent.entries())
        keys[index] = together
          ? together[place]
          : await client.uploadFile(files[index], config).catch(nullIfRefused);
    } finally {
      await store.update(entry, withKeys(keys));
    }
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
