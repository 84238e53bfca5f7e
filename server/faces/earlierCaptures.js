// The fingerprints of each employee's latest captures, by which a copy of one is known.
import { repeatsEarlier } from './fingerprint.js';

/** Two years of working days. It bounds what a punch costs, however long the employee has served. */
export const CAPTURES_REMEMBERED = 1000;

export async function repeatsEarlierCapture(db, { employeeId, modelVersion }, marks) {
  const earlier = await db
    .selectFrom('captureFingerprints')
    .select('fingerprint')
    .where('employeeId', '=', employeeId)
    .where('modelVersion', '=', modelVersion)
    .execute();
  return repeatsEarlier(
    marks,
    earlier.map((row) => row.fingerprint),
  );
}

/** Needs the employee's lock. */
export async function rememberCapture(trx, punchId, capture) {
  const { employeeId } = capture;
  const { last } = await trx
    .selectFrom('captureFingerprints')
    .select(({ fn }) => fn.max('serial').as('last'))
    .where('employeeId', '=', employeeId)
    .executeTakeFirst();
  const serial = (last ?? 0) + 1;
  await trx
    .insertInto('captureFingerprints')
    .values({ ...capture, punchId, serial })
    .execute();
  await trx
    .deleteFrom('captureFingerprints')
    .where('employeeId', '=', employeeId)
    .where('serial', '<=', serial - CAPTURES_REMEMBERED)
    .execute();
}
