import { shiftDate, wallClockIn } from '../../rules/localTime.js';
import { describeDay, describeOpenYesterday } from '../attendance/history.js';
import { briefPunchesBetween } from '../attendance/records.js';
import { mapPage, readPage } from '../db/paging.js';
import { BY_NAME } from '../employees/queries.js';
import { STANDING } from './queries.js';
import { teamOf } from './team.js';

/** Unsorted, because sorting by status leads SQLite to walk every request ever approved. */
const readAbsences = (db, employeeIds, first, last) =>
  db
    .selectFrom('requests')
    .select(['id', 'employeeId', 'type', 'status', 'startDate', 'endDate'])
    .where('employeeId', 'in', employeeIds)
    .where('status', 'in', STANDING)
    .where('type', '<>', 'overtime')
    .where('endDate', '>=', first)
    .where('startDate', '<=', last)
    .execute();

function describeMember(employee, date, now, punches, absences) {
  const today = punches.filter((punch) => punch.date === date);
  const current = absences.filter(({ startDate, endDate }) => startDate <= date && date <= endDate);
  return {
    employee,
    date,
    day: today.length ? describeDay(today, now) : null,
    openYesterday: describeOpenYesterday(punches, date, now),
    absence: current.find(({ status }) => status === 'approved') ?? current[0] ?? null,
  };
}

/** A page of the viewer's team by name, each on the date that it is at their own workplace. */
export async function listTeamToday({ db, clock, timeZone: companyZone }, viewer, page) {
  const staff = db
    .selectFrom('employees')
    .leftJoin('locations', 'locations.id', 'employees.locationId')
    .select([
      'employees.id',
      'employees.fullName',
      'employees.position',
      'employees.searchText',
      'locations.timeZone',
    ])
    .where('employees.active', '=', 1)
    .where(await teamOf(db, viewer));
  const members = await readPage(staff, page, BY_NAME);
  if (!members.items.length) return members;

  const now = clock.now();
  const zones = [...new Set(members.items.map(({ timeZone }) => timeZone))];
  const todayIn = new Map(zones.map((zone) => [zone, wallClockIn(now, zone ?? companyZone).date]));
  const dates = [...todayIn.values()].sort();
  const ids = members.items.map(({ id }) => id);
  const punches = await briefPunchesBetween(db, ids, shiftDate(dates[0], -1), dates.at(-1));
  const absences = await readAbsences(db, ids, dates[0], dates.at(-1));

  return mapPage(members, (employee) => {
    const theirs = (rows) => rows.filter(({ employeeId }) => employeeId === employee.id);
    return describeMember(employee, todayIn.get(employee.timeZone), now, theirs(punches), theirs(absences));
  });
}
