import { useReducedMotion } from 'react-native-reanimated';
import { YieldingPressable } from './YieldingPressable';

const PRESSED_OPACITY = 0.7;

/** Anything that can be pressed. It dims and shrinks a little under the thumb. */
export function Tappable({ shrinkTo = 0.98, role = 'button', label, ...rest }) {
  const scale = useReducedMotion() ? 1 : shrinkTo;
  return (
    <YieldingPressable role={role} aria-label={label} opacity={PRESSED_OPACITY} scale={scale} {...rest} />
  );
}
