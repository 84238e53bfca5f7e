import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eachDayOfInterval, getISODay, lightFormat, parseISO } from 'date-fns';
import fc from 'fast-check';
import { plusDays } from './localTime.js';
import { measureRequest, overlaps } from './requestChecks.js';
import { requestForm } from './requestForms.js';
import { DEFAULT_WORK_WEEK, listWorkingDays, WEEKDAYS } from './workingDays.js';

const CALENDAR = { workWeek: DEFAULT_WORK_WEEK, holidays: [] };

/** The days or hours of a request that passes, or the codes of all its refusals. */
function judge(type, values, { calendar = CALENDAR, availableDays = 999 } = {}) {
  try {
    requestForm(type, { calendar, balance: { availableDays } }).validateSync(values, { abortEarly: false });
  } catch (error) {
    return error.inner.map(({ params, message }) => params.code ?? message).join();
  }
  const { days, hours } = measureRequest(type, values, calendar);
  return days ?? hours;
}

const DATED = [
  ['leave', '2027-03-05', '2027-03-10', 4],
  ['leave', '2027-03-05', '2027-03-10', 3, { calendar: { ...CALENDAR, holidays: ['2027-03-09'] } }],
  ['leave', '2027-03-05', '2027-03-10', 4, { calendar: { ...CALENDAR, holidays: ['2027-03-06'] } }],
  ['leave', '2027-03-06', '2027-03-07', 'no_working_days'],
  ['leave', '2027-03-02', '2027-03-01', 'end_before_start'],
  ['leave', '2027-03-01', '2027-03-02', 2, { availableDays: 2 }],
  ['leave', '2027-03-01', '2027-03-02', 'over_balance', { availableDays: 1.5 }],
  ['leave', '2028-01-01', '2028-12-31', 260],
  ['leave', '2028-01-01', '2029-01-01', 'range_too_long'],
  ['leave', '2000-01-01', '2099-12-31', 'range_too_long'],
  ['leave', '2027-02-30', '2027-03-05', 'invalid_date'],
  ['leave', '2027-03-01', '20270-03-05', 'invalid_date'],
  ['leave', '2027-03-01', undefined, 'Choose the end date'],
  ['sick', '2027-03-06', '2027-03-06', 1],
  ['sick', '2027-03-05', '2027-03-06', 'attachment_required'],
  ['sick', '2027-03-06', '2027-03-05', 'end_before_start'],
];

for (const [type, startDate, endDate, expected, context] of DATED) {
  test(`${type} from ${startDate} to ${endDate} gives ${expected}`, () => {
    assert.equal(judge(type, { startDate, endDate }, context), expected);
  });
}

const TIMED = [
  ['22:30', '01:00', 2.5],
  ['22:00', '04:00', 6],
  ['22:00', '04:01', 'overtime_too_long'],
  ['18:00', '18:30', 0.5],
  ['18:00', '18:29', 'overtime_too_short'],
  ['18:00', '18:00', 'end_time_not_after_start'],
  ['18:00', '17:00', 'overtime_too_long'],
  ['23:00', '00:00', 1],
  ['18:00', '24:00', 'Use a time such as 18:30'],
];

for (const [startTime, endTime, expected] of TIMED) {
  test(`overtime from ${startTime} to ${endTime} gives ${expected}`, () => {
    assert.equal(judge('overtime', { startDate: '2027-03-01', startTime, endTime }), expected);
  });
}

test('leave passes unmeasured when the calendar is not known', () => {
  const form = requestForm('leave', { balance: { availableDays: 0 } });
  assert.ok(form.isValidSync({ startDate: '2027-03-06', endDate: '2027-03-08' }));
});

const dates = fc.nat(500).map((offset) => plusDays('2027-01-01', offset));
const ranges = fc.tuple(dates, dates).map((pair) => pair.sort());
const datesIn = ([first, last]) => eachDayOfInterval({ start: parseISO(first), end: parseISO(last) });
const toText = (day) => lightFormat(day, 'yyyy-MM-dd');

test('working days agree with a walk through the calendar', () => {
  const agree = (range, workWeek, holidays) => {
    const weekdays = datesIn(range).filter((day) => workWeek.includes(getISODay(day)));
    const expected = weekdays.map(toText).filter((date) => !holidays.includes(date));
    assert.deepEqual(listWorkingDays(...range, { workWeek, holidays }), expected);
  };
  fc.assert(fc.property(ranges, fc.subarray(WEEKDAYS), fc.array(dates), agree), { seed: 1 });
});

test('two date ranges overlap when they share a date', () => {
  const period = ([startDate, endDate]) => ({ startDate, endDate });
  const agree = (one, other) => {
    const taken = new Set(datesIn(one).map(toText));
    assert.equal(
      overlaps(period(one), period(other)),
      datesIn(other).some((day) => taken.has(toText(day))),
    );
  };
  fc.assert(fc.property(ranges, ranges, agree), { seed: 1 });
});
