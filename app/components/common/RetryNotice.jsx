import { useTranslation } from 'react-i18next';
import { messageOf } from '../../utils/errors';
import { Notice } from './Notice';

/** Why `query` failed, if it did, for a part of a screen whose other parts still work. */
export function RetryNotice({ query, title, onRetry = query.refetch }) {
  const { t } = useTranslation();
  if (!query.isError) return null;
  const message = messageOf(query.error);
  return (
    <Notice
      tone="warning"
      title={title}
      message={message}
      action={t('common.retry')}
      onPress={() => onRetry()}
    />
  );
}
