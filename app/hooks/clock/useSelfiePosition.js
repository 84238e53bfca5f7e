import { useEffect, useState } from 'react';
import { FIX_LIFETIME_MS } from '../../services/positionTracker';
import { usePosition } from './usePosition';

const errorOf = (fix) => fix.accuracyM ?? Infinity;
const isWorthKeeping = (fix, kept) => !kept || errorOf(fix) < errorOf(kept);

/**
 * Where `selfie` was taken: the fix at that moment, or a better one from the 30 s after it. A later fix says
 * nothing of the selfie. `status` tells why there is no position: waiting, timeout or one of the tracker's obstacles.
 */
export function useSelfiePosition(selfie, enabled) {
  const [kept, setKept] = useState({});
  const [closedFor, setClosedFor] = useState();
  const closed = closedFor === selfie;
  const live = usePosition({ enabled });

  useEffect(() => {
    if (!selfie) return undefined;
    const timer = setTimeout(() => setClosedFor(selfie), FIX_LIFETIME_MS);
    return () => clearTimeout(timer);
  }, [selfie]);

  const position = kept.selfie === selfie ? kept.position : null;
  if (selfie && !closed && live.position && isWorthKeeping(live.position, position)) {
    setKept({ selfie, position: live.position });
  }

  const unhindered = live.status === 'waiting' || live.status === 'ready';
  return { position, status: unhindered ? (closed ? 'timeout' : 'waiting') : live.status };
}
