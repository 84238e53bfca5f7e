import { Pressable, StyleSheet } from 'react-native';

export const prefersStillness = () => window.matchMedia('(prefers-reduced-motion: reduce)').matches;

/** A CSS transition costs nothing until the press, where Animated costs at every row that is drawn. */
export function YieldingPressable({ opacity, scale, style, ...rest }) {
  return (
    <Pressable
      style={({ pressed }) => [
        styles.eased,
        style,
        pressed && { opacity, transform: [{ scale: prefersStillness() ? 1 : scale }] },
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  eased: { transitionProperty: 'opacity, transform', transitionDuration: '120ms' },
});
