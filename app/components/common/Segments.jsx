import { StyleSheet, View } from 'react-native';
import { CORNER, SPACE, TOUCH_TARGET } from '../../constants/theme';
import { useTheme } from '../../hooks/common/useTheme';
import { AppText } from './AppText';
import { Tappable } from './Tappable';

/** Two or three choices side by side. `options` are `{value, label}`. */
export function Segments({ options, value, onChange }) {
  const { colors, dark, lift } = useTheme();
  const raised = [lift, { backgroundColor: dark ? colors.outline : colors.card }];
  return (
    <View role="tablist" style={[styles.track, { backgroundColor: dark ? colors.chip : colors.border }]}>
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Tappable
            key={option.value}
            role="tab"
            label={option.label}
            aria-selected={selected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, selected && raised]}
          >
            <AppText variant="label" color={selected ? 'text' : 'secondary'} center>
              {option.label}
            </AppText>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', padding: 3, borderRadius: CORNER.field },
  segment: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: SPACE.xs,
    borderRadius: CORNER.field - 3,
  },
});
