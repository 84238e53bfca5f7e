import { REASON_MESSAGES } from '../../rules/reasons.js';
import { i18n } from '../locales';

/**
 * @typedef {object} ReviewEntry One line of HR's review list.
 * @property {string} id
 * @property {'flagged' | 'rejected' | 'missing_clock_out' | 'blocked'} type
 * @property {string} date The date of the punch's shift.
 * @property {{id: string, fullName: string}} employee
 * @property {object} record The punch.
 * @property {boolean} mayDecide False for an administrator's own, when there is another.
 */

export const STATUS_AFTER = { accept: 'accepted', reject: 'rejected' };

/** Such an entry is about the day, and its punch is only where to look. */
export const isAboutTheDay = (type) => type === 'blocked' || type === 'missing_clock_out';

/** A reason in a few words, without the advice that is meant for the employee. */
export const reasonInBrief = (reason) =>
  isAboutTheDay(reason)
    ? i18n.t(`review.types.${reason}`)
    : (REASON_MESSAGES[reason] ?? reason).split('. ')[0];

export function explainEntry({ type, record }) {
  if (isAboutTheDay(type)) return i18n.t(`review.why.${type}`);
  if (record.status === 'accepted') return i18n.t('review.why.unpaired');
  return record.reasons.map(reasonInBrief).join(' · ');
}

/** "3 × The face match is uncertain", rarest first, so that one mock location is not lost among forty. */
export function tallyReasons(entries) {
  const reasons = entries.flatMap(({ record }) => record.reasons);
  return [...new Set(reasons)]
    .map((reason) => ({
      reason: reasonInBrief(reason),
      count: reasons.filter((other) => other === reason).length,
    }))
    .sort((one, other) => one.count - other.count)
    .map((tally) => i18n.t('review.batch.tally', tally));
}

/** Whether accepting or rejecting its punch is all that an entry needs. */
export const isSelectable = ({ type, record, mayDecide }) =>
  mayDecide && !isAboutTheDay(type) && record.status !== 'accepted';

export const mayReplaceAnother = ({ record: { status, kind, reasons } }) =>
  status === 'rejected' && reasons.includes(`already_clocked_${kind}`);

/** Of the entries that are `left`, the first that came after `id` in the list as it was; else the first of the rest. */
export function entryAfter(id, before, left) {
  const others = left.filter((entry) => entry.id !== id);
  const later = new Set(
    before.slice(before.findIndex((entry) => entry.id === id) + 1).map((entry) => entry.id),
  );
  return others.find((entry) => later.has(entry.id)) ?? others[0];
}

/** The params that open an entry's punch, and let the next one follow it. */
export const paramsOfEntry = ({ id, type, record }, filters) => ({
  id: record.id,
  review: { entryId: id, type, filters },
});
