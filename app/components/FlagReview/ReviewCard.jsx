import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE, TOUCH_TARGET } from '../../constants/theme';
import { shortDayOf } from '../../utils/dates';
import { explainEntry } from '../../utils/reviewEntries';
import { AppText, Chip, Icon, MediaPhoto, Monogram, Panel, Row, Stack, Tappable } from '../common';

const TONES = { flagged: 'warning', rejected: 'error', missing_clock_out: 'info', blocked: 'error' };
const THUMBNAIL_WIDTH = 56;

/** An entry with its first frame. With `onTick` it can be chosen, to be decided with others. */
export function ReviewCard({ entry, isOpen, ticked, onTick, onPress }) {
  const { t } = useTranslation();
  const { type, employee, record } = entry;
  const name = employee.fullName;
  const when = `${shortDayOf(record.date)} · ${t(`attendance.kind.${record.kind}`)} ${record.localTime}`;
  const state = t(`review.types.${type}`);
  const why = explainEntry(entry);
  const picture = record.photoKey ? (
    <MediaPhoto mediaKey={record.photoKey} label={t('review.frameOf', { name })} style={styles.thumbnail} />
  ) : (
    <Monogram name={name} size={THUMBNAIL_WIDTH} />
  );

  return (
    <Panel rows selected={isOpen}>
      <View style={styles.card}>
        <Stack grow>
          <Row
            left={picture}
            title={name}
            subtitle={when}
            label={[name, state, when, why].join(', ')}
            chevron={false}
            onPress={onPress}
          >
            <AppText variant="detail" color="secondary">
              {why}
            </AppText>
            {record.note ? (
              <AppText variant="detail" color="secondary" numberOfLines={2}>
                {t('review.quoted', { words: record.note })}
              </AppText>
            ) : null}
            {type !== 'flagged' && <Chip tone={TONES[type]} label={state} />}
          </Row>
        </Stack>
        {onTick && (
          <Tappable
            role="checkbox"
            aria-checked={ticked}
            label={t('review.select', { name, when })}
            onPress={onTick}
            style={styles.tick}
          >
            <Icon
              name={ticked ? 'checkbox' : 'square-outline'}
              size="lg"
              color={ticked ? 'accent' : 'muted'}
            />
          </Tappable>
        )}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
  thumbnail: { width: THUMBNAIL_WIDTH },
  tick: {
    width: TOUCH_TARGET + SPACE.sm,
    marginStart: -SPACE.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
