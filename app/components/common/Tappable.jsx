import { useState } from 'react';
import { Animated, Platform, Pressable } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const SPRING = { speed: 40, bounciness: 0, useNativeDriver: Platform.OS !== 'web' };

/** Anything that can be pressed. It dims and shrinks a little under the thumb. */
export function Tappable({ shrinkTo = 0.98, role = 'button', label, style, ...rest }) {
  const [pressed] = useState(() => new Animated.Value(0));
  const still = useReducedMotion();
  const between = (up, down) => pressed.interpolate({ inputRange: [0, 1], outputRange: [up, down] });
  const springTo = (toValue) => () => Animated.spring(pressed, { toValue, ...SPRING }).start();

  return (
    <AnimatedPressable
      role={role}
      aria-label={label}
      onPressIn={springTo(1)}
      onPressOut={springTo(0)}
      style={[style, { opacity: between(1, 0.7), transform: [{ scale: between(1, still ? 1 : shrinkTo) }] }]}
      {...rest}
    />
  );
}
