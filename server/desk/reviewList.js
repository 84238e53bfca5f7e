import { countPendingCorrections } from '../attendance/corrections.js';
import { presentPunch, selectPunches } from '../attendance/records.js';
import { selectShownItems } from '../attendance/reviewItems.js';
import { isOnlyAdministrator } from '../auth/access.js';
import { mapPage, readPage } from '../db/paging.js';
import { fromJson } from '../db/values.js';
import { countPendingReferences } from '../faces/references.js';

/** An entry of these types is in the list for that alone, whatever its punch's own reasons are. */
export const TYPES_THAT_ARE_REASONS = ['missing_clock_out', 'blocked'];

export const selectShown = ({ db, clock }) => selectShownItems(db, clock.now());

function hasReason(reason) {
  if (TYPES_THAT_ARE_REASONS.includes(reason)) return (eb) => eb('type', '=', reason);
  return (eb) => eb('type', 'not in', TYPES_THAT_ARE_REASONS).and('reasons', 'like', `%"${reason}"%`);
}

/** The location is where the punch was made. */
function selectMatching(parts, { reason, locationId, employeeId, from, to }) {
  return selectShown(parts)
    .$if(Boolean(reason), (entries) => entries.where(hasReason(reason)))
    .$if(Boolean(locationId), (entries) => entries.where('reviewItems.locationId', '=', locationId))
    .$if(Boolean(employeeId), (entries) => entries.where('reviewItems.employeeId', '=', employeeId))
    .$if(Boolean(from), (entries) => entries.where('reviewItems.date', '>=', from))
    .$if(Boolean(to), (entries) => entries.where('reviewItems.date', '<=', to));
}

export async function listReview(parts, viewer, { cursor, limit, ...filters }) {
  const matching = selectMatching(parts, filters);
  const { total } = await matching.select(({ fn }) => fn.countAll().as('total')).executeTakeFirst();
  const entries = matching
    .innerJoin('employees', 'employees.id', 'reviewItems.employeeId')
    .select(['reviewItems.id', 'type', 'reviewItems.date', 'recordId'])
    .select(['reviewItems.employeeId', 'fullName', 'employeeNo']);
  const order = { by: ['reviewItems.date', 'reviewItems.id'], descending: true };
  const page = await readPage(entries, { cursor, limit }, order);
  if (!page.items.length) return { ...page, total };

  const recordIds = page.items.map(({ recordId }) => recordId);
  const punches = await selectPunches(parts.db).where('attendance.id', 'in', recordIds).execute();
  const records = new Map(punches.map((punch) => [punch.id, presentPunch(punch)]));
  const decidesOwn = await isOnlyAdministrator(parts.db, viewer);
  const present = ({ employeeId, fullName, employeeNo, recordId, ...entry }) => ({
    ...entry,
    employee: { id: employeeId, fullName, employeeNo },
    record: records.get(recordId),
    mayDecide: decidesOwn || employeeId !== viewer.id,
  });
  return { ...mapPage(page, present), total };
}

/** How many entries have each reason, commonest first. An entry may have several. */
export async function countReasons(parts, filters) {
  const groups = await selectMatching(parts, filters)
    .select(['type', 'reasons', ({ fn }) => fn.countAll().as('count')])
    .groupBy(['type', 'reasons'])
    .execute();
  const counts = new Map();
  for (const { type, reasons, count } of groups) {
    for (const reason of TYPES_THAT_ARE_REASONS.includes(type) ? [type] : fromJson(reasons))
      counts.set(reason, (counts.get(reason) ?? 0) + count);
  }
  const items = [...counts].map(([reason, count]) => ({ reason, count }));
  return {
    items: items.sort((one, other) => other.count - one.count || one.reason.localeCompare(other.reason)),
  };
}

export async function countReview(parts) {
  const counts = await selectShown(parts)
    .select(({ fn }) => [fn.countAll().as('review'), fn.count('shownUntil').as('blocked')])
    .executeTakeFirst();
  const corrections = await countPendingCorrections(parts.db);
  const faceApprovals = await countPendingReferences(parts.db);
  return { ...counts, faceApprovals, ...(corrections > 0 && { corrections }) };
}
