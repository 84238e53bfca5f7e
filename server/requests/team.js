import { isHr } from '../../rules/access.js';
import { selectInactiveIds } from '../employees/queries.js';
import { forbidden } from '../http/refusal.js';
import { decidesOwnRequests } from './authority.js';
import { readRequestPage, selectRequests } from './queries.js';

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

/** Oldest first, since those have waited longest. HR can ask for the whole company's, to stand in for a supervisor. */
export async function listAwaitingDecision({ db }, viewer, { scope = 'team', ...page }) {
  if (scope === 'company' && !isHr(viewer)) throw forbidden();
  const pending = pendingOf(selectRequests(db));
  const awaiting = scope === 'company' ? pending : pending.where(await decidedBy(db, viewer));
  return readRequestPage(db, awaiting, page, { descending: false });
}

export async function countPending({ db }, viewer) {
  const counted = pendingOf(db.selectFrom('requests'))
    .innerJoin('employees', 'employees.id', 'requests.employeeId')
    .select(({ fn }) => fn.countAll().as('count'));
  const own = await counted.where('employeeId', '=', viewer.id).executeTakeFirst();
  const awaiting = await counted.where(await decidedBy(db, viewer)).executeTakeFirst();
  return { pending: own.count, awaitingMyDecision: awaiting.count };
}
