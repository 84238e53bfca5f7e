import { randomInt } from 'node:crypto';
import { sql } from 'kysely';
import { DAY_MS } from '../../rules/localTime.js';
import { recordAudit } from '../audit/audit.js';
import { insertAll } from '../db/batches.js';
import { lockCompany } from '../db/locks.js';
import { iso } from '../db/values.js';
import { conflict, forbidden, found } from '../http/refusal.js';

// Strangers cannot use up the tries of whoever asked, who may still have moved to another network.
const MAILED_CODE_TRIES = { own: 5, others: 3 };
const LIFE_MS = { mailed: 10 * 60_000, handed: 7 * DAY_MS };

// No 0, O, 1 or I: the code is read off paper. Sixteen of these hold 80 bits, too many to guess.
const LETTERS = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';

const draw = (symbols, count) =>
  Array.from({ length: count }, () => symbols[randomInt(symbols.length)]).join('');

const asTyped = (code) => code.replace(/[\s-]/g, '').toUpperCase();

function storeCodes(trx, { tokens, clock }, kind, codes) {
  const expiresAt = iso(clock.now() + LIFE_MS[kind]);
  const rows = codes.map(({ employeeId, code, source = null }) => {
    return { employeeId, kind, source, codeHash: tokens.hashCode(asTyped(code)), tries: 0, expiresAt };
  });
  return insertAll(trx, 'signInCodes', rows);
}

export const cancelCodes = (trx, employeeId, kind) =>
  trx
    .deleteFrom('signInCodes')
    .where('employeeId', '=', employeeId)
    .$if(kind != null, (codes) => codes.where('kind', '=', kind))
    .execute();

async function assertNoOtherAdministrator(trx, actor, employees) {
  const others = await trx
    .selectFrom('employees')
    .select('id')
    .where('role', '=', 'hr_admin')
    .where('id', '<>', actor.id)
    .execute();
  if (others.some((other) => employees.some(({ id }) => id === other.id))) {
    throw forbidden('Another administrator’s code comes by mail, or from “hris admin” on the server.');
  }
}

/** Codes to hand out, in the order of `employees`. `actor` is null for the command line. */
export async function issueCodes(parts, actor, employees) {
  const codes = employees.map(({ id }) => ({
    employeeId: id,
    code: draw(LETTERS, 16).match(/.{4}/g).join('-'),
  }));
  await parts.db.transaction().execute(async (trx) => {
    // Under the lock that a change of role takes, so that no code slips past a promotion.
    await lockCompany(trx);
    if (actor) await assertNoOtherAdministrator(trx, actor, employees);
    await storeCodes(trx, parts, 'handed', codes);
    const issued = employees.map(({ id }) => ({ entity: 'employee', entityId: id, action: 'code_issued' }));
    await recordAudit(trx, { actor, now: parts.clock.now() }, issued);
  });
  return codes.map(({ code }) => code);
}

export async function issueCodeFor(parts, actor, employeeId) {
  const employees = parts.db.selectFrom('employees').select(['id', 'active']);
  const employee = found(await employees.where('id', '=', employeeId).executeTakeFirst(), 'employee');
  if (!employee.active) throw conflict('employee_inactive', 'Activate this employee first.');
  const [code] = await issueCodes(parts, actor, [employee]);
  return { code };
}

/** A code to mail. It replaces the last one that this source asked for, and nobody else's. */
export async function issueMailedCode(trx, { tokens, clock }, employeeId, source) {
  const code = draw('0123456789', 6);
  await trx
    .deleteFrom('signInCodes')
    .where('employeeId', '=', employeeId)
    .where('source', '=', source.id)
    .execute();
  await storeCodes(trx, { tokens, clock }, 'mailed', [{ employeeId, code, source: source.id }]);
  return code;
}

/** The kind of the code if it was right, which uses it up. A wrong guess costs each mailed code a try. */
export async function spendCode(trx, { tokens, clock }, { employeeId, code, source }) {
  const isOwn = sql`coalesce(source, ${source.id}) = ${source.id}`;
  const hasTriesLeft = sql`case when ${isOwn} then tries < ${sql.lit(MAILED_CODE_TRIES.own)}
    else "otherTries" < ${sql.lit(MAILED_CODE_TRIES.others)} end`;
  const spent = await trx
    .deleteFrom('signInCodes')
    .where('employeeId', '=', employeeId)
    .where('codeHash', '=', tokens.hashCode(asTyped(code)))
    .where(hasTriesLeft)
    .where('expiresAt', '>', iso(clock.now()))
    .returning('kind')
    .executeTakeFirst();
  if (spent) return spent.kind;

  await trx
    .updateTable('signInCodes')
    .set({
      tries: sql`tries + case when ${isOwn} then 1 else 0 end`,
      otherTries: sql`"otherTries" + case when ${isOwn} then 0 else 1 end`,
    })
    .where('employeeId', '=', employeeId)
    .where('kind', '=', 'mailed')
    .where(hasTriesLeft)
    .execute();
  return null;
}
