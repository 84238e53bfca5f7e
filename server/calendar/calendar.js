import { FIRST_DATE, holidayForm, LAST_DATE, workWeekForm } from '../../rules/calendarForms.js';
import { DEFAULT_WORK_WEEK, WEEKDAYS, workWeekOn } from '../../rules/workingDays.js';
import { recordAudit } from '../audit/audit.js';
import { lockCompany } from '../db/locks.js';
import { mapPage, readPage } from '../db/paging.js';
import { fromFlag, fromJson, newId, toJson } from '../db/values.js';
import { noteChangedDays } from '../exportLog/exportLog.js';
import { checkForm } from '../http/checkForm.js';
import { conflict, found, refusedField } from '../http/refusal.js';
import { companyToday } from './company.js';
import { readCompanySettings, writeCompanySettings } from './settings.js';

const presentHoliday = (row) => ({ ...row, withdrawn: fromFlag(row.withdrawn) });

const selectHolidays = (db, first, last) =>
  db
    .selectFrom('holidays')
    .selectAll()
    .where(({ eb, lit }) => eb('withdrawn', '=', lit(0)))
    .where('date', '>=', first)
    .where('date', '<=', last);

/** `workWeek` is the week that held before the first of the dated changes. */
async function readWorkWeeks(db) {
  const { workWeek, workWeekChanges } = await readCompanySettings(db, ['workWeek', 'workWeekChanges']);
  const first = { startsOn: FIRST_DATE, workWeek: fromJson(workWeek) ?? DEFAULT_WORK_WEEK };
  return [first, ...(fromJson(workWeekChanges) ?? [])];
}

/**
 * Every working week, and the holidays from `first` to `last`.
 * @returns {Promise<import('../../rules/workingDays.js').Calendar>}
 */
export async function readCalendar(db, first = FIRST_DATE, last = LAST_DATE) {
  const holidays = await selectHolidays(db, first, last).orderBy('date').execute();
  const workWeeks = await readWorkWeeks(db);
  return { workWeek: workWeeks[0].workWeek, workWeeks, holidays: holidays.map(({ date }) => date) };
}

/** The whole calendar, with today's week as its `workWeek`. */
export async function viewCalendar(db, now) {
  const calendar = await readCalendar(db);
  return { ...calendar, workWeek: workWeekOn(await companyToday(db, now), calendar) };
}

export async function listHolidays({ db }, { year, ...page }) {
  const [first, last] = year ? [`${year}-01-01`, `${year}-12-31`] : [FIRST_DATE, LAST_DATE];
  return mapPage(await readPage(selectHolidays(db, first, last), page, { by: ['date'] }), presentHoliday);
}

// Each change calls `onCalendarChange(trx, change, first, last)`, and its reply holds that as `approvedLeave`.
const changeCalendar = (db, change) =>
  db.transaction().execute(async (trx) => {
    await lockCompany(trx);
    return change(trx);
  });

/** The week holds from `startsOn` onwards, in place of any that was to start later. */
export function saveWorkWeek({ db, clock, onCalendarChange }, actor, fields) {
  const chosen = checkForm(workWeekForm, fields);
  const workWeek = WEEKDAYS.filter((day) => chosen.workWeek.includes(day));
  return changeCalendar(db, async (trx) => {
    const now = clock.now();
    const today = await companyToday(trx, now);
    const startsOn = chosen.startsOn ?? today;
    if (startsOn < today)
      throw refusedField(
        'startsOn',
        'starts_in_past',
        'A new week starts today or later. The past stays as it was.',
      );

    const workWeeks = await readWorkWeeks(trx);
    const earlier = workWeeks.filter((week) => week.startsOn < startsOn);
    const isNew = String(earlier.at(-1).workWeek) !== String(workWeek);
    const changes = [...earlier.slice(1), ...(isNew ? [{ startsOn, workWeek }] : [])];
    await writeCompanySettings(trx, { workWeekChanges: toJson(changes) });
    const entry = {
      entity: 'calendar',
      entityId: 'workWeek',
      action: 'updated',
      before: { workWeek: workWeekOn(startsOn, { workWeeks }) },
      after: { workWeek, startsOn },
    };
    await recordAudit(trx, { actor, now }, entry);
    const change = { actor, now, reason: 'The working week changed' };
    const approvedLeave = await onCalendarChange(trx, change, startsOn, LAST_DATE);
    return { ...(await viewCalendar(trx, now)), approvedLeave };
  });
}

export function addHoliday({ db, clock, onCalendarChange }, actor, fields) {
  const values = checkForm(holidayForm, fields);
  return changeCalendar(db, async (trx) => {
    const existing = await selectHolidays(trx, values.date, values.date).executeTakeFirst();
    if (existing) {
      const message = `This date is already a holiday: ${existing.name}`;
      throw conflict('already_holiday', message, { fields: { date: message } });
    }
    const holiday = { id: newId(), ...values, withdrawn: 0 };
    await trx.insertInto('holidays').values(holiday).execute();
    const now = clock.now();
    await recordAudit(
      trx,
      { actor, now },
      { entity: 'holiday', entityId: holiday.id, action: 'created', after: values },
    );
    await noteChangedDays(trx, null, [values.date]);
    const change = { actor, now, reason: `${values.name} became a holiday` };
    return {
      ...presentHoliday(holiday),
      approvedLeave: await onCalendarChange(trx, change, values.date, values.date),
    };
  });
}

/** Makes the date an ordinary day again. The mistaken entry stays on record. */
export function withdrawHoliday({ db, clock, onCalendarChange }, actor, id, { reason }) {
  return changeCalendar(db, async (trx) => {
    const row = await trx.selectFrom('holidays').selectAll().where('id', '=', id).executeTakeFirst();
    const { date, name, withdrawn } = found(row, 'holiday');
    const holiday = { id, date, name, withdrawn: true };
    if (withdrawn) return holiday;

    const now = clock.now();
    await trx.updateTable('holidays').set({ withdrawn: 1 }).where('id', '=', id).execute();
    await recordAudit(
      trx,
      { actor, now, reason },
      { entity: 'holiday', entityId: id, action: 'withdrawn', before: { date, name } },
    );
    await noteChangedDays(trx, null, [date]);
    const change = { actor, now, reason: `${name} is no longer a holiday` };
    return { ...holiday, approvedLeave: await onCalendarChange(trx, change, date, date) };
  });
}
