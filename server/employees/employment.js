import { wallClockIn } from '../../rules/localTime.js';
import { listWorkingDays } from '../../rules/workingDays.js';
import { formatDate } from '../../rules/writtenDate.js';
import { readCalendar } from '../calendar/calendar.js';
import { readCompany } from '../calendar/company.js';
import { noteChangedDays } from '../exportLog/exportLog.js';
import { refusedField } from '../http/refusal.js';

/** Why a record's dates cannot both hold, or null. */
export const employmentProblem = ({ joinedOn, leftOn }) =>
  leftOn && leftOn < joinedOn
    ? `The last day cannot be before the first, which is ${formatDate(joinedOn)}.`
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

/**
 * The entries with `joinedOn` and `leftOn` filled in. Unless HR says otherwise, people join on the day that they
 * are added and leave on the day that they are deactivated, by the clock at their location.
 */
export async function withEmploymentDates(trx, now, entries) {
  const locations = await trx.selectFrom('locations').select(['id', 'timeZone']).execute();
  const places = [...locations, { ...(await readCompany(trx)), id: null }];
  const todayAt = new Map(places.map(({ id, timeZone }) => [id, wallClockIn(now, timeZone).date]));
  return entries.map((entry) => {
    const after = { ...entry.before, ...entry.values };
    const dates = employmentDates(entry.before, after, todayAt.get(after.locationId ?? null));
    return { ...entry, values: { ...entry.values, ...dates } };
  });
}

const employs = ({ joinedOn, leftOn }, date) => joinedOn <= date && (!leftOn || date <= leftOn);

/** A new first or last day adds or removes absences, which payroll may already have been given. */
export async function noteEmploymentChanges(trx, entries) {
  const moved = entries.filter(
    ({ before, values }) =>
      before && (before.joinedOn !== values.joinedOn || before.leftOn !== values.leftOn),
  );
  if (!moved.length) return;
  const { first, last } = await trx
    .selectFrom('exports')
    .select(({ fn }) => [fn.min('firstDate').as('first'), fn.max('lastDate').as('last')])
    .executeTakeFirst();
  if (!first) return;
  const exported = listWorkingDays(first, last, await readCalendar(trx, first, last));
  for (const { id, before, values } of moved)
    await noteChangedDays(
      trx,
      id,
      exported.filter((date) => employs(before, date) !== employs(values, date)),
    );
}
