import { isCalendarDate } from '../../rules/calendarForms.js';
import { endsNextDay } from '../../rules/overtime.js';
import { formatFullDay, formatDateRange } from '../../rules/writtenDate.js';
import { i18n } from '../locales';

export const REQUEST_LOOKS = {
  sick: { icon: 'medkit-outline', tone: 'error' },
  leave: { icon: 'sunny-outline', tone: 'accent' },
  overtime: { icon: 'time-outline', tone: 'info' },
};

export const formatDays = (count) => i18n.t('requests.days', { count });

export const requestTitle = ({ type, leaveType }) =>
  i18n.t(leaveType ? `requests.leaveType.${leaveType}` : `requests.type.${type}`);

/** "5 Mar – 10 Mar 2027" or "5 Mar 2027, 22:30–01:00 next day". A draft may have only part of it. */
export function requestPeriod(request) {
  const { startDate, endDate, startTime, endTime } = request;
  if (!isCalendarDate(startDate)) return i18n.t('requests.noDates');
  if (startTime && endTime) {
    const times = i18n.t(endsNextDay(request) ? 'requests.timesOvernight' : 'requests.times', {
      startTime,
      endTime,
    });
    return `${formatFullDay(startDate)}, ${times}`;
  }
  return formatDateRange(startDate, isCalendarDate(endDate) ? endDate : startDate);
}

/** "4 working days", "3 days" or "2.5 hours"; null when not measured. */
export function requestAmount({ type, days, hours }) {
  if (hours != null) return i18n.t('requests.hours', { count: hours });
  if (days == null) return null;
  return type === 'leave' ? i18n.t('requests.workingDays', { count: days }) : formatDays(days);
}

export const requestHeadline = (request) =>
  [requestTitle(request), requestAmount(request)].filter(Boolean).join(' · ');
