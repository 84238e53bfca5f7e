import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/theme';

/** Children in a column, or side by side with `row`. `gap` is a key of SPACE. */
export function Stack({ row, wrap, grow, center, gap = 'md', style, ...rest }) {
  return (
    <View
      style={[
        gaps[gap],
        row && styles.row,
        (row || center) && styles.center,
        wrap && styles.wrap,
        grow && styles.grow,
        style,
      ]}
      {...rest}
    />
  );
}

const gaps = StyleSheet.create(
  Object.fromEntries(Object.entries(SPACE).map(([name, gap]) => [name, { gap }])),
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  center: { alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  grow: { flex: 1 },
});
