import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useFileAction } from '../../hooks/common/useFileAction';
import { Row } from '../common';

/** Opens a request's medical document, through the share sheet or as a download. */
export function DocumentRow({ request: { attachmentKey, attachmentType, startDate } }) {
  const { t } = useTranslation();
  const { run, busy } = useFileAction('share');
  const title = `${t('requests.document.label')} ${startDate}`;
  return (
    <Row
      icon="document-attach-outline"
      title={t('requests.document.open')}
      subtitle={t(
        attachmentType === 'application/pdf' ? 'requests.document.pdf' : 'requests.document.picture',
      )}
      right={busy && <ActivityIndicator aria-label={t('common.loading')} />}
      chevron={!busy}
      disabled={busy}
      onPress={() => run({ url: `/media/${attachmentKey}`, title })}
    />
  );
}
