import { sql } from 'kysely';
import { FACE_PROBLEM_MESSAGES } from '../../rules/faceQuality.js';
import { wallClock } from '../../rules/localTime.js';
import { REASON_MESSAGES } from '../../rules/reasons.js';
import { fromFlag, fromJson } from '../db/values.js';
import { found } from '../http/refusal.js';

/**
 * A row of `attendance`, with the proof that migration 002 lists.
 * @typedef {object} Punch
 * @property {string} id Made by the phone, so that sending it twice stores it once.
 * @property {string} employeeId
 * @property {'in' | 'out'} kind
 * @property {string} timestamp Its true time, as far as that is known.
 * @property {string} timeZone Its shift's.
 * @property {string} date Its shift's, which is the day before for a clock-out after midnight.
 * @property {'accepted' | 'flagged' | 'rejected'} status
 * @property {string} reasons A JSON list of the keys of REASON_MESSAGES.
 * @property {number} revision
 */

export const stands = (punch) => punch.status !== 'rejected';

export const hasReason = (punch, reason) => fromJson(punch.reasons).includes(reason);

export const awaitsHr = (punch) => punch.status === 'flagged' && !punch.decidedBy;

/** Kept for HR although its head turns failed. A try that passes takes its place. */
export const mayRetry = (punch) => awaitsHr(punch) && hasReason(punch, 'liveness_failed');

export const wallClockOf = (punch) => wallClock(punch.timestamp, punch.utcOffsetMinutes);

export const selectPunches = (db) =>
  db
    .selectFrom('attendance')
    .leftJoin('locations', 'locations.id', 'attendance.locationId')
    .leftJoin('sites', 'sites.id', 'attendance.siteId')
    .selectAll('attendance')
    .select(['locations.name as locationName', 'sites.name as siteName']);

export const findPunch = (db, id) => selectPunches(db).where('attendance.id', '=', id).executeTakeFirst();

export const getPunch = async (db, id) => found(await findPunch(db, id), 'punch');

const oldestFirst = (punches) => punches.orderBy('timestamp').orderBy('receivedAt').execute();

/** An employee's punches in the shifts from `first` to `last`. */
export const punchesBetween = (db, employeeId, first, last) =>
  oldestFirst(
    selectPunches(db)
      .where('employeeId', '=', employeeId)
      .where('date', '>=', first)
      .where('date', '<=', last),
  );

/** The punches of some dates without their proof: what a verdict and the review list need. */
export const briefPunchesOn = (db, employeeId, dates) =>
  oldestFirst(
    db
      .selectFrom('attendance')
      .select(['id', 'date', 'kind', 'timestamp', 'timeZone', 'utcOffsetMinutes', 'receivedAt'])
      .select(['status', 'reasons', 'strike', 'decidedBy', 'locationId'])
      .where('employeeId', '=', employeeId)
      .where('date', 'in', dates),
  );

/** `{employeeId, date}` for each date that holds a rejected punch. */
export const rejectionDatesBetween = (db, employeeIds, first, last) =>
  db
    .selectFrom('attendance')
    .select(['employeeId', 'date'])
    // A literal, so that the index of rejections is used.
    .where('status', '=', sql.lit('rejected'))
    .where('employeeId', 'in', employeeIds)
    .where('date', '>=', first)
    .where('date', '<=', last)
    .execute();

function explain(reason, { faceProblem }) {
  return (reason === 'no_face' && FACE_PROBLEM_MESSAGES[faceProblem]) || REASON_MESSAGES[reason];
}

function messageFor(row, time, explanations) {
  const clocked = `Clocked ${row.kind} ${time}`;
  if (row.status === 'accepted') return clocked;
  if (row.status === 'flagged') return `${clocked}. HR will review it`;
  return row.decidedBy ? `Rejected by HR: ${row.decisionReason}` : (row.decisionReason ?? explanations[0]);
}

export function presentPunch(row) {
  const reasons = fromJson(row.reasons);
  const explanations = reasons.map((reason) => explain(reason, row));
  const { date, time } = wallClockOf(row);
  return {
    ...row,
    date,
    shiftDate: row.date,
    localTime: time,
    reasons,
    flagReason: explanations.map((sentence) => sentence.replace(/\.?$/, '.')).join(' ') || null,
    message: messageFor(row, time, explanations),
    liveness: fromJson(row.liveness),
    livenessPassed: fromFlag(row.livenessPassed),
    mocked: fromFlag(row.mocked),
    offlineQueued: fromFlag(row.offlineQueued),
    enteredByHr: row.enteredBy != null,
    rejectedByHr: row.status === 'rejected' && row.decidedBy != null,
    mayRetry: mayRetry(row),
  };
}
