import { sql } from 'kysely';
import { iso } from '../db/values.js';
import { tooFast } from '../http/refusal.js';

const LIMITS = {
  password: { most: 10, windowMs: 15 * 60_000 },
  mailedCode: { most: 5, windowMs: 60 * 60_000 },
};

/** Counted in the database and before the work, so the limit holds across servers and parallel tries. */
export async function countAttempt({ db, clock }, kind, employeeId) {
  const { most, windowMs } = LIMITS[kind];
  const now = clock.now();
  const unlessExpired = (current, fresh) =>
    sql`case when attempts."expiresAt" > ${iso(now)} then ${current} else ${fresh} end`;
  const { count, expiresAt } = await db
    .insertInto('attempts')
    .values({ key: `${kind}:${employeeId}`, count: 1, expiresAt: iso(now + windowMs) })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet({
        count: unlessExpired(sql`attempts.count + 1`, sql.lit(1)),
        expiresAt: unlessExpired(sql.ref('attempts.expiresAt'), sql.ref('excluded.expiresAt')),
      }),
    )
    .returningAll()
    .executeTakeFirst();
  if (count <= most) return;

  const waitS = Math.ceil((Date.parse(expiresAt) - now) / 1000);
  throw tooFast(`Too many tries. Wait ${Math.ceil(waitS / 60)} min, or ask HR for a sign-in code.`, waitS);
}

export const forgetAttempts = (db, kind, employeeId) =>
  db.deleteFrom('attempts').where('key', '=', `${kind}:${employeeId}`).execute();
