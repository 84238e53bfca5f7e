import { StyleSheet, View } from 'react-native';
import { CORNER } from '../../constants/theme';
import { useTheme } from '../../hooks/common/useTheme';
import { AppText } from './AppText';

/** A red number on its parent's top corner, or nothing for none. The parent's label must say it too. */
export function CountBadge({ count, style }) {
  const { colors, tones } = useTheme();
  if (!(count > 0)) return null;
  return (
    <View style={[styles.badge, { backgroundColor: tones.error.text, borderColor: colors.card }, style]}>
      <AppText variant="micro" color="onAccent" allowFontScaling={false} style={styles.count}>
        {count > 99 ? '99+' : count}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: -6,
    end: -8,
    minWidth: 22,
    height: 22,
    paddingHorizontal: 4,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.round,
    borderWidth: 2,
  },
  count: { fontWeight: '700' },
});
