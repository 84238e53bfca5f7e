import { isHr } from '../../rules/access.js';
import { readPage } from '../db/paging.js';
import { selectInactiveIds } from '../employees/queries.js';
import { decidesOwnRequests } from './authority.js';
import { selectRequests } from './queries.js';

const findInactiveSupervisors = (db) =>
  selectInactiveIds(db)
    .where(({ exists, selectFrom }) =>
      exists(selectFrom('employees').select('id').whereRef('supervisorId', '=', 'inactive.id')),
    )
    .execute();

/**
 * The condition on `employees` for the viewer's direct reports, and for HR also for those with no active supervisor.
 * It names the supervisors, because with a join or a subquery PostgreSQL reads the whole company.
 */
export async function teamOf(db, viewer, { includingViewer = false } = {}) {
  if (!isHr(viewer)) return (eb) => eb('employees.supervisorId', '=', viewer.id);
  const supervisorIds = [viewer, ...(await findInactiveSupervisors(db))].map(({ id }) => id);
  return (eb) => {
    const inTeam = eb('employees.supervisorId', 'in', supervisorIds).or('employees.supervisorId', 'is', null);
    return includingViewer ? inTeam : eb.and([inTeam, eb('employees.id', '<>', viewer.id)]);
  };
}

const decidedBy = async (db, viewer) =>
  teamOf(db, viewer, { includingViewer: await decidesOwnRequests(db, viewer) });

const pendingOf = (requests) => requests.where('requests.status', '=', 'pending');

/** Oldest first, since those have waited longest. */
export async function listAwaitingDecision({ db }, viewer, page) {
  const awaiting = pendingOf(selectRequests(db)).where(await decidedBy(db, viewer));
  return readPage(awaiting, page, { by: ['requests.id'] });
}

export async function countPending({ db }, viewer) {
  const counted = pendingOf(db.selectFrom('requests'))
    .innerJoin('employees', 'employees.id', 'requests.employeeId')
    .select(({ fn }) => fn.countAll().as('count'));
  const own = await counted.where('employeeId', '=', viewer.id).executeTakeFirst();
  const awaiting = await counted.where(await decidedBy(db, viewer)).executeTakeFirst();
  return { pending: own.count, awaitingMyDecision: awaiting.count };
}
