import { hash, verify } from '@node-rs/argon2';
import { newPasswordForm } from '../../rules/signInForms.js';
import { assertActive } from '../auth/access.js';
import { countAttempt, excuseAttempt, forgetAttempts } from '../auth/attempts.js';
import { endSessions, forgetOpeningCode, needsCurrentPassword, openSession } from '../auth/sessions.js';
import { noteFirstSignIn, storePasswordHash } from '../employees/profile.js';
import { findEmployeeByEmail } from '../employees/queries.js';
import { checkForm } from '../http/checkForm.js';
import { Refusal, refusedField } from '../http/refusal.js';
import { knownDevice } from './sources.js';

const WRONG_PASSWORD = 'This password is not right.';

// Keyboards differ in how they encode the same accented letter.
const normalised = (password) => password.normalize('NFKC');

const hashPassword = (password) => hash(normalised(password));

async function isRightPassword(
  parts,
  { id, passwordHash, sessionId },
  password,
  source = knownDevice(sessionId),
) {
  await countAttempt(parts, 'password', id, source);
  const right = passwordHash != null && (await verify(passwordHash, normalised(password)));
  if (right) await excuseAttempt(parts.db, 'password', id, source);
  return right;
}

export async function signInWithPassword(parts, { email, password }, sourceFor) {
  const employee = assertActive(await findEmployeeByEmail(parts.db, email));
  if (!(await isRightPassword(parts, employee, password, sourceFor(employee)))) {
    throw new Refusal(401, 'wrong_password', 'The email or password is not right.');
  }
  const now = parts.clock.now();
  return parts.db.transaction().execute(async (trx) => {
    await noteFirstSignIn(trx, employee.id, now);
    return openSession(trx, employee, { now });
  });
}

export async function confirmPassword(parts, caller, password) {
  if (!caller.passwordHash) throw refusedField('password', 'no_password', 'Set a password in Profile first.');
  if (!(await isRightPassword(parts, caller, password))) {
    throw refusedField('password', 'wrong_password', WRONG_PASSWORD);
  }
}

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
    await storePasswordHash(trx, caller.id, passwordHash);
    await forgetOpeningCode(trx, caller.sessionId);
    await endSessions(trx, caller.id, caller.sessionId);
    await forgetAttempts(trx, 'password', caller.id);
  });
  return { ...caller, passwordHash, openedByCodeAt: null };
}
