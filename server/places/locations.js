import zoneAt from '@photostructure/tz-lookup';
import { locationForm } from '../../rules/locationForm.js';
import { assertTimeZone, readCompany } from '../calendar/company.js';
import { lockCompany } from '../db/locks.js';
import { mapPage, readPage } from '../db/paging.js';
import { checkForm } from '../http/checkForm.js';
import { found, refusedField } from '../http/refusal.js';
import { presentPlace, savePlace } from './savePlace.js';

export async function findLocation(db, id) {
  const row = id && (await db.selectFrom('locations').selectAll().where('id', '=', id).executeTakeFirst());
  return row ? presentPlace(row) : null;
}

export const getLocation = async (db, id) => found(await findLocation(db, id), 'location');

export async function assertLocationExists(db, id) {
  if (!(await findLocation(db, id)))
    throw refusedField('locationId', 'invalid_location', 'Choose a location.');
}

export const listLocations = async ({ db }, page) =>
  mapPage(await readPage(db.selectFrom('locations').selectAll(), page, { by: ['name', 'id'] }), presentPlace);

/** The company's zone, unless that is only the server's. Then the map knows better. */
async function defaultZone(db, { latitude, longitude }) {
  const { timeZone, needsTimeZone } = await readCompany(db);
  return needsTimeZone ? zoneAt(latitude, longitude) : timeZone;
}

/** Changes the location `existingId`, or adds one when that is null. */
export function saveLocation({ db, clock }, actor, existingId, { reason, ...fields }) {
  return db.transaction().execute(async (trx) => {
    await lockCompany(trx);
    const before = existingId == null ? null : await getLocation(trx, existingId);
    const values = checkForm(locationForm, { ...before, ...fields });
    values.timeZone ||= await defaultZone(trx, values);
    assertTimeZone(values.timeZone);
    const id = await savePlace(
      trx,
      { actor, now: clock.now(), reason },
      { entity: 'location', before, values },
    );
    return getLocation(trx, id);
  });
}
