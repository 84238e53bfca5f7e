// Who is in, late or away on one date. The states are worked out in SQL, so that counting a large company reads no
// rows into memory. They follow `absenceOn` in rules/workDay.js, and a test holds the two together.
import { sql } from 'kysely';
import { isHr } from '../../rules/access.js';
import { plusDays, wallClockIn } from '../../rules/localTime.js';
import { isRunning } from '../../rules/shift.js';
import { describeDay } from '../../rules/workDay.js';
import { countWorkingDays } from '../../rules/workingDays.js';
import { shiftsByEmployee } from '../attendance/shifts.js';
import { selectWithUsualLocation } from '../attendance/workplace.js';
import { readCalendar } from '../calendar/calendar.js';
import { companyToday } from '../calendar/company.js';
import { mapPage, readPage } from '../db/paging.js';
import { iso } from '../db/values.js';
import { forbidden } from '../http/refusal.js';

const STATES_WITHOUT_SHIFT = ['stillIn', 'absent', 'notInYet', 'leave', 'sick', 'off'];

/** A person has one of these on a date. Whoever is `late` is also counted, and listed, as `present`. */
export const STATES = ['present', 'late', ...STATES_WITHOUT_SHIFT];

async function assertLeads(db, viewer) {
  if (isHr(viewer) || viewer.role === 'supervisor') return;
  const reports = db.selectFrom('employees').select('id').where('supervisorId', '=', viewer.id);
  if (!(await reports.limit(1).executeTakeFirst())) throw forbidden();
}

/** Whose shift of the day before `date` has passed its midnight and is running now. */
async function findStillIn(db, date, now) {
  const eve = plusDays(date, -1);
  const open = await db
    .selectFrom('shifts')
    .select('employeeId')
    .where('date', '=', eve)
    .where('outId', 'is', null)
    .where('dayEndsAt', '<=', iso(now))
    .execute();
  if (open.length === 0) return [];
  const ids = open.map(({ employeeId }) => employeeId);
  const shifts = await shiftsByEmployee(db, ids, eve, eve);
  return ids.filter((id) => isRunning(shifts.get(id).at(-1), now));
}

/** The date asked for, or the company's today, with what is true of it for everyone. */
async function readDay({ db, clock }, asked) {
  const now = clock.now();
  const [locations, today] = await Promise.all([
    db.selectFrom('locations').select(['id', 'name', 'timeZone']).execute(),
    companyToday(db, now),
  ]);
  const date = asked ?? today;
  const isOver = date < today;
  const [calendar, stillIn] = await Promise.all([readCalendar(db, date, date), findStillIn(db, date, now)]);
  return {
    date,
    today,
    isOver,
    stillIn,
    isWorkingDay: countWorkingDays(date, date, calendar) > 0,
    locationNames: new Map(locations.map(({ id, name }) => [id, name])),
    // Where the date is over though the company's is not, or the other way round.
    outOfStep: locations.filter(({ timeZone }) => date < wallClockIn(now, timeZone).date !== isOver),
  };
}

function stateWithoutExcuse({ isWorkingDay, isOver, outOfStep }) {
  if (!isWorkingDay) return sql.lit('off');
  const [usual, other] = (isOver ? ['absent', 'notInYet'] : ['notInYet', 'absent']).map((state) =>
    sql.lit(state),
  );
  if (outOfStep.length === 0) return usual;
  const ids = sql.join(outOfStep.map(({ id }) => id));
  return sql`case when "usualLocationId" in (${ids}) then ${other} else ${usual} end`;
}

const hasShift = ({ date }) =>
  sql`exists (select 1 from "shifts" where "date" = ${date} and "employeeId" = "staff"."id")`;

const shiftOwners = ({ date }) => sql`select "employeeId" from "shifts" where "date" = ${date}`;

/** Not NOT EXISTS: PostgreSQL's statistics know nothing of today, and its plan for that could take seconds. */
const hasNoShift = (day) => sql`"staff"."id" not in (${shiftOwners(day)})`;

const isLate = (day) => sql`"staff"."id" in (${shiftOwners(day)} and "lateMinutes" > 0)`;

const isApproved = ({ date }, type) =>
  sql`"staff"."id" in (select "employeeId" from "approvedDays"
    where "date" = ${date} and "type" = ${sql.lit(type)} and "releasedAs" is null)`;

const isEmployed = ({ date }) =>
  sql`"joinedOn" <= ${date} and coalesce("leftOn", ${date}) >= ${date} and "staff"."id" not in (
    select "employeeId" from "employmentBreaks" where "firstDate" <= ${date} and "lastDate" >= ${date})`;

/** The state of someone with no shift. Null when they were not employed that day. */
const stateWithoutShift = (day) => sql`case
  when ${isApproved(day, 'sick')} then 'sick'
  when ${isApproved(day, 'leave')} then 'leave'
  ${day.stillIn.length > 0 ? sql`when "staff"."id" in (${sql.join(day.stillIn)}) then 'stillIn'` : sql``}
  when ${isEmployed(day)} then ${stateWithoutExcuse(day)}
end`;

/** Each state has a condition of its own, from which the databases can start: one CASE would be tried on everyone. */
function isIn(state, day) {
  if (!state) return sql`(${stateWithoutShift(day)} is not null or ${hasShift(day)})`;
  if (state === 'present') return hasShift(day);
  if (state === 'late') return isLate(day);
  const isThatState = sql`${hasNoShift(day)} and ${stateWithoutShift(day)} = ${sql.lit(state)}`;
  return ['sick', 'leave'].includes(state) ? sql`${isApproved(day, state)} and ${isThatState}` : isThatState;
}

const lastClockedBy = (row, date) =>
  row
    .selectFrom('shifts')
    .select('shifts.locationId')
    .whereRef('shifts.employeeId', '=', 'employees.id')
    .where('shifts.date', '<=', date)
    .where('shifts.locationId', 'is not', null)
    .orderBy('shifts.date', 'desc')
    .limit(1);

/**
 * The company for HR, and their reports for anyone else. `placeId` is a person's own location, else the one where
 * they had last clocked by that date.
 */
function selectStaff(db, viewer, { date }, { locationId, department }) {
  const staff = selectWithUsualLocation(db)
    .select(['id', 'searchText', 'fullName', 'employeeNo', 'department', 'position', 'joinedOn', 'leftOn'])
    .select((row) => [
      'locationId',
      row.fn.coalesce('employees.locationId', lastClockedBy(row, date)).as('placeId'),
    ])
    .$if(!isHr(viewer), (all) => all.where('supervisorId', '=', viewer.id))
    .$if(department != null, (all) => all.where('department', '=', department));
  // Longer than it need be, so that PostgreSQL can tell how many people to expect.
  const isThere = (eb) =>
    eb('locationId', '=', locationId).or(eb('locationId', 'is', null).and('placeId', '=', locationId));
  return db.selectFrom(staff.as('staff')).$if(locationId != null, (all) => all.where(isThere));
}

/**
 * Rows of `{state, count}`, with the `value` of `column` when one is given. Only one of its three parts looks up
 * everyone's shift: those who have one are what is left of `everyone`.
 */
function countByState(staff, day, column) {
  const counted = staff
    .select(({ fn }) => fn.countAll().as('count'))
    .$if(column != null, (all) => all.select(`${column} as value`).groupBy('value'));
  const named = (state) => counted.select(sql.lit(state).as('state'));
  const withoutShift = counted
    .select(stateWithoutShift(day).as('state'))
    .where(hasNoShift(day))
    .groupBy('state');
  return named('everyone')
    .unionAll(named('late').where(isLate(day)))
    .unionAll(withoutShift)
    .execute();
}

function countsOf(rows) {
  const sum = (states) => rows.reduce((all, row) => all + (states.includes(row.state) ? row.count : 0), 0);
  const present = sum(['everyone']) - sum([...STATES_WITHOUT_SHIFT, null]);
  const others = ['late', ...STATES_WITHOUT_SHIFT].map((state) => [state, sum([state])]);
  return { present, ...Object.fromEntries(others), total: present + sum(STATES_WITHOUT_SHIFT) };
}

async function listPeople({ db, clock }, staff, day, { state, cursor, limit }) {
  const people = staff.selectAll('staff').select(stateWithoutShift(day).as('state')).where(isIn(state, day));
  const page = await readPage(people, { cursor, limit }, { by: ['searchText', 'id'] });
  if (page.items.length === 0) return page;

  const ids = page.items.map(({ id }) => id);
  const shifts = await shiftsByEmployee(db, ids, day.date, day.date);
  return mapPage(page, (employee) => {
    const theirs = shifts.get(employee.id);
    const worked = theirs.length > 0 ? describeDay(theirs, clock.now()) : null;
    return {
      employee,
      state: worked ? (worked.lateMinutes > 0 ? 'late' : 'present') : employee.state,
      locationName: day.locationNames.get(employee.placeId) ?? null,
      day: worked,
    };
  });
}

/** A date's counts, and a page of its people by name: all of them, or those in one `state`. */
export async function describeOverview(parts, viewer, query) {
  await assertLeads(parts.db, viewer);
  const day = await readDay(parts, query.date);
  const staff = selectStaff(parts.db, viewer, day, query);
  const [rows, page] = await Promise.all([countByState(staff, day), listPeople(parts, staff, day, query)]);
  return {
    date: day.date,
    today: day.today,
    isWorkingDay: day.isWorkingDay,
    counts: countsOf(rows),
    ...page,
  };
}

/** The same counts for each location or department that has people, by name. Those with none come last. */
export async function describeGroups(parts, viewer, { by, ...query }) {
  await assertLeads(parts.db, viewer);
  const day = await readDay(parts, query.date);
  const column = by === 'location' ? 'placeId' : 'department';
  const rows = await countByState(selectStaff(parts.db, viewer, day, query), day, column);
  const groups = [...new Set(rows.map(({ value }) => value))].map((value) => ({
    value,
    name: (by === 'location' ? day.locationNames.get(value) : value) || null,
    counts: countsOf(rows.filter((row) => row.value === value)),
  }));
  const byName = (one, other) => !one.name - !other.name || one.name.localeCompare(other.name);
  return { items: groups.filter(({ counts }) => counts.total > 0).sort(byName) };
}
