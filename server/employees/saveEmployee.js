import { employeeForm } from '../../rules/employeeForm.js';
import { findSupervisorLoops, identityKey, SUPERVISOR_LOOP } from '../../rules/recordRules.js';
import { lockCompany, lockEmployee } from '../db/locks.js';
import { newId } from '../db/values.js';
import { checkForm } from '../http/checkForm.js';
import { conflict, found, refusedField } from '../http/refusal.js';
import { assertLocationExists } from '../places/locations.js';
import { findEmployeeByEmail, presentEmployee, readEmployee } from './queries.js';
import { writeEmployees } from './writeEmployees.js';

const alreadyTaken = (field, message) => conflict('already_taken', message, { fields: { [field]: message } });

const findEmployeeBy = (trx, field, value) =>
  trx
    .selectFrom('employees')
    .select(['id', 'fullName', 'supervisorId'])
    .where(field, '=', value)
    .executeTakeFirst();

/** Compared here, because the databases fold the case of English letters only. */
async function assertNumberFree(trx, employeeNo, ownNumber) {
  const key = identityKey(employeeNo);
  const numbers = await trx.selectFrom('employees').select('employeeNo').execute();
  const taken = numbers.find(
    (other) => other.employeeNo !== ownNumber && identityKey(other.employeeNo) === key,
  );
  if (!taken) return;
  const { fullName } = await findEmployeeBy(trx, 'employeeNo', taken.employeeNo);
  throw alreadyTaken('employeeNo', `${fullName} already has this employee number.`);
}

async function assertEmailFree(trx, email) {
  const holder = await findEmployeeByEmail(trx, email);
  if (holder) throw alreadyTaken('email', `${holder.fullName} already has this email address.`);
}

async function assertMaySupervise(trx, supervisorId, id) {
  if (supervisorId === id || !(await findEmployeeBy(trx, 'id', supervisorId)))
    throw refusedField('supervisorId', 'invalid_supervisor', 'Choose another employee as the supervisor.');

  const supervisorOf = new Map([[id, supervisorId]]);
  for (let above = supervisorId; above && !supervisorOf.has(above); above = supervisorOf.get(above))
    supervisorOf.set(above, (await findEmployeeBy(trx, 'id', above)).supervisorId);
  if (findSupervisorLoops(supervisorOf).has(id))
    throw refusedField('supervisorId', 'invalid_supervisor', SUPERVISOR_LOOP);
}

async function assertFitsCompany(trx, { id, before, values }) {
  const isNew = (field) => values[field] && values[field] !== before?.[field];
  if (isNew('employeeNo')) await assertNumberFree(trx, values.employeeNo, before?.employeeNo);
  if (isNew('email')) await assertEmailFree(trx, values.email);
  if (isNew('supervisorId')) await assertMaySupervise(trx, values.supervisorId, id);
  if (isNew('locationId')) await assertLocationExists(trx, values.locationId);
}

/** Changes the employee `existingId`, or adds one when that is null. `onLeaving` is for `writeEmployees`. */
export function saveEmployee({ db, clock, onLeaving }, actor, existingId, { reason, ...fields }) {
  return db.transaction().execute(async (trx) => {
    await lockCompany(trx);
    const id = existingId ?? newId();
    const before =
      existingId == null ? null : presentEmployee(found(await lockEmployee(trx, id), 'employee'));
    // A null empties a field, which then takes its default.
    const given = Object.entries({ ...before, ...fields }).filter(([, value]) => value !== null);
    const entry = { id, before, values: checkForm(employeeForm, Object.fromEntries(given)) };
    await assertFitsCompany(trx, entry);
    await writeEmployees(trx, { actor, now: clock.now(), reason, onLeaving }, [entry]);
    return readEmployee(trx, id);
  });
}
