import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { parseISO } from 'date-fns/parseISO';
import { shiftDate } from '../../rules/localTime.js';
import { listWorkingDays } from '../../rules/workingDays.js';
import { describeDay } from '../attendance/history.js';
import { briefPunchesBetween } from '../attendance/records.js';
import { batches } from '../db/batches.js';
import { readCalendar } from '../requests/calendar.js';
import { BOM, csvFields, LINE_END } from './csvFile.js';
import { createPacer } from './pacing.js';

const HEADINGS = [
  'Employee No',
  'Full Name',
  'Department',
  'Date',
  'In',
  'Out',
  'Hours',
  'Hours Awaiting Review',
  'Status',
  'Working Day',
  'Leave Days',
  'Leave Type',
  'Sick Days',
  'Overtime Hours',
];
const EMPLOYEES_AT_A_TIME = 20;

// What Excel would shorten or turn into a number or date: 00417, 12E3, 3-14, or more than 11 digits.
const ALTERED_BY_EXCEL = /^(0\d+|\d{12,}|\d+([-/.eE]\d+)+)$/;

const readApproved = (db, employeeIds, dates) =>
  db
    .selectFrom('requests')
    .select(['employeeId', 'type', 'leaveType', 'startDate', 'endDate', 'hours'])
    .where('employeeId', 'in', employeeIds)
    .where('status', '=', 'approved')
    .where('endDate', '>=', dates[0])
    .where('startDate', '<=', dates.at(-1))
    .execute();

function groupBy(rows, field) {
  const groups = new Map();
  for (const row of rows) {
    if (groups.has(row[field])) groups.get(row[field]).push(row);
    else groups.set(row[field], [row]);
  }
  return groups;
}

/** Leave falls on working days and sickness on every day, as requests count them. Overtime is its first day's. */
function approvedOn(date, isWorkingDay, requests) {
  const covering = (type) =>
    requests.find((one) => one.type === type && one.startDate <= date && date <= one.endDate);
  const overtime = requests.filter(({ type, startDate }) => type === 'overtime' && startDate === date);
  return {
    leave: isWorkingDay && covering('leave'),
    sick: covering('sick'),
    overtimeHours: overtime.length ? overtime.reduce((sum, { hours }) => sum + hours, 0) : null,
  };
}

/** The fields from Date onwards, which hold nothing that anyone typed. Null for a day with nothing to tell. */
function dayFields(date, punches, requests, { workingDays, now, decimalMark }) {
  const isWorkingDay = workingDays.has(date);
  const { leave, sick, overtimeHours } = approvedOn(date, isWorkingDay, requests);
  if (!punches && !leave && !sick && !overtimeHours) return null;
  const day = punches
    ? describeDay(punches, now)
    : { status: (sick && 'sick') || (leave && 'leave') || 'not_clocked' };
  const shown = (hours) => hours?.toFixed(2).replace('.', decimalMark);
  return [
    date,
    day.in,
    day.out,
    shown(day.hours),
    shown(day.hoursAwaitingReview),
    day.status,
    isWorkingDay ? 'yes' : 'no',
    leave ? 1 : '',
    leave ? leave.leaveType : '',
    sick ? 1 : '',
    shown(overtimeHours),
  ];
}

function employeeLines({ employeeNo, fullName, department }, punches, requests, month) {
  const { delimiter, keepZeros } = month;
  const number =
    keepZeros && ALTERED_BY_EXCEL.test(employeeNo)
      ? `"=""${employeeNo}"""`
      : csvFields([employeeNo], delimiter);
  const who = [number, csvFields([fullName, department], delimiter)];
  const punchesOn = groupBy(punches, 'date');
  return month.dates
    .map((date) => dayFields(date, punchesOn.get(date), requests, month))
    .filter(Boolean)
    .map((fields) => who.concat(fields).join(delimiter) + LINE_END)
    .join('');
}

/** A month's CSV, a few employees at a time, so that neither memory nor other requests suffer. */
export async function* exportAttendance({ db, clock }, { month, decimalMark = '.', keepZeros }) {
  const first = `${month}-01`;
  const dates = Array.from({ length: getDaysInMonth(parseISO(first)) }, (_, day) => shiftDate(first, day));
  const calendar = await readCalendar(db, first, dates.at(-1));
  const settings = {
    dates,
    workingDays: new Set(listWorkingDays(first, dates.at(-1), calendar)),
    now: clock.now(),
    decimalMark,
    // Where Excel writes 8,5 it expects semicolons.
    delimiter: decimalMark === ',' ? ';' : ',',
    keepZeros: keepZeros === 'true',
  };
  yield BOM + csvFields(HEADINGS, settings.delimiter) + LINE_END;

  const everyone = await db
    .selectFrom('employees')
    .select(['id', 'employeeNo', 'fullName', 'department'])
    .orderBy('employeeNo')
    .execute();
  const pace = createPacer();
  for (const employees of batches(everyone, EMPLOYEES_AT_A_TIME)) {
    const ids = employees.map(({ id }) => id);
    const read = await Promise.all([
      briefPunchesBetween(db, ids, first, dates.at(-1)),
      readApproved(db, ids, dates),
    ]);
    const [punches, requests] = read.map((rows) => groupBy(rows, 'employeeId'));
    yield employees
      .map((one) => employeeLines(one, punches.get(one.id) ?? [], requests.get(one.id) ?? [], settings))
      .join('');
    await pace();
  }
}
