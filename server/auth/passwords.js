import { hash, verify } from '@node-rs/argon2';
import { newPasswordForm } from '../../rules/signInForms.js';
import { findEmployeeByEmail } from '../employees/queries.js';
import { checkForm } from '../http/checkForm.js';
import { Refusal, refusedField } from '../http/refusal.js';
import { assertActive } from './access.js';
import { countAttempt, forgetAttempts } from './attempts.js';
import { endSessions, needsCurrentPassword, openSession } from './sessions.js';

const WRONG_PASSWORD = 'This password is not right.';

// Keyboards differ in how they encode the same accented letter.
const normalised = (password) => password.normalize('NFKC');

const hashPassword = (password) => hash(normalised(password));

async function isRightPassword(parts, { id, passwordHash }, password) {
  await countAttempt(parts, 'password', id);
  const right = passwordHash != null && (await verify(passwordHash, normalised(password)));
  if (right) await forgetAttempts(parts.db, 'password', id);
  return right;
}

export async function signInWithPassword(parts, { email, password }) {
  const employee = assertActive(await findEmployeeByEmail(parts.db, email));
  if (!(await isRightPassword(parts, employee, password))) {
    throw new Refusal(401, 'wrong_password', 'The email or password is not right.');
  }
  return parts.db.transaction().execute((trx) => openSession(trx, employee, { now: parts.clock.now() }));
}

export async function confirmPassword(parts, caller, password) {
  if (!caller.passwordHash) throw refusedField('password', 'no_password', 'Set a password in Profile first.');
  if (!(await isRightPassword(parts, caller, password))) {
    throw refusedField('password', 'wrong_password', WRONG_PASSWORD);
  }
}

export { needsCurrentPassword };

export async function changePassword(parts, caller, { currentPassword, ...chosen }) {
  const { password } = checkForm(newPasswordForm, chosen);
  if (
    needsCurrentPassword(caller, parts.clock.now()) &&
    !(await isRightPassword(parts, caller, currentPassword ?? ''))
  ) {
    throw new Refusal(401, 'wrong_password', WRONG_PASSWORD, { fields: { currentPassword: WRONG_PASSWORD } });
  }
  const passwordHash = await hashPassword(password);
  await parts.db.transaction().execute(async (trx) => {
    await trx.updateTable('employees').set({ passwordHash }).where('id', '=', caller.id).execute();
    await trx
      .updateTable('sessions')
      .set({ openedByCodeAt: null })
      .where('id', '=', caller.sessionId)
      .execute();
    await endSessions(trx, caller.id, caller.sessionId);
    await forgetAttempts(trx, 'password', caller.id);
  });
  return { ...caller, passwordHash, openedByCodeAt: null };
}
