import { sql } from 'kysely';
import { DAY_MS } from '../../rules/localTime.js';
import { recordAudit } from '../audit/audit.js';
import { iso } from '../db/values.js';
import { tooFast } from '../http/refusal.js';

/**
 * Where a try comes from.
 * @typedef {object} Source
 * @property {string} id The device, if it has signed in to this account before; else its address
 * @property {boolean} isKnown Whether it is such a device
 */

// `together` bounds guessing from many sources. Known devices and strangers each have their own.
const LIMITS = {
  password: { each: 10, together: 50, windowMs: 15 * 60_000 },
  mailedCode: { each: 5, together: 10, windowMs: 60 * 60_000 },
};

const keysOf = (kind, employeeId, { id, isKnown }) => ({
  each: `${kind}:${employeeId}:from:${id}`,
  together: `${kind}:${employeeId}:${isKnown ? 'known' : 'strangers'}`,
});

function addOne(db, key, now, windowMs) {
  const unlessExpired = (current, fresh) =>
    sql`case when attempts."expiresAt" > ${iso(now)} then ${current} else ${fresh} end`;
  return db
    .insertInto('attempts')
    .values({ key, count: 1, expiresAt: iso(now + windowMs) })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet({
        count: unlessExpired(sql`attempts.count + 1`, sql.lit(1)),
        expiresAt: unlessExpired(sql.ref('attempts.expiresAt'), sql.ref('excluded.expiresAt')),
      }),
    )
    .returningAll()
    .executeTakeFirst();
}

/** Once a day at most, because anyone can cause an entry and none is ever deleted. */
async function auditLimit(trx, now, kind, employeeId, source) {
  if ((await addOne(trx, `audited:${kind}:${employeeId}`, now, DAY_MS)).count > 1) return;
  const after = { tried: kind, from: source.isKnown ? 'a known device' : source.id };
  await recordAudit(
    trx,
    { now },
    { entity: 'employee', entityId: employeeId, action: 'sign_in_limited', after },
  );
}

/** Counted in the database and before the work, so the limit holds across servers and parallel tries. */
export async function countAttempt({ db, clock }, kind, employeeId, source) {
  const limits = LIMITS[kind];
  const now = clock.now();
  const blockedUntil = await db.transaction().execute(async (trx) => {
    // The source first: one that is refused uses up nothing of the others'.
    for (const [scope, key] of Object.entries(keysOf(kind, employeeId, source))) {
      const { count, expiresAt } = await addOne(trx, key, now, limits.windowMs);
      if (count === limits[scope] + 1) await auditLimit(trx, now, kind, employeeId, source);
      if (count > limits[scope]) return Date.parse(expiresAt);
    }
    return null;
  });
  if (!blockedUntil) return;

  const waitS = Math.ceil((blockedUntil - now) / 1000);
  throw tooFast(`Too many tries. Wait ${Math.ceil(waitS / 60)} min, or ask HR for a sign-in code.`, waitS);
}

/** A right answer clears its own source, and gives nobody else a fresh start. */
export function excuseAttempt(db, kind, employeeId, source) {
  const { each, together } = keysOf(kind, employeeId, source);
  return db.transaction().execute(async (trx) => {
    await trx.deleteFrom('attempts').where('key', '=', each).execute();
    await trx
      .updateTable('attempts')
      .set((row) => ({ count: row('count', '-', 1) }))
      .where('key', '=', together)
      .execute();
  });
}

export const forgetAttempts = (trx, kind, employeeId) =>
  trx
    .deleteFrom('attempts')
    // ";" follows ":", so this is every key with that prefix, found by the index.
    .where('key', '>', `${kind}:${employeeId}:`)
    .where('key', '<', `${kind}:${employeeId};`)
    .execute();
