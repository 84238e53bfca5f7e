import { activeAdministrators, FIRST_ADMINISTRATOR } from '../auth/access.js';
import { forgetRemovalsBy } from '../auth/accessChanges.js';
import { issueCodes } from '../auth/signInCodes.js';
import { findEmployeeByEmail } from './queries.js';
import { saveEmployee } from './saveEmployee.js';

async function freeEmployeeNo(db) {
  const rows = await db
    .selectFrom('employees')
    .select('employeeNo')
    .where('employeeNo', 'like', 'ADMIN-%')
    .execute();
  const taken = new Set(rows.map(({ employeeNo }) => employeeNo));
  let number = 1;
  while (taken.has(`ADMIN-${number}`)) number += 1;
  return `ADMIN-${number}`;
}

/** Makes that address an active administrator, adding the employee if need be, and gives them a code. */
export async function grantAdministrator(parts, email) {
  const existing = await findEmployeeByEmail(parts.db, email);
  const newcomer = existing
    ? {}
    : {
        email,
        employeeNo: await freeEmployeeNo(parts.db),
        fullName: 'HR Administrator',
        workMode: 'head_office',
      };
  const administrator = await saveEmployee(parts, null, existing?.id, {
    ...newcomer,
    role: 'hr_admin',
    active: true,
  });
  await forgetRemovalsBy(parts.db, administrator.id);
  const [code] = await issueCodes(parts, null, [administrator]);
  return { email: administrator.email, code };
}

/** The first administrator's email and code, at each start until they have signed in; then null. */
export async function welcomeFirstAdministrator(parts) {
  const administrators = await activeAdministrators(parts.db);
  const unclaimed = administrators.every(
    ({ email, firstSignInAt }) => email === FIRST_ADMINISTRATOR && !firstSignInAt,
  );
  return unclaimed ? grantAdministrator(parts, FIRST_ADMINISTRATOR) : null;
}
