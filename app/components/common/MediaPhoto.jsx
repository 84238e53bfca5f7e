import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CORNER, SPACE } from '../../constants/theme';
import { useMediaUri } from '../../queries/media';
import { useTheme } from '../../hooks/common/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

/** A 3:4 picture from the server (`mediaKey`) or the phone (`uri`). It is never cached on disk. */
export function MediaPhoto({ mediaKey, uri, label, fit = 'cover', style }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const media = useMediaUri(mediaKey);
  const source = uri ?? media.data;

  return (
    <View style={[styles.frame, { backgroundColor: colors.skeleton }, style]}>
      {source ? (
        <Image
          source={{ uri: source }}
          accessible
          accessibilityLabel={label}
          cachePolicy="none"
          contentFit={fit}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
      {!source && media.isError && (
        <Tappable label={t('common.photoFailed')} onPress={() => media.refetch()} style={styles.failed}>
          <Icon name="refresh" color="secondary" />
          <AppText variant="micro" color="secondary" center>
            {t('common.retry')}
          </AppText>
        </Tappable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: 3 / 4, borderRadius: CORNER.tile, overflow: 'hidden' },
  failed: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACE.xs },
});
