import { isHr } from '../../rules/access.js';
import { plusDays, wallClockIn } from '../../rules/localTime.js';
import { absenceOn, clockTimeOf, describeDay } from '../../rules/workDay.js';
import { listDates, listWorkingDays } from '../../rules/workingDays.js';
import { readCalendar } from '../calendar/calendar.js';
import { breaksOf } from '../employees/employment.js';
import { getVisibleEmployee } from '../employees/queries.js';
import { getReference } from '../faces/references.js';
import { findOtherOwner, findPhoneOf } from '../phones/phones.js';
import { findLocation } from '../places/locations.js';
import { approvedTimeBetween } from '../requests/approvedTime.js';
import { isBlockedOn } from './blocking.js';
import { correctionsBetween } from './corrections.js';
import { getPunch, presentPunch, punchesBetween, stands } from './records.js';
import { shiftsBetween } from './shifts.js';
import { Timesheet } from './timesheet.js';
import { standingIn, usualWorkplaceOf } from './workplace.js';

/** How far back Home reminds someone of a shift that lacks an end. */
const REMINDED_FOR_DAYS = 7;

const on = (date, items) => items.filter((item) => item.date === date);

const dayOf = (date, shifts, punches, now) => ({
  date,
  ...describeDay(on(date, shifts), now),
  shifts: on(date, shifts),
  records: on(date, punches).map(presentPunch),
});

export const lastDateOf = (month) => plusDays(`${plusDays(`${month}-28`, 4).slice(0, 7)}-01`, -1);

async function readEmployment(db, employee, range) {
  const [calendar, approved, breaks] = await Promise.all([
    readCalendar(db, ...range),
    approvedTimeBetween(db, [employee.id], ...range),
    breaksOf(db, [employee.id]),
  ]);
  return {
    ...employee,
    breaks: breaks.get(employee.id),
    approved,
    workingDays: listWorkingDays(...range, calendar),
  };
}

function listAbsences({ approved, workingDays, ...employment }, [first, last], { today, shifts }) {
  return listDates(first, last)
    .filter((date) => !on(date, shifts).length)
    .map((date) => {
      const approvedTypes = on(date, approved).map(({ type }) => type);
      const isWorkingDay = workingDays.includes(date);
      return { date, status: absenceOn(date, employment, { isWorkingDay, today, approvedTypes }) };
    })
    .filter(({ status }) => status);
}

/** A month's days with punches, newest first, and beside them the days away and the proposed corrections. */
export async function listMonth({ db, clock }, viewer, { month, employeeId = viewer.id }) {
  const employee = await getVisibleEmployee(db, viewer, employeeId);
  const now = clock.now();
  const today = wallClockIn(now, (await usualWorkplaceOf(db, employee)).timeZone).date;
  month ??= today.slice(0, 7);
  const range = [`${month}-01`, lastDateOf(month)];
  const [shifts, punches, corrections, employment] = await Promise.all([
    shiftsBetween(db, employeeId, ...range),
    punchesBetween(db, employeeId, ...range),
    correctionsBetween(db, employeeId, ...range),
    readEmployment(db, employee, range),
  ]);
  const dates = [...new Set(punches.map(({ date }) => date))].sort().reverse();
  return {
    items: dates.map((date) => dayOf(date, shifts, punches, now)),
    next: null,
    absences: listAbsences(employment, range, { today, shifts }),
    corrections,
  };
}

/** The clock-in of a shift that is still running after its own midnight. */
export function openSinceYesterday({ state, shift, date }) {
  if (state !== 'clocked_in' || shift.date >= date) return null;
  return { date: shift.date, in: clockTimeOf(shift.clockIn), timestamp: shift.clockIn.timestamp };
}

/** What the phone needs, and keeps, to offer the next punch without a connection. */
export async function describeToday({ db, clock }, employee) {
  const now = clock.now();
  const usual = await usualWorkplaceOf(db, employee);
  const usualDate = wallClockIn(now, usual.timeZone).date;
  const range = [plusDays(usualDate, -REMINDED_FOR_DAYS), plusDays(usualDate, 1)];
  const shifts = await shiftsBetween(db, employee.id, ...range);
  const standing = standingIn(usual.timeZone, shifts, now);
  const { date } = standing;
  const punches = await punchesBetween(db, employee.id, plusDays(date, -1), date);
  return {
    ...standing,
    shifts,
    corrections: await correctionsBetween(db, employee.id, ...range),
    location: employee.locationId && usual.location.active ? usual.location : null,
    day: on(date, punches).length ? dayOf(date, shifts, punches, now) : null,
    openYesterday: openSinceYesterday(standing),
    blocked: employee.workMode === 'head_office' && isBlockedOn(date, punches),
  };
}

/** The location as it was when the punch was judged. */
async function circleOf(db, { locationId, circleLat, circleLng, circleRadiusM }) {
  const location = await findLocation(db, locationId);
  if (circleRadiusM == null) return location;
  return { ...location, latitude: circleLat, longitude: circleLng, radiusM: circleRadiusM };
}

/** What HR weighs a punch against. */
async function evidenceForHr(db, punch, { joinedOn, leftOn }) {
  const { employeeId, faceReferenceId, deviceHash, mode } = punch;
  const rivalId = !stands(punch) && (await Timesheet.open(db, employeeId, punch.date)).locate(punch).rivalId;
  const isOtherPhone =
    mode === 'head_office' && deviceHash && deviceHash !== (await findPhoneOf(db, employeeId));
  return {
    joinedOn,
    leftOn,
    referencePhotoKeys: faceReferenceId ? (await getReference(db, faceReferenceId)).photoKeys : [],
    replaces: rivalId ? presentPunch(await getPunch(db, rivalId)) : null,
    mayTrustPhone: Boolean(isOtherPhone),
    phoneOwnerName: isOtherPhone ? await findOtherOwner(db, employeeId, deviceHash) : null,
  };
}

export async function viewPunch({ db }, viewer, id) {
  const punch = await getPunch(db, id);
  const employee = await getVisibleEmployee(db, viewer, punch.employeeId);
  return {
    ...presentPunch(punch),
    employeeName: employee.fullName,
    location: await circleOf(db, punch),
    referencePhotoKeys: [],
    ...(isHr(viewer) && (await evidenceForHr(db, punch, employee))),
  };
}
