import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CORNER, SPACE } from '../../constants/theme';
import { useTheme } from '../../hooks/common/useTheme';
import { AppText, MediaPhoto, Panel, Stack, Tappable } from '../common';

/** A punch's first frame, beside the smaller photo that the person enrolled. */
export function PairOfFaces({ punch, onPress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { employeeName: name, kind, localTime, photoKey, referencePhotoKey } = punch;
  const when = `${t(`attendance.kind.${kind}`)} ${localTime}`;

  return (
    <Panel rows style={styles.fill}>
      <Tappable label={`${name}, ${when}`} onPress={onPress} style={styles.card}>
        <View style={styles.pictures}>
          <View style={styles.frame}>
            <MediaPhoto mediaKey={photoKey} label={t('review.frameOf', { name })} />
          </View>
          <Stack grow gap="xs">
            {referencePhotoKey ? (
              <MediaPhoto mediaKey={referencePhotoKey} label={t('desk.spot.enrolledOf', { name })} />
            ) : (
              <View style={[styles.none, { backgroundColor: colors.chip }]} />
            )}
            <AppText variant="micro" color="muted" center>
              {t(referencePhotoKey ? 'desk.spot.enrolled' : 'desk.spot.notEnrolled')}
            </AppText>
          </Stack>
        </View>
        <View style={styles.words}>
          <AppText variant="label" numberOfLines={1}>
            {name}
          </AppText>
          <AppText variant="detail" color="muted" tabular>
            {when}
          </AppText>
        </View>
      </Tappable>
    </Panel>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  card: { gap: SPACE.sm, padding: SPACE.sm },
  pictures: { flexDirection: 'row', gap: SPACE.xs },
  frame: { flex: 1.6 },
  none: { aspectRatio: 3 / 4, borderRadius: CORNER.tile },
  words: { paddingHorizontal: SPACE.xs },
});
