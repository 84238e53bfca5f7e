import { plusDays, wallClockIn } from '../../rules/localTime.js';
import { listWorkingDays } from '../../rules/workingDays.js';
import { formatFullDay } from '../../rules/writtenDate.js';
import { readCalendar } from '../calendar/calendar.js';
import { readCompany } from '../calendar/company.js';
import { insertAll } from '../db/batches.js';
import { noteChangedDays } from '../exportLog/exportLog.js';
import { refusedField } from '../http/refusal.js';

/** Why a record's dates cannot both hold, or null. */
export const employmentProblem = ({ joinedOn, leftOn }) =>
  leftOn && leftOn < joinedOn
    ? `The last day cannot be before the first, which is ${formatFullDay(joinedOn)}.`
    : null;

function employmentDates(before, after, today) {
  const joinedOn = after.joinedOn ?? before?.joinedOn ?? today;
  const cameBack = before?.active === false && after.active && after.leftOn === before.leftOn;
  const lastDay = today > joinedOn ? today : joinedOn;
  const leftOn = cameBack ? null : (after.leftOn ?? (after.active ? null : lastDay));
  const problem = employmentProblem({ joinedOn, leftOn });
  if (problem) throw refusedField('leftOn', 'left_before_joining', problem);
  return { joinedOn, leftOn };
}

/** The days between someone's leaving and their reactivation today, if there are any. */
function breakEndingToday(before, after, today) {
  if (!before || before.active || !after.active || !before.leftOn) return null;
  const [firstDate, lastDate] = [plusDays(before.leftOn, 1), plusDays(today, -1)];
  return firstDate <= lastDate ? { firstDate, lastDate } : null;
}

/**
 * The entries with `joinedOn` and `leftOn` filled in, and any `endedBreak`. Unless HR says otherwise, people join on the day that they
 * are added and leave on the day that they are deactivated, by the clock at their location.
 */
export async function withEmploymentDates(trx, now, entries) {
  const locations = await trx.selectFrom('locations').select(['id', 'timeZone']).execute();
  const places = [...locations, { ...(await readCompany(trx)), id: null }];
  const todayAt = new Map(places.map(({ id, timeZone }) => [id, wallClockIn(now, timeZone).date]));
  return entries.map((entry) => {
    const after = { ...entry.before, ...entry.values };
    const today = todayAt.get(after.locationId ?? null);
    const values = { ...entry.values, ...employmentDates(entry.before, after, today) };
    return { ...entry, values, endedBreak: breakEndingToday(entry.before, after, today) };
  });
}

/**
 * The times between leaving and coming back, during which nobody is absent: lists of `{firstDate, lastDate}` by
 * employee id, for these employees or, for null, everyone. Those who never had one are left out.
 */
export async function breaksOf(db, employeeIds) {
  const breaks = new Map();
  if (employeeIds?.length === 0) return breaks;
  const rows = await db
    .selectFrom('employmentBreaks')
    .selectAll()
    .$if(employeeIds != null, (all) => all.where('employeeId', 'in', employeeIds))
    .execute();
  for (const { employeeId, ...dates } of rows)
    breaks.set(employeeId, [...(breaks.get(employeeId) ?? []), dates]);
  return breaks;
}

const employs = ({ joinedOn, leftOn }, date) => joinedOn <= date && (!leftOn || date <= leftOn);

/**
 * Keeps the past true as `withEmploymentDates`' entries are written. Breaks are stored, and a new first or last day
 * is noted where it adds or removes absences that payroll already has.
 */
export async function recordEmploymentChanges(trx, entries) {
  const moved = entries.filter(
    ({ before, values }) =>
      before && (before.joinedOn !== values.joinedOn || before.leftOn !== values.leftOn),
  );
  if (!moved.length) return;
  const ended = moved.filter(({ endedBreak }) => endedBreak);
  await insertAll(
    trx,
    'employmentBreaks',
    ended.map(({ id, endedBreak }) => ({ employeeId: id, ...endedBreak })),
  );

  const { first, last } = await trx
    .selectFrom('exports')
    .select(({ fn }) => [fn.min('firstDate').as('first'), fn.max('lastDate').as('last')])
    .executeTakeFirst();
  if (!first) return;
  const exported = listWorkingDays(first, last, await readCalendar(trx, first, last));
  const breaks = await breaksOf(trx, null);
  for (const { id, before, values } of moved) {
    const inBreak = (date) =>
      breaks.get(id)?.some(({ firstDate, lastDate }) => firstDate <= date && date <= lastDate);
    await noteChangedDays(
      trx,
      id,
      exported.filter((date) => employs(before, date) !== employs(values, date) && !inBreak(date)),
    );
  }
}
