import { useTranslation } from 'react-i18next';
import { isSelectable, paramsOfEntry } from '../../utils/reviewEntries';
import { AppText, Button, PagedList, Stack } from '../common';
import { ReviewCard } from './ReviewCard';
import { ReviewFilters } from './ReviewFilters';

function Total({ total, ticks }) {
  const { t } = useTranslation();
  const { ticked, selectableCount: count } = ticks;
  const [title, onPress] =
    ticked.length > 0
      ? [t('review.selectNone'), ticks.clear]
      : [t(count === total ? 'review.selectAll' : 'review.selectShown', { count }), ticks.tickAll];
  return (
    <Stack row style={{ minHeight: 48 }}>
      <AppText variant="heading" role="heading" aria-live="polite" style={{ flex: 1 }}>
        {t('review.total', { count: total })}
      </AppText>
      {count > 0 && <Button variant="plain" title={title} onPress={onPress} />}
    </Stack>
  );
}

export function ReviewList({ review, pane }) {
  const { t } = useTranslation();
  const { query, filters, ticks, isFiltered } = review;
  const empty = isFiltered ? 'review.noMatch' : 'review.empty';

  return (
    <PagedList
      query={query}
      header={
        <Stack gap="none">
          <ReviewFilters review={review} />
          {query.total > 0 && <Total total={query.total} ticks={ticks} />}
        </Stack>
      }
      renderItem={(entry) => (
        <ReviewCard
          entry={entry}
          isOpen={pane.params?.review.entryId === entry.id}
          ticked={ticks.isTicked(entry)}
          onTick={isSelectable(entry) ? () => ticks.toggle(entry) : undefined}
          onPress={() => pane.open(paramsOfEntry(entry, filters))}
        />
      )}
      empty={{
        icon: 'checkmark-done-outline',
        tone: 'success',
        title: t(`${empty}.title`),
        message: t(`${empty}.message`),
      }}
    />
  );
}
