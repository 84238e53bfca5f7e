import { useState } from 'react';
import { Animated, Pressable } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

const SpringingBox = Animated.createAnimatedComponent(Pressable);
const SPRING = { speed: 40, bounciness: 0, useNativeDriver: true };

/** Springs to `opacity` and `scale` while it is pressed. */
export function YieldingPressable({ opacity, scale, style, ...rest }) {
  const [pressed] = useState(() => new Animated.Value(0));
  const pressedScale = useReducedMotion() ? 1 : scale;
  const towards = (value) => pressed.interpolate({ inputRange: [0, 1], outputRange: [1, value] });
  const springTo = (toValue) => () => Animated.spring(pressed, { toValue, ...SPRING }).start();

  return (
    <SpringingBox
      onPressIn={springTo(1)}
      onPressOut={springTo(0)}
      style={[style, { opacity: towards(opacity), transform: [{ scale: towards(pressedScale) }] }]}
      {...rest}
    />
  );
}
