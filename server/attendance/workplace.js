import { wallClockIn } from '../../rules/localTime.js';
import { canClose, standingAt } from '../../rules/shift.js';
import { readCompany } from '../calendar/company.js';
import { findLocation } from '../places/locations.js';

const lastClockedAt = (row) =>
  row
    .selectFrom('shifts')
    .select('shifts.locationId')
    .whereRef('shifts.employeeId', '=', 'employees.id')
    .where('shifts.locationId', 'is not', null)
    .orderBy('shifts.date', 'desc')
    .limit(1);

/** Employees with `usualLocationId`: their own location, else the one where they last clocked. */
export const selectWithUsualLocation = (db) =>
  db
    .selectFrom('employees')
    .select((row) => row.fn.coalesce('employees.locationId', lastClockedAt(row)).as('usualLocationId'));

/** Gives the zone of each `usualLocationId`, which for none is the company's. */
export async function readZones(db) {
  const locations = await db.selectFrom('locations').select(['id', 'timeZone']).execute();
  const zones = new Map(locations.map(({ id, timeZone }) => [id, timeZone]));
  const { timeZone } = await readCompany(db);
  return (locationId) => zones.get(locationId) ?? timeZone;
}

/** The person's usual location and its zone, else no location and the company's zone. */
export async function usualWorkplaceOf(db, { id, locationId }) {
  locationId ??= (await selectWithUsualLocation(db).where('id', '=', id).executeTakeFirst()).usualLocationId;
  const location = await findLocation(db, locationId);
  return { location, timeZone: (location ?? (await readCompany(db))).timeZone };
}

/** Where a person stands now, in the zone of their open shift or else in their usual one. */
export function standingIn(usualZone, shifts, now) {
  const latest = shifts.at(-1);
  const timeZone = latest && canClose(latest, now) ? latest.timeZone : usualZone;
  const { date, utcOffsetMinutes } = wallClockIn(now, timeZone);
  return { ...standingAt(shifts, now, date), timeZone, utcOffsetMinutes };
}
