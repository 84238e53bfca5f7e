import { sumOf } from '../../rules/workDay.js';

const NOTHING = { records: [], shifts: [] };

/** A month's days, newest first: those with punches, days away, proposals, and punches still on the phone. */
export function daysOfMonth({ items = [], absences = [], corrections = [] }, unsent, month) {
  const byDate = new Map(items.map((day) => [day.date, day]));
  const known = new Set(items.flatMap(({ records }) => records.map(({ id }) => id)));
  const dayOf = (date) => byDate.get(date) ?? { date, ...NOTHING };

  for (const { date, status } of absences) byDate.set(date, { ...dayOf(date), status });
  for (const { date } of corrections) byDate.set(date, dayOf(date));
  for (const punch of unsent) {
    if (!punch.shiftDate.startsWith(month) || known.has(punch.id)) continue;
    const day = dayOf(punch.shiftDate);
    const isWaiting = punch.status === 'waiting';
    byDate.set(day.date, {
      ...day,
      status: isWaiting && day.status === 'absent' ? null : day.status,
      missingClockOut: day.missingClockOut && !(isWaiting && punch.kind === 'out'),
      records: [...day.records, punch],
    });
  }
  return [...byDate.values()].sort((a, b) => (a.date < b.date ? 1 : -1));
}

export const totalsOf = (days) => ({
  days: days.filter((day) => day.in || day.out).length,
  absent: days.filter((day) => day.status === 'absent').length,
  minutes: sumOf(days, 'minutes') ?? 0,
  minutesAwaitingReview: sumOf(days, 'minutesAwaitingReview') ?? 0,
  lateMinutes: sumOf(days, 'lateMinutes') ?? 0,
});
