import { isCalendarDate } from './calendarForms.js';
import { TIME_PATTERN } from './localTime.js';
import { LEAST_OVERTIME_HOURS, MOST_OVERTIME_HOURS, overtimeHours } from './overtime.js';
import { countCalendarDays, countWorkingDays } from './workingDays.js';

const LONGEST_REQUEST_DAYS = 366;
const MOST_SICK_DAYS_WITHOUT_DOCUMENT = 1;

export const isTime = (time) => TIME_PATTERN.test(time);

export const dayCount = (count, kind = '') => `${count} ${kind}${count === 1 ? 'day' : 'days'}`;

const calendarDaysOf = ({ startDate, endDate }) =>
  isCalendarDate(startDate) && isCalendarDate(endDate) ? countCalendarDays(startDate, endDate) : null;

/**
 * What a request amounts to: working days of leave, calendar days of sickness, or hours of overtime.
 * A measure is null while the values that it needs are missing or out of bounds.
 */
export function measureRequest(type, values, calendar) {
  if (type === 'overtime') {
    const timed = isTime(values.startTime) && isTime(values.endTime);
    return { days: null, hours: timed ? overtimeHours(values) : null };
  }
  const span = calendarDaysOf(values);
  if (span == null || span < 1 || span > LONGEST_REQUEST_DAYS) return { days: null, hours: null };
  if (type === 'sick') return { days: span, hours: null };
  return {
    days: calendar ? countWorkingDays(values.startDate, values.endDate, calendar) : null,
    hours: null,
  };
}

export const needsDocument = (sickDays) => sickDays > MOST_SICK_DAYS_WITHOUT_DOCUMENT;

// Each check names its code and field. `problem` gets the values, their measures and the balance, and gives
// the sentence that refuses them, or something falsy.

const endsAfterStart = {
  code: 'end_before_start',
  field: 'endDate',
  problem: (request) => (calendarDaysOf(request) ?? 1) < 1 && 'End date must be on or after start date',
};

const withinLongestSpan = {
  code: 'range_too_long',
  field: 'endDate',
  problem: (request) =>
    calendarDaysOf(request) > LONGEST_REQUEST_DAYS &&
    `One request can cover at most ${LONGEST_REQUEST_DAYS} days`,
};

export const hasWorkingDay = {
  code: 'no_working_days',
  field: 'endDate',
  problem: ({ days }) =>
    days === 0 && 'Leave must cover at least 1 working day. These dates are all days off',
};

export const withinBalance = {
  code: 'over_balance',
  field: 'endDate',
  problem({ days, balance }) {
    if (!balance || days <= balance.availableDays) return null;
    const reserved = balance.reservedDays
      ? `, after ${dayCount(balance.reservedDays)} in pending requests`
      : '';
    return `This is ${dayCount(days, 'working ')}, but the leave balance is ${dayCount(balance.availableDays)}${reserved}`;
  },
};

const hasDocument = {
  code: 'attachment_required',
  field: 'attachmentKey',
  problem: ({ days, attachmentKey }) =>
    needsDocument(days) &&
    !attachmentKey &&
    'A sick request longer than 1 day needs a medical document (PDF or JPG, 5 MB or less)',
};

const endsAfterStartTime = {
  code: 'end_time_not_after_start',
  field: 'endTime',
  problem: ({ hours }) => hours === 0 && 'End time must be after start time',
};

const longEnough = {
  code: 'overtime_too_short',
  field: 'endTime',
  problem: ({ hours }) =>
    hours > 0 && hours < LEAST_OVERTIME_HOURS && `Overtime must be at least ${LEAST_OVERTIME_HOURS} hours`,
};

const shortEnough = {
  code: 'overtime_too_long',
  field: 'endTime',
  problem: ({ hours }) =>
    hours > MOST_OVERTIME_HOURS &&
    `Overtime can be at most ${MOST_OVERTIME_HOURS} hours, and this is ${hours}`,
};

export const REQUEST_CHECKS = {
  sick: [endsAfterStart, withinLongestSpan, hasDocument],
  leave: [endsAfterStart, withinLongestSpan, hasWorkingDay, withinBalance],
  overtime: [endsAfterStartTime, longEnough, shortEnough],
};

const opening = ({ startDate, startTime }) => `${startDate} ${startTime ?? '00:00'}`;
const closing = ({ endDate, endTime }) => `${endDate} ${endTime ?? '24:00'}`;

/** Whether two requests share any time. Overtime that starts as another ends does not. */
export const overlaps = (one, other) => opening(one) < closing(other) && opening(other) < closing(one);
