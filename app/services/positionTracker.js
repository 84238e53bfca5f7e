import { findPositionObstacle, indoorPositionIsOff, watchPosition } from './device/position';

export const FIX_LIFETIME_MS = 30_000;
const FIX_PATIENCE_MS = 20_000;
/** Some providers fall silent while the phone is still, or repeat a cached fix. A new watch makes them answer. */
const REWATCH_AFTER_MS = 12_000;

/**
 * Reports `{status, position, indoorsOff}` until the returned function is called. `status` is waiting, timeout, denied,
 * services_off, approximate or ready. There is a position only when ready, and it is under 30 s old.
 */
export function trackPosition(onChange, { ask }) {
  let stopped = false;
  let state = { indoorsOff: false };
  let stopWatch, deadline, rewatch;

  const report = (changes) => onChange((state = { ...state, ...changes }));

  function after(ms, next) {
    clearTimeout(deadline);
    deadline = setTimeout(next, ms);
  }

  function wait() {
    report({ status: 'waiting', position: null });
    after(FIX_PATIENCE_MS, () => report({ status: 'timeout', position: null }));
  }

  function rewatchIn(ms) {
    clearTimeout(rewatch);
    rewatch = setTimeout(watch, ms);
  }

  function receive(position, ageMs) {
    if (stopped) return;
    report({ status: 'ready', position });
    after(FIX_LIFETIME_MS - ageMs, wait);
    rewatchIn(REWATCH_AFTER_MS);
  }

  function watch() {
    // The new watch begins before the old one ends, so that the receiver does not lose its satellites.
    const stopEarlier = stopWatch;
    rewatchIn(REWATCH_AFTER_MS);
    stopWatch = watchPosition(receive, obstruct);
    stopEarlier?.();
  }

  async function begin() {
    const obstacle = await findPositionObstacle({ ask });
    if (obstacle) return obstruct(obstacle);
    const indoorsOff = await indoorPositionIsOff().catch(() => false);
    if (stopped) return undefined;
    if (indoorsOff) report({ indoorsOff });
    return watch();
  }

  function stop() {
    stopped = true;
    stopWatch?.();
    [deadline, rewatch].forEach((timer) => clearTimeout(timer));
  }

  function obstruct(status) {
    if (stopped) return;
    stop();
    report({ status, position: null });
  }

  wait();
  begin().catch(() => obstruct('timeout'));
  return stop;
}
