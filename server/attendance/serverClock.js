// A live punch takes the server's time, so a wrong server clock would change pay unseen. Phones set theirs from
// the network: `clockDoubts` holds the live punches that disagreed with the server since the last one that agreed.
import { MINUTE_MS } from '../../rules/localTime.js';
import { activeAdministrators } from '../auth/access.js';
import { lockEmployee } from '../db/locks.js';
import { fromJson, toJson } from '../db/values.js';
import { tell } from '../inbox/tell.js';
import { getPunch, hasReason, stands } from './records.js';
import { Timesheet } from './timesheet.js';

const SEVERAL_PHONES = 3;
const ALIKE_MS = 2 * MINUTE_MS;

const alike = (phoneAheadMs) => (doubt) =>
  doubt.between('phoneAheadMs', phoneAheadMs - ALIKE_MS, phoneAheadMs + ALIKE_MS);

/** Notes what a punch says of the server's clock. `isInDoubt` once several people's phones say the same. */
export async function compareWithServerClock(trx, { row, drifted, circumstances }) {
  if (!circumstances.live) return { isInDoubt: false };
  if (!drifted) {
    await trx.deleteFrom('clockDoubts').execute();
    return { isInDoubt: false };
  }
  const phoneAheadMs = Date.parse(row.deviceTimestamp) - Date.parse(row.timestamp);
  await trx
    .insertInto('clockDoubts')
    .values({ punchId: row.id, employeeId: row.employeeId, phoneAheadMs, flagged: 0 })
    .execute();
  const witnesses = await trx
    .selectFrom('clockDoubts')
    .select('employeeId')
    .distinct()
    .where(alike(phoneAheadMs))
    .limit(SEVERAL_PHONES)
    .execute();
  return { isInDoubt: witnesses.length === SEVERAL_PHONES, phoneAheadMs };
}

/** How far the phones are ahead of the server, in whole minutes, or null while its clock is not in doubt. */
export async function readServerClockError(db) {
  const doubt = await db
    .selectFrom('clockDoubts')
    .select('phoneAheadMs')
    .where('flagged', '=', 1)
    .limit(1)
    .executeTakeFirst();
  return doubt ? Math.round(doubt.phoneAheadMs / MINUTE_MS) : null;
}

async function flagPunch(trx, { punchId, employeeId }, now) {
  await lockEmployee(trx, employeeId);
  await trx.updateTable('clockDoubts').set({ flagged: 1 }).where('punchId', '=', punchId).execute();
  const punch = await getPunch(trx, punchId);
  if (!stands(punch) || punch.decidedBy || hasReason(punch, 'server_clock')) return;
  const sheet = await Timesheet.open(trx, employeeId, punch.date);
  const reasons = toJson([...fromJson(punch.reasons), 'server_clock']);
  await sheet.revise(punch, { status: 'flagged', reasons }, { actor: null, now }, 'flagged');
  await sheet.save();
}

async function warnHr(trx, now) {
  const message = {
    about: 'review',
    tone: 'error',
    title: 'The server’s clock seems to be wrong',
    text: 'Several phones disagree with it alike. Punches are flagged until it is set right.',
  };
  const administrators = await activeAdministrators(trx);
  await tell(
    trx,
    now,
    administrators.map(({ id }) => ({ ...message, to: id })),
  );
}

/** Flags the punches that were taken on trust before enough phones had disagreed, and warns HR once. */
export async function flagServerClock({ db, clock }, { phoneAheadMs }) {
  const inTransaction = (work) => db.transaction().execute(work);
  if ((await readServerClockError(db)) === null) await inTransaction((trx) => warnHr(trx, clock.now()));
  const doubts = await db
    .selectFrom('clockDoubts')
    .selectAll()
    .where(alike(phoneAheadMs))
    .where('flagged', '=', 0)
    .execute();
  for (const doubt of doubts) await inTransaction((trx) => flagPunch(trx, doubt, clock.now()));
}
