import { isHr } from '../../rules/access.js';
import { isOnlyAdministrator } from '../auth/access.js';

export const hasActiveSupervisor = (db, { supervisorId }) =>
  db
    .selectFrom('employees')
    .select('id')
    .where('id', '=', supervisorId)
    .where('active', '=', 1)
    .executeTakeFirst();

/** Only an administrator who has neither a supervisor nor a colleague to ask. */
export const decidesOwnRequests = async (db, employee) =>
  (await isOnlyAdministrator(db, employee)) && !(await hasActiveSupervisor(db, employee));

/**
 * What `actor` may do with a request of `owner` in its present status.
 * HR may stand in for any supervisor, and is alone in undoing an approval.
 */
export async function powersOver(db, actor, owner, { type, status }) {
  const isOwn = actor.id === owner.id;
  const isApprover = isOwn
    ? await decidesOwnRequests(db, actor)
    : isHr(actor) || owner.supervisorId === actor.id;
  const overrules = isOwn ? await isOnlyAdministrator(db, actor) : isHr(actor);
  return {
    isApprover,
    mayDecide: status === 'pending' && isApprover,
    mayCancel: (status === 'pending' && isOwn) || (status === 'approved' && overrules),
    mayChangeDays: status === 'approved' && type === 'leave' && overrules,
  };
}
