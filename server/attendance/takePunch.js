import { isDeepStrictEqual } from 'node:util';
import { plusDays, wallClockIn } from '../../rules/localTime.js';
import { decideVerdict } from '../../rules/verdict.js';
import { lockEmployee } from '../db/locks.js';
import { fromJson, iso, toFlag, toJson } from '../db/values.js';
import { conflict } from '../http/refusal.js';
import { allowanceDate, countUse } from '../limits/allowances.js';
import { inFaceCheckTurn } from '../limits/turns.js';
import { attachMedia } from '../media/attachments.js';
import { discardUploads } from '../media/uploads.js';
import { recognisePhone, trustPhone } from '../phones/phones.js';
import { isBlockedOn, tellHrOfBlock } from './blocking.js';
import { examinePunch } from './examinePunch.js';
import { wereUsedBefore } from './pictures.js';
import { briefPunchesOn, findPunch, hasReason, presentPunch, wallClockOf } from './records.js';
import { placeAmongTries, replaceFailedTry } from './retries.js';
import { isOutOfOrder } from './sendingOrder.js';
import { compareWithServerClock, flagServerClock } from './serverClock.js';
import { Timesheet } from './timesheet.js';

/** The stored record, when this punch was sent before. */
async function findEarlierCopy(db, employee, punch) {
  const stored = await findPunch(db, punch.id);
  if (!stored) return null;
  const same =
    stored.employeeId === employee.id &&
    stored.kind === punch.kind &&
    stored.deviceTimestamp === iso(punch.timestamp) &&
    isDeepStrictEqual(fromJson(stored.clock)?.captured ?? null, punch.clock?.captured ?? null);
  if (!same) throw conflict('id_reused', 'A different punch already has this id.');
  return { created: false };
}

const punchesNear = (db, { employeeId, date }) =>
  briefPunchesOn(
    db,
    employeeId,
    [-1, 0, 1].map((days) => plusDays(date, days)),
  );

async function judgeAndStore(trx, employee, examined, now) {
  const { row, pictures, circumstances } = examined;
  const change = { actor: null, now };
  const sheet = await Timesheet.open(trx, employee.id, row.date);
  const nearby = await punchesNear(trx, row);
  const place = placeAmongTries(sheet, examined, nearby);
  const { date: day } = wallClockOf(place.columns);
  const atHeadOffice = row.mode === 'head_office';
  const wasBlocked = atHeadOffice && isBlockedOn(day, nearby);
  const phone = atHeadOffice && (await recognisePhone(trx, employee.id, row.deviceHash));
  const clock = await compareWithServerClock(trx, examined);

  const { status, reasons } = decideVerdict(
    [
      ...examined.reasons,
      place.reason,
      wasBlocked && 'blocked',
      phone === 'other' && 'other_phone',
      clock.isInDoubt && 'server_clock',
      (await isOutOfOrder(trx, examined)) && 'out_of_order',
      (await wereUsedBefore(trx, pictures.sent)) && 'frames_reused',
    ],
    { ...circumstances, livenessFailures: place.livenessFailures },
  );
  const strike = toFlag(reasons.includes('face_not_recognised'));
  const punch = { ...row, ...place.columns, status, reasons: toJson(reasons), strike };

  if (place.replacesId && status !== 'rejected') await replaceFailedTry(trx, sheet, place.replacesId, change);
  await sheet.add(punch);
  // A past day is payroll's, so whatever changes one is on the audit trail.
  const today = wallClockIn(now, punch.timeZone).date;
  if ([...sheet.changedDates].some((date) => date < today))
    await sheet.audit({ actor: employee, now }, 'received', null, punch);
  await sheet.save();

  const keys = pictures.kept.map(({ key }) => key);
  await attachMedia(trx, keys, { purpose: 'attendance', ownerId: employee.id });
  await examined.inTransaction?.(trx, punch.id);
  if (phone === 'unclaimed' && status === 'accepted')
    await trustPhone(trx, change, employee.id, row.deviceHash);
  if (!wasBlocked && isBlockedOn(day, [...nearby, punch])) await tellHrOfBlock(trx, now, employee, day);
  return { created: true, clock };
}

async function takeNewPunch(parts, employee, punch, arrivedAt) {
  const examined = await examinePunch(parts, employee, punch, arrivedAt);
  const outcome = await parts.db.transaction().execute(async (trx) => {
    await lockEmployee(trx, employee.id);
    const earlier = await findEarlierCopy(trx, employee, punch);
    if (earlier) return earlier;
    await countUse(trx, employee.id, allowanceDate(parts), { punches: 1 });
    return judgeAndStore(trx, employee, examined, arrivedAt);
  });
  await discardUploads(parts, examined.pictures.discarded);
  if (outcome.clock?.isInDoubt) await flagServerClock(parts, outcome.clock);
  return outcome;
}

async function leavesDayBlocked(db, record) {
  const mayBe = record.strike || hasReason(record, 'blocked');
  return Boolean(mayBe) && isBlockedOn(wallClockOf(record).date, await punchesNear(db, record));
}

/** Judges and stores a punch, whatever the verdict. Sending it again gives the stored record. */
export async function takePunch(parts, employee, punch, arrivedAt) {
  const { created } =
    (await findEarlierCopy(parts.db, employee, punch)) ??
    (await inFaceCheckTurn(parts, employee, 'punches', () =>
      takeNewPunch(parts, employee, punch, arrivedAt),
    ));
  const row = await findPunch(parts.db, punch.id);
  return { created, row, record: { ...presentPunch(row), blocked: await leavesDayBlocked(parts.db, row) } };
}
