import { randomBytes } from 'node:crypto';
import { wallClockIn } from '../../rules/localTime.js';
import { siteForm } from '../../rules/locationForm.js';
import { recordAudit } from '../audit/audit.js';
import { lockCompany } from '../db/locks.js';
import { mapPage, readPage } from '../db/paging.js';
import { fromFlag, iso } from '../db/values.js';
import { checkForm } from '../http/checkForm.js';
import { found } from '../http/refusal.js';
import { assertLocationExists } from './locations.js';
import { presentPlace, savePlace } from './savePlace.js';

const selectSites = (db) =>
  db
    .selectFrom('sites')
    .innerJoin('locations', 'locations.id', 'sites.locationId')
    .selectAll('sites')
    .select(['locations.name as locationName', 'locations.active as locationActive'])
    .select(['latitude', 'longitude', 'radiusM', 'timeZone']);

const presentSite = (row) => ({ ...presentPlace(row), locationActive: fromFlag(row.locationActive) });

/** A phone shows a punch's time by the offset, because its own list of zones may be incomplete. */
export const withOffset = (site, now) => ({
  ...site,
  utcOffsetMinutes: wallClockIn(now, site.timeZone).utcOffsetMinutes,
});

export async function findSite(db, id) {
  const row = await selectSites(db).where('sites.id', '=', id).executeTakeFirst();
  return row ? presentSite(row) : null;
}

export const getSite = async (db, id) => found(await findSite(db, id), 'site');

export const listSites = async ({ db, clock }, page) =>
  mapPage(await readPage(selectSites(db), page, { by: ['sites.name', 'sites.id'] }), (row) =>
    withOffset(presentSite(row), clock.now()),
  );

/** Changes the site `existingId`, or adds one when that is null. */
export function saveSite({ db, clock }, actor, existingId, { reason, ...fields }) {
  return db.transaction().execute(async (trx) => {
    await lockCompany(trx);
    const before = existingId == null ? null : await getSite(trx, existingId);
    const values = checkForm(siteForm, { ...before, ...fields });
    await assertLocationExists(trx, values.locationId);
    const secrets = { qrSecret: randomBytes(32).toString('base64url'), qrVersion: 1 };
    const change = { actor, now: clock.now(), reason };
    return getSite(trx, await savePlace(trx, change, { entity: 'site', before, values, secrets }));
  });
}

/** Outdates every print of the site's code. */
export function rotateSite({ db, clock }, actor, id) {
  return db.transaction().execute(async (trx) => {
    const now = clock.now();
    await trx
      .updateTable('sites')
      .set((site) => ({ qrVersion: site('qrVersion', '+', 1) }))
      .where('id', '=', id)
      .execute();
    const site = await getSite(trx, id);
    const retired = { qrVersion: site.qrVersion - 1 };
    await trx
      .insertInto('retiredSiteCodes')
      .values({ siteId: id, ...retired, retiredAt: iso(now) })
      .execute();
    await recordAudit(
      trx,
      { actor, now },
      {
        entity: 'site',
        entityId: id,
        action: 'rotated',
        before: retired,
        after: { qrVersion: site.qrVersion },
      },
    );
    return site;
  });
}
