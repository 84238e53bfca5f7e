import { unanswered } from '../api/ApiError.js';
import { SERVER_TIME_HEADER } from '../api/createClient.js';
import { toRequestBody } from './punchEntry.js';

const VERDICTS = ['accepted', 'flagged', 'rejected'];

const isRefusal = (error) => error.status >= 400 && error.status !== 401 && !error.isTemporary;

/** Takes one entry as far as its verdict or refusal, or throws if it must be tried again. Safe to repeat. */
export function createPunchSender({ client, store, frames, timekeeper, readDeviceId }) {
  async function upload(entry, frame) {
    const file = await frames.find(frame.name);
    if (!file) return null;
    try {
      const key = await client.uploadFile(file, { asEmployee: entry.employeeId });
      await store.update(entry, (stored) => ({
        frames: stored.frames.map((each) => (each.name === frame.name ? { ...each, key } : each)),
      }));
      return key;
    } catch (error) {
      if (isRefusal(error) && error.code !== 'account_inactive') return null;
      throw error;
    }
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
    const keys = [];
    for (const frame of entry.frames) keys.push(frame.key ?? (await upload(entry, frame)));
    // The person may have been told "Will send when online" while the frames went up.
    const offlineQueued = (await store.get(entry))?.offlineQueued ?? true;
    const deviceId = await readDeviceId();
    const body = {
      ...toRequestBody({ ...entry, offlineQueued }, keys, await readSentClock(entry)),
      deviceId,
    };
    const { data } = await client.api.post('/attendance', body, { asEmployee: entry.employeeId });
    if (data?.id !== entry.id || !VERDICTS.includes(data.status)) throw unanswered('unexpected_reply');
    return data;
  }

  return async function send(entry) {
    try {
      const record = await post(entry);
      await store.update(entry, () => ({ state: 'answered', record, seen: false }));
    } catch (error) {
      if (!isRefusal(error)) throw error;
      await store.update(entry, () => ({ state: 'refused', code: error.code, message: error.message }));
    }
  };
}
