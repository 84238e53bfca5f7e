import { isDeepStrictEqual } from 'node:util';
import { plusDays } from '../../rules/localTime.js';
import { inTimeOrder } from '../../rules/shift.js';
import { describeDay, minutesLate } from '../../rules/workDay.js';
import { insertAll } from '../db/batches.js';
import { toFlag } from '../db/values.js';
import { noteChangedDays } from '../exportLog/exportLog.js';

/**
 * A shift as stored. Its id is its first punch's.
 * @typedef {import('../../rules/shift.js').Shift & {id: string, employeeId: string, timeZone: string,
 *   locationId: ?string, workingDay: boolean, startsAt: ?string, graceMinutes: number, lateMinutes: number}} StoredShift
 */

/** A day for the longest shift, and another for the zones of the world. */
const NEIGHBOURING_DAYS = [-2, -1, 0, 1, 2];

const endOf = (id, timestamp, utcOffsetMinutes, status) =>
  timestamp && { id, timestamp, utcOffsetMinutes, status };

const fromRow = (row) => ({
  id: row.id,
  employeeId: row.employeeId,
  date: row.date,
  timeZone: row.timeZone,
  dayEndsAt: row.dayEndsAt,
  locationId: row.locationId,
  workingDay: row.workingDay === 1,
  overnight: row.overnight === 1,
  startsAt: row.startsAt,
  graceMinutes: row.graceMinutes,
  lateMinutes: row.lateMinutes,
  clockIn: endOf(row.inId, row.inAt, row.inOffset, row.inStatus),
  clockOut: endOf(row.outId, row.outAt, row.outOffset, row.outStatus),
});

const endColumns = (kind, end) => ({
  [`${kind}Id`]: end?.id ?? null,
  [`${kind}At`]: end?.timestamp ?? null,
  [`${kind}Offset`]: end?.utcOffsetMinutes ?? null,
  [`${kind}Status`]: end?.status ?? null,
});

function toRows(shifts) {
  return shifts.map((shift) => {
    const { clockIn, clockOut, ...terms } = shift;
    const isFirstOfDate = shift === shifts.find((other) => other.clockIn && other.date === shift.date);
    return {
      ...terms,
      id: (clockIn ?? clockOut).id,
      workingDay: toFlag(shift.workingDay),
      overnight: toFlag(shift.overnight),
      lateMinutes: isFirstOfDate ? minutesLate(shift) : 0,
      ...endColumns('in', clockIn),
      ...endColumns('out', clockOut),
    };
  });
}

/** What a shift's line in the export needs. */
export const PAYROLL_COLUMNS = [
  'employeeId',
  'date',
  'dayEndsAt',
  'workingDay',
  'overnight',
  'lateMinutes',
  'inAt',
  'inOffset',
  'inStatus',
  'outAt',
  'outOffset',
  'outStatus',
];

const read = async (query, columns) =>
  (await (columns ? query.select(columns) : query.selectAll()).execute()).map(fromRow);

/** @returns {Promise<Map<string, StoredShift[]>>} Each employee's shifts from `first` to `last`. */
export async function shiftsByEmployee(db, employeeIds, first, last, columns) {
  const byEmployee = new Map(employeeIds.map((id) => [id, []]));
  const shifts = db
    .selectFrom('shifts')
    .where('employeeId', 'in', employeeIds)
    .where('date', '>=', first)
    .where('date', '<=', last);
  for (const shift of await read(shifts, columns)) byEmployee.get(shift.employeeId).push(shift);
  return new Map(employeeIds.map((id) => [id, inTimeOrder(byEmployee.get(id))]));
}

/** @returns {Promise<StoredShift[]>} */
export const shiftsBetween = async (db, employeeId, first, last) =>
  (await shiftsByEmployee(db, [employeeId], first, last)).get(employeeId);

/** The same as they are shown: `{date, in, out, hours, status}` and more, for each shift. */
export const describeShifts = async ({ db, clock }, employeeId, first, last) =>
  (await shiftsBetween(db, employeeId, first, last)).map((shift) => ({
    date: shift.date,
    ...describeDay([shift], clock.now()),
  }));

/** Every shift that a punch on one of these dates could touch. */
export async function shiftsAround(db, employeeId, ...dates) {
  const around = new Set(dates.flatMap((date) => NEIGHBOURING_DAYS.map((days) => plusDays(date, days))));
  return inTimeOrder(
    await read(
      db
        .selectFrom('shifts')
        .where('employeeId', '=', employeeId)
        .where('date', 'in', [...around]),
    ),
  );
}

/** Writes the difference between the shifts as they were read and as they are now. */
export async function saveShifts(trx, employeeId, stored, shifts) {
  const [before, after] = [toRows(stored), toRows(shifts)];
  const notIn = (rows) => (row) => !rows.some((other) => isDeepStrictEqual(other, row));
  const [outdated, fresh] = [before.filter(notIn(after)), after.filter(notIn(before))];
  const ids = outdated.map(({ id }) => id);
  if (ids.length) await trx.deleteFrom('shifts').where('id', 'in', ids).execute();
  await insertAll(trx, 'shifts', fresh);
  await noteChangedDays(trx, employeeId, [...new Set([...outdated, ...fresh].map(({ date }) => date))]);
}
