/** A month's days, newest first, with the punches that are still on the phone set among the server's. */
export function mergeWaiting(days, waiting, month) {
  const byDate = new Map(days.map((day) => [day.date, day]));
  const known = new Set(days.flatMap(({ records }) => records.map(({ id }) => id)));

  for (const { id, kind, date, localTime, state, message } of waiting) {
    if (!date.startsWith(month) || known.has(id)) continue;
    const day = byDate.get(date) ?? { date, records: [] };
    const unsent = { id, kind, localTime, status: state, message, unsent: true };
    const missingClockOut = day.missingClockOut && !(kind === 'out' && state === 'waiting');
    byDate.set(date, { ...day, missingClockOut, records: [...day.records, unsent] });
  }
  return [...byDate.values()].sort((a, b) => b.date.localeCompare(a.date));
}

export function totalsOf(days) {
  const sum = (field) => days.reduce((total, day) => total + (day[field] ?? 0), 0);
  return {
    days: days.filter((day) => day.in || day.out).length,
    hours: sum('hours'),
    hoursAwaitingReview: sum('hoursAwaitingReview'),
  };
}
