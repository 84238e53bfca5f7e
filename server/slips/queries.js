import { isHr, maySeePrivateRecords } from '../../rules/access.js';
import { addUp, toMajor } from '../../rules/money.js';
import { mapPage, readPage } from '../db/paging.js';
import { fromJson } from '../db/values.js';
import { forbidden, found, Refusal } from '../http/refusal.js';

const selectSlips = (db) => db.selectFrom('slips').selectAll();

export const getSlip = async (db, id) =>
  found(await selectSlips(db).where('slips.id', '=', id).executeTakeFirst(), 'slip');

/** The slips of a period that have not been withdrawn. An employee has at most one. */
export const selectCurrentSlips = (db, { type, period }) =>
  db
    .selectFrom('slips')
    .select(['id', 'employeeId', 'currency', 'lines'])
    .where('type', '=', type)
    .where('period', '=', period)
    .where('withdrawnAt', 'is', null);

const summarise = (row) => ({ ...row, withdrawn: row.withdrawnAt != null });

export function presentSlip(row) {
  const lines = fromJson(row.lines);
  const { earnings, deductions, net } = addUp(lines);
  const major = (minor) => toMajor(minor, row.currency);
  return {
    ...summarise(row),
    lines: lines.map(({ label, kind, minor }) => ({ label, kind, amount: major(minor) })),
    totalEarnings: major(earnings),
    totalDeductions: major(deductions),
    net: major(net),
  };
}

/** A slip is for its employee until it is withdrawn, and for HR always. */
export function assertMayRead(viewer, slip) {
  if (!maySeePrivateRecords(viewer, { id: slip.employeeId })) throw forbidden();
  if (slip.withdrawnAt && !isHr(viewer))
    throw new Refusal(404, 'slip_withdrawn', 'HR has withdrawn this slip.');
}

export async function viewSlip({ db }, viewer, id) {
  const slip = await getSlip(db, id);
  assertMayRead(viewer, slip);
  return presentSlip(slip);
}

/** The viewer's current slips, latest period first. HR can name an employee, or all, and then sees withdrawn ones too. */
export async function listSlips({ db }, viewer, { type, period, employeeId, all, ...page }) {
  const everyone = all === 'true';
  if (!isHr(viewer) && (everyone || (employeeId ?? viewer.id) !== viewer.id)) throw forbidden();
  const withWithdrawn = isHr(viewer) && (everyone || employeeId != null);
  const slips = selectSlips(db)
    .$if(!everyone || employeeId != null, (query) => query.where('employeeId', '=', employeeId ?? viewer.id))
    .$if(!withWithdrawn, (query) => query.where('withdrawnAt', 'is', null))
    .$if(type != null, (query) => query.where('type', '=', type))
    .$if(period != null, (query) => query.where('period', '=', period));
  return mapPage(
    await readPage(slips, page, { by: ['slips.period', 'slips.id'], descending: true }),
    summarise,
  );
}

/** The newer of the latest pay slip and the latest bonus slip, so that correcting an old month changes nothing. */
export async function findLatestSlip({ db }, employee) {
  // Asked for by type, SQLite would walk the whole company's slips of that type.
  const slips = await db
    .selectFrom('slips')
    .select(['id', 'type', 'period'])
    .where('employeeId', '=', employee.id)
    .where('withdrawnAt', 'is', null)
    .orderBy('period', 'desc')
    .execute();
  const [pay, bonus] = ['pay', 'holiday_bonus'].map((type) => slips.find((slip) => slip.type === type));
  if (!pay || !bonus) return pay ?? bonus ?? null;
  // Ids sort by when they were made.
  return bonus.id > pay.id && bonus.period >= pay.period.slice(0, 4) ? bonus : pay;
}
