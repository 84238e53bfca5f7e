import { View } from 'react-native';
import { SPACE } from '../../constants/theme';

/** Children in a column, or side by side with `row`. `gap` is a key of SPACE. */
export function Stack({ row, wrap, grow, center, gap = 'md', style, ...rest }) {
  return (
    <View
      style={[
        { gap: SPACE[gap] },
        row && { flexDirection: 'row' },
        (row || center) && { alignItems: 'center' },
        wrap && { flexWrap: 'wrap' },
        grow && { flex: 1 },
        style,
      ]}
      {...rest}
    />
  );
}
