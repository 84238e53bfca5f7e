import { DAY_MS, wallClock } from '../../rules/localTime.js';
import { tooFast } from '../http/refusal.js';

/**
 * What one account may send in a day, whatever becomes of it. A week's queue is 14 punches, each of up to 17
 * files and 400 KB.
 */
export const DAILY_ALLOWANCES = { files: 2000, bytes: 100 * 1024 * 1024, punches: 100, enrolments: 20 };

// HR uploads a slip for every employee.
const TIMES_FOR_HR = 10;

const MEASURES = Object.keys(DAILY_ALLOWANCES);

/** The date by which use is counted. It is UTC's, so that no change of the company's zone renews it. */
export const allowanceDate = ({ clock }) => wallClock(clock.now(), 0).date;

/** Refuses with a 429, which the phone's queue waits out, once today's allowance of any of `measures` is used. */
export async function assertAllowanceLeft(parts, account, ...measures) {
  const { db, clock, allowances = DAILY_ALLOWANCES } = parts;
  const date = allowanceDate(parts);
  const used = await db
    .selectFrom('dailyUse')
    .select(measures)
    .where('employeeId', '=', account.id)
    .where('date', '=', date)
    .executeTakeFirst();
  const times = account.role === 'hr_admin' ? TIMES_FOR_HR : 1;
  const spent = used && measures.find((measure) => used[measure] >= allowances[measure] * times);
  if (!spent) return;

  const most = allowances[spent] * times;
  const limit = spent === 'bytes' ? `${most / 1024 / 1024} MB` : `${most.toLocaleString('en')} ${spent}`;
  const waitS = Math.ceil((Date.parse(date) + DAY_MS - clock.now()) / 1000);
  const wait = waitS > 3600 ? `${Math.ceil(waitS / 3600)} hours` : 'an hour';
  throw tooFast(`One account can send at most ${limit} a day. Try again in ${wait}.`, waitS);
}

/** Adds `amounts`, such as `{punches: 1}`, to the account's use on `date`. Another date starts from nothing. */
export function countUse(trx, employeeId, date, amounts) {
  const row = Object.fromEntries(MEASURES.map((measure) => [measure, amounts[measure] ?? 0]));
  const added = (sum, measure) =>
    sum
      .case()
      .when('dailyUse.date', '=', date)
      .then(sum(`dailyUse.${measure}`, '+', row[measure]))
      .else(sum.ref(`excluded.${measure}`))
      .end();
  return trx
    .insertInto('dailyUse')
    .values({ employeeId, date, ...row })
    .onConflict((conflict) =>
      conflict.column('employeeId').doUpdateSet((sum) => ({
        date,
        ...Object.fromEntries(MEASURES.map((measure) => [measure, added(sum, measure)])),
      })),
    )
    .execute();
}
