import { employeeForm } from '../../rules/employeeForm.js';
import { lockCompany, lockEmployee } from '../db/locks.js';
import { newId } from '../db/values.js';
import { checkForm } from '../http/checkForm.js';
import { conflict, found, refusedField } from '../http/refusal.js';
import { assertLocationExists } from '../places/locations.js';
import { presentEmployee, readEmployee } from './queries.js';
import { writeEmployees } from './writeEmployees.js';

const UNIQUE_FIELDS = { employeeNo: 'employee number', email: 'email address' };

const findOther = (trx, id, field, value) =>
  trx
    .selectFrom('employees')
    .select('fullName')
    .where(field, '=', value)
    .where('id', '<>', id)
    .executeTakeFirst();

async function assertFitsCompany(trx, id, values) {
  for (const [field, name] of Object.entries(UNIQUE_FIELDS)) {
    const holder = await findOther(trx, id, field, values[field]);
    if (!holder) continue;
    const message = `${holder.fullName} already has this ${name}.`;
    throw conflict('already_taken', message, { fields: { [field]: message } });
  }
  if (values.supervisorId && !(await findOther(trx, id, 'id', values.supervisorId))) {
    throw refusedField('supervisorId', 'invalid_supervisor', 'Choose another employee as the supervisor.');
  }
  if (values.locationId) await assertLocationExists(trx, values.locationId);
}

/** Changes the employee `existingId`, or adds one when that is null. */
export function saveEmployee({ db, clock }, actor, existingId, { reason, ...fields }) {
  return db.transaction().execute(async (trx) => {
    await lockCompany(trx);
    const id = existingId ?? newId();
    const before =
      existingId == null ? null : presentEmployee(found(await lockEmployee(trx, id), 'employee'));
    // A null empties a field, which then takes its default.
    const given = Object.entries({ ...before, ...fields }).filter(([, value]) => value !== null);
    const values = checkForm(employeeForm, Object.fromEntries(given));
    await assertFitsCompany(trx, id, values);
    await writeEmployees(trx, { actor, now: clock.now(), reason }, [{ id, before, values }]);
    return readEmployee(trx, id);
  });
}
