// Who is in, late or away on one date. The states are worked out in SQL, so that counting a large company reads no
// rows into memory. They follow `absenceOn` in rules/workDay.js, and a test holds the two together.
import { sql } from 'kysely';
import { isHr } from '../../rules/access.js';
import { wallClockIn } from '../../rules/localTime.js';
import { describeDay } from '../../rules/workDay.js';
import { countWorkingDays } from '../../rules/workingDays.js';
import { shiftsByEmployee } from '../attendance/shifts.js';
import { selectWithUsualLocation } from '../attendance/workplace.js';
import { readCalendar } from '../calendar/calendar.js';
import { readCompany } from '../calendar/company.js';
import { mapPage, readPage } from '../db/paging.js';
import { forbidden } from '../http/refusal.js';

/** A person has one of these on a date. Whoever is `late` is also counted, and listed, as `present`. */
export const STATES = ['present', 'late', 'absent', 'notInYet', 'leave', 'sick', 'off'];

const statesUnder = (state) => (state === 'present' ? ['present', 'late'] : [state]);

async function assertLeads(db, viewer) {
  if (isHr(viewer) || viewer.role === 'supervisor') return;
  const reports = db.selectFrom('employees').select('id').where('supervisorId', '=', viewer.id);
  if (!(await reports.limit(1).executeTakeFirst())) throw forbidden();
}

/** The date asked for, or the company's today, with what is true of it for everyone. */
async function readDay({ db, clock }, asked) {
  const now = clock.now();
  const locations = await db.selectFrom('locations').select(['id', 'name', 'timeZone']).execute();
  const today = wallClockIn(now, (await readCompany(db)).timeZone).date;
  const date = asked ?? today;
  const isOver = date < today;
  return {
    date,
    today,
    isOver,
    isWorkingDay: countWorkingDays(date, date, await readCalendar(db, date, date)) > 0,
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

/** Null for someone who was not employed that day. */
function stateOn(day) {
  const { date } = day;
  const inShifts = sql`"staff"."id" in (select "employeeId" from "shifts" where "date" = ${date}`;
  const approved = (type) =>
    sql`"staff"."id" in (select "employeeId" from "approvedDays"
      where "date" = ${date} and "type" = ${sql.lit(type)} and "releasedAs" is null)`;
  return sql`case
    when ${inShifts}) then case when ${inShifts} and "lateMinutes" > 0) then 'late' else 'present' end
    when ${approved('sick')} then 'sick'
    when ${approved('leave')} then 'leave'
    when "joinedOn" <= ${date} and coalesce("leftOn", ${date}) >= ${date} then ${stateWithoutExcuse(day)}
  end`;
}

/** The company for HR, and their reports for anyone else. People belong to their usual location. */
function selectStaff(db, viewer, { locationId, department }) {
  const staff = selectWithUsualLocation(db)
    .select(['id', 'searchText', 'fullName', 'employeeNo', 'department', 'position', 'joinedOn', 'leftOn'])
    .$if(!isHr(viewer), (all) => all.where('supervisorId', '=', viewer.id))
    .$if(department != null, (all) => all.where('department', '=', department));
  return db
    .selectFrom(staff.as('staff'))
    .$if(locationId != null, (all) => all.where('usualLocationId', '=', locationId));
}

const countByState = (staff, day) =>
  staff.select([stateOn(day).as('state'), ({ fn }) => fn.countAll().as('count')]).groupBy('state');

function countsOf(rows) {
  const sum = (states) => rows.reduce((all, row) => all + (states.includes(row.state) ? row.count : 0), 0);
  return {
    ...Object.fromEntries(STATES.map((state) => [state, sum(statesUnder(state))])),
    total: sum(STATES),
  };
}

async function listPeople({ db, clock }, staff, day, { state, cursor, limit }) {
  const people = staff
    .selectAll('staff')
    .select(stateOn(day).as('state'))
    .where(
      stateOn(day),
      'in',
      (state ? statesUnder(state) : STATES).map((name) => sql.lit(name)),
    );
  const page = await readPage(people, { cursor, limit }, { by: ['searchText', 'id'] });
  if (page.items.length === 0) return page;

  const ids = page.items.map(({ id }) => id);
  const shifts = await shiftsByEmployee(db, ids, day.date, day.date);
  return mapPage(page, (employee) => {
    const theirs = shifts.get(employee.id);
    return {
      employee,
      state: employee.state,
      locationName: day.locationNames.get(employee.usualLocationId) ?? null,
      day: theirs.length > 0 ? describeDay(theirs, clock.now()) : null,
    };
  });
}

/** A date's counts, and a page of its people by name: all of them, or those in one `state`. */
export async function describeOverview(parts, viewer, query) {
  await assertLeads(parts.db, viewer);
  const day = await readDay(parts, query.date);
  const staff = selectStaff(parts.db, viewer, query);
  const counts = countsOf(await countByState(staff, day).execute());
  const hasPeople = counts[query.state ?? 'total'] > 0;
  const page = hasPeople ? await listPeople(parts, staff, day, query) : { items: [], next: null };
  return { date: day.date, today: day.today, isWorkingDay: day.isWorkingDay, counts, ...page };
}

/** The same counts for each location or department that has people, by name. Those with none come last. */
export async function describeGroups(parts, viewer, { by, ...query }) {
  await assertLeads(parts.db, viewer);
  const day = await readDay(parts, query.date);
  const column = by === 'location' ? 'usualLocationId' : 'department';
  const rows = await countByState(selectStaff(parts.db, viewer, query), day)
    .select(`${column} as value`)
    .groupBy('value')
    .execute();
  const groups = [...new Set(rows.map(({ value }) => value))].map((value) => ({
    value,
    name: (by === 'location' ? day.locationNames.get(value) : value) || null,
    counts: countsOf(rows.filter((row) => row.value === value)),
  }));
  const byName = (one, other) => !one.name - !other.name || one.name.localeCompare(other.name);
  return { items: groups.filter(({ counts }) => counts.total > 0).sort(byName) };
}
