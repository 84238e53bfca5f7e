import { REASON_MESSAGES } from '../../rules/reasons.js';
import { formatFullDay, formatInstant } from '../../rules/writtenDate.js';
import { i18n } from '../locales';

const { t } = i18n;

const DAY = /^\d{4}-\d\d-\d\d$/;
const INSTANT = /^\d{4}-\d\d-\d\dT[\d:.]+Z$/;
/** What people type is shown as typed, even if it looks like a date. */
const DATED_FIELD = /^(date|timestamp)$|(Date|On|At)$/;

/** Where the words are for the fields that hold a code. */
const CODE_WORDS = {
  status: 'attendance.status',
  kind: 'attendance.kind',
  role: 'common.role',
  workMode: 'common.workMode',
};

/** `leave_restored` and `leaveRestored` both give "leave restored". */
const inWords = (name) => name.replace(/_|(?=[A-Z])/g, ' ').toLowerCase();
const asLabel = (name) => inWords(name).replace(/^./, (first) => first.toUpperCase());

function sayValue(field, value, names) {
  if (value == null || value.length === 0) return t('common.none');
  if (typeof value === 'boolean') return t(value ? 'trail.yes' : 'trail.no');
  if (Array.isArray(value)) return value.map((item) => sayValue(field, item, names)).join('; ');
  if (typeof value !== 'string') return JSON.stringify(value);
  if (field === 'reasons') return REASON_MESSAGES[value] ?? asLabel(value);
  if (field in CODE_WORDS) return t(`${CODE_WORDS[field]}.${value}`, asLabel(value));
  if (field.endsWith('Id')) return names?.[value] ?? t('common.unknown');
  if (DATED_FIELD.test(field) && DAY.test(value)) return formatFullDay(value);
  return DATED_FIELD.test(field) && INSTANT.test(value) ? formatInstant(value) : value;
}

function sayChanges({ entity, action, before, after, names }) {
  // The headline says all of a face's change, and a new record's values are the record itself.
  if (!after || entity === 'faceReference' || action === 'created') return [];
  // Where a punch's own date and time are given, the instant only repeats them in the reader's zone.
  const fields = Object.keys(after).filter((field) => field !== 'timestamp' || !after.time);
  return fields.flatMap((field) => {
    const [was, is] = [before?.[field], after[field]].map((value) => sayValue(field, value, names));
    if (was === is) return [];
    const words = { field: t(`trail.fields.${field}`, asLabel(field)), before: was, after: is };
    return t(before ? 'trail.changed' : 'trail.set', words);
  });
}

/** An audit entry as `{headline, when, changes, why}`. Actions and fields that have no wording still read well. */
export function describeTrailEntry(entry) {
  const { entity, actorName, before, at, reason } = entry;
  const isWithdrawal = entity === 'faceReference' && before?.status === 'approved';
  const action = isWithdrawal ? 'withdrawn' : entry.action;
  const words = { who: actorName ?? t('trail.system'), action: inWords(action) };
  return {
    headline: t([`trail.actions.${entity}.${action}`, 'trail.unworded'], words),
    when: formatInstant(at),
    changes: sayChanges(entry),
    why: reason && t('trail.reason', { reason }),
  };
}
