import { mapPage, readPage } from '../db/paging.js';
import { fromJson } from '../db/values.js';

/** The audited fields that hold an id, with where its name is. */
const NAMED_BY = { supervisorId: ['employees', 'fullName'], locationId: ['locations', 'name'] };

const idsIn = ({ before, after }, field) => [before?.[field], after?.[field]].filter(Boolean);

async function addNames(db, entries) {
  for (const [field, [table, column]] of Object.entries(NAMED_BY)) {
    const ids = [...new Set(entries.flatMap((entry) => idsIn(entry, field)))];
    if (!ids.length) continue;
    const rows = await db.selectFrom(table).select(['id', column]).where('id', 'in', ids).execute();
    const names = new Map(rows.map((row) => [row.id, row[column]]));
    for (const entry of entries) for (const id of idsIn(entry, field)) entry.names[id] = names.get(id);
  }
}

export async function listAudit({ db }, { entityId, facesOf, ...page }) {
  const faces = db
    .selectFrom('faceReferences')
    .select('id')
    .where('employeeId', '=', facesOf ?? null);
  const query = db
    .selectFrom('auditEntries')
    .leftJoin('employees as actor', 'actor.id', 'auditEntries.actorId')
    .selectAll('auditEntries')
    .select('actor.fullName as actorName')
    .$if(entityId != null, (all) => all.where('entityId', '=', entityId))
    .$if(facesOf != null, (all) => all.where('entityId', 'in', faces));
  const entries = mapPage(
    await readPage(query, page, { by: ['auditEntries.id'], descending: true }),
    (entry) => ({
      ...entry,
      before: fromJson(entry.before),
      after: fromJson(entry.after),
      names: {},
    }),
  );
  await addNames(db, entries.items);
  return entries;
}
