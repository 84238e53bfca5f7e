import { StyleSheet, Text } from 'react-native';
import { TYPE } from '../../constants/theme';
import { useInk } from '../../hooks/common/useTheme';

/** All text. `variant` is a key of TYPE; `color` is a theme colour, a tone or a literal. */
export function AppText({ variant = 'body', color = 'text', center, tabular, style, ...rest }) {
  const ink = useInk(color);
  return (
    <Text
      maxFontSizeMultiplier={2}
      style={[styles[variant], { color: ink }, center && styles.center, tabular && styles.tabular, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  ...TYPE,
  center: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
