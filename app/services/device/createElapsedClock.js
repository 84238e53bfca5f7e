const PAUSE_TOLERANCE_MS = 2000;

/**
 * Readings for rules/trustedTime.js, from the best clock at hand. `native` is the ElapsedClock module, or null.
 * Call `interrupt` whenever the app leaves or returns to the foreground.
 */
export function createElapsedClock({ native, uptime, wallTime, newId }) {
  const launchId = newId();
  let run = 0;
  let lowestLead = Infinity;

  function readNative() {
    const { bootId, elapsedMs, exactBoot } = native.read();
    // A process cannot outlive a reboot, so even a guessed boot id is sure within one launch.
    return { bootId, elapsedMs: Math.round(elapsedMs), ...(exactBoot ? {} : { runId: launchId }) };
  }

  // The built-in clock stops in sleep, which shows as the wall clock pulling ahead of it.
  function readBuiltIn() {
    const elapsedMs = Math.round(uptime());
    const lead = wallTime() - elapsedMs;
    if (lead - lowestLead > PAUSE_TOLERANCE_MS) interrupt();
    lowestLead = Math.min(lowestLead, lead);
    return { bootId: launchId, elapsedMs, runId: String(run) };
  }

  function interrupt() {
    run += 1;
    lowestLead = Infinity;
  }

  return { read: native ? readNative : readBuiltIn, interrupt };
}
