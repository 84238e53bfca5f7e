import { tzOffset } from '@date-fns/tz';

const dateIn = (timeZone, instant) =>
  new Date(Date.parse(instant) + tzOffset(timeZone, new Date(instant)) * 60_000).toISOString().slice(0, 10);

async function dateEmployments(db, companyZone) {
  const deactivations = await db
    .selectFrom('auditEntries')
    .select(['entityId', 'at'])
    .where('entity', '=', 'employee')
    .where('after', 'like', '%"active":false%')
    .orderBy('id')
    .execute();
  const lastDeactivatedAt = new Map(deactivations.map(({ entityId, at }) => [entityId, at]));
  const employees = await db
    .selectFrom('employees')
    .leftJoin('locations', 'locations.id', 'employees.locationId')
    .select(['employees.id', 'employees.active', 'createdAt', 'timeZone'])
    .execute();
  for (const { id, active, createdAt, timeZone } of employees) {
    const zone = timeZone ?? companyZone;
    const leftOn = active ? null : dateIn(zone, lastDeactivatedAt.get(id) ?? createdAt);
    await db
      .updateTable('employees')
      .set({ joinedOn: dateIn(zone, createdAt), leftOn })
      .where('id', '=', id)
      .execute();
  }
}

/** Search ignores apostrophes, and takes every dash for a hyphen. */
async function refoldNames(db) {
  for (const row of await db
    .selectFrom('employees')
    .select(['id', 'fullName', 'department', 'searchText'])
    .execute()) {
    const searchText = `${row.fullName}\n${row.department}`
      .replace(/['‘’ʼʻ`´]/g, '')
      .normalize('NFKD')
      .replace(/\p{M}/gu, '')
      .replace(/\p{Pd}/gu, '-')
      .toLowerCase();
    if (searchText !== row.searchText)
      await db.updateTable('employees').set({ searchText }).where('id', '=', row.id).execute();
  }
}

export async function addWorkingTime({ db, addColumns }) {
  await addColumns('locations', {
    overnight: 'int not null default 0',
    startsAt: 'text',
    graceMinutes: 'int not null default 0',
  });
  await addColumns('employees', { joinedOn: "text not null default ''", leftOn: 'text' });
  const zone = await db
    .selectFrom('settings')
    .select('value')
    .where('key', '=', 'timeZone')
    .executeTakeFirst();
  await dateEmployments(db, zone?.value ?? 'UTC');
  await refoldNames(db);
}
