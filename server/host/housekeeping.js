import { DAY_MS } from '../../rules/localTime.js';
import { sweepRemovals } from '../auth/accessChanges.js';
import { sweepExpired } from '../auth/sessions.js';
import { readCompanySettings, writeCompanySettings } from '../calendar/settings.js';
import { lockCompany } from '../db/locks.js';
import { fromJson, toJson } from '../db/values.js';
import { sweepUnattached } from '../media/uploads.js';

export const HOUSEKEEPING_EVERY_MS = 10 * 60_000;
const LONGEST_STEP_MS = 3 * HOUSEKEEPING_EVERY_MS;
const BELIEVED_AFTER_MS = 7 * DAY_MS;

/**
 * The time by which things are deleted. It follows the clock in small steps, and stays behind when the clock jumps or
 * the server was stopped, which look alike. It catches up once the clock has run steadily for a week.
 */
function followClock(last, now) {
  if (!last) return { seenAt: now, believed: now, steadySince: now };
  const step = now - last.seenAt;
  if (Math.abs(step) > LONGEST_STEP_MS)
    return { seenAt: now, believed: Math.min(last.believed, now), steadySince: now };
  const believed = now - last.steadySince >= BELIEVED_AFTER_MS ? now : last.believed + step;
  return { ...last, seenAt: now, believed };
}

/** Removes what has expired by `parts.clock`. No record of anyone's work is among it. */
export async function tidyUp(parts) {
  await sweepExpired(parts.db, parts.clock.now());
  await sweepUnattached(parts);
}

/** One round. Rounds share their time through the database, across restarts and servers. */
export async function keepHouse(parts) {
  const { seenAt, believed, steadySince } = await parts.db.transaction().execute(async (trx) => {
    await lockCompany(trx);
    const { housekeeping } = await readCompanySettings(trx, ['housekeeping']);
    const time = followClock(fromJson(housekeeping), parts.clock.now());
    await writeCompanySettings(trx, { housekeeping: toJson(time) });
    return time;
  });
  if (steadySince === seenAt) return;
  await tidyUp({ ...parts, clock: { now: () => believed } });
  // A wait that ends, not something lost; it must end also on a machine that is switched off each night.
  await sweepRemovals(parts.db, seenAt);
}
