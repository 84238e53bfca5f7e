import { formatShortDay } from '../../rules/writtenDate.js';
import { i18n } from '../locales';

const mark = (tone, key, values) => ({ tone, label: i18n.t(`requests.team.marks.${key}`, values) });

function presenceOf({ day, openYesterday }) {
  if (openYesterday) return mark('success', 'sinceYesterday', openYesterday);
  if (day?.in && day.out) return mark('info', 'completed', day);
  if (day?.in) return mark('success', 'in', day);
  if (day?.out) return mark('info', 'out', day);
  return day && mark('error', 'rejected');
}

function absenceOf({ absence, date }) {
  if (!absence) return null;
  const { type, status, endDate } = absence;
  if (status === 'pending') return mark('warning', `${type}Pending`);
  return mark('accent', endDate > date ? `${type}Until` : type, { date: formatShortDay(endDate) });
}

/** Where a team member stands today, as chips. Someone on leave who came in all the same gets both. */
export function teamMarks(member) {
  const flag = member.day?.status === 'flagged' && mark('warning', 'flagged');
  const marks = [presenceOf(member), flag, absenceOf(member)].filter(Boolean);
  return marks.length ? marks : [mark('neutral', 'notIn')];
}
