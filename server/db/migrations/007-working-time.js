import { tzOffset } from '@date-fns/tz';

const dateIn = (timeZone, instant) =>
  new Date(Date.parse(instant) + tzOffset(timeZone, new Date(instant)) * 60_000).toISOString().slice(0, 10);

const dayAfter = (date, days) => new Date(Date.parse(date) + days * 86_400_000).toISOString().slice(0, 10);

/** Each employee's deactivations and reactivations, in order, as `{at, active}`. */
async function readSwitches(db) {
  const entries = await db
    .selectFrom('auditEntries')
    .select(['entityId', 'at', 'after'])
    .where('entity', '=', 'employee')
    .where('after', 'like', '%"active":%')
    .orderBy('id')
    .execute();
  const switches = new Map();
  for (const { entityId, at, after } of entries)
    switches.set(entityId, [...(switches.get(entityId) ?? []), { at, active: JSON.parse(after).active }]);
  return switches;
}

async function dateEmployments(db, companyZone) {
  const switches = await readSwitches(db);
  const employees = await db
    .selectFrom('employees')
    .leftJoin('locations', 'locations.id', 'employees.locationId')
    .select(['employees.id', 'employees.active', 'createdAt', 'timeZone'])
    .execute();
  for (const { id, active, createdAt, timeZone } of employees) {
    const zone = timeZone ?? companyZone;
    const joinedOn = dateIn(zone, createdAt);
    let leftOn = null;
    for (const change of switches.get(id) ?? []) {
      const date = dateIn(zone, change.at);
      if (change.active && leftOn && dayAfter(leftOn, 1) < date) {
        const gap = { employeeId: id, firstDate: dayAfter(leftOn, 1), lastDate: dayAfter(date, -1) };
        await db.insertInto('employmentBreaks').values(gap).execute();
      }
      leftOn = change.active ? null : date;
    }
    const dates = { joinedOn, leftOn: active ? null : (leftOn ?? joinedOn) };
    await db.updateTable('employees').set(dates).where('id', '=', id).execute();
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

export async function addWorkingTime({ db, addColumns, createTable, createIndex }) {
  await addColumns('locations', {
    overnight: 'int not null default 0',
    startsAt: 'text',
    graceMinutes: 'int not null default 0',
  });
  await addColumns('employees', { joinedOn: "text not null default ''", leftOn: 'text' });
  await createTable('employmentBreaks', {
    employeeId: 'text not null references employees (id)',
    firstDate: 'text not null',
    lastDate: 'text not null',
  });
  await createIndex('employmentBreaks', ['employeeId']);
  const zone = await db
    .selectFrom('settings')
    .select('value')
    .where('key', '=', 'timeZone')
    .executeTakeFirst();
  await dateEmployments(db, zone?.value ?? 'UTC');
  await refoldNames(db);
}
