import { useEffect } from 'react';
import { AppState } from 'react-native';
import { refreshAttendance } from '../../queries/attendance';
import { api, client, getServerAddress } from '../../services/api/client';
import { watchNetwork } from '../../services/device/network';
import { onStorageChangedElsewhere } from '../../services/device/sharedStorage';
import { punchQueue } from '../../services/offline/punchQueue';
import { useEmployee } from '../common/useEmployee';

/** When the phone is in doubt, the server is asked. Any reply of its own marks the queue reachable. */
function followNetwork() {
  let news = 0;
  const stops = [
    client.onReply(() => (news += 1)),
    watchNetwork(getServerAddress(), async (network) => {
      const asOf = (news += 1);
      if (network === 'in_doubt') await api.get('/health').catch(() => {});
      if (news === asOf) punchQueue.setReachable(network === 'online');
    }),
  ];
  return () => stops.forEach((stop) => stop());
}

/** Calls back when `hasHappened(now, before)` holds for a change of the queue. */
function when(hasHappened, listener) {
  let latest = punchQueue.getState();
  return punchQueue.subscribe(() => {
    const before = latest;
    latest = punchQueue.getState();
    if (hasHappened(latest, before)) listener();
  });
}

const reconnected = (now, before) => now.reachable && !before.reachable;

const dayChanged = (now, before) =>
  now.resentCount > before.resentCount ||
  now.entries.some(({ id, record }) => record && !before.entries.some((old) => old.id === id && old.record));

/** Sends the signed-in employee's queue at launch, sign-in, reconnection and foreground. Call it once. */
export function useQueueRunner(employeeId) {
  const { fullName, role } = useEmployee();

  useEffect(() => {
    punchQueue.open(employeeId ?? null, { fullName, role });
    if (!employeeId) return undefined;

    function catchUp() {
      punchQueue.catchUp();
      refreshAttendance();
    }
    const foreground = AppState.addEventListener('change', (state) => state === 'active' && catchUp());
    const stops = [
      () => foreground.remove(),
      when(reconnected, catchUp),
      when(dayChanged, refreshAttendance),
      followNetwork(),
      onStorageChangedElsewhere(punchQueue.reload),
    ];
    return () => {
      stops.forEach((stop) => stop());
      punchQueue.open(null);
    };
  }, [employeeId, fullName, role]);
}
