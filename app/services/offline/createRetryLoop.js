const RETRY_PAUSES_MS = [500, 1000, 2000];
const FIRST_REST_MS = 15_000;
const LONGEST_REST_MS = 5 * 60_000;

/**
 * Runs `step` until it returns false. A step that throws is retried three times; then the loop calls
 * `onGiveUp` and rests, longer each time, until its timer or `wake` starts it again.
 * An error's `retryAfterMs` is added to the next pause or rest.
 */
export function createRetryLoop({ step, onGiveUp = async () => {}, onBusy = () => {}, setTimer, random }) {
  let running = null;
  let woken = false;
  let stopped = false;
  let restMs = FIRST_REST_MS;
  let toldToWaitMs = 0;
  let cancelTimer = () => {};

  // Spread out, so that a whole office does not retry in step after an outage.
  const jittered = (ms) => toldToWaitMs + ms * (0.75 + random() / 2);

  function pause(ms) {
    return new Promise((resolve) => {
      const cancel = setTimer(resolve, jittered(ms));
      cancelTimer = () => {
        cancel();
        resolve();
      };
    });
  }

  async function runRound() {
    for (let failures = 0; !stopped;) {
      woken = false;
      try {
        if (!(await step())) return true;
        failures = 0;
        restMs = FIRST_REST_MS;
      } catch (error) {
        toldToWaitMs = Math.min(error?.retryAfterMs ?? 0, LONGEST_REST_MS);
        if (failures === RETRY_PAUSES_MS.length || toldToWaitMs > FIRST_REST_MS) return false;
        if (!stopped) await pause(RETRY_PAUSES_MS[failures++]);
      }
    }
    return true;
  }

  async function run() {
    let finished;
    do {
      finished = await runRound();
      if (!finished) await onGiveUp().catch(() => {});
    } while (woken && !stopped);
    running = null;
    onBusy(false);
    if (finished || stopped) return;
    cancelTimer = setTimer(wake, jittered(restMs));
    restMs = Math.min(restMs * 2, LONGEST_REST_MS);
  }

  /** Resolves when the loop next comes to rest. */
  function wake() {
    if (stopped) return Promise.resolve();
    woken = true;
    cancelTimer();
    if (!running) {
      running = Promise.resolve().then(run);
      onBusy(true);
    }
    return running;
  }

  function stop() {
    stopped = true;
    cancelTimer();
  }

  return { wake, stop };
}
