import { useTranslation } from 'react-i18next';
import { Notice } from '../common';

/** Where the employee's own enrolment stands. Draws nothing before the first one. */
export function FaceStanding({ employee: { faceStatus, facePending, faceRejectionReason } }) {
  const { t } = useTranslation();
  const approved = faceStatus === 'approved';

  if (facePending) {
    return (
      <Notice
        tone="warning"
        icon="hourglass"
        title={t('faces.pending.title')}
        message={t(approved ? 'faces.pending.replacing' : 'faces.pending.message')}
      />
    );
  }
  if (faceStatus === 'rejected' || faceRejectionReason) {
    return (
      <Notice
        tone="error"
        title={t('faces.rejected.title')}
        message={faceRejectionReason || t('faces.rejected.message')}
      />
    );
  }
  return approved ? (
    <Notice tone="success" title={t('faces.approved.title')} message={t('faces.approved.message')} />
  ) : null;
}
