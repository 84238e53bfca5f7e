import { endOfDay } from '../../rules/localTime.js';
import { standingPunch, summariseDay } from '../../rules/workDay.js';
import { insertAll } from '../db/batches.js';
import { iso } from '../db/values.js';
import { isBlocked } from './blocking.js';
import { sequenceBetween } from './records.js';

const midnightAfter = ({ date, timeZone }) => iso(endOfDay(date, timeZone));

function* doubtsIn(punches) {
  const { clockIn, clockOut, paired } = summariseDay(punches);
  const lastStrike = isBlocked(punches) && punches.findLast(({ strike }) => strike);
  const blockEnds = lastStrike ? midnightAfter(lastStrike) : null;
  for (const punch of punches) {
    if (punch.status === 'flagged' || (punch === clockOut && !paired)) yield { type: 'flagged', punch };
    else if (punch.status === 'rejected' && !punch.decidedBy && !standingPunch(punches, punch.kind)) {
      // While a block lasts, it stands for the day's rejections.
      yield { type: 'rejected', punch, shownFrom: blockEnds };
    }
  }
  // These two appear and lapse by the clock, so no job has to run at midnight.
  if (clockIn && !clockOut) {
    yield { type: 'missing_clock_out', punch: clockIn, idSuffix: ':open', shownFrom: midnightAfter(clockIn) };
  }
  if (lastStrike) yield { type: 'blocked', punch: lastStrike, idSuffix: ':blocked', shownUntil: blockEnds };
}

/** Derives one day's entries in HR's review list again, after any change to it. Its `punches` are read unless given. */
export async function rebuildReviewItems(trx, employeeId, date, punches) {
  punches ??= await sequenceBetween(trx, employeeId, date, date);
  const items = [...doubtsIn(punches)].map(
    ({ type, punch, idSuffix = '', shownFrom = null, shownUntil = null }) => {
      return { id: punch.id + idSuffix, type, employeeId, date, recordId: punch.id, shownFrom, shownUntil };
    },
  );
  await trx.deleteFrom('reviewItems').where('employeeId', '=', employeeId).where('date', '=', date).execute();
  await insertAll(trx, 'reviewItems', items);
}
