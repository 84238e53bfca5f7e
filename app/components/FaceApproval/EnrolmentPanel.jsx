import { useTranslation } from 'react-i18next';
import { formatInstant } from '../../../rules/writtenDate.js';
import { SPACE } from '../../constants/theme';
import { Button, Monogram, Notice, Panel, Row, Stack } from '../common';
import { PhotoStrip } from '../Punch/PhotoStrip';

export function EnrolledPhotos({ reference: { photoKeys } }) {
  const { t } = useTranslation();
  return (
    <PhotoStrip
      photos={photoKeys.map((mediaKey, index) => ({
        mediaKey,
        caption: t('faces.photo', { number: index + 1 }),
      }))}
    />
  );
}

export function EnrolmentPanel({ reference, busy, onApprove, onReject }) {
  const { t } = useTranslation();
  const { employeeName, employeeNo, createdAt, lookAlike, phoneOwner, newPhone } = reference;
  return (
    <Panel rows>
      <Row
        left={<Monogram name={employeeName} />}
        title={employeeName}
        subtitle={t('faces.approval.sent', { number: employeeNo, when: formatInstant(createdAt) })}
      />
      <Stack style={{ padding: SPACE.lg }}>
        <EnrolledPhotos reference={reference} />
        {lookAlike && (
          <Notice
            tone="warning"
            title={t('faces.approval.lookAlike', { name: lookAlike.fullName })}
            message={t('faces.approval.lookAlikeAdvice')}
          />
        )}
        {phoneOwner && (
          <Notice
            tone="warning"
            title={t('faces.approval.colleaguesPhone', { name: phoneOwner })}
            message={t('faces.approval.phoneAdvice')}
          />
        )}
        {newPhone && !phoneOwner && (
          <Notice title={t('faces.approval.newPhone')} message={t('faces.approval.phoneAdvice')} />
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
