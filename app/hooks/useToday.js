import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { describeToday } from '../services/offline/describeToday';
import { punchQueue } from '../services/offline/punchQueue';
import { timekeeper } from '../services/offline/timekeeper';
import { fetchTodaySnapshot, loadTodaySnapshot } from '../services/offline/todaySnapshot';
import { useQueueState } from './useQueueState';

const TICK_MS = 15_000;

/** Today's attendance from the server, the phone's copy and the queue together. See describeToday. */
export function useToday() {
  const { employeeId, entries, loaded } = useQueueState();
  const enabled = Boolean(employeeId);
  const stored = useQuery({
    queryKey: ['stored-today', employeeId],
    queryFn: () => loadTodaySnapshot(employeeId),
    networkMode: 'always',
    enabled,
  });
  const live = useQuery({
    queryKey: ['attendance', 'today', employeeId],
    queryFn: ({ signal }) => fetchTodaySnapshot(employeeId, signal),
    networkMode: 'always',
    enabled,
  });
  const snapshot = live.data ?? stored.data;
  const { refetch } = live;

  // The day must roll over at midnight with the app open, network or not.
  const [, setTick] = useState(0);
  useEffect(() => {
    const timer = setInterval(() => setTick((tick) => tick + 1), TICK_MS);
    return () => clearInterval(timer);
  }, []);

  const today = describeToday({ snapshot, entries, now: timekeeper.now() });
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
