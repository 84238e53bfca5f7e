import { i18n } from '../locales';

export const STATE_TONES = {
  present: 'success',
  late: 'warning',
  stillIn: 'success',
  absent: 'error',
  notInYet: 'neutral',
  leave: 'accent',
  sick: 'info',
  off: 'neutral',
};

/** The counts worth showing. Of those for people with no shift and no excuse, a date mostly has one. */
export function statesToShow({ date, today, isWorkingDay, counts }) {
  const usual = isWorkingDay ? (date < today ? 'absent' : 'notInYet') : 'off';
  const missing = ['stillIn', 'absent', 'notInYet', 'off'].filter(
    (state) => state === usual || counts[state] > 0,
  );
  return ['present', 'late', ...missing, 'leave', 'sick'];
}

const mark = (tone, key, values) => ({ tone, label: i18n.t(`desk.day.${key}`, values) });

/** A person's day as chips. */
export function marksOfDay({ state, day }) {
  if (!day) return [mark(STATE_TONES[state], `states.${state}`)];
  const times = day.in && day.out ? 'completed' : day.in ? 'in' : 'out';
  return [
    mark('success', times, day),
    day.lateMinutes > 0 && mark('warning', 'minutesLate', { count: day.lateMinutes }),
    day.status === 'flagged' && mark('warning', 'awaitsReview'),
  ].filter(Boolean);
}
