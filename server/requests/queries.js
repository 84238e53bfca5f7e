import { maySeeWorkRecords } from '../../rules/access.js';
import { readPage } from '../db/paging.js';
import { getVisibleEmployee } from '../employees/queries.js';
import { forbidden, found } from '../http/refusal.js';
import { powersOver } from './authority.js';

/** The statuses in which a request claims its dates. */
export const STANDING = ['pending', 'approved'];

/** Requests with their people's names and their attachment's type. */
export const selectRequests = (db) =>
  db
    .selectFrom('requests')
    .innerJoin('employees', 'employees.id', 'requests.employeeId')
    .leftJoin('employees as approver', 'approver.id', 'requests.approverId')
    .leftJoin('media', 'media.key', 'requests.attachmentKey')
    .selectAll('requests')
    .select([
      'employees.fullName as employeeName',
      'employees.supervisorId',
      'approver.fullName as approverName',
      'media.contentType as attachmentType',
    ]);

/** One request, with what `viewer` may do about it, if they may see it. */
export async function viewRequest(db, viewer, id) {
  const request = found(await selectRequests(db).where('requests.id', '=', id).executeTakeFirst(), 'request');
  const owner = { id: request.employeeId, supervisorId: request.supervisorId };
  if (!maySeeWorkRecords(viewer, owner)) throw forbidden();
  return { ...request, ...(await powersOver(db, viewer, owner, request.status)) };
}

export async function listRequests({ db }, viewer, { employeeId = viewer.id, status, type, ...page }) {
  await getVisibleEmployee(db, viewer, employeeId);
  const requests = selectRequests(db)
    .where('requests.employeeId', '=', employeeId)
    .$if(status != null, (query) => query.where('status', '=', status))
    .$if(type != null, (query) => query.where('type', '=', type));
  return readPage(requests, page, { by: ['requests.id'], descending: true });
}
