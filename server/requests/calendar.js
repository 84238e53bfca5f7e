import { FIRST_DATE, holidayForm, LAST_DATE, workWeekForm } from '../../rules/calendarForms.js';
import { DEFAULT_WORK_WEEK, WEEKDAYS } from '../../rules/workingDays.js';
import { recordAudit } from '../audit/audit.js';
import { lockCompany } from '../db/locks.js';
import { mapPage, readPage } from '../db/paging.js';
import { fromFlag, fromJson, newId, toJson } from '../db/values.js';
import { checkForm } from '../http/checkForm.js';
import { conflict, found } from '../http/refusal.js';

const WORK_WEEK = 'workWeek';

const presentHoliday = (row) => ({ ...row, withdrawn: fromFlag(row.withdrawn) });

const selectHolidays = (db, first, last) =>
  db
    .selectFrom('holidays')
    .selectAll()
    .where(({ eb, lit }) => eb('withdrawn', '=', lit(0)))
    .where('date', '>=', first)
    .where('date', '<=', last);

async function readWorkWeek(db) {
  const stored = await db
    .selectFrom('settings')
    .select('value')
    .where('key', '=', WORK_WEEK)
    .executeTakeFirst();
  return fromJson(stored?.value) ?? DEFAULT_WORK_WEEK;
}

/** The company's `{workWeek, holidays}` from `first` to `last`, as `rules/workingDays.js` takes it. */
export async function readCalendar(db, first = FIRST_DATE, last = LAST_DATE) {
  const holidays = await selectHolidays(db, first, last).orderBy('date').execute();
  return { workWeek: await readWorkWeek(db), holidays: holidays.map(({ date }) => date) };
}

export async function listHolidays({ db }, { year, ...page }) {
  const [first, last] = year ? [`${year}-01-01`, `${year}-12-31`] : [FIRST_DATE, LAST_DATE];
  return mapPage(await readPage(selectHolidays(db, first, last), page, { by: ['date'] }), presentHoliday);
}

const changeCalendar = (db, change) =>
  db.transaction().execute(async (trx) => {
    await lockCompany(trx);
    return change(trx);
  });

export function saveWorkWeek({ db, clock }, actor, fields) {
  const chosen = checkForm(workWeekForm, fields).workWeek;
  const workWeek = WEEKDAYS.filter((day) => chosen.includes(day));
  return changeCalendar(db, async (trx) => {
    const before = { workWeek: await readWorkWeek(trx) };
    const value = toJson(workWeek);
    await trx
      .insertInto('settings')
      .values({ key: WORK_WEEK, value })
      .onConflict((taken) => taken.column('key').doUpdateSet({ value }))
      .execute();
    const change = {
      entity: 'calendar',
      entityId: WORK_WEEK,
      action: 'updated',
      before,
      after: { workWeek },
    };
    await recordAudit(trx, { actor, now: clock.now() }, change);
    return readCalendar(trx);
  });
}

export function addHoliday({ db, clock }, actor, fields) {
  const values = checkForm(holidayForm, fields);
  return changeCalendar(db, async (trx) => {
    const existing = await selectHolidays(trx, values.date, values.date).executeTakeFirst();
    if (existing) {
      const message = `This date is already a holiday: ${existing.name}`;
      throw conflict('already_holiday', message, { fields: { date: message } });
    }
    const holiday = { id: newId(), ...values, withdrawn: 0 };
    await trx.insertInto('holidays').values(holiday).execute();
    const change = { entity: 'holiday', entityId: holiday.id, action: 'created', after: values };
    await recordAudit(trx, { actor, now: clock.now() }, change);
    return presentHoliday(holiday);
  });
}

/** Makes the date an ordinary day again. The mistaken entry stays on record. */
export function withdrawHoliday({ db, clock }, actor, id, { reason }) {
  return changeCalendar(db, async (trx) => {
    const row = await trx.selectFrom('holidays').selectAll().where('id', '=', id).executeTakeFirst();
    const { date, name, withdrawn } = found(row, 'holiday');
    if (!withdrawn) {
      await trx.updateTable('holidays').set({ withdrawn: 1 }).where('id', '=', id).execute();
      const change = { entity: 'holiday', entityId: id, action: 'withdrawn', before: { date, name } };
      await recordAudit(trx, { actor, now: clock.now(), reason }, change);
    }
    return { id, date, name, withdrawn: true };
  });
}
