import { useTranslation } from 'react-i18next';
import { Notice, PagedList, ReasonSheet, Screen } from '../components/common';
import { EnrolmentPanel } from '../components/FaceApproval/EnrolmentPanel';
import { useFaceApproval } from '../hooks/people/useFaceApproval';

export function FaceApproval() {
  const { t } = useTranslation();
  const { query, approvingId, approve, rejecting, setRejecting, reject } = useFaceApproval();

  return (
    <Screen scroll={false}>
      <PagedList
        query={query}
        cardsInView={2}
        header={query.items.length > 0 && <Notice message={t('faces.approval.intro')} />}
        renderItem={(reference) => (
          <EnrolmentPanel
            reference={reference}
            busy={approvingId === reference.id}
            onApprove={() => approve(reference)}
            onReject={() => setRejecting(reference)}
          />
        )}
        empty={{
          icon: 'happy-outline',
          title: t('faces.approval.empty'),
          message: t('faces.approval.emptyAdvice'),
        }}
      />
      <ReasonSheet
        danger
        visible={Boolean(rejecting)}
        title={t('faces.approval.rejectTitle')}
        subtitle={t('faces.approval.rejectAdvice', { name: rejecting?.employeeName })}
        confirmLabel={t('faces.approval.rejectConfirm')}
        onSubmit={reject}
        onClose={() => setRejecting(null)}
      />
    </Screen>
  );
}
