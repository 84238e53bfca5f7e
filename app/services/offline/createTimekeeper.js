import { measureBetween } from '../../../rules/trustedTime.js';

const STORAGE_KEY = 'last-server-contact';
/** The server's time was read somewhere within the round trip, so its middle is at most half of this off. */
const MAX_ROUND_TRIP_MS = 20_000;
const FRESH_FOR_MS = 10 * 60_000;
const STORE_EVERY_MS = 60_000;

function isWithin(earlier, later, limitMs) {
  const span = measureBetween(earlier, later);
  return Boolean(span?.unbroken) && span.ms >= 0 && span.ms <= limitMs;
}

/** Ties the elapsed clock to the server's time, and gives the readings that a punch carries. */
export function createTimekeeper({ readElapsed, wallTime, storage }) {
  let contact = null;
  let stored = null;

  const serverTimeAt = (reading) => Date.parse(contact.serverTime) + reading.elapsedMs - contact.elapsedMs;

  return {
    read: readElapsed,

    async restore() {
      try {
        const kept = JSON.parse(await storage.getItem(STORAGE_KEY));
        if (measureBetween(kept, readElapsed()) && Date.parse(kept.serverTime)) contact ??= kept;
      } catch {
        // Without it a punch is still sent; at worst its time is flagged as unverified.
      }
    },

    noteContact(startedAt, serverTime) {
      const now = readElapsed();
      if (!Date.parse(serverTime) || !isWithin(startedAt, now, MAX_ROUND_TRIP_MS)) return;
      contact = { ...now, elapsedMs: Math.round((startedAt.elapsedMs + now.elapsedMs) / 2), serverTime };
      if (isWithin(stored, contact, STORE_EVERY_MS)) return;
      stored = contact;
      storage.setItem(STORAGE_KEY, JSON.stringify(contact)).catch(() => {});
    },

    /** The best guess of the true time in ms, for showing and for telling which day it is. */
    now() {
      const reading = readElapsed();
      return isWithin(contact, reading, Infinity) ? serverTimeAt(reading) : wallTime();
    },

    /** Everything that dates a punch. Take it at the moment of capture. */
    markMoment() {
      return {
        timestamp: new Date(wallTime()).toISOString(),
        shownAt: this.now(),
        captured: readElapsed(),
        synced: contact,
      };
    },

    /** After a recent contact the reading also says when it is by the server's clock. */
    readForSending() {
      const reading = readElapsed();
      if (!isWithin(contact, reading, FRESH_FOR_MS)) return reading;
      return { ...reading, serverTime: new Date(serverTimeAt(reading)).toISOString() };
    },
  };
}
