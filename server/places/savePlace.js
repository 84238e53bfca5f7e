import { differences, recordAudit } from '../audit/audit.js';
import { newId, toFlag } from '../db/values.js';

const TABLES = { location: 'locations', site: 'sites' };

export const presentPlace = (row) => ({ ...row, active: row.active === 1 });

/** Writes and audits a location or a site, and returns its id. `secrets` go into a new row, unaudited. */
export async function savePlace(trx, change, { entity, before, values, secrets }) {
  const row = { ...values, active: toFlag(values.active) };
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
