import { useTranslation } from 'react-i18next';
import { reasonSentences } from '../../utils/punchOutcome';
import { Notice, Panel } from '../common';
import { PhotoStrip } from './PhotoStrip';
import { PunchChecks } from './PunchChecks';
import { PunchPlace } from './PunchPlace';
import { RivalPunches } from './RivalPunches';

// Each part takes a record from GET /attendance/:id, and draws nothing when the record has nothing for it.

const REASON_TONES = { accepted: 'neutral', flagged: 'warning', rejected: 'error' };

/** Why the server did not simply accept the punch, and what the person and HR said about it. */
function PunchReasons({ record }) {
  const { t } = useTranslation();
  return (
    <>
      {reasonSentences(record).map((sentence) => (
        <Notice key={sentence} tone={REASON_TONES[record.status]} message={sentence} />
      ))}
      {record.phoneOwnerName ? (
        <Notice
          tone="error"
          icon="phone-portrait"
          message={t('review.phone.colleagues', { owner: record.phoneOwnerName })}
        />
      ) : null}
      {record.note ? (
        <Notice
          icon="chatbubble"
          title={t('review.noteBy', { name: record.employeeName })}
          message={record.note}
        />
      ) : null}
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

/** Everything that is known about a punch, as a run of cards. */
export function PunchEvidence({ record }) {
  return (
    <>
      <PunchReasons record={record} />
      <RivalPunches record={record} />
      <PunchPhotos record={record} />
      <PunchChecks record={record} />
      <PunchPlace record={record} />
    </>
  );
}
