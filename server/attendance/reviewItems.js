import { endOfDay, MINUTE_MS, plusDays } from '../../rules/localTime.js';
import { clockOutDueAt, instantOfEnd } from '../../rules/shift.js';
import { insertAll } from '../db/batches.js';
import { iso } from '../db/values.js';
import { isBlockedOn, strikesOn } from './blocking.js';
import { briefPunchesOn, hasReason, stands, wallClockOf } from './records.js';
import { RETRY_WITHIN_MS } from './retries.js';

/** Closer than this to the punch that stands, a refused one is the same punch made twice. */
const SAME_PUNCH_MS = 2 * MINUTE_MS;
const SEQUENCE_REASONS = ['already_clocked_in', 'already_clocked_out', 'not_clocked_in'];

const midnightAfter = (punch) => iso(endOfDay(wallClockOf(punch).date, punch.timeZone));

/** Of one date's punches of one kind, the rejected ones that may be honest. */
function worthALook(punches) {
  const undecided = (punch) => !stands(punch) && !punch.decidedBy;
  const within = (ms, punch) => (other) => Math.abs(instantOfEnd(other) - instantOfEnd(punch)) < ms;
  const isRefusedForItsPlace = (punch) =>
    !punch.strike && SEQUENCE_REASONS.some((reason) => hasReason(punch, reason));
  if (!punches.some(stands)) {
    // The last of a run of tries stands for them all, and deciding it settles them.
    const isLast = (punch, index) => !punches.slice(index + 1).some(within(RETRY_WITHIN_MS, punch));
    return punches.filter(isLast).filter(undecided);
  }
  const listed = [];
  for (const punch of punches.filter(undecided).filter(isRefusedForItsPlace)) {
    const seen = [...punches.filter((other) => !undecided(other)), ...listed];
    if (!seen.some(within(SAME_PUNCH_MS, punch))) listed.push(punch);
  }
  return listed;
}

function* doubtsOn(date, nearby, shifts) {
  const punches = nearby.filter((punch) => punch.date === date);
  const blockEnd = (punch) => (isBlockedOn(wallClockOf(punch).date, nearby) ? midnightAfter(punch) : null);

  for (const shift of shifts.filter((each) => each.date === date)) {
    const { clockIn, clockOut } = shift;
    if (clockIn?.status === 'flagged') yield { type: 'flagged', punch: clockIn };
    if (clockOut && (clockOut.status === 'flagged' || !clockIn)) yield { type: 'flagged', punch: clockOut };
    // This and a block appear and lapse by the clock, so no job has to run at midnight.
    const shownFrom = iso(clockOutDueAt(shift));
    if (!clockOut) yield { type: 'missing_clock_out', punch: clockIn, idSuffix: ':open', shownFrom };
  }
  for (const kind of ['in', 'out']) {
    // While a block lasts, it stands for the day's rejections.
    for (const punch of worthALook(punches.filter((each) => each.kind === kind)))
      yield { type: 'rejected', punch, shownFrom: blockEnd(punch) };
  }
  for (const punch of punches.filter(({ strike }) => strike)) {
    const isLast = strikesOn(wallClockOf(punch).date, nearby).at(-1) === punch;
    const shownUntil = isLast && blockEnd(punch);
    if (shownUntil) yield { type: 'blocked', punch, idSuffix: ':blocked', shownUntil };
  }
}

/** Derives the entries of some dates in HR's review list again, from their punches and the employee's `shifts`. */
export async function rebuildReviewItems(trx, employeeId, dates, shifts) {
  if (!dates.length) return;
  const withNeighbours = new Set(dates.flatMap((date) => [plusDays(date, -1), date, plusDays(date, 1)]));
  const nearby = await briefPunchesOn(trx, employeeId, [...withNeighbours]);
  const items = dates.flatMap((date) =>
    [...doubtsOn(date, nearby, shifts)].map(
      ({ type, punch, idSuffix = '', shownFrom = null, shownUntil = null }) => {
        const { id: recordId, reasons, locationId } = nearby.find(({ id }) => id === punch.id);
        return {
          id: recordId + idSuffix,
          type,
          employeeId,
          date,
          recordId,
          reasons,
          locationId,
          shownFrom,
          shownUntil,
        };
      },
    ),
  );
  await trx
    .deleteFrom('reviewItems')
    .where('employeeId', '=', employeeId)
    .where('date', 'in', dates)
    .execute();
  await insertAll(trx, 'reviewItems', items);
}

export const selectShownItems = (db, now) =>
  db
    .selectFrom('reviewItems')
    .where((item) => item('shownFrom', 'is', null).or('shownFrom', '<=', iso(now)))
    .where((item) => item('shownUntil', 'is', null).or('shownUntil', '>', iso(now)));

/** `{employeeId, date}` for each entry that HR's review list shows at `now`. */
export const datesInReview = (db, employeeIds, first, last, now) =>
  selectShownItems(db, now)
    .select(['employeeId', 'date'])
    .where('employeeId', 'in', employeeIds)
    .where('date', '>=', first)
    .where('date', '<=', last)
    .execute();
