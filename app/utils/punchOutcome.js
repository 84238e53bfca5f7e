import { REASON_MESSAGES } from '../../rules/reasons.js';

const DUPLICATE_REASONS = ['already_clocked_in', 'already_clocked_out'];
/** Rejections that another try cannot put right. */
const FINAL_REASONS = [...DUPLICATE_REASONS, 'blocked', 'not_clocked_in', 'face_not_enrolled'];

export const PLACE_REASONS = ['outside_geofence', 'accuracy_too_low', 'location_unavailable'];

export const reasonSentences = ({ reasons = [] }) => reasons.map((code) => REASON_MESSAGES[code] ?? code);

/** The day has this punch already, so nothing is lost by its rejection. */
export const isDuplicate = ({ status, reasons = [] }) =>
  status === 'rejected' && reasons.some((code) => DUPLICATE_REASONS.includes(code));

export function canTryAgain({ status, reasons, blocked, mayRetry }) {
  if (status !== 'rejected') return Boolean(mayRetry);
  return !blocked && !reasons.some((code) => FINAL_REASONS.includes(code));
}

/** A reason's sentence, under which comes what the person can do about it, where there is something. */
function noticeOf(code, sentence, t) {
  const advice = t(`clock.result.advice.${code}`, { defaultValue: '' });
  return advice ? { title: sentence, message: advice } : { message: sentence };
}

/** Some reasons' own sentences advise another try, which is beside the point once the punch is kept. */
function flagNotices(record, t) {
  const sentences = reasonSentences(record);
  const worded = (topic, detail) => ({
    title: t(`clock.result.${topic}.title`),
    message: t(`clock.result.${topic}.${detail}`),
  });
  return record.reasons.map((code, index) => {
    if (code === 'liveness_failed') return worded('headTurns', record.mayRetry ? 'keptWithRetry' : 'kept');
    if (record.note && PLACE_REASONS.includes(code)) return worded('position', 'noted');
    return noticeOf(code, sentences[index], t);
  });
}

function headingOfRejection(record, keptAt, t) {
  const { kind } = record;
  if (isDuplicate(record)) {
    const title = t(`clock.result.duplicate.${kind}`);
    return { tone: 'info', icon: 'checkmark-done', title, message: t('clock.result.duplicate.message') };
  }
  if (!keptAt) return { title: t(`clock.result.notDone.${kind}`) };
  return {
    title: t('clock.result.notReplaced.title'),
    message: t('clock.result.notReplaced.message', { time: keptAt }),
  };
}

function describeRejection(record, keptAt, t) {
  const { reasons, message } = record;
  const rejected = { tone: 'error', icon: 'close', ...headingOfRejection(record, keptAt, t) };
  if (record.blocked || reasons.includes('blocked')) {
    const block = { title: t('clock.result.blocked.title'), message: t('clock.result.blocked.message') };
    return { message: reasons[0] === 'blocked' ? null : message, ...rejected, notices: [block] };
  }
  return isDuplicate(record) ? rejected : { ...rejected, notices: [noticeOf(reasons[0], message, t)] };
}

function describeVerdict(record, keptAt, t) {
  if (record.status === 'rejected') return describeRejection(record, keptAt, t);
  const title = t(`clock.result.done.${record.kind}`, { time: record.localTime });
  if (record.status === 'flagged')
    return {
      tone: 'warning',
      icon: 'flag',
      title,
      message: t('clock.result.flagged'),
      notices: flagNotices(record, t),
    };
  return { tone: 'success', icon: 'checkmark', title, message: record.siteName ?? record.locationName };
}

/** What to tell the person about a `usePunch()`. With no `icon`, the punch is still on its way. */
export function describeOutcome({ phase, record, message, localTime, keptAt }, kind, t) {
  const saved = t('clock.result.saved', { time: localTime });
  switch (phase) {
    case 'answered':
      return { ...describeVerdict(record, keptAt, t), canRetry: canTryAgain(record) };
    case 'queued':
      return { tone: 'info', icon: 'cloud-upload-outline', title: saved, message: t('clock.result.queued') };
    case 'refused':
    case 'failed':
      return {
        tone: 'error',
        icon: 'close',
        title: t(`clock.result.notDone.${kind}`),
        notices: [{ message }],
        canRetry: phase === 'failed',
      };
    default:
      return {
        tone: 'accent',
        title: t('clock.result.checking'),
        message: phase === 'sending' ? t('clock.result.safe', { time: localTime }) : null,
      };
  }
}
