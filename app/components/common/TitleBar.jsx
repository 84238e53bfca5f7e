import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DESK, HEADER_HEIGHT, ON_DARK, READABLE, SPACE, TOUCH_TARGET } from '../../constants/theme';
import { useTheme } from '../../hooks/common/useTheme';
import { AppText } from './AppText';
import { IconButton } from './Button';

/** A screen's centred title and round back chip. `overCamera` makes it transparent, with white ink. */
export function TitleBar({ title, onBack, right, overCamera, wide }) {
  const { t } = useTranslation();
  const { colors, dark } = useTheme();
  const { top } = useSafeAreaInsets();
  const ink = overCamera ? ON_DARK.text : 'text';
  const chip = dark ? colors.chip : colors.card;

  return (
    <View style={{ paddingTop: top, backgroundColor: overCamera ? undefined : colors.page }}>
      <View style={[styles.bar, wide && styles.wide]}>
        <View style={styles.side}>
          {onBack && (
            <IconButton
              repeats
              icon="chevron-back"
              label={t('common.back')}
              color={ink}
              fill={overCamera ? ON_DARK.chip : chip}
              onPress={onBack}
            />
          )}
        </View>
        <AppText
          variant="heading"
          role="heading"
          color={ink}
          center
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          style={styles.title}
        >
          {title}
        </AppText>
        <View style={styles.side}>{right}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    ...READABLE,
    height: HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACE.md,
  },
  wide: { maxWidth: DESK.widest },
  side: { minWidth: TOUCH_TARGET },
  title: { flex: 1 },
});
