import { REASON_MESSAGES } from '../../rules/reasons.js';

/** Rejections that another try cannot put right. */
const FINAL_REASONS = [
  'blocked',
  'already_clocked_in',
  'already_clocked_out',
  'not_clocked_in',
  'face_not_enrolled',
];

export const reasonSentences = ({ reasons = [] }) => reasons.map((code) => REASON_MESSAGES[code] ?? code);

/** The server's sentence for a rejection, and a tip where that sentence gives none. */
function explainRejection({ message, reasons }, t) {
  return [
    reasons[0] === 'face_not_recognised'
      ? { title: message, message: t('clock.result.faceTip') }
      : { message },
  ];
}

function describeVerdict(record, t) {
  const done = t(`clock.result.done.${record.kind}`, { time: record.localTime });
  if (record.status === 'accepted') {
    return {
      tone: 'success',
      icon: 'checkmark',
      title: done,
      message: record.siteName ?? record.locationName,
    };
  }
  if (record.status === 'flagged') {
    return {
      tone: 'warning',
      icon: 'flag',
      title: done,
      message: t('clock.result.flagged'),
      notices: reasonSentences(record).map((message) => ({ message })),
    };
  }
  return {
    tone: 'error',
    icon: 'close',
    title: t(`clock.result.notDone.${record.kind}`),
    notices: explainRejection(record, t),
    canRetry: !record.reasons.some((code) => FINAL_REASONS.includes(code)),
  };
}

/** What to tell the person about a `usePunch()`. With no `icon`, the punch is still on its way. */
export function describeOutcome({ phase, record, message, localTime }, kind, t) {
  const saved = t('clock.result.saved', { time: localTime });
  switch (phase) {
    case 'answered':
      return describeVerdict(record, t);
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
