import { findPositionObstacle, watchPosition } from './device/position';

export const FIX_LIFETIME_MS = 30_000;
const FIX_PATIENCE_MS = 20_000;
/** Some providers fall silent while the phone is still. A new watch makes them answer. */
const REWATCH_AFTER_MS = 12_000;

/**
 * Reports `{status, position}` until the returned function is called. `status` is waiting, timeout, denied,
 * services_off, approximate or ready. There is a position only when ready, and it is under 30 s old.
 */
export function trackPosition(report, { ask }) {
  let stopped = false;
  let stopWatch, deadline, rewatch;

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
    stopWatch?.();
    stopWatch = watchPosition(receive, obstruct);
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
  findPositionObstacle({ ask }).then(
    (obstacle) => {
      if (obstacle) obstruct(obstacle);
      else if (!stopped) watch();
    },
    () => obstruct('timeout'),
  );
  return stop;
}
