import { StyleSheet, View } from 'react-native';
import { CORNER, SPACE } from '../../constants/theme';
import { useTheme } from '../../hooks/common/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** A short status in a tinted pill. */
export function Chip({ label, tone = 'neutral', dot, icon }) {
  const { fill, border, text } = useTheme().tones[tone];
  return (
    // The outer row keeps the pill as wide as its words, in a column or a row alike.
    <View style={styles.holder}>
      <View style={[styles.pill, { backgroundColor: fill, borderColor: border }]}>
        {dot && <View style={[styles.dot, { backgroundColor: text }]} />}
        {icon && <Icon name={icon} size={13} color={text} />}
        <AppText variant="caption" color={text} style={styles.label}>
          {label}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  holder: { flexDirection: 'row', flexShrink: 1 },
  pill: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACE.sm,
    paddingVertical: 3,
    borderRadius: CORNER.tile,
    borderWidth: 1,
  },
  dot: { width: 6, height: 6, borderRadius: CORNER.round },
  label: { flexShrink: 1, fontWeight: '600' },
});
