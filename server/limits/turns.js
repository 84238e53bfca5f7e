import { tooFast } from '../http/refusal.js';
import { assertAllowanceLeft } from './allowances.js';

const MOST_AT_ONCE = 48;

/**
 * A line for each account, so that however much one sends at once, the others wait for one piece of it at most.
 * `join(accountId, work)` holds a place while `work(inTurn)` runs, and `inTurn(task)` runs one task at a time.
 */
export function createAccountLines() {
  const lines = new Map();
  return async function join(accountId, work) {
    const line = lines.get(accountId) ?? { places: 0, last: Promise.resolve() };
    if (line.places >= MOST_AT_ONCE) throw tooFast('Too much was sent at once. Try again in a moment.', 3);
    lines.set(accountId, line);
    line.places += 1;
    function inTurn(task) {
      const outcome = line.last.then(task);
      line.last = outcome.catch(() => {});
      return outcome;
    }
    try {
      return await work(inTurn);
    } finally {
      line.places -= 1;
      if (!line.places) lines.delete(accountId);
    }
  };
}

const joinFaceCheckLine = createAccountLines();

/**
 * Runs `check` once the account's earlier face checks on this server have ended, if its allowance of `measure`,
 * 'punches' or 'enrolments', is not used up by then. Whatever `check` stores, it counts with `countUse`.
 */
export const inFaceCheckTurn = (parts, account, measure, check) =>
  joinFaceCheckLine(account.id, (inTurn) =>
    inTurn(async () => {
      await assertAllowanceLeft(parts, account, measure);
      return check();
    }),
  );
