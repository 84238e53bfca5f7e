import { isDeepStrictEqual } from 'node:util';
import { decideVerdict } from '../../rules/verdict.js';
import { placePunch } from '../../rules/workDay.js';
import { lockEmployee } from '../db/locks.js';
import { fromJson, iso, toFlag, toJson } from '../db/values.js';
import { conflict } from '../http/refusal.js';
import { attachMedia } from '../media/attachments.js';
import { isBlocked, tellHrOfBlock } from './blocking.js';
import { examinePunch } from './examinePunch.js';
import { wereUsedBefore } from './pictures.js';
import { findPunch, presentPunch, sequenceBetween, withDayBefore } from './records.js';
import { rebuildReviewItems } from './reviewItems.js';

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
  return { record: stored, created: false };
}

async function judgeAndStore(trx, { time, row, reasons, circumstances, pictures }) {
  const { employeeId } = row;
  const nearby = await sequenceBetween(trx, employeeId, ...withDayBefore(row.date));
  const { date, reason: sequenceReason } = placePunch({ ...row, time }, nearby);
  const sameDay = nearby.filter((other) => other.date === date);
  const wasBlocked = row.mode === 'head_office' && isBlocked(sameDay);
  const livenessFailures = sameDay.filter((other) =>
    fromJson(other.reasons).includes('liveness_failed'),
  ).length;

  const verdict = decideVerdict(
    [
      ...reasons,
      sequenceReason,
      wasBlocked && 'blocked',
      (await wereUsedBefore(trx, pictures)) && 'frames_reused',
    ],
    { ...circumstances, livenessFailures },
  );
  const strike = toFlag(verdict.reasons.includes('face_not_recognised'));
  await trx
    .insertInto('attendance')
    .values({ ...row, date, strike, status: verdict.status, reasons: toJson(verdict.reasons) })
    .execute();
  await attachMedia(
    trx,
    pictures.map(({ key }) => key),
    { purpose: 'attendance', ownerId: employeeId },
  );

  const record = await findPunch(trx, row.id);
  const dayPunches = [...sameDay, record];
  await rebuildReviewItems(trx, employeeId, date, dayPunches);
  return { record, created: true, nowBlocked: strike && !wasBlocked && isBlocked(dayPunches) };
}

/** Judges and stores a punch, whatever the verdict. Sending it again gives the stored record. */
export async function takePunch(parts, employee, punch, arrivedAt) {
  let outcome = await findEarlierCopy(parts.db, employee, punch);
  if (!outcome) {
    const examined = await examinePunch(parts, employee, punch, arrivedAt);
    outcome = await parts.db.transaction().execute(async (trx) => {
      await lockEmployee(trx, employee.id);
      return (await findEarlierCopy(trx, employee, punch)) ?? judgeAndStore(trx, examined);
    });
  }
  if (outcome.nowBlocked) await tellHrOfBlock(parts, employee, outcome.record.date);
  return { record: presentPunch(outcome.record), created: outcome.created };
}
