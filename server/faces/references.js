import { mapPage, readPage } from '../db/paging.js';
import { fromJson } from '../db/values.js';
import { found } from '../http/refusal.js';

const selectReferences = (db) =>
  db
    .selectFrom('faceReferences')
    .innerJoin('employees', 'employees.id', 'faceReferences.employeeId')
    .selectAll('faceReferences')
    .select(['fullName as employeeName', 'employeeNo']);

const presentReference = (row) => ({
  ...row,
  photoKeys: fromJson(row.photoKeys),
  inForce: row.inForce === 1,
});

export const getReference = async (db, id) =>
  presentReference(
    found(await selectReferences(db).where('faceReferences.id', '=', id).executeTakeFirst(), 'enrolment'),
  );

/** The references that a punch can be compared with. */
export const inForceOrPending = ({ or, eb }) => or([eb('inForce', '=', 1), eb('status', '=', 'pending')]);

/** What a punch is compared with: the approved reference in force, else one that awaits HR. */
export const findReferenceToMatch = (db, employeeId) =>
  db
    .selectFrom('faceReferences')
    .select(['id', 'status', 'template'])
    .where('employeeId', '=', employeeId)
    .where(inForceOrPending)
    .orderBy('inForce', 'desc')
    .executeTakeFirst();

export async function describeEnrolment(db, employeeId) {
  const references = await db
    .selectFrom('faceReferences')
    .select(['status', 'inForce', 'reason'])
    .where('employeeId', '=', employeeId)
    .orderBy('id', 'desc')
    .execute();
  const [latest] = references;
  return {
    faceStatus: references.some(({ inForce }) => inForce) ? 'approved' : (latest?.status ?? 'none'),
    facePending: latest?.status === 'pending',
    faceRejectionReason: latest?.status === 'rejected' ? latest.reason : null,
  };
}

/** Another employee whose approved face matches this reference, as a warning for HR. */
async function findLookAlike({ db, faceCheck }, { employeeId, template, status }) {
  const id = status === 'pending' && template && (await faceCheck.findLookAlike(employeeId, template));
  return id
    ? db.selectFrom('employees').select(['id', 'fullName']).where('id', '=', id).executeTakeFirst()
    : null;
}

export async function listReferences(parts, { status, employeeId, ...page }) {
  const query = selectReferences(parts.db)
    .$if(status != null, (all) => all.where('status', '=', status))
    .$if(employeeId != null, (all) => all.where('employeeId', '=', employeeId));
  const references = mapPage(await readPage(query, page, { by: ['faceReferences.id'] }), presentReference);
  await parts.gallery.catchUp();
  for (const reference of references.items) reference.lookAlike = await findLookAlike(parts, reference);
  return references;
}

export async function countPendingReferences(db) {
  const { count } = await db
    .selectFrom('faceReferences')
    .select(({ fn }) => fn.countAll().as('count'))
    .where('status', '=', 'pending')
    .executeTakeFirst();
  return count;
}
