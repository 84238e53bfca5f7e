import { StyleSheet, View } from 'react-native';
import { CORNER, SPACE, TOUCH_TARGET } from '../../constants/theme';
import { useTheme } from '../../hooks/common/useTheme';
import { AppText, Icon, Tappable } from '../common';

/** A small round button inside a full-size touch target. `chosen` tints it. */
export function Pill({ title, label = title, chosen, icon, ...rest }) {
  const { colors, tones } = useTheme();
  const paint = chosen ? tones.accent : { fill: colors.card, border: colors.outline, text: colors.text };
  return (
    <Tappable label={label} style={styles.target} {...rest}>
      <View
        style={[
          styles.pill,
          icon && styles.withIcon,
          { backgroundColor: paint.fill, borderColor: paint.border },
        ]}
      >
        <AppText variant="detail" color={paint.text} numberOfLines={1} style={styles.title}>
          {title}
        </AppText>
        {icon && <Icon name={icon} size={14} color={paint.text} />}
      </View>
    </Tappable>
  );
}

export const PillRow = ({ children }) => <View style={styles.row}>{children}</View>;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  target: { minHeight: TOUCH_TARGET, maxWidth: '100%', justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: CORNER.round,
    borderWidth: 1,
  },
  // Four filters then fit across a small phone.
  withIcon: { gap: 2, paddingStart: 10, paddingEnd: 6 },
  title: { flexShrink: 1 },
});
