import { REASON_MESSAGES } from '../../rules/reasons.js';

const DUPLICATE_REASONS = ['already_clocked_in', 'already_clocked_out'];
/** Rejections that another try cannot put right. */
const FINAL_REASONS = [...DUPLICATE_REASONS, 'blocked', 'not_clocked_in', 'face_not_enrolled'];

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

function describeFlag(record, title, t) {
  const sentences = reasonSentences(record);
  const headTurns = record.mayRetry ? 'keptWithRetry' : 'kept';
  return {
    tone: 'warning',
    icon: 'flag',
    title,
    message: t('clock.result.flagged'),
    notices: record.reasons.map((code, index) =>
      code === 'liveness_failed'
        ? { title: t('clock.result.headTurns.title'), message: t(`clock.result.headTurns.${headTurns}`) }
        : noticeOf(code, sentences[index], t),
    ),
  };
}

function describeRejection(record, t) {
  const { kind, reasons, message, blocked } = record;
  if (isDuplicate(record)) {
    const title = t(`clock.result.duplicate.${kind}`);
    return { tone: 'info', icon: 'checkmark-done', title, message: t('clock.result.duplicate.message') };
  }
  const rejected = { tone: 'error', icon: 'close', title: t(`clock.result.notDone.${kind}`) };
  if (!blocked && !reasons.includes('blocked'))
    return { ...rejected, notices: [noticeOf(reasons[0], message, t)] };
  return {
    ...rejected,
    message: reasons[0] === 'blocked' ? null : message,
    notices: [{ title: t('clock.result.blocked.title'), message: t('clock.result.blocked.message') }],
  };
}

function describeVerdict(record, t) {
  if (record.status === 'rejected') return describeRejection(record, t);
  const title = t(`clock.result.done.${record.kind}`, { time: record.localTime });
  if (record.status === 'flagged') return describeFlag(record, title, t);
  return { tone: 'success', icon: 'checkmark', title, message: record.siteName ?? record.locationName };
}

/** What to tell the person about a `usePunch()`. With no `icon`, the punch is still on its way. */
export function describeOutcome({ phase, record, message, localTime }, kind, t) {
  const saved = t('clock.result.saved', { time: localTime });
  switch (phase) {
    case 'answered':
      return { ...describeVerdict(record, t), canRetry: canTryAgain(record) };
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
