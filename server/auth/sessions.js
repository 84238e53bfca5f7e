import { iso, newId } from '../db/values.js';
import { Refusal } from '../http/refusal.js';
import { assertActive } from './access.js';
import { endsBy, TOKEN_LIFE_MS } from './tokens.js';

const JUST_OPENED_MS = 15 * 60_000;

const sessionEnded = () => new Refusal(401, 'invalid_token', 'Your session has ended. Sign in again.');

/** The employee behind a token, read afresh so that a new role or a deactivation counts at once. */
export async function findSignedIn({ db }, claims) {
  if (typeof claims?.sid !== 'string') throw sessionEnded();
  const caller = await db
    .selectFrom('sessions')
    .innerJoin('employees', 'employees.id', 'sessions.employeeId')
    .selectAll('employees')
    .select([
      'sessions.id as sessionId',
      'generation',
      'openedByCodeAt',
      'sessions.expiresAt as sessionEndsAt',
    ])
    .where('sessions.id', '=', claims.sid)
    .executeTakeFirst();
  if (!caller) throw sessionEnded();
  return assertActive(caller);
}

export function findCaller(parts, accessToken) {
  const claims = parts.tokens.read(accessToken, 'access');
  if (claims && !endsBy(claims, parts.clock.now() + TOKEN_LIFE_MS.access)) throw sessionEnded();
  return findSignedIn(parts, claims);
}

/** Returns the new session's claims, for `findSignedIn`. */
export async function openSession(trx, employee, { now, byCode = false }) {
  const sid = newId();
  await trx
    .insertInto('sessions')
    .values({
      id: sid,
      employeeId: employee.id,
      generation: 0,
      openedByCodeAt: byCode ? iso(now) : null,
      expiresAt: iso(now + TOKEN_LIFE_MS.refresh),
    })
    .execute();
  return { sid };
}

/** A refresh token works until its successor is used, so a lost reply signs nobody out. */
export async function refreshSession(parts, refreshToken) {
  const claims = parts.tokens.read(refreshToken, 'refresh');
  const caller = await findSignedIn(parts, claims);
  const endsAt = parts.clock.now() + TOKEN_LIFE_MS.refresh;
  // The session's own end counts too, so that putting the clock back signs nobody out.
  if (!endsBy(claims, Math.max(endsAt, Date.parse(caller.sessionEndsAt)))) throw sessionEnded();
  if (claims.generation < caller.generation - 1) throw sessionEnded();

  const generation = claims.generation + 1;
  await parts.db
    .updateTable('sessions')
    .set({ generation, expiresAt: iso(endsAt) })
    .where('id', '=', claims.sid)
    .where('generation', '<=', generation)
    .execute();
  return { ...caller, generation };
}

export async function endSession({ db, tokens }, refreshToken) {
  const claims = tokens.read(refreshToken, 'refresh');
  if (claims) await db.deleteFrom('sessions').where('id', '=', claims.sid).execute();
}

export const endSessions = (trx, employeeId, keptSessionId = '') =>
  trx.deleteFrom('sessions').where('employeeId', '=', employeeId).where('id', '<>', keptSessionId).execute();

/** Someone with no password yet has none to give. */
export const needsCurrentPassword = ({ passwordHash, openedByCodeAt }, now) =>
  passwordHash != null && !(now - Date.parse(openedByCodeAt) < JUST_OPENED_MS);

export const forgetOpeningCode = (trx, sessionId) =>
  trx.updateTable('sessions').set({ openedByCodeAt: null }).where('id', '=', sessionId).execute();

export async function sweepExpired(db, now) {
  for (const table of ['sessions', 'signInCodes', 'attempts']) {
    await db.deleteFrom(table).where('expiresAt', '<', iso(now)).execute();
  }
}
