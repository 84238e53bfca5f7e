import { useMemo } from 'react';
import { useQueueState } from './useQueueState';

/** The punches that the server does not have, oldest first: `{ id, kind, date, localTime, state, message }`. */
export function useWaitingPunches() {
  const { entries } = useQueueState();
  return useMemo(() => entries.filter(({ state }) => state === 'waiting' || state === 'refused'), [entries]);
}
