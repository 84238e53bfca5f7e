import { useTranslation } from 'react-i18next';
import { formatInstant } from '../../../rules/writtenDate.js';
import { SPACE } from '../../constants/theme';
import { Button, Monogram, Notice, Panel, Row, Stack } from '../common';
import { PhotoStrip } from '../Punch/PhotoStrip';

export function EnrolmentPanel({ reference, busy, onApprove, onReject }) {
  const { t } = useTranslation();
  const { employeeName, employeeNo, createdAt, photoKeys, lookAlike } = reference;
  return (
    <Panel rows>
      <Row
        left={<Monogram name={employeeName} />}
        title={employeeName}
        subtitle={t('faces.approval.sent', { number: employeeNo, when: formatInstant(createdAt) })}
      />
      <Stack style={{ padding: SPACE.lg }}>
        <PhotoStrip
          photos={photoKeys.map((mediaKey, index) => ({
            mediaKey,
            caption: t('faces.photo', { number: index + 1 }),
          }))}
        />
        {lookAlike && (
          <Notice
            tone="warning"
            title={t('faces.approval.lookAlike', { name: lookAlike.fullName })}
            message={t('faces.approval.lookAlikeAdvice')}
          />
        )}
        <Stack row>
          <Button
            variant="tinted"
            tone="error"
            title={t('faces.approval.reject')}
            disabled={busy}
            onPress={onReject}
            style={{ flex: 1 }}
          />
          <Button title={t('faces.approval.approve')} busy={busy} onPress={onApprove} style={{ flex: 1 }} />
        </Stack>
      </Stack>
    </Panel>
  );
}
