import { identityKey } from '../../rules/recordRules.js';
import { differences, recordAudit } from '../audit/audit.js';
import { fromFlag, newId, toFlag } from '../db/values.js';
import { conflict } from '../http/refusal.js';

const TABLES = { location: 'locations', site: 'sites' };

const FLAGS = ['active', 'overnight'];

const convertFlags = (place, convert) => ({
  ...place,
  ...Object.fromEntries(FLAGS.filter((flag) => flag in place).map((flag) => [flag, convert(place[flag])])),
});

export const presentPlace = (row) => convertFlags(row, fromFlag);

async function assertNameFree(trx, entity, before, { name }) {
  const key = identityKey(name);
  if (before && identityKey(before.name) === key) return;
  const places = await trx.selectFrom(TABLES[entity]).select(['name', 'active']).execute();
  const namesake = places.find((place) => identityKey(place.name) === key);
  if (!namesake) return;
  const message = `${namesake.active ? 'Another' : 'An inactive'} ${entity} already has this name.`;
  throw conflict('already_taken', message, { fields: { name: message } });
}

/**
 * Writes and audits a location or a site, under the company's lock, and returns its id.
 * `secrets` go into a new row, unaudited.
 */
export async function savePlace(trx, change, { entity, before, values, secrets }) {
  await assertNameFree(trx, entity, before, values);
  const row = convertFlags(values, toFlag);
  if (!before) {
    const id = newId();
    await trx
      .insertInto(TABLES[entity])
      .values({ ...row, ...secrets, id })
      .execute();
    await recordAudit(trx, change, { entity, entityId: id, action: 'created', after: values });
    return id;
  }
  const difference = differences(before, values);
  if (difference) {
    await trx.updateTable(TABLES[entity]).set(row).where('id', '=', before.id).execute();
    await recordAudit(trx, change, { entity, entityId: before.id, action: 'updated', ...difference });
  }
  return before.id;
}
