import { differences, recordAudit } from '../audit/audit.js';
import { fromFlag, newId, toFlag } from '../db/values.js';

const TABLES = { location: 'locations', site: 'sites' };

const FLAGS = ['active', 'overnight'];

const convertFlags = (place, convert) => ({
  ...place,
  ...Object.fromEntries(FLAGS.filter((flag) => flag in place).map((flag) => [flag, convert(place[flag])])),
});

export const presentPlace = (row) => convertFlags(row, fromFlag);

/** Writes and audits a location or a site, and returns its id. `secrets` go into a new row, unaudited. */
export async function savePlace(trx, change, { entity, before, values, secrets }) {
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
