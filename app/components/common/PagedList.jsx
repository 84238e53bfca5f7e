import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { DESK, READABLE, SPACE } from '../../constants/theme';
import { useBottomInset } from '../../hooks/common/useBottomInset';
import { usePullToRefresh } from '../../hooks/common/usePullToRefresh';
import { useSettling } from '../../hooks/common/useSettling';
import { LoadFailure } from './Loaded';
import { LongList } from './LongList';
import { Placeholder } from './Placeholder';
import { RetryNotice } from './RetryNotice';
import { LoadingRows } from './Skeleton';

const idOf = (item) => item.id;

// A list draws all its rows again each time that it measures or adds some.
const Slot = memo(function Slot({ item, renderItem, wide, whileSettling }) {
  return <View style={[styles.slot, wide && styles.wide, whileSettling]}>{renderItem(item)}</View>;
});

/**
 * A long list fed by `usePagedQuery`, with its loading, empty and failed states. `renderItem(item)` draws one
 * card, `empty` is a Placeholder's props, and `items` replaces the query's own when the caller adds to them.
 * `wide` uses a desk's whole width. `cardsInView` is how many fill a phone's screen, where that is fewer than six.
 */
export function PagedList({
  query,
  items = query.items,
  renderItem,
  keyOf = idOf,
  header,
  footer,
  empty,
  wide,
  cardsInView,
}) {
  const { t } = useTranslation();
  const bottom = useBottomInset();
  const refreshControl = usePullToRefresh(query.refetch);
  const whileSettling = useSettling(items.map(keyOf));
  const slot = [styles.slot, wide && styles.wide];

  const askForNextPage = () => {
    if (query.hasNextPage && !query.isFetching && !query.isError) query.fetchNextPage();
  };
  const retry = () => (query.isFetchNextPageError ? query.fetchNextPage() : query.refetch());

  let vacant = <Placeholder {...empty} />;
  if (query.isPending) vacant = <LoadingRows />;
  if (query.isError) vacant = <LoadFailure error={query.error} onRetry={retry} busy={query.isFetching} />;

  const failure = query.isError && items.length > 0 && (
    <RetryNotice query={query} title={t('common.refreshFailed')} onRetry={retry} />
  );

  return (
    <LongList
      data={items}
      initialNumToRender={cardsInView}
      keyExtractor={keyOf}
      renderItem={({ item }) => <Slot {...{ item, renderItem, wide, whileSettling }} />}
      // Otherwise a row added at the top would arrive out of sight.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshControl={refreshControl}
      onEndReached={askForNextPage}
      onEndReachedThreshold={0.5}
      ListHeaderComponent={
        <View style={[slot, styles.header, !header && !failure && styles.bare]}>
          {header}
          {!query.isFetchNextPageError && failure}
        </View>
      }
      ListEmptyComponent={<View style={slot}>{vacant}</View>}
      ListFooterComponent={
        <View style={[slot, { paddingBottom: SPACE.md + bottom }]}>
          {query.isFetchingNextPage && <ActivityIndicator aria-label={t('common.loading')} />}
          {query.isFetchNextPageError && failure}
          {footer}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  slot: { ...READABLE, gap: SPACE.md, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md },
  wide: { maxWidth: DESK.widest },
  header: { paddingTop: SPACE.sm },
  bare: { paddingBottom: 0 },
});
