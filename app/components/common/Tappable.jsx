import { YieldingPressable } from './YieldingPressable';

const PRESSED_OPACITY = 0.7;
const DOUBLE_TAP = { ms: 400, points: 24 };

let lastTap = null;

/** A browser counts clicks by the person's own settings. A phone gives each tap's time and place. */
function isSecondOfTwo({ nativeEvent: { detail, timestamp, pageX, pageY } = {} } = {}) {
  if (timestamp == null) return detail > 1;
  const before = lastTap;
  lastTap = { timestamp, pageX, pageY };
  if (!before || timestamp - before.timestamp > DOUBLE_TAP.ms) return false;
  return Math.hypot(pageX - before.pageX, pageY - before.pageY) <= DOUBLE_TAP.points;
}

/**
 * Anything that can be pressed. It dims and shrinks a little under the thumb. A double click is one press, because
 * its second half lands on whatever the first brought there. `repeats` is for what is meant to be pressed in a run.
 */
export function Tappable({ shrinkTo = 0.98, role = 'button', label, repeats, onPress, ...rest }) {
  const press = (event) => (!isSecondOfTwo(event) || repeats ? onPress?.(event) : undefined);
  return (
    <YieldingPressable
      role={role}
      aria-label={label}
      opacity={PRESSED_OPACITY}
      scale={shrinkTo}
      onPress={press}
      {...rest}
    />
  );
}
