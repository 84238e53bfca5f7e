import { useEffect, useState } from 'react';
import { useLiveToday, useStoredToday } from '../../queries/attendance';
import { describeToday } from '../../services/offline/describeToday';
import { punchQueue } from '../../services/offline/punchQueue';
import { timekeeper } from '../../services/offline/timekeeper';
import { useQueueState } from './useQueueState';

const TICK_MS = 15_000;

/** Today's attendance from the server, the phone's copy and the queue together. See describeToday. */
export function useToday() {
  const { employeeId, entries, loaded } = useQueueState();
  const stored = useStoredToday(employeeId);
  const live = useLiveToday(employeeId);
  const snapshot = live.data ?? stored.data;
  const { refetch } = live;

  // The day must roll over at midnight with the app open, network or not.
  const [, setTick] = useState(0);
  useEffect(() => {
    const timer = setInterval(() => setTick((tick) => tick + 1), TICK_MS);
    return () => clearInterval(timer);
  }, []);

  const own = entries.filter((entry) => entry.employeeId === employeeId);
  const today = describeToday({ snapshot, entries: own, now: timekeeper.now() });
  const isOutdated = Boolean(live.data) && live.data.date !== today.date;
  useEffect(() => {
    if (isOutdated) refetch({ cancelRefetch: false });
  }, [isOutdated, refetch]);

  useEffect(() => {
    if (snapshot) punchQueue.forgetAnswered(snapshot.covers);
  }, [snapshot, entries]);

  return {
    ...today,
    isLoading: !loaded || (!snapshot && (stored.isPending || live.isPending)),
    error: snapshot || stored.isPending ? null : live.error,
    refetch,
  };
}
