import { useEffect, useRef, useState } from 'react';
import { turnOnIndoorPosition } from '../../services/device/position';
import { trackPosition } from '../../services/positionTracker';
import { useInForeground } from '../common/useInForeground';

const WAITING = { status: 'waiting', position: null };

/**
 * The live position while the screen is on show: `{status, position, retry}`. See `trackPosition`.
 * `turnOnIndoors` is there when a setting of the phone keeps it from finding a position indoors.
 */
export function usePosition({ enabled = true } = {}) {
  const active = useInForeground() && enabled;
  const [state, setState] = useState(WAITING);
  const [attempt, setAttempt] = useState(0);
  // Android's permission dialog itself sends the app to the background, so coming back must not ask again.
  const askedAt = useRef(null);

  useEffect(() => {
    if (!active) return undefined;
    const stop = trackPosition(setState, { ask: askedAt.current !== attempt });
    askedAt.current = attempt;
    return () => {
      stop();
      setState(WAITING);
    };
  }, [active, attempt]);

  const { status, position, indoorsOff } = state;
  const retry = () => setAttempt(attempt + 1);
  const turnOnIndoors = indoorsOff ? () => turnOnIndoorPosition().then(retry, () => {}) : null;
  return { status, position, retry, turnOnIndoors };
}
