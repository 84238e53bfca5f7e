import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { getServerAddress } from '../services/api/client';
import { watchReachability } from '../services/device/network';
import { onStorageChangedElsewhere } from '../services/device/sharedStorage';
import { punchQueue } from '../services/offline/punchQueue';

function onReconnection(listener) {
  return watchReachability(getServerAddress(), (reachable) => {
    if (reachable === punchQueue.getState().reachable) return;
    punchQueue.setReachable(reachable);
    if (reachable) listener();
  });
}

function onVerdict(listener) {
  const answered = new Set();
  return punchQueue.subscribe(() => {
    const fresh = punchQueue.getState().entries.filter(({ id, record }) => record && !answered.has(id));
    fresh.forEach(({ id }) => answered.add(id));
    if (fresh.length > 0) listener();
  });
}

/** Sends the signed-in employee's queue at launch, sign-in, reconnection and foreground. Call it once. */
export function useQueueRunner(employeeId) {
  const queryClient = useQueryClient();

  useEffect(() => {
    punchQueue.open(employeeId ?? null);
    if (!employeeId) return undefined;

    const refreshAttendance = () => queryClient.invalidateQueries({ queryKey: ['attendance'] });
    function catchUp() {
      punchQueue.flush();
      refreshAttendance();
    }
    const foreground = AppState.addEventListener('change', (state) => state === 'active' && catchUp());
    const stops = [
      () => foreground.remove(),
      onReconnection(catchUp),
      onVerdict(refreshAttendance),
      onStorageChangedElsewhere(punchQueue.reload),
    ];
    return () => {
      stops.forEach((stop) => stop());
      punchQueue.open(null);
    };
  }, [employeeId, queryClient]);
}
