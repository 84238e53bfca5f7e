import { recordAudit } from '../audit/audit.js';
import { batches } from '../db/batches.js';
import { lockBalances, moveBalances } from '../employees/leaveBalance.js';
import { markDays } from './approvedTime.js';
import { tellOfLeaveDays } from './messages.js';

/** Sets each request's `days` to the dates that it now charges. */
async function recount(trx, requestIds) {
  const counts = [];
  for (const ids of batches(requestIds)) {
    const counted = await trx
      .updateTable('requests')
      .set(({ selectFrom }) => ({
        days: selectFrom('approvedDays')
          .select(({ fn }) => fn.countAll().as('count'))
          .whereRef('requestId', '=', 'requests.id')
          .where('releasedAs', 'is', null),
      }))
      .where('id', 'in', ids)
      .returning(['id', 'employeeId', 'days'])
      .execute();
    counts.push(...counted);
  }
  return counts;
}

/**
 * Gives `days` of approved leave back, or charges them when `releasedAs` is null, as far as each balance allows.
 * The dates, the requests' counts and the balances move together. Returns how many days moved.
 */
export async function moveLeaveDays(trx, change, days, releasedAs) {
  const charged = releasedAs == null;
  const step = charged ? -1 : 1;
  const balances = await lockBalances(trx, [...new Set(days.map(({ employeeId }) => employeeId))]);
  const gains = new Map();
  const datesOf = new Map();
  const moved = [];
  for (const day of days) {
    const gain = (gains.get(day.employeeId) ?? 0) + step;
    if (balances.get(day.employeeId) + gain < 0) continue;
    gains.set(day.employeeId, gain);
    datesOf.set(day.requestId, [...(datesOf.get(day.requestId) ?? []), day.date]);
    moved.push(day);
  }

  await markDays(trx, moved, releasedAs);
  await moveBalances(
    trx,
    change,
    [...gains].map(([id, gain]) => ({ id, leaveBalanceDays: balances.get(id), days: gain })),
  );
  const leaves = (await recount(trx, [...datesOf.keys()])).map((leave) => ({
    ...leave,
    dates: datesOf.get(leave.id),
  }));
  const entries = leaves.map(({ id, days: count, dates }) => ({
    entity: 'request',
    entityId: id,
    action: charged ? 'days_charged' : 'days_given_back',
    before: { days: count + step * dates.length },
    after: { days: count, dates },
  }));
  await recordAudit(trx, change, entries);
  await tellOfLeaveDays(trx, change, leaves, charged);
  return moved.length;
}
