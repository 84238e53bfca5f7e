import { plusDays } from '../../rules/localTime.js';
import { overlaps } from '../../rules/requestChecks.js';
import { countWorkingDays, listDates, listWorkingDays } from '../../rules/workingDays.js';
import { readCalendar } from '../calendar/calendar.js';
import { daysOfRequest } from './approvedTime.js';
import { standingRequestsBetween, viewRequest } from './queries.js';

/** How far either side of a request its neighbours are looked for. */
const NEARBY_DAYS = 21;

/** The sick requests that make one absence with `request`: no working day lies between one and the next. */
function adjoiningSickness(request, others, calendar) {
  const adjoin = (earlier, later) =>
    !countWorkingDays(plusDays(earlier.endDate, 1), plusDays(later.startDate, -1), calendar);
  const spells = [request, ...others.filter(({ type }) => type === 'sick')].sort((one, other) =>
    one.startDate.localeCompare(other.startDate),
  );
  const absences = [];
  spells.forEach((spell, index) => {
    if (index && adjoin(spells[index - 1], spell)) absences.at(-1).push(spell);
    else absences.push([spell]);
  });
  return absences.find((absence) => absence.includes(request)).filter((spell) => spell !== request);
}

/** Each date that approved leave charged or covers, with what speaks against its being so. */
function describeLeaveDays(leave, stored, { calendar, others, shifts }) {
  const working = new Set(listWorkingDays(leave.startDate, leave.endDate, calendar));
  const releases = new Map(stored.map(({ date, releasedAs }) => [date, releasedAs]));
  const sickness = others.filter(({ type, status }) => type === 'sick' && status === 'approved');

  function clashOn(date) {
    if (releases.get(date) === 'given_back') return null;
    if (releases.get(date) !== null) return working.has(date) ? 'not_charged' : null;
    if (!working.has(date)) return 'day_off';
    if (sickness.some(({ startDate, endDate }) => startDate <= date && date <= endDate)) return 'sick';
    return shifts.some((shift) => shift.date === date) ? 'worked' : null;
  }
  return listDates(leave.startDate, leave.endDate)
    .filter((date) => working.has(date) || releases.has(date))
    .map((date) => ({
      date,
      charged: releases.get(date) === null,
      workingDay: working.has(date),
      clash: clashOn(date),
    }));
}

/** Overtime in the small hours may lie in the shift of the day before. */
async function shiftsDuring(parts, { employeeId, type, startDate, endDate }) {
  const shifts = await parts.describeShifts(parts, employeeId, plusDays(startDate, -1), endDate);
  const runsInto = (shift) => type === 'overtime' && shift.in && shift.out && shift.out < shift.in;
  return shifts.filter(
    (shift) =>
      shift.status !== 'rejected' && (shift.in || shift.out) && (shift.date >= startDate || runsInto(shift)),
  );
}

/** One request with what bears on deciding it: the clock times of its dates, and the requests that it meets. */
export async function viewWithSurroundings(parts, viewer, id) {
  const { db } = parts;
  const request = await viewRequest(db, viewer, id);
  const { type, status, employeeId, startDate, endDate } = request;
  const [first, last] = [plusDays(startDate, -NEARBY_DAYS), plusDays(endDate, NEARBY_DAYS)];
  const calendar = await readCalendar(db, first, last);
  const others = (await standingRequestsBetween(db, employeeId, first, last)).filter(
    (other) => other.id !== id,
  );
  const shifts = await shiftsDuring(parts, request);
  const isCharged = type === 'leave' && status === 'approved';
  return {
    ...request,
    shifts,
    clashing: others.filter((other) => other.type !== type && overlaps(other, request)),
    adjoining: type === 'sick' ? adjoiningSickness(request, others, calendar) : [],
    leaveDays: isCharged
      ? describeLeaveDays(request, await daysOfRequest(db, id), { calendar, others, shifts })
      : [],
  };
}
