import { mapPage, readPage } from '../db/paging.js';
import { fromJson, toJson } from '../db/values.js';
import { found } from '../http/refusal.js';
import { findOtherOwner, findPhoneOf } from '../phones/phones.js';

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

export async function findReferenceOfPhotos(db, employeeId, photoKeys) {
  const row = await selectReferences(db)
    .where('employeeId', '=', employeeId)
    .where('photoKeys', '=', toJson(photoKeys))
    .where(inForceOrPending)
    .executeTakeFirst();
  return row && presentReference(row);
}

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

/** What HR should know before approving, which also makes the enrolment's phone the person's own. */
async function describePhone(db, { employeeId, deviceHash, status }) {
  if (status !== 'pending' || !deviceHash) return { newPhone: false, phoneOwner: null };
  const own = await findPhoneOf(db, employeeId);
  const phoneOwner = await findOtherOwner(db, employeeId, deviceHash);
  return { newPhone: own != null && own !== deviceHash, phoneOwner };
}

export async function listReferences(parts, { status, employeeId, ...page }) {
  // First, because catching up may make templates again.
  await parts.gallery.catchUp();
  const query = selectReferences(parts.db)
    .$if(status != null, (all) => all.where('status', '=', status))
    .$if(employeeId != null, (all) => all.where('employeeId', '=', employeeId));
  const references = mapPage(await readPage(query, page, { by: ['faceReferences.id'] }), presentReference);
  for (const reference of references.items) {
    reference.lookAlike = await findLookAlike(parts, reference);
    Object.assign(reference, await describePhone(parts.db, reference));
  }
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
