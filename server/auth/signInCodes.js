import { randomInt } from 'node:crypto';
import { isHr } from '../../rules/access.js';
import { DAY_MS } from '../../rules/localTime.js';
import { recordAudit } from '../audit/audit.js';
import { insertAll } from '../db/batches.js';
import { lockEmployee } from '../db/locks.js';
import { iso } from '../db/values.js';
import { findEmployeeByEmail, getEmployee } from '../employees/queries.js';
import { conflict, forbidden, Refusal } from '../http/refusal.js';
import { assertActive } from './access.js';
import { countAttempt } from './attempts.js';
import { endSessions, openSession } from './sessions.js';

const MAILED_CODE_TRIES = 5;
const LIFE_MS = { mailed: 10 * 60_000, handed: 7 * DAY_MS };

// No 0, O, 1 or I: the code is read off paper. Sixteen of these hold 80 bits, too many to guess.
const LETTERS = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';

const draw = (symbols, count) =>
  Array.from({ length: count }, () => symbols[randomInt(symbols.length)]).join('');

const asTyped = (code) => code.replace(/[\s-]/g, '').toUpperCase();

function storeCodes(trx, { tokens, clock }, kind, codes) {
  const expiresAt = iso(clock.now() + LIFE_MS[kind]);
  const rows = codes.map(({ employeeId, code }) => {
    return { employeeId, kind, codeHash: tokens.hashCode(asTyped(code)), tries: 0, expiresAt };
  });
  return insertAll(trx, 'signInCodes', rows);
}

export const cancelCodes = (trx, employeeId, kind) =>
  trx
    .deleteFrom('signInCodes')
    .where('employeeId', '=', employeeId)
    .$if(kind != null, (codes) => codes.where('kind', '=', kind))
    .execute();

/** Codes to hand out, in the order of `employees`. `actor` is null for the command line. */
export async function issueCodes(parts, actor, employees) {
  if (actor && employees.some((employee) => isHr(employee) && employee.id !== actor.id)) {
    throw forbidden('Another administrator’s code comes by mail, or from “hris admin” on the server.');
  }
  const codes = employees.map(({ id }) => ({
    employeeId: id,
    code: draw(LETTERS, 16).match(/.{4}/g).join('-'),
  }));
  await parts.db.transaction().execute(async (trx) => {
    await storeCodes(trx, parts, 'handed', codes);
    const issued = employees.map(({ id }) => ({ entity: 'employee', entityId: id, action: 'code_issued' }));
    await recordAudit(trx, { actor, now: parts.clock.now() }, issued);
  });
  return codes.map(({ code }) => code);
}

export async function issueCodeFor(parts, actor, employeeId) {
  const employee = await getEmployee(parts.db, employeeId);
  if (!employee.active) throw conflict('employee_inactive', 'Activate this employee first.');
  const [code] = await issueCodes(parts, actor, [employee]);
  return { code };
}

export async function mailCode(parts, email) {
  const employee = assertActive(await findEmployeeByEmail(parts.db, email));
  if (!parts.mailer) throw conflict('mail_not_set_up', 'Codes are not mailed here. Ask HR for one.');
  await countAttempt(parts, 'mailedCode', employee.id);

  const code = draw('0123456789', 6);
  await parts.db.transaction().execute(async (trx) => {
    await lockEmployee(trx, employee.id);
    await cancelCodes(trx, employee.id, 'mailed');
    await storeCodes(trx, parts, 'mailed', [{ employeeId: employee.id, code }]);
  });
  const sent = await parts.mailer.send({
    to: employee.email,
    subject: 'Your sign-in code',
    text: `Your sign-in code is ${code}. It works once, for ten minutes.\n\nIf you did not ask for it, ignore this mail.`,
  });
  if (!sent)
    throw new Refusal(503, 'mail_failed', 'The code could not be mailed. Try again, or ask HR for one.');
}

/** The kind of the code if it was right, which uses it up. A wrong guess costs the mailed code a try. */
async function spendCode(trx, employeeId, codeHash, now) {
  await trx
    .updateTable('signInCodes')
    .set((row) => ({ tries: row('tries', '+', 1) }))
    .where('employeeId', '=', employeeId)
    .where('kind', '=', 'mailed')
    .where('tries', '<=', MAILED_CODE_TRIES)
    .execute();
  const spent = await trx
    .deleteFrom('signInCodes')
    .where('employeeId', '=', employeeId)
    .where('codeHash', '=', codeHash)
    .where('tries', '<=', MAILED_CODE_TRIES)
    .where('expiresAt', '>', iso(now))
    .returning('kind')
    .executeTakeFirst();
  return spent?.kind;
}

export async function signInWithCode({ db, tokens, clock }, { email, code }) {
  const employee = assertActive(await findEmployeeByEmail(db, email));
  const now = clock.now();
  const claims = await db.transaction().execute(async (trx) => {
    await lockEmployee(trx, employee.id);
    const kind = await spendCode(trx, employee.id, tokens.hashCode(asTyped(code)), now);
    if (!kind) return null;
    const opened = await openSession(trx, employee, { now, byCode: true });
    if (kind === 'handed') {
      // A code that was lost on paper stops working once its replacement is used.
      await cancelCodes(trx, employee.id, 'handed');
      await endSessions(trx, employee.id, opened.sid);
      const used = { entity: 'employee', entityId: employee.id, action: 'code_used' };
      await recordAudit(trx, { actor: employee, now }, used);
    }
    return opened;
  });
  // Thrown outside the transaction, so that the wrong try stays counted.
  if (!claims) throw new Refusal(401, 'wrong_code', 'This code is wrong, used or expired.');
  return claims;
}
