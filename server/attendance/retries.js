import { MINUTE_MS } from '../../rules/localTime.js';
import { instantOfEnd } from '../../rules/shift.js';
import { getPunch, hasReason, mayRetry } from './records.js';

/** Later than this, a retry would cost the person pay, so HR sees both punches and chooses. */
export const RETRY_WITHIN_MS = 30 * MINUTE_MS;

/**
 * A new punch's Placement, given the person's tries `nearby`. It adds `livenessFailures`, the failures that count
 * toward keeping this one for HR, and `replacesId`, a try that was kept so and that this one makes good.
 */
export function placeAmongTries(sheet, { row, circumstances }, nearby) {
  const place = sheet.locate(row);
  const kept = nearby.find(({ id }) => id === place.rivalId);
  const isRetry =
    kept && mayRetry(kept) && Math.abs(instantOfEnd(row) - instantOfEnd(kept)) <= RETRY_WITHIN_MS;

  if (isRetry && row.livenessPassed) return { ...sheet.locate(row, kept.id), replacesId: kept.id };
  // One failure is kept already, so the person is told what went wrong with this one and may try once more.
  if (isRetry && circumstances.live && row.livenessPassed === 0)
    return { ...place, reason: null, livenessFailures: 0 };

  const failed = (other) =>
    other.kind === row.kind && other.date === place.date && hasReason(other, 'liveness_failed');
  return { ...place, livenessFailures: nearby.filter(failed).length };
}

export async function replaceFailedTry(trx, sheet, id, change) {
  const values = { status: 'rejected', decisionReason: 'Replaced by a later try' };
  await sheet.revise(await getPunch(trx, id), values, change, 'replaced');
}
