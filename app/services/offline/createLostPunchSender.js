import { DAY_MS } from '../../../rules/localTime.js';
import { unanswered } from '../api/ApiError.js';
import { isRefusal, verdictOn } from './createPunchSender.js';
import { receiptOf } from './punchEntry.js';

const KEEP_SETTLED_MS = 7 * DAY_MS;
/** The server's limit for one question. */
const MOST_PUNCHES_ASKED = 100;

/**
 * Gives `resendLost(employeeId)`, which asks the server whether it still has the punches that it answered, and
 * hands back the receipts of any that it has lost, oldest first. Throws if it must be tried again.
 */
export function createLostPunchSender({ client, store, timekeeper, withLock, onResent }) {
  async function ask(entries, asEmployee) {
    const punches = entries.map(({ id, receipt }) => ({ id, revision: receipt.revision }));
    const { data } = await client.api.post('/attendance/settled', { punches }, { asEmployee });
    if (!Array.isArray(data.lostIds) || !Array.isArray(data.changed)) throw unanswered('unexpected_reply');
    return data;
  }

  async function resend(entry) {
    const { id, kind, receipt, employeeId: asEmployee } = entry;
    try {
      const reply = await client.api.post('/attendance/sent-again', { id, kind, ...receipt }, { asEmployee });
      const changes = { receipt: receiptOf(verdictOn(entry, reply)), answeredAt: timekeeper.now() };
      await store.update(entry, () => changes);
    } catch (error) {
      if (!isRefusal(error) || error.code === 'account_inactive') throw error;
      const { code, message } = error;
      await store.update(entry, () => ({
        state: 'refused',
        code,
        message,
        record: null,
        receipt: null,
        seen: false,
      }));
    }
    await onResent();
  }

  /** By the server's clock and the phone's both, since either can jump. */
  function isPastKeeping({ state, answeredAt }) {
    const { shownAt, timestamp } = timekeeper.markMoment();
    return state === 'settled' && Math.min(shownAt, Date.parse(timestamp)) - answeredAt > KEEP_SETTLED_MS;
  }

  async function compare(employeeId) {
    const answered = (await store.list(employeeId)).filter(({ receipt }) => receipt);
    while (answered.length > 0) {
      const entries = answered.splice(0, MOST_PUNCHES_ASKED);
      const { lostIds, changed } = await ask(entries, employeeId);
      for (const entry of entries) {
        // Kept up to date, so that a punch which HR has rejected since would come back rejected.
        const later = changed.find(({ id }) => id === entry.id);
        if (lostIds.includes(entry.id)) await resend(entry);
        else if (isPastKeeping(entry)) await store.remove(entry);
        else if (later) await store.update(entry, () => ({ receipt: receiptOf(later) }));
      }
    }
  }

  return (employeeId) =>
    withLock(`lost-punches:${employeeId}`, () => compare(employeeId)).catch((error) => {
      // A server that does not know the question is not asked until the next occasion.
      if (!isRefusal(error)) throw error;
    });
}
