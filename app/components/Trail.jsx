import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CORNER, SPACE } from '../constants/theme';
import { useIsHr } from '../hooks/common/useEmployee';
import { useTheme } from '../hooks/common/useTheme';
import { useTrailEntries } from '../queries/trail';
import { describeTrailEntry } from '../utils/trailWords';
import { AppText, Bone, Button, Panel, RetryNotice, Stack } from './common';

function TrailEntry({ entry, isLast }) {
  const { colors } = useTheme();
  const { headline, when, changes, why } = describeTrailEntry(entry);
  return (
    <View accessible style={styles.entry}>
      <View style={styles.rail}>
        <View style={[styles.dot, { backgroundColor: colors.accent }]} />
        {!isLast && <View style={[styles.line, { backgroundColor: colors.outline }]} />}
      </View>
      <Stack grow gap="xs" style={!isLast && styles.spaced}>
        <AppText variant="label">{headline}</AppText>
        {changes.map((change) => (
          <AppText key={change} variant="detail" color="secondary">
            {change}
          </AppText>
        ))}
        {why ? <AppText color="secondary">{why}</AppText> : null}
        <AppText variant="caption" color="muted" tabular>
          {when}
        </AppText>
      </Stack>
    </View>
  );
}

function TrailPanel({ title, revision, ...filter }) {
  const { t } = useTranslation();
  const { items, ...query } = useTrailEntries(filter, revision);
  return (
    <Panel title={title ?? t('trail.title')} icon="time-outline">
      {query.isPending && <Bone width="70%" />}
      {query.isSuccess && items.length === 0 && <AppText color="muted">{t('trail.empty')}</AppText>}
      {items.length > 0 && (
        <View>
          {items.map((entry, index) => (
            <TrailEntry key={entry.id} entry={entry} isLast={index === items.length - 1} />
          ))}
        </View>
      )}
      <RetryNotice query={query} />
      {query.hasNextPage && (
        <Button
          variant="outline"
          title={t('trail.earlier')}
          busy={query.isFetchingNextPage}
          onPress={() => query.fetchNextPage()}
        />
      )}
    </Panel>
  );
}

/**
 * Who changed a record, newest first, for HR alone: the record `entityId`, or the enrolments of the employee `facesOf`.
 * Give `revision` where the record can change while it is shown.
 */
export const Trail = (props) => (useIsHr() ? <TrailPanel {...props} /> : null);

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', gap: SPACE.md },
  rail: { width: 8, alignItems: 'center', gap: 6, paddingTop: 6 },
  dot: { width: 8, height: 8, borderRadius: CORNER.round },
  line: { flex: 1, width: 1 },
  spaced: { paddingBottom: SPACE.lg },
});
