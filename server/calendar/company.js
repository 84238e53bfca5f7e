import { companyForm, isServerZone } from '../../rules/calendarForms.js';
import { isTimeZone, wallClockIn } from '../../rules/localTime.js';
import { differences, recordAudit } from '../audit/audit.js';
import { lockCompany } from '../db/locks.js';
import { checkForm } from '../http/checkForm.js';
import { refusedField } from '../http/refusal.js';
import { readCompanySettings, writeCompanySettings } from './settings.js';

/**
 * @typedef {object} Company
 * @property {string} name Empty until HR gives one.
 * @property {string} timeZone
 * @property {boolean} needsTimeZone The zone is the UTC that servers come with, and nobody chose it.
 */

/** @returns {Promise<Company>} */
export async function readCompany(db) {
  const stored = await readCompanySettings(db, ['companyName', 'timeZone', 'timeZoneChosen']);
  const { companyName: name = '', timeZone, timeZoneChosen } = stored;
  return { name, timeZone, needsTimeZone: !timeZoneChosen && isServerZone(timeZone) };
}

export const companyToday = async (db, now) => wallClockIn(now, (await readCompany(db)).timeZone).date;

/**
 * Gives the company a zone at start-up, and returns it: at first this machine's, or the `configured` one.
 * That applies again only when it changes, so that a restart never undoes HR's choice.
 */
export async function settleTimeZone(db, configured) {
  const { timeZone, timeZoneConfigured } = await readCompanySettings(db, ['timeZone', 'timeZoneConfigured']);
  if (configured && configured !== timeZoneConfigured) {
    await writeCompanySettings(db, {
      timeZone: configured,
      timeZoneConfigured: configured,
      timeZoneChosen: 'yes',
    });
  } else if (!timeZone) {
    await writeCompanySettings(db, { timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone ?? 'UTC' });
  }
  return (await readCompany(db)).timeZone;
}

export function assertTimeZone(timeZone) {
  if (!isTimeZone(timeZone))
    throw refusedField('timeZone', 'invalid_time_zone', 'Enter a time zone such as Asia/Jakarta.');
}

export function saveCompany({ db, clock }, actor, fields) {
  return db.transaction().execute(async (trx) => {
    await lockCompany(trx);
    const before = await readCompany(trx);
    const { name, timeZone } = checkForm(companyForm, { ...before, ...fields });
    assertTimeZone(timeZone);
    const chosen = 'timeZone' in fields && { timeZone, timeZoneChosen: 'yes' };
    await writeCompanySettings(trx, { companyName: name, ...chosen });
    const difference = differences(before, { name, timeZone });
    if (difference) {
      const entry = { entity: 'company', entityId: 'company', action: 'updated', ...difference };
      await recordAudit(trx, { actor, now: clock.now() }, entry);
    }
    return readCompany(trx);
  });
}
