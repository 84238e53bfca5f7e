import { maySeeWorkRecords } from '../../rules/access.js';
import { countWorkingDays } from '../../rules/workingDays.js';
import { readCalendar } from '../calendar/calendar.js';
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
    .leftJoin('employees as supervisor', 'supervisor.id', 'employees.supervisorId')
    .leftJoin('media', 'media.key', 'requests.attachmentKey')
    .selectAll('requests')
    .select([
      'employees.fullName as employeeName',
      'employees.supervisorId',
      'employees.leaveBalanceDays as balanceDays',
      'supervisor.fullName as supervisorName',
      'approver.fullName as approverName',
      'media.contentType as attachmentType',
    ]);

export const standingRequestsBetween = (db, employeeId, first, last) =>
  db
    .selectFrom('requests')
    .selectAll()
    .where('employeeId', '=', employeeId)
    .where('status', 'in', STANDING)
    .where('endDate', '>=', first)
    .where('startDate', '<=', last)
    .execute();

const isPendingLeave = ({ type, status }) => type === 'leave' && status === 'pending';

/** The calendar may change while leave is pending, so it is always shown with the days that approval would deduct. */
export async function withCurrentDays(db, requests) {
  const dates = requests
    .filter(isPendingLeave)
    .flatMap(({ startDate, endDate }) => [startDate, endDate])
    .sort();
  if (!dates.length) return requests;
  const calendar = await readCalendar(db, dates[0], dates.at(-1));
  return requests.map((request) =>
    isPendingLeave(request)
      ? { ...request, days: countWorkingDays(request.startDate, request.endDate, calendar) }
      : request,
  );
}

export async function readRequestPage(db, requests, page, { descending }) {
  const { items, next } = await readPage(requests, page, { by: ['requests.id'], descending });
  return { items: await withCurrentDays(db, items), next };
}

/** One request, with what `viewer` may do about it, if they may see it. */
export async function viewRequest(db, viewer, id) {
  const request = found(await selectRequests(db).where('requests.id', '=', id).executeTakeFirst(), 'request');
  const owner = { id: request.employeeId, supervisorId: request.supervisorId };
  if (!maySeeWorkRecords(viewer, owner)) throw forbidden();
  const [current] = await withCurrentDays(db, [request]);
  return { ...current, ...(await powersOver(db, viewer, owner, request)) };
}

export async function listRequests({ db }, viewer, { employeeId = viewer.id, status, type, ...page }) {
  await getVisibleEmployee(db, viewer, employeeId);
  const requests = selectRequests(db)
    .where('requests.employeeId', '=', employeeId)
    .$if(status != null, (query) => query.where('status', '=', status))
    .$if(type != null, (query) => query.where('type', '=', type));
  return readRequestPage(db, requests, page, { descending: true });
}
