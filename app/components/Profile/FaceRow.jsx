import { useTranslation } from 'react-i18next';
import { SPACE } from '../../constants/theme';
import { AppText, Chip, Row, Stack } from '../common';

const TONES = { none: 'neutral', pending: 'warning', approved: 'success', rejected: 'error' };

/** Where the face enrolment stands. An approved face stays in force while newer photos wait or are rejected. */
export function FaceRow({ employee, onPress }) {
  const { t } = useTranslation();
  const { faceStatus = 'none', facePending, faceRejectionReason: reason } = employee;
  const status = t(`profile.face.status.${faceStatus}`);

  let advice = t(`profile.face.advice.${faceStatus}`);
  if (facePending && faceStatus === 'approved') advice = t('profile.face.newerPending');
  else if (reason && !facePending) advice = t('profile.face.rejectedBecause', { reason });

  return (
    <Row
      icon="scan-outline"
      title={t('profile.face.title')}
      label={[t('profile.face.title'), status, advice].join(', ')}
      onPress={onPress}
    >
      <AppText variant="detail" color="muted">
        {advice}
      </AppText>
      <Stack style={{ marginTop: SPACE.xs }}>
        <Chip dot tone={TONES[faceStatus]} label={status} />
      </Stack>
    </Row>
  );
}
