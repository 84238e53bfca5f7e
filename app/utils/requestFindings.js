import { adjustBalance } from '../../rules/workingDays.js';
import { i18n } from '../locales';
import { shortDayOf } from './dates';
import { formatDays, requestPeriod, requestTitle } from './requestText';

const say = (key, values) => i18n.t(`requests.findings.${key}`, values);

function balanceFindings({ type, status, days, balanceDays }) {
  if (type !== 'leave' || status !== 'pending') return [];
  const left = adjustBalance(balanceDays, -days);
  const after =
    left < 0 ? i18n.t('requests.balance.short', { count: -left }) : say('left', { days: formatDays(left) });
  return [
    {
      icon: 'wallet-outline',
      warns: left < 0,
      text: say('balance', { days: formatDays(balanceDays), after }),
    },
  ];
}

function shiftFindings({ type, status, shifts, leaveDays }) {
  const icon = 'time-outline';
  if (type === 'overtime' && status === 'pending' && shifts.length === 0)
    return [{ icon, warns: true, text: say('noShift') }];
  // Approved leave marks these on its own days.
  return (leaveDays.length ? [] : shifts).map((shift) => ({
    icon,
    warns: type !== 'overtime',
    text: say('shift', {
      date: shortDayOf(shift.date),
      in: shift.in ?? say('noPunch'),
      out: shift.out ?? say('noPunch'),
    }),
  }));
}

const neighbourFinding = (key) => (other) => ({
  icon: 'git-compare-outline',
  warns: true,
  requestId: other.id,
  text: say(key, {
    title: requestTitle(other),
    period: requestPeriod(other),
    status: i18n.t(`requests.status.${other.status}`).toLowerCase(),
  }),
});

/** What bears on a standing request, each as `{icon, text, warns, requestId?}`. */
export const requestFindings = (request) =>
  ['pending', 'approved'].includes(request.status)
    ? [
        ...balanceFindings(request),
        ...shiftFindings(request),
        ...request.clashing.map(neighbourFinding('clashes')),
        ...request.adjoining.map(neighbourFinding('adjoins')),
      ]
    : [];
