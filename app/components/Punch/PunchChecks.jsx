import { useTranslation } from 'react-i18next';
import { formatDate } from '../../../rules/writtenDate.js';
import { wallClockAt } from '../../services/offline/wallClock';
import { formatScore } from '../../utils/measures';
import { AppText, Chip, Panel, Row } from '../common';

function faceTone({ reasons }) {
  if (reasons.includes('face_not_recognised')) return 'error';
  return reasons.includes('face_uncertain') ? 'warning' : 'success';
}

export function PunchChecks({ record }) {
  const { t } = useTranslation();
  const { faceScore, livenessPassed, originalStatus, originalTimestamp, deviceTimestamp, reasons } = record;
  const officeTime = (instant) => {
    const { date, localTime } = wallClockAt(Date.parse(instant), record.utcOffsetMinutes);
    return date === record.date ? localTime : `${formatDate(date)}, ${localTime}`;
  };
  const timeInDoubt = reasons.includes('clock_drift') || reasons.includes('time_unverified');
  const byFace = record.mode === 'head_office' && !record.enteredByHr;
  const notChecked = <AppText color="secondary">{t('attendance.notChecked')}</AppText>;

  const facts = [
    ['method', t(`attendance.methods.${record.enteredByHr ? 'hr' : record.mode}`)],
    record.qrVersion != null && ['qrVersion', record.qrVersion],
    record.lens && ['lens', record.lens],
    record.platform && ['device', t(`attendance.platforms.${record.platform}`)],
    !record.enteredByHr && [
      'sent',
      t(record.offlineQueued ? 'attendance.sentLater' : 'attendance.sentAtOnce'),
    ],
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
