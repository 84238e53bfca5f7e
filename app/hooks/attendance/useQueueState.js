import { useMemo, useSyncExternalStore } from 'react';
import { punchQueue } from '../../services/offline/punchQueue';

export function useQueueState() {
  return useSyncExternalStore(punchQueue.subscribe, punchQueue.getState);
}

/** The punches that the server does not have, oldest first: `{ id, kind, date, localTime, state, message }`. */
export function useWaitingPunches() {
  const { employeeId, entries } = useQueueState();
  return useMemo(
    () =>
      entries.filter(
        (entry) => entry.employeeId === employeeId && ['waiting', 'refused'].includes(entry.state),
      ),
    [employeeId, entries],
  );
}
