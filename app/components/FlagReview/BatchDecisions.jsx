import { useTranslation } from 'react-i18next';
import { tallyReasons } from '../../utils/reviewEntries';
import { Button, Notice, Stack } from '../common';
import { ExportedNotice } from '../Export/ExportedNotice';
import { DecisionSheet } from './DecisionSheet';

const SHARE = { flex: 1 };

export function BatchButtons({ review: { ticks, ask } }) {
  const { t } = useTranslation();
  const count = ticks.ticked.length;
  return (
    <Stack row gap="sm" style={{ alignItems: 'stretch' }}>
      <Button
        large
        variant="tinted"
        tone="error"
        title={t('review.batch.reject', { count })}
        onPress={() => ask('reject')}
        style={SHARE}
      />
      <Button large title={t('review.batch.accept', { count })} onPress={() => ask('accept')} style={SHARE} />
    </Stack>
  );
}

export function BatchSheet({ review: { batch, decide, cancel } }) {
  const { t } = useTranslation();
  if (!batch) return null;
  const { action, entries, leftOut } = batch;
  const dates = entries.map(({ date }) => date).sort();
  const overruled = action === 'accept' ? entries.filter(({ type }) => type === 'rejected').length : 0;
  const [{ employee, record }] = entries;
  const words = { count: entries.length, name: employee.fullName, time: record.localTime };

  return (
    <DecisionSheet action={action} words={words} onSubmit={decide} onClose={cancel}>
      {entries.length > 1 && <Notice tone="neutral" icon="flag" message={tallyReasons(entries).join('\n')} />}
      {overruled > 0 && <Notice tone="error" message={t('review.batch.overruled', { count: overruled })} />}
      {leftOut > 0 && <Notice message={t('review.batch.leftOut', { count: leftOut })} />}
      <ExportedNotice from={dates[0]} to={dates.at(-1)} />
    </DecisionSheet>
  );
}
