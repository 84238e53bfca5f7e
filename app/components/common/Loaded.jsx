import { useTranslation } from 'react-i18next';
import { messageOf } from '../../utils/errors';
import { Placeholder } from './Placeholder';
import { LoadingRows } from './Skeleton';

export function LoadFailure({ error, onRetry, busy }) {
  const { t } = useTranslation();
  return (
    <Placeholder
      icon={error?.status ? 'alert-circle-outline' : 'cloud-offline-outline'}
      tone="error"
      title={t('common.loadFailed')}
      message={messageOf(error)}
      action={{ title: t('common.retry'), icon: 'refresh', busy, onPress: () => onRetry() }}
    />
  );
}

/** Draws `children(data)` once a query has data, and its loading or failed state until then. */
export function Loaded({ query, children }) {
  if (query.data !== undefined) return children(query.data);
  if (query.isError)
    return <LoadFailure error={query.error} onRetry={query.refetch} busy={query.isFetching} />;
  return <LoadingRows />;
}
