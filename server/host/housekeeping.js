import { iso } from '../db/values.js';
import { sweepUnattached } from '../media/uploads.js';

const EXPIRING_TABLES = ['sessions', 'signInCodes', 'attempts'];

/** Removes what has expired. No record of anyone's work is among it. */
export async function tidyUp(parts) {
  const now = iso(parts.clock.now());
  for (const table of EXPIRING_TABLES)
    await parts.db.deleteFrom(table).where('expiresAt', '<', now).execute();
  await sweepUnattached(parts);
}
