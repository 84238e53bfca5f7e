// After a restore, or a crash that took the write-ahead log, the phones hand back what the server had answered.
import { wallClockIn } from '../../rules/localTime.js';
import { REASON_MESSAGES } from '../../rules/reasons.js';
import { decideVerdict } from '../../rules/verdict.js';
import { lockEmployee } from '../db/locks.js';
import { fromJson, iso, toJson } from '../db/values.js';
import { conflict } from '../http/refusal.js';
import { allowanceDate, assertAllowanceLeft, countUse } from '../limits/allowances.js';
import { findMedia } from '../media/attachments.js';
import { assertPast } from './decisions.js';
import { openReceipt, sealReceipt } from './receipts.js';
import { briefPunchesOn, findPunch, presentPunch, stands } from './records.js';
import { placeAmongTries, replaceFailedTry } from './retries.js';
import { Timesheet } from './timesheet.js';
import { usualWorkplaceOf } from './workplace.js';

/** What a punch refers to, which may have been lost with it. */
const REFERENCES = {
  locationId: 'locations',
  siteId: 'sites',
  faceReferenceId: 'faceReferences',
  decidedBy: 'employees',
};

const holds = async (db, table, id) =>
  Boolean(await db.selectFrom(table).select('id').where('id', '=', id).executeTakeFirst());

async function findLoss(db, { previousPunchId, canUploadAgain, photoKey, liveness }) {
  if (previousPunchId && !(await holds(db, 'attendance', previousPunchId)))
    return conflict('earlier_punch_lost', 'The server has lost an earlier punch. Send that one again first.');
  const keys = [...new Set([photoKey, ...(liveness?.frameKeys ?? [])])].filter(Boolean);
  if (canUploadAgain && (await findMedia(db, keys)).length < keys.length)
    return conflict('frames_lost', 'The server has lost some of these pictures. Upload them again.');
  return null;
}

/** A new punch is not judged without what the phone can still supply: its clock-in, say, or its frames. */
export async function assertNothingLost(db, punch) {
  const loss = await findLoss(db, punch);
  if (loss && !(await holds(db, 'attendance', punch.id))) throw loss;
}

const withSeal = async (db, row) => ({ ...presentPunch(row), seal: await sealReceipt(db, row) });

/** Of the `{id, revision}` that a phone keeps: which are not here, and new receipts for those that have changed. */
export async function compareSettled(db, employee, punches) {
  const ids = punches.map(({ id }) => id);
  const rows = await db
    .selectFrom('attendance')
    .selectAll()
    .where('id', 'in', ids)
    .execute()
    .then((all) => all.filter(({ employeeId }) => employeeId === employee.id));
  const isKnown = (row) => punches.some(({ id, revision }) => id === row.id && revision === row.revision);
  return {
    lostIds: ids.filter((id) => !rows.some((row) => row.id === id)),
    changed: await Promise.all(rows.filter((row) => !isKnown(row)).map((row) => withSeal(db, row))),
  };
}

async function rowOfReceipt(trx, sealed) {
  const row = { ...sealed, revision: sealed.revision + 1 };
  for (const [column, table] of Object.entries(REFERENCES))
    if (row[column] && !(await holds(trx, table, row[column]))) row[column] = null;
  const reasons = row.status === 'accepted' ? [] : fromJson(row.reasons);
  return { ...row, reasons: reasons.includes('sent_again_unproven') ? reasons : [...reasons, 'sent_again'] };
}

/** With no receipt that opens, anyone could have made the punch up, so it is kept apart from the proven ones. */
async function rowOfClaim(trx, employee, { id, kind, status, timestamp, reasons = [] }, now) {
  assertPast({ timestamp }, now);
  const { location, timeZone } = await usualWorkplaceOf(trx, employee);
  const claimed = status === 'accepted' ? [] : reasons;
  return {
    id,
    employeeId: employee.id,
    kind,
    status,
    mode: employee.workMode,
    date: wallClockIn(timestamp, timeZone).date,
    timestamp: iso(timestamp),
    timeZone,
    locationId: location?.id ?? null,
    receivedAt: iso(now),
    reasons: [
      ...claimed.filter((reason) => Object.hasOwn(REASON_MESSAGES, reason) && reason !== 'sent_again'),
      'sent_again_unproven',
    ],
  };
}

/** A rejected punch stays rejected. Any other waits for HR, unless another now stands in its place. */
async function storeAgain(trx, row, change) {
  const sheet = await Timesheet.open(trx, row.employeeId, row.date);
  const circumstances = { live: false, scannedBeforeRotation: true };
  const nearby = await briefPunchesOn(trx, row.employeeId, [row.date]);
  const place = placeAmongTries(sheet, { row, circumstances }, nearby);
  const verdict = stands(row)
    ? {
        ...decideVerdict([...row.reasons, place.reason], circumstances),
        decidedBy: null,
        decisionReason: null,
      }
    : { reasons: [...new Set(row.reasons)] };
  const punch = { ...row, ...place.columns, ...verdict, reasons: toJson(verdict.reasons) };

  if (place.replacesId && stands(punch)) await replaceFailedTry(trx, sheet, place.replacesId, change);
  await sheet.add(punch, change, 'sent_again');
  await sheet.save();
}

/** Takes back a punch from its `{id, kind, seal, …}`. If the punch is here after all, it gives the stored record. */
export async function takeLostPunch(parts, employee, receipt) {
  const { db, clock } = parts;
  if (!(await holds(db, 'attendance', receipt.id))) await assertAllowanceLeft(parts, employee, 'punches');
  const [now, today] = [clock.now(), allowanceDate(parts)];
  const created = await db.transaction().execute(async (trx) => {
    await lockEmployee(trx, employee.id);
    if (await holds(trx, 'attendance', receipt.id)) return false;
    const sealed = await openReceipt(trx, receipt.seal, { id: receipt.id, employeeId: employee.id });
    const row = await (sealed ? rowOfReceipt(trx, sealed) : rowOfClaim(trx, employee, receipt, now));
    await countUse(trx, employee.id, today, { punches: 1 });
    await storeAgain(trx, row, { actor: employee, now });
    return true;
  });
  const row = await findPunch(db, receipt.id);
  if (row.employeeId !== employee.id) throw conflict('id_reused', 'A different punch already has this id.');
  return { created, record: await withSeal(db, row) };
}
