import { plusDays } from '../../rules/localTime.js';
import { describeDay } from '../../rules/workDay.js';
import { mapPage, readPage } from '../db/paging.js';
import { iso } from '../db/values.js';
import { BY_NAME } from '../employees/queries.js';
import { approvedTimeBetween } from '../requests/approvedTime.js';
import { STANDING } from '../requests/queries.js';
import { teamOf } from '../requests/team.js';
import { openSinceYesterday } from './history.js';
import { rejectionDatesBetween } from './records.js';
import { shiftsByEmployee } from './shifts.js';
import { readZones, selectWithUsualLocation, standingIn } from './workplace.js';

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

/** Approved time away counts on the dates that it charged, and a pending request on all that it asks for. */
function absenceOf(date, requests, approvedDays) {
  const approved = requests.find(({ id }) =>
    approvedDays.some((day) => day.requestId === id && day.date === date),
  );
  const isAskedFor = ({ status, startDate, endDate }) =>
    status === 'pending' && startDate <= date && date <= endDate;
  return approved ?? requests.find(isAskedFor) ?? null;
}

/** A page of the viewer's team by name, each on the date that it is in their own zone. */
export async function listTeamToday({ db, clock }, viewer, page) {
  const staff = selectWithUsualLocation(db)
    .select(['employees.id', 'employees.fullName', 'employees.position', 'employees.searchText'])
    .where('employees.active', '=', 1)
    .where(await teamOf(db, viewer));
  const members = await readPage(staff, page, BY_NAME);
  if (!members.items.length) return members;

  const now = clock.now();
  const utcDate = iso(now).slice(0, 10);
  const scope = [members.items.map(({ id }) => id), plusDays(utcDate, -2), plusDays(utcDate, 1)];
  const [zoneOf, shifts, rejections, requests, approvedDays] = await Promise.all([
    readZones(db),
    ...[shiftsByEmployee, rejectionDatesBetween, readAbsences, approvedTimeBetween].map((read) =>
      read(db, ...scope),
    ),
  ]);

  return mapPage(members, (employee) => {
    const theirs = (rows) => rows.filter(({ employeeId }) => employeeId === employee.id);
    const standing = standingIn(zoneOf(employee.usualLocationId), shifts.get(employee.id), now);
    const isToday = ({ date }) => date === standing.date;
    const todays = shifts.get(employee.id).filter(isToday);
    return {
      ...standing,
      employee,
      day: todays.length || theirs(rejections).some(isToday) ? describeDay(todays, now) : null,
      openYesterday: openSinceYesterday(standing),
      absence: absenceOf(standing.date, theirs(requests), approvedDays),
    };
  });
}
