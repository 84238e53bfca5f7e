import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatFullDay } from '../../../rules/writtenDate.js';
import { settleFace, useFacesOf } from '../../queries/faces';
import { flashNotice } from '../../utils/toast';
import { AppText, Bone, Button, Chip, Notice, Panel, ReasonSheet, RetryNotice } from '../common';
import { Trail } from '../Trail';
import { EnrolledPhotos } from './EnrolmentPanel';

function Withdrawal({ reference: { id, employeeName: name } }) {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);

  async function withdraw(reason) {
    await settleFace(id, { status: 'rejected', reason });
    flashNotice({ title: t('faces.record.withdrawn', { name }) });
  }

  return (
    <>
      <Button
        variant="tinted"
        tone="error"
        title={t('faces.record.withdraw')}
        onPress={() => setAsking(true)}
      />
      <ReasonSheet
        danger
        visible={asking}
        title={t('faces.record.withdrawTitle')}
        subtitle={t('faces.record.withdrawAdvice', { name })}
        confirmLabel={t('faces.record.withdrawConfirm')}
        onSubmit={withdraw}
        onClose={() => setAsking(false)}
      />
    </>
  );
}

/** For HR: the face that an employee's punches are checked against, and the history of their enrolments. */
export function FaceRecord({ employee }) {
  const { t } = useTranslation();
  const { data: references = [], ...query } = useFacesOf(employee.id);
  if (employee.workMode !== 'head_office' && references.length === 0) return null;
  const approved = references.find(({ inForce }) => inForce);
  const isWaiting = references.at(-1)?.status === 'pending';

  return (
    <>
      <Panel
        title={t('faces.record.title')}
        icon="happy-outline"
        subtitle={approved && t('faces.record.taken', { when: formatFullDay(approved.createdAt) })}
        right={approved && <Chip tone="success" label={t('faces.record.approved')} />}
      >
        {query.isPending && <Bone width="70%" />}
        <RetryNotice query={query} />
        {approved && <EnrolledPhotos reference={approved} />}
        {isWaiting && <Notice message={t('faces.record.waiting')} />}
        {approved && <Withdrawal reference={approved} />}
        {query.isSuccess && !approved && !isWaiting && (
          <AppText color="muted">{t('faces.record.none')}</AppText>
        )}
      </Panel>
      {references.length > 0 && <Trail title={t('trail.faceTitle')} facesOf={employee.id} />}
    </>
  );
}
