import { isHr } from '../../rules/access.js';
import { DAY_MS } from '../../rules/localTime.js';
import { iso } from '../db/values.js';
import { forbidden } from '../http/refusal.js';
import { FIRST_ADMINISTRATOR } from './access.js';
import { endSessions } from './sessions.js';
import { cancelCodes } from './signInCodes.js';

// Long enough for a colleague to notice that they have lost the role.
const REMEMBERED_MS = 7 * DAY_MS;

const administers = (employee) => isHr(employee) && Boolean(employee.active);

/** Someone else may now hold this account: it was opened with HR's code, or given a new address. */
export const noteHandOver = (trx, employeeId) =>
  trx
    .updateTable('removedAdministrators')
    .set({ handedOver: 1 })
    .where('employeeId', '=', employeeId)
    .execute();

/** The server's operator vouches for this administrator, who then need not wait to decide alone. */
export const forgetRemovalsBy = (db, employeeId) =>
  db.deleteFrom('removedAdministrators').where('removedBy', '=', employeeId).execute();

async function rememberRemoval(trx, { actor, now }, { id, email }) {
  if (!actor || actor.id === id || email === FIRST_ADMINISTRATOR) return;
  await trx
    .insertInto('removedAdministrators')
    .values({ employeeId: id, removedBy: actor.id, handedOver: 0, expiresAt: iso(now + REMEMBERED_MS) })
    .execute();
}

async function reinstate(trx, { actor }, { id }) {
  const removal = await trx
    .deleteFrom('removedAdministrators')
    .where('employeeId', '=', id)
    .returning('handedOver')
    .executeTakeFirst();
  if (!removal?.handedOver) return;
  if (!actor) return endSessions(trx, id);
  throw forbidden(
    'This account was opened with a code, or given a new address, after it lost the administrator’s role. For seven days only “hris admin” on the server can give the role back.',
  );
}

/** What an edit of an employee does to their sessions and codes. `changed` holds only the fields that differ. */
export async function followAccessChange(trx, change, before, changed) {
  if (['role', 'email', 'active'].some((field) => field in changed)) await cancelCodes(trx, before.id);
  // Until then they are kept, so that the person's phone can be told that the account is not active.
  if (changed.active) await endSessions(trx, before.id);
  if ('email' in changed) await noteHandOver(trx, before.id);

  const [was, is] = [administers(before), administers({ ...before, ...changed })];
  if (was && !is) await rememberRemoval(trx, change, before);
  if (is && !was) await reinstate(trx, change, before);
}

export const sweepRemovals = (db, now) =>
  db.deleteFrom('removedAdministrators').where('expiresAt', '<', iso(now)).execute();
