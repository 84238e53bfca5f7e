import { useQuery } from '@tanstack/react-query';
import { usePagedQuery } from './usePagedQuery';
import { fetchMonth, fetchServerClock } from '../services/api/attendance';
import { fetchTodaySnapshot, loadTodaySnapshot } from '../services/offline/todaySnapshot';
import { queryClient } from '../services/queryClient';

/** Every query that a punch or a decision about one can change starts with this key. */
export const attendanceKey = (...parts) => ['attendance', ...parts];

export const refreshAttendance = () => queryClient.invalidateQueries({ queryKey: attendanceKey() });

export const useStoredToday = (employeeId) =>
  useQuery({
    queryKey: ['stored-today', employeeId],
    queryFn: () => loadTodaySnapshot(employeeId),
    enabled: Boolean(employeeId),
  });

export const useLiveToday = (employeeId) =>
  useQuery({
    queryKey: attendanceKey('today', employeeId),
    queryFn: ({ signal }) => fetchTodaySnapshot(employeeId, signal),
    enabled: Boolean(employeeId),
  });

export const useMonth = (month, employeeId) =>
  usePagedQuery(attendanceKey('month', month, employeeId), () => fetchMonth({ month, employeeId }));

export const useServerClock = (options) =>
  useQuery({ queryKey: attendanceKey('server-clock'), queryFn: fetchServerClock, ...options });
