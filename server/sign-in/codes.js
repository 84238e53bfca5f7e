import { recordAudit } from '../audit/audit.js';
import { assertActive } from '../auth/access.js';
import { noteHandOver } from '../auth/accessChanges.js';
import { countAttempt } from '../auth/attempts.js';
import { endSessions, openSession } from '../auth/sessions.js';
import { cancelCodes, issueMailedCode, spendCode } from '../auth/signInCodes.js';
import { lockEmployee } from '../db/locks.js';
import { noteFirstSignIn } from '../employees/profile.js';
import { findEmployeeByEmail } from '../employees/queries.js';
import { conflict, Refusal } from '../http/refusal.js';

export async function mailCode({ db, tokens, clock, mailer }, { email }, sourceFor) {
  const employee = assertActive(await findEmployeeByEmail(db, email));
  if (!mailer) throw conflict('mail_not_set_up', 'Codes are not mailed here. Ask HR for one.');
  const source = sourceFor(employee);
  await countAttempt({ db, clock }, 'mailedCode', employee.id, source);

  const { to, code } = await db.transaction().execute(async (trx) => ({
    // Read under the lock: a change of address cancels the codes, and this one must not go to the old address.
    to: (await lockEmployee(trx, employee.id)).email,
    code: await issueMailedCode(trx, { tokens, clock }, employee.id, source),
  }));
  const sent = await mailer.send({
    to,
    subject: 'Your sign-in code',
    text: `Your sign-in code is ${code}. It works once, for ten minutes.\n\nIf you did not ask for it, ignore this mail.`,
  });
  if (!sent)
    throw new Refusal(503, 'mail_failed', 'The code could not be mailed. Try again, or ask HR for one.');
}

export async function signInWithCode({ db, tokens, clock }, { email, code }, sourceFor) {
  const employee = assertActive(await findEmployeeByEmail(db, email));
  const guess = { employeeId: employee.id, code, source: sourceFor(employee) };
  const now = clock.now();
  const claims = await db.transaction().execute(async (trx) => {
    await lockEmployee(trx, employee.id);
    const kind = await spendCode(trx, { tokens, clock }, guess);
    if (!kind) return null;
    // A code that was lost on paper stops working once its replacement is used.
    await cancelCodes(trx, employee.id, kind);
    await noteFirstSignIn(trx, employee.id, now);
    const opened = await openSession(trx, employee, { now, byCode: true });
    if (kind === 'handed') {
      await endSessions(trx, employee.id, opened.sid);
      await noteHandOver(trx, employee.id);
      const used = { entity: 'employee', entityId: employee.id, action: 'code_used' };
      await recordAudit(trx, { actor: employee, now }, used);
    }
    return opened;
  });
  // Thrown outside the transaction, so that the wrong try stays counted.
  if (!claims) throw new Refusal(401, 'wrong_code', 'This code is wrong, used or expired.');
  return claims;
}
