import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { formatDateRange, formatInstant } from '../../../rules/writtenDate.js';
import { shortDayOf } from '../../utils/dates';
import { messageOf } from '../../utils/errors';
import { Notice } from '../common';

/** How many days of the range await review. It stands above the button, where it cannot be scrolled past. */
export function AwaitingReview({ query, range }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = query.data?.daysAwaitingReview;
  if (query.isError) {
    const retry = () => query.refetch();
    return (
      <Notice tone="error" message={messageOf(query.error)} action={t('common.retry')} onPress={retry} />
    );
  }
  if (count === undefined)
    return <Notice tone="neutral" icon="hourglass" title={t('desk.export.checking')} />;
  if (count === 0) return <Notice tone="success" title={t('desk.export.ready')} />;
  return (
    <Notice
      tone="warning"
      title={t('desk.export.awaiting', { count })}
      message={t('desk.export.awaitingWhy')}
      onPress={() => navigation.navigate('FlagReview', { range })}
    />
  );
}

/** What payroll already has of the range, and whose days have changed since. */
export function SinceLastExport({ last, changed }) {
  const { t } = useTranslation();
  if (!last || !changed) return null;
  const exported = t('desk.export.last', {
    name: last.exportedByName,
    range: formatDateRange(last.from, last.to),
    when: formatInstant(last.exportedAt),
  });
  if (changed.count === 0) return <Notice icon="download" message={exported} />;

  const unnamed = changed.count - changed.items.length;
  const lines = [
    exported,
    ...changed.items.map(
      ({ date, employeeName }) => `${shortDayOf(date)} · ${employeeName ?? t('desk.export.everyone')}`,
    ),
    ...(unnamed > 0 ? [t('desk.export.andMore', { count: unnamed })] : []),
  ];
  return (
    <Notice
      tone="warning"
      title={t('desk.export.changed', { count: changed.count })}
      message={lines.join('\n')}
    />
  );
}
