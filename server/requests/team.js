import { isHr } from '../auth/access.js';
import { readPage } from '../db/paging.js';
import { decidesOwnRequests } from './authority.js';
import { selectRequests } from './queries.js';

/**
 * Narrows a query that has `employees` to the viewer's direct reports, and for HR also to those with no active
 * supervisor. That is a join, because with a subquery PostgreSQL compares every request with every employee.
 */
export function inTeamOf(query, viewer, { includingViewer = false } = {}) {
  if (!isHr(viewer)) return query.where('employees.supervisorId', '=', viewer.id);
  return query
    .leftJoin('employees as supervisor', 'supervisor.id', 'employees.supervisorId')
    .where(({ eb, or }) =>
      or([
        eb('supervisor.id', '=', viewer.id),
        eb('supervisor.active', '=', 0),
        eb('supervisor.id', 'is', null),
      ]),
    )
    .$if(!includingViewer, (team) => team.where('employees.id', '<>', viewer.id));
}

const pendingOf = (requests) => requests.where('requests.status', '=', 'pending');

/** Oldest first, since those have waited longest. */
export async function listAwaitingDecision({ db }, viewer, page) {
  const includingViewer = await decidesOwnRequests(db, viewer);
  const awaiting = inTeamOf(pendingOf(selectRequests(db)), viewer, { includingViewer });
  return readPage(awaiting, page, { by: ['requests.id'] });
}

export async function countPending({ db }, viewer) {
  const includingViewer = await decidesOwnRequests(db, viewer);
  const counted = pendingOf(db.selectFrom('requests'))
    .innerJoin('employees', 'employees.id', 'requests.employeeId')
    .select(({ fn }) => fn.countAll().as('count'));
  const own = await counted.where('employeeId', '=', viewer.id).executeTakeFirst();
  const awaiting = await inTeamOf(counted, viewer, { includingViewer }).executeTakeFirst();
  return { pending: own.count, awaitingMyDecision: awaiting.count };
}
