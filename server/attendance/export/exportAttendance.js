import { sumOf, toHours } from '../../../rules/workDay.js';
import { BOM, csvFields, LINE_END } from '../../sheets/csvFile.js';
import { createPacer } from '../../sheets/pacing.js';
import { readPayrollDays } from './payrollDays.js';

const WHO = ['Employee No', 'Full Name', 'Department'];

// What Excel would shorten or turn into a number or date: 00417, 12E3, 3-14, or more than 11 digits.
const ALTERED_BY_EXCEL = /^(0\d+|\d{12,}|\d+([-/.eE]\d+)+)$/;

// The columns after WHO, which hold nothing that anyone typed. `decimal` writes hours.
const DAY_COLUMNS = {
  Date: (line) => line.date,
  In: (line) => line.in,
  Out: (line) => line.out,
  Hours: (line, decimal) => decimal(toHours(line.minutes)),
  'Hours Awaiting Review': (line, decimal) => decimal(toHours(line.minutesAwaitingReview)),
  Status: (line) => line.status,
  'Working Day': (line) => (line.isWorkingDay ? 'yes' : 'no'),
  'Leave Days': (line) => line.leaveDays,
  'Leave Type': (line) => line.leaveType,
  'Sick Days': (line) => line.sickDays,
  'Overtime Hours': (line, decimal) => decimal(line.overtimeHours),
  Clash: (line) => line.clash,
  'Late Minutes': (line) => line.lateMinutes || null,
};

const total = (lines, field) => sumOf(lines, field) ?? 0;
const daysWhere = (holds) => (lines) => new Set(lines.filter(holds).map(({ date }) => date)).size;

const TOTAL_COLUMNS = {
  'Days Worked': daysWhere((line) => line.worked),
  'Days Absent': daysWhere((line) => line.absent),
  Hours: (lines, decimal) => decimal(toHours(total(lines, 'minutes'))),
  'Hours Awaiting Review': (lines, decimal) => decimal(toHours(total(lines, 'minutesAwaitingReview'))),
  'Days Awaiting Review': daysWhere((line) => line.awaitsReview),
  'Leave Days': (lines) => total(lines, 'leaveDays'),
  'Sick Days': (lines) => total(lines, 'sickDays'),
  'Overtime Hours': (lines, decimal) => decimal(total(lines, 'overtimeHours')),
  'Days With A Clash': daysWhere((line) => line.clash),
  'Days Late': daysWhere((line) => line.lateMinutes),
  'Late Minutes': (lines) => total(lines, 'lateMinutes'),
};

/** The CSV of the dates `from` to `to`, a few employees at a time, so that neither memory nor other requests suffer. */
export async function* exportAttendance({ db, clock }, { from, to, by, decimalMark = '.', keepZeros }) {
  // Where Excel writes 8,5 it expects semicolons.
  const delimiter = decimalMark === ',' ? ';' : ',';
  const decimal = (hours) => hours?.toFixed(2).replace('.', decimalMark);
  const columns = by === 'employee' ? TOTAL_COLUMNS : DAY_COLUMNS;
  const cells = Object.values(columns);
  yield BOM + csvFields([...WHO, ...Object.keys(columns)], delimiter) + LINE_END;

  function rowsOf({ employee, lines }) {
    const { employeeNo, fullName, department, joinedOn, leftOn } = employee;
    const wasEmployed = joinedOn <= to && !(leftOn && leftOn < from);
    if (!lines.length && !wasEmployed) return '';
    const asText = keepZeros === 'true' && ALTERED_BY_EXCEL.test(employeeNo);
    const who = [
      asText ? `"=""${employeeNo}"""` : csvFields([employeeNo], delimiter),
      csvFields([fullName, department], delimiter),
    ].join(delimiter);
    return (by === 'employee' ? [lines] : lines)
      .map((row) => who + delimiter + cells.map((cell) => cell(row, decimal)).join(delimiter) + LINE_END)
      .join('');
  }

  const pace = createPacer();
  for await (const employees of readPayrollDays(db, from, to, clock.now())) {
    yield employees.map(rowsOf).join('');
    await pace();
  }
}
