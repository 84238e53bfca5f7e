import { FACE_PROBLEM_MESSAGES } from '../../rules/faceQuality.js';
import { shiftDate, timeOfDay } from '../../rules/localTime.js';
import { REASON_MESSAGES } from '../../rules/reasons.js';
import { fromFlag, fromJson } from '../db/values.js';
import { found } from '../http/refusal.js';

export const selectPunches = (db) =>
  db
    .selectFrom('attendance')
    .leftJoin('locations', 'locations.id', 'attendance.locationId')
    .leftJoin('sites', 'sites.id', 'attendance.siteId')
    .selectAll('attendance')
    .select(['locations.name as locationName', 'sites.name as siteName']);

export const findPunch = (db, id) => selectPunches(db).where('attendance.id', '=', id).executeTakeFirst();

export const getPunch = async (db, id) => found(await findPunch(db, id), 'punch');

const between = (punches, employeeId, first, last) =>
  punches
    .where('employeeId', '=', employeeId)
    .where('date', '>=', first)
    .where('date', '<=', last)
    .orderBy('timestamp')
    .orderBy('receivedAt')
    .execute();

/** An employee's punches on the days from `first` to `last`, oldest first. */
export const punchesBetween = (db, ...days) => between(selectPunches(db), ...days);

/** The same without their proof: what a verdict and the review list need, read while the employee is locked. */
export const sequenceBetween = (db, ...days) =>
  between(
    db
      .selectFrom('attendance')
      .select(['id', 'date', 'kind', 'timestamp', 'timeZone', 'status', 'reasons', 'strike', 'decidedBy']),
    ...days,
  );

/** The day before matters too, for a shift that runs past midnight. */
export const withDayBefore = (date) => [shiftDate(date, -1), date];

/** Many employees' punches, with only what `describeDay` needs. */
export const briefPunchesBetween = (db, employeeIds, first, last) =>
  db
    .selectFrom('attendance')
    .select(['employeeId', 'date', 'kind', 'timestamp', 'timeZone', 'utcOffsetMinutes', 'status'])
    .where('employeeId', 'in', employeeIds)
    .where('date', '>=', first)
    .where('date', '<=', last)
    .execute();

export const localTimeOf = (punch) => (punch ? timeOfDay(punch.timestamp, punch.utcOffsetMinutes) : null);

function explain(reason, { faceProblem }) {
  return (reason === 'no_face' && FACE_PROBLEM_MESSAGES[faceProblem]) || REASON_MESSAGES[reason];
}

function messageFor(row, explanations) {
  const clocked = `Clocked ${row.kind} ${localTimeOf(row)}`;
  if (row.status === 'accepted') return clocked;
  if (row.status === 'flagged') return `${clocked}. HR will review it`;
  return row.decidedBy ? `Rejected by HR: ${row.decisionReason}` : explanations[0];
}

export function presentPunch(row) {
  const reasons = fromJson(row.reasons);
  const explanations = reasons.map((reason) => explain(reason, row));
  return {
    ...row,
    reasons,
    flagReason: explanations.map((sentence) => sentence.replace(/\.?$/, '.')).join(' ') || null,
    message: messageFor(row, explanations),
    localTime: localTimeOf(row),
    liveness: fromJson(row.liveness),
    livenessPassed: fromFlag(row.livenessPassed),
    mocked: fromFlag(row.mocked),
    offlineQueued: fromFlag(row.offlineQueued),
    enteredByHr: row.enteredBy != null,
  };
}
