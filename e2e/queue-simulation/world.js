import { setImmediate as nextTurn } from 'node:timers/promises';

/** A small seeded generator of numbers in [0, 1). */
export function seededRandom(seed) {
  let state = (Math.abs(seed) % 2147483646) + 1;
  return () => (state = (state * 48271) % 2147483647) / 2147483647;
}

/** True time, which passes only when told to, with its timers. `clock` is the server's settable clock. */
export function createWorld(clock) {
  const timers = new Set();
  const underWay = new Set();

  /** Resolves once everything has run as far as it can without time passing. */
  async function settle() {
    do {
      await Promise.allSettled(underWay);
      await nextTurn();
    } while (underWay.size > 0);
  }

  const now = () => clock.now();
  const jump = (ms) => clock.set(now() + Math.max(0, Math.round(ms)));

  return {
    now,
    settle,
    /** Time passes, and no timer gets to run. */
    jump,

    async pass(ms) {
      const end = now() + ms;
      for (;;) {
        await settle();
        const [due] = [...timers].filter(({ at }) => at <= end).sort((a, b) => a.at - b.at);
        if (!due) return jump(end - now());
        timers.delete(due);
        jump(due.at - now());
        due.callback();
      }
    },

    setTimer(callback, ms) {
      const timer = { at: now() + ms, callback };
      timers.add(timer);
      return () => timers.delete(timer);
    },

    /** Makes `settle` wait for real work, such as a call into the server. */
    track(promise) {
      underWay.add(promise);
      return promise.finally(() => underWay.delete(promise));
    },
  };
}
