import { wallClockIn } from '../../../rules/localTime.js';
import { absenceOn, describeShift, sumOf } from '../../../rules/workDay.js';
import { listDates, listWorkingDays } from '../../../rules/workingDays.js';
import { readCalendar } from '../../calendar/calendar.js';
import { batches } from '../../db/batches.js';
import { breaksOf } from '../../employees/employment.js';
import { approvedTimeBetween } from '../../requests/approvedTime.js';
import { rejectionDatesBetween } from '../records.js';
import { datesInReview } from '../reviewItems.js';
import { PAYROLL_COLUMNS, shiftsByEmployee } from '../shifts.js';
import { readZones, selectWithUsualLocation } from '../workplace.js';

/**
 * One shift, or one date without a shift that payroll must know of. A date's approved time is on its first line.
 * @typedef {ReturnType<typeof describeShift> & {date: string, isWorkingDay: boolean, worked: boolean,
 *   absent?: boolean, awaitsReview?: boolean,
 *   leaveType?: string, leaveDays?: number, sickDays?: number, overtimeHours?: number, clash?: string}} PayrollLine
 */

const EMPLOYEES_AT_A_TIME = 40;
const NONE = [];

function groupBy(rows, field) {
  const groups = new Map();
  for (const row of rows) {
    if (groups.has(row[field])) groups.get(row[field]).push(row);
    else groups.set(row[field], [row]);
  }
  return groups;
}

function approvedTime(approved, worked) {
  const leave = approved.find(({ type }) => type === 'leave');
  const sick = approved.some(({ type }) => type === 'sick');
  const claims = [leave && 'leave', sick && 'sick', worked && 'work'].filter(Boolean);
  return {
    leaveDays: leave && 1,
    leaveType: leave?.leaveType,
    sickDays: sick ? 1 : null,
    overtimeHours: sumOf(approved, 'hours'),
    clash: claims.length > 1 ? claims.join(' and ') : null,
  };
}

function* linesOf(employee, records, { dates, workingDays, today, now }) {
  const [shiftsOn, approvedOn, rejectedOn, listedOn] = records.map((rows) => groupBy(rows ?? NONE, 'date'));
  for (const date of dates) {
    const [shifts, approved] = [shiftsOn.get(date) ?? NONE, approvedOn.get(date) ?? NONE];
    const lines = shifts.map((shift) =>
      Object.assign(describeShift(shift, now), { date, isWorkingDay: shift.workingDay, worked: true }),
    );
    if (!lines.length) {
      const isWorkingDay = workingDays.has(date);
      const approvedTypes = approved.map(({ type }) => type);
      const absence = absenceOn(date, employee, { isWorkingDay, today, approvedTypes });
      const isRejected = rejectedOn.has(date) && (!absence || absence === 'absent');
      const status = isRejected ? 'rejected' : (absence ?? (approved.length && 'not_clocked'));
      if (status) lines.push({ date, isWorkingDay, status, worked: false, absent: absence === 'absent' });
    }
    if (approved.length) Object.assign(lines[0], approvedTime(approved, shifts.length > 0));
    if (lines.length) lines[0].awaitsReview = listedOn.has(date);
    yield* lines;
  }
}

/** Everyone by employee number, a few at a time, as lists of `{employee, lines}`. */
export async function* readPayrollDays(db, first, last, now) {
  const range = {
    now,
    dates: listDates(first, last),
    workingDays: new Set(listWorkingDays(first, last, await readCalendar(db, first, last))),
  };
  const zoneOf = await readZones(db);
  const breaks = await breaksOf(db, null);
  const everyone = await selectWithUsualLocation(db)
    .select(['id', 'employeeNo', 'fullName', 'department', 'joinedOn', 'leftOn'])
    .orderBy('employeeNo')
    .execute();

  const locationIds = new Set(everyone.map(({ usualLocationId }) => usualLocationId));
  const todayAt = new Map([...locationIds].map((id) => [id, wallClockIn(now, zoneOf(id)).date]));

  for (const employees of batches(everyone, EMPLOYEES_AT_A_TIME)) {
    const ids = employees.map(({ id }) => id);
    const scope = [db, ids, first, last];
    const [shifts, ...others] = await Promise.all([
      shiftsByEmployee(...scope, PAYROLL_COLUMNS),
      approvedTimeBetween(...scope),
      rejectionDatesBetween(...scope),
      datesInReview(...scope, now),
    ]);
    const byEmployee = [shifts, ...others.map((rows) => groupBy(rows, 'employeeId'))];
    yield employees.map((row) => {
      const employee = { ...row, breaks: breaks.get(row.id) };
      const today = todayAt.get(employee.usualLocationId);
      const records = byEmployee.map((groups) => groups.get(employee.id));
      return { employee, lines: [...linesOf(employee, records, { ...range, today })] };
    });
  }
}
