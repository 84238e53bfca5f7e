import { useTranslation } from 'react-i18next';
import { formatDate } from '../../../rules/writtenDate.js';
import { wallClockAt } from '../../services/offline/wallClock';
import { formatAccuracy, formatCoordinates, formatDistance, formatScore } from '../../utils/measures';
import { reasonSentences } from '../../utils/punchOutcome';
import { AppText, Chip, Notice, Panel, Row } from '../common';
import { GeofenceMap } from '../Geofence/GeofenceMap';
import { PhotoStrip } from './PhotoStrip';

// Each part takes a record from GET /attendance/:id, and draws nothing when the record has nothing for it.

const REASON_TONES = { accepted: 'neutral', flagged: 'warning', rejected: 'error' };

/** Why the server did not simply accept the punch, and what HR said about it. */
function PunchReasons({ record }) {
  const { t } = useTranslation();
  return (
    <>
      {reasonSentences(record).map((sentence) => (
        <Notice key={sentence} tone={REASON_TONES[record.status]} message={sentence} />
      ))}
      {record.decisionReason ? (
        <Notice
          icon="person-circle"
          title={t(record.enteredByHr ? 'attendance.enteredByHr' : 'attendance.decidedByHr')}
          message={record.decisionReason}
        />
      ) : null}
    </>
  );
}

/** The frames, and for HR the enrolled photos beneath them. */
function PunchPhotos({ record }) {
  const { t } = useTranslation();
  const { photoKey, liveness, referencePhotoKeys } = record;
  if (!photoKey && !liveness) return null;

  const photos = [
    { mediaKey: photoKey, caption: t(liveness ? 'attendance.pose.first' : 'attendance.selfie') },
    ...(liveness?.steps ?? []).map((step, index) => ({
      mediaKey: liveness.frameKeys[index],
      caption: t(`attendance.pose.${step}`),
    })),
  ];
  const enrolled = (referencePhotoKeys ?? []).map((mediaKey, index) => ({
    mediaKey,
    caption: t('attendance.enrolledPhoto', { number: index + 1 }),
  }));

  return (
    <Panel icon="camera-outline" title={t('attendance.photos')}>
      <PhotoStrip photos={photos} />
      {enrolled.length > 0 && <PhotoStrip photos={enrolled} columns={4} />}
    </Panel>
  );
}

function PunchPlace({ record }) {
  const { t } = useTranslation();
  if (record.enteredByHr) return null;
  const { lat, lng, accuracyM, distanceM, location } = record;
  const position = lat == null ? null : { lat, lng, accuracyM };
  const outside = record.reasons.includes('outside_geofence');

  return (
    <Panel
      rows
      icon="location-outline"
      title={t('attendance.location')}
      subtitle={[record.siteName, record.locationName].filter(Boolean).join(' · ')}
    >
      {location && position && (
        <GeofenceMap location={location} position={position} tone={outside ? 'error' : 'success'} />
      )}
      {distanceM != null && (
        <Row
          title={t('clock.distance')}
          value={formatDistance(distanceM)}
          right={outside && <Chip tone="error" label={t('clock.outside')} />}
        />
      )}
      {position && <Row title={t('clock.accuracy')} value={formatAccuracy(accuracyM)} />}
      <Row
        title={t('attendance.position')}
        value={position ? formatCoordinates(lat, lng) : t('attendance.unavailable')}
        right={record.mocked && <Chip tone="error" label={t('attendance.mocked')} />}
      />
    </Panel>
  );
}

function faceTone({ reasons }) {
  if (reasons.includes('face_not_recognised')) return 'error';
  return reasons.includes('face_uncertain') ? 'warning' : 'success';
}

function PunchChecks({ record }) {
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

/** Everything that is known about a punch, as a run of cards. */
export function PunchEvidence({ record }) {
  return (
    <>
      <PunchReasons record={record} />
      <PunchPhotos record={record} />
      <PunchChecks record={record} />
      <PunchPlace record={record} />
    </>
  );
}
