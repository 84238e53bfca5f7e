import { useTranslation } from 'react-i18next';
import { wallClock } from '../../../rules/localTime.js';
import { formatFullDay } from '../../../rules/writtenDate.js';
import { formatHours, formatScore } from '../../utils/measures';
import { AppText, Chip, Panel, Row } from '../common';

function faceTone({ reasons }) {
  if (reasons.includes('face_not_recognised')) return 'error';
  return reasons.includes('face_uncertain') ? 'warning' : 'success';
}

/** How long after it was made a punch reached the server. */
function describeDelay({ receivedAt, timestamp, originalTimestamp }, t) {
  const minutes = Math.floor((Date.parse(receivedAt) - Date.parse(originalTimestamp ?? timestamp)) / 60_000);
  if (!(minutes >= 1)) return t('attendance.sentAtOnce');
  if (minutes < 60) return t('review.delay.minutes', { count: minutes });
  if (minutes < 48 * 60) return t('review.delay.hours', { hours: formatHours(minutes / 60) });
  return t('review.delay.days', { count: Math.floor(minutes / (24 * 60)) });
}

export function PunchChecks({ record }) {
  const { t } = useTranslation();
  const { faceScore, livenessPassed, originalStatus, originalTimestamp, deviceTimestamp, reasons } = record;
  const officeTime = (instant) => {
    const { date, time } = wallClock(instant, record.utcOffsetMinutes);
    return date === record.date ? time : `${formatFullDay(date)}, ${time}`;
  };
  const timeInDoubt = reasons.includes('clock_drift') || reasons.includes('time_unverified');
  const byFace = record.mode === 'head_office' && !record.enteredByHr;
  const notChecked = <AppText color="secondary">{t('attendance.notChecked')}</AppText>;

  const facts = [
    ['method', t(`attendance.methods.${record.enteredByHr ? 'hr' : record.mode}`)],
    record.qrVersion != null && ['qrVersion', record.qrVersion],
    record.lens && ['lens', record.lens],
    record.platform && ['device', t(`attendance.platforms.${record.platform}`)],
    !record.enteredByHr && ['sent', describeDelay(record, t)],
    timeInDoubt && ['phoneClock', officeTime(deviceTimestamp)],
    originalTimestamp &&
      originalTimestamp !== record.timestamp && ['originalTime', officeTime(originalTimestamp)],
    originalStatus &&
      originalStatus !== record.status && ['originalStatus', t(`attendance.status.${originalStatus}`)],
  ].filter(Boolean);

  return (
    <Panel rows icon="shield-checkmark-outline" title={t('attendance.checks')}>
      {byFace && (
        <Row
          title={t('attendance.faceMatch')}
          right={
            faceScore == null ? (
              notChecked
            ) : (
              <Chip
                tone={faceTone(record)}
                label={t(`attendance.face.${faceTone(record)}`, { score: formatScore(faceScore) })}
              />
            )
          }
        />
      )}
      {byFace && (
        <Row
          title={t('attendance.liveness')}
          right={
            livenessPassed == null ? (
              notChecked
            ) : (
              <Chip
                tone={livenessPassed ? 'success' : 'error'}
                label={t(livenessPassed ? 'attendance.passed' : 'attendance.failed')}
              />
            )
          }
        />
      )}
      {facts.map(([name, value]) => (
        <Row key={name} title={t(`attendance.facts.${name}`)} value={value} />
      ))}
    </Panel>
  );
}
