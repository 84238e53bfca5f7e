import { isHr } from '../../rules/access.js';
import { wallClockIn } from '../../rules/localTime.js';
import { placePunch, standingPunch, summariseDay } from '../../rules/workDay.js';
import { getVisibleEmployee } from '../employees/queries.js';
import { getReference } from '../faces/references.js';
import { findLocation, workplaceOf } from '../places/locations.js';
import { isBlocked } from './blocking.js';
import { getPunch, localTimeOf, presentPunch, punchesBetween, withDayBefore } from './records.js';

/** One day of one employee, from its punch rows. */
export function describeDay(punches, now) {
  const { clockIn, clockOut, status, hours, hoursAwaitingReview, missingClockOut } = summariseDay(
    punches,
    now,
  );
  const times = { in: localTimeOf(clockIn), out: localTimeOf(clockOut) };
  return { date: punches[0].date, ...times, hours, hoursAwaitingReview, status, missingClockOut };
}

const dayWithRecords = (punches, now) => ({
  ...describeDay(punches, now),
  records: punches.map(presentPunch),
});

/** A month's days, newest first. */
export async function listMonth(parts, viewer, { month, employeeId = viewer.id }) {
  const employee = await getVisibleEmployee(parts.db, viewer, employeeId);
  const now = parts.clock.now();
  month ??= wallClockIn(now, (await workplaceOf(parts, employee)).timeZone).date.slice(0, 7);
  const punches = await punchesBetween(parts.db, employeeId, `${month}-01`, `${month}-31`);
  const dates = [...new Set(punches.map(({ date }) => date))].sort().reverse();
  const items = dates.map((day) =>
    dayWithRecords(
      punches.filter(({ date }) => date === day),
      now,
    ),
  );
  return { items, next: null };
}

/** Yesterday's clock-in, while a clock-out at `now` would be filed under it. `punches` cover both days. */
export function describeOpenYesterday(punches, date, now) {
  const filedUnder = placePunch({ kind: 'out', time: now, date }, punches).date;
  if (filedUnder === date) return null;
  const clockIn = standingPunch(
    punches.filter((punch) => punch.date === filedUnder),
    'in',
  );
  return { date: filedUnder, in: localTimeOf(clockIn), timestamp: clockIn.timestamp };
}

/** What the phone needs, and keeps, to offer the next punch without a connection. */
export async function describeToday(parts, employee) {
  const now = parts.clock.now();
  const { location, timeZone } = await workplaceOf(parts, employee);
  const { date, utcOffsetMinutes } = wallClockIn(now, timeZone);
  const punches = await punchesBetween(parts.db, employee.id, ...withDayBefore(date));
  const today = punches.filter((punch) => punch.date === date);
  return {
    date,
    timeZone,
    utcOffsetMinutes,
    location,
    day: today.length ? dayWithRecords(today, now) : null,
    openYesterday: describeOpenYesterday(punches, date, now),
    blocked: employee.workMode === 'head_office' && isBlocked(today),
  };
}

export async function viewPunch({ db }, viewer, id) {
  const punch = await getPunch(db, id);
  const employee = await getVisibleEmployee(db, viewer, punch.employeeId);
  const reference = isHr(viewer) && punch.faceReferenceId && (await getReference(db, punch.faceReferenceId));
  return {
    ...presentPunch(punch),
    employeeName: employee.fullName,
    location: await findLocation(db, punch.locationId),
    referencePhotoKeys: reference ? reference.photoKeys : [],
  };
}
