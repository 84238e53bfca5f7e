import { endOfDay, wallClockIn } from '../../rules/localTime.js';
import { dateOfShift, END_OF, placePunch, withoutPunch, withPunch } from '../../rules/shift.js';
import { countWorkingDays } from '../../rules/workingDays.js';
import { recordAudit } from '../audit/audit.js';
import { readCalendar } from '../calendar/calendar.js';
import { fromJson, iso } from '../db/values.js';
import { findLocation } from '../places/locations.js';
import { stands, wallClockOf } from './records.js';
import { rebuildReviewItems } from './reviewItems.js';
import { saveShifts, shiftsAround } from './shifts.js';

/** What the audit trail keeps of a punch. */
function audited(punch) {
  const { date, time } = wallClockOf(punch);
  const { status, timestamp, kind } = punch;
  return { status, timestamp, date, time, kind, reasons: fromJson(punch.reasons) };
}

/**
 * One employee's punches and shifts around some dates, and the only way in which they change. It is opened in a
 * transaction that holds the employee's lock. `save` ends the work, and brings HR's review list up to date.
 */
export class Timesheet {
  #trx;
  #employeeId;
  #stored;
  #nightLocations;
  /** The dates whose punches or shifts have changed. */
  changedDates = new Set();

  static async open(trx, employeeId, ...dates) {
    const sheet = new Timesheet();
    sheet.#trx = trx;
    sheet.#employeeId = employeeId;
    sheet.shifts = sheet.#stored = await shiftsAround(trx, employeeId, ...dates);
    sheet.#nightLocations = await trx
      .selectFrom('locations')
      .select(['id', 'overnight', 'startsAt'])
      .where('overnight', '=', 1)
      .execute();
    return sheet;
  }

  /**
   * The Placement of a punch `{id, kind, timestamp, timeZone, locationId}`, leaving out itself and `ignoredId`.
   * Its `columns` are its date and time as they are stored: a clock-out is told in its shift's zone.
   */
  locate(punch, ignoredId) {
    const { id, kind, timestamp } = punch;
    const others = withoutPunch(withoutPunch(this.shifts, id), ignoredId);
    const location = this.#nightLocations.find((each) => each.id === punch.locationId);
    const wall = wallClockIn(timestamp, punch.timeZone);
    const date = kind === 'in' ? dateOfShift(wall, location) : wall.date;
    const place = placePunch({ kind, timestamp, date, overnight: Boolean(location) }, others);
    const { timeZone } = (kind === 'out' && (place.joins ?? place.rival)) || punch;
    const { utcOffsetMinutes } = wallClockIn(timestamp, timeZone);
    return {
      ...place,
      rivalId: place.rival?.[END_OF[kind]].id,
      columns: { date: place.date, timestamp, timeZone, utcOffsetMinutes },
    };
  }

  /** Stores a new punch, whose date and time came from `locate`. With an `action`, it is audited. */
  async add(punch, change, action) {
    await this.#trx.insertInto('attendance').values(punch).execute();
    this.changedDates.add(punch.date);
    if (stands(punch)) await this.#join(punch);
    if (action) await this.audit(change, action, null, punch);
  }

  /** Changes a stored punch; with columns from `locate`, also its shift. The server's own verdict and time stay on the record. */
  async revise(before, values, change, action) {
    const columns = {
      ...values,
      revision: before.revision + 1,
      originalStatus: before.originalStatus ?? before.status,
      originalTimestamp: before.originalTimestamp ?? before.timestamp,
    };
    const after = { ...before, ...columns };
    await this.#trx.updateTable('attendance').set(columns).where('id', '=', before.id).execute();
    this.changedDates.add(before.date).add(after.date);

    if (stands(before) && stands(after) && !values.timestamp) {
      this.#changeEnd(after, { status: after.status });
    } else {
      this.shifts = withoutPunch(this.shifts, before.id);
      if (stands(after)) await this.#join(after);
    }
    await this.audit(change, action, before, after);
    return after;
  }

  audit(change, action, before, after) {
    const entry = { entity: 'attendance', entityId: after.id, action, after: audited(after) };
    return recordAudit(this.#trx, change, { ...entry, before: before && audited(before) });
  }

  async save() {
    await saveShifts(this.#trx, this.#employeeId, this.#stored, this.shifts);
    await rebuildReviewItems(this.#trx, this.#employeeId, [...this.changedDates], this.shifts);
  }

  #changeEnd({ id, kind }, values) {
    const end = END_OF[kind];
    this.shifts = this.shifts.map((shift) =>
      shift[end]?.id === id ? { ...shift, [end]: { ...shift[end], ...values } } : shift,
    );
  }

  async #join(punch) {
    const { joins } = placePunch(punch, this.shifts);
    const closesShift = punch.kind === 'out' && joins;
    this.shifts = withPunch(this.shifts, punch, closesShift ? joins : await this.#termsFor(punch));
    if (joins && !closesShift) await this.#refile(joins, punch);
  }

  /** A clock-out that stood alone takes the date and zone of the clock-in that it has found. */
  async #refile({ clockOut, date: formerDate }, { date, timeZone }) {
    const { utcOffsetMinutes } = wallClockIn(clockOut.timestamp, timeZone);
    await this.#trx
      .updateTable('attendance')
      .set({ date, timeZone, utcOffsetMinutes })
      .where('id', '=', clockOut.id)
      .execute();
    this.#changeEnd({ id: clockOut.id, kind: 'out' }, { utcOffsetMinutes });
    this.changedDates.add(formerDate);
  }

  /** What holds for a shift that this punch begins. A date that has begun keeps the terms that it began with. */
  async #termsFor({ date, timeZone, locationId = null }) {
    const sameDate = this.#stored.filter((shift) => shift.date === date);
    const terms =
      sameDate.find((shift) => shift.locationId === locationId) ??
      (await findLocation(this.#trx, locationId));
    return {
      employeeId: this.#employeeId,
      date,
      timeZone,
      dayEndsAt: iso(endOfDay(date, timeZone)),
      locationId,
      workingDay:
        sameDate[0]?.workingDay ??
        countWorkingDays(date, date, await readCalendar(this.#trx, date, date)) > 0,
      overnight: terms?.overnight ?? false,
      startsAt: terms?.startsAt ?? null,
      graceMinutes: terms?.graceMinutes ?? 0,
    };
  }
}
