import { setTimeout as pause } from 'node:timers/promises';
import { tooFast } from '../http/refusal.js';
import { assertAllowanceLeft } from './allowances.js';

/**
 * A line for each account, so that however much one sends at once, the others wait for one piece of it at most.
 * `join(accountId, work, places)` holds that many of the line's `length` while `work(inTurn)` runs.
 * `inTurn(task)` runs one task at a time. A costly one calls its argument, `restAfter(ms)`, to delay the next.
 */
export function createAccountLines(length = 48) {
  const lines = new Map();
  return async function join(accountId, work, places = 1) {
    const line = lines.get(accountId) ?? { taken: 0, last: Promise.resolve() };
    if (line.taken + places > length) throw tooFast('Too many requests at once. Try again in a moment.', 3);
    lines.set(accountId, line);
    line.taken += places;
    function inTurn(task) {
      let restMs = 0;
      const outcome = line.last.then(() => task((ms) => (restMs = ms)));
      line.last = outcome.catch(() => {}).then(() => restMs >= 1 && pause(restMs));
      return outcome;
    }
    try {
      return await work(inTurn);
    } finally {
      line.taken -= places;
    }
  };
}

const joinFaceCheckLine = createAccountLines();

// After a check that was slow, or refused and so not counted, the account leaves the engine to others for a while.
const REST = { afterMs: 1000, timesExcess: 3, quickRefusalMs: 100, timesRefused: 20, mostMs: 5000 };

/**
 * Runs `check` once the account's earlier face checks on this server have ended, if its allowance of `measure`,
 * 'punches' or 'enrolments', is not used up by then. Whatever `check` stores, it counts with `countUse`.
 */
export const inFaceCheckTurn = (parts, account, measure, check) =>
  joinFaceCheckLine(account.id, (inTurn) =>
    inTurn(async (restAfter) => {
      await assertAllowanceLeft(parts, account, measure);
      const startedAt = performance.now();
      const rest = (times, freeMs) =>
        restAfter(Math.min(REST.mostMs, times * (performance.now() - startedAt - freeMs)));
      try {
        const outcome = await check();
        rest(REST.timesExcess, REST.afterMs);
        return outcome;
      } catch (error) {
        rest(REST.timesRefused, REST.quickRefusalMs);
        throw error;
      }
    }),
  );
