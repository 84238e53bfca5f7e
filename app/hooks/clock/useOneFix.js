import { useEffect, useEffectEvent, useState } from 'react';
import { usePosition } from './usePosition';

/** A phone's first fix is often its roughest, so better ones are taken for this long after it. */
const SETTLE_MS = 4000;
const GOOD_ENOUGH_M = 25;

/** "Use my position": `locate()` calls `onFound` with one fix, and `found` is that fix. */
export function useOneFix(onFound) {
  const [locating, setLocating] = useState(false);
  const [found, setFound] = useState(null);
  const tracking = usePosition({ enabled: locating });
  const hasFix = Boolean(tracking.position);
  const isGood = (tracking.position?.accuracyM ?? Infinity) <= GOOD_ENOUGH_M;

  const take = useEffectEvent(() => {
    onFound(tracking.position);
    setFound(tracking.position);
    setLocating(false);
  });
  useEffect(() => {
    if (!hasFix) return undefined;
    const timer = setTimeout(() => take(), isGood ? 0 : SETTLE_MS);
    return () => clearTimeout(timer);
  }, [hasFix, isGood]);

  return {
    tracking,
    found: locating ? null : found,
    busy: locating && (hasFix || tracking.status === 'waiting'),
    locate() {
      setLocating(true);
      tracking.retry();
    },
  };
}
