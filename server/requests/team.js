import { isHr } from '../auth/access.js';
import { readPage } from '../db/paging.js';
import { decidesOwnRequests } from './authority.js';
import { selectRequests } from './queries.js';

/** A condition on `employees`: the viewer's direct reports, and for HR also those with no active supervisor. */
export const inTeamOf =
  (viewer) =>
  ({ eb, or, and, selectFrom }) => {
    const reportsToViewer = eb('employees.supervisorId', '=', viewer.id);
    if (!isHr(viewer)) return reportsToViewer;
    const inactive = selectFrom('employees as former').select('former.id').where('former.active', '=', 0);
    const unsupervised = or([
      eb('employees.supervisorId', 'is', null),
      eb('employees.supervisorId', 'in', inactive),
    ]);
    return or([reportsToViewer, and([unsupervised, eb('employees.id', '<>', viewer.id)])]);
  };

async function awaitingDecisionOf(db, viewer) {
  const includesOwn = await decidesOwnRequests(db, viewer);
  return ({ eb, or, and }) =>
    and([
      eb('requests.status', '=', 'pending'),
      or([inTeamOf(viewer)(eb), ...(includesOwn ? [eb('employees.id', '=', viewer.id)] : [])]),
    ]);
}

/** Oldest first, since those have waited longest. */
export async function listAwaitingDecision({ db }, viewer, page) {
  const awaiting = selectRequests(db).where(await awaitingDecisionOf(db, viewer));
  return readPage(awaiting, page, { by: ['requests.id'] });
}

export async function countPending({ db }, viewer) {
  const counted = db
    .selectFrom('requests')
    .innerJoin('employees', 'employees.id', 'requests.employeeId')
    .select(({ fn }) => fn.countAll().as('count'));
  const own = await counted
    .where('employeeId', '=', viewer.id)
    .where('status', '=', 'pending')
    .executeTakeFirst();
  const awaiting = await counted.where(await awaitingDecisionOf(db, viewer)).executeTakeFirst();
  return { pending: own.count, awaitingMyDecision: awaiting.count };
}
