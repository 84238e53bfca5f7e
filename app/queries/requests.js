import { useQuery } from '@tanstack/react-query';
import { usePagedQuery } from './usePagedQuery';
import { useRefetchOnReturn } from '../hooks/common/useRefetchOnReturn';
import {
  fetchAwaitingDecision,
  fetchLeaveBalance,
  fetchRequest,
  fetchRequestCounts,
  fetchRequests,
  fetchTeamToday,
} from '../services/api/requests';
import { listDrafts, openDraft } from '../services/drafts/requestDrafts';
import { queryClient } from '../services/queryClient';
import { attendanceKey, refreshAttendance } from './attendance';
import { refreshProfile } from './employees';

/** A request or a decision also changes the leave balance, and who is absent. */
export const refreshRequests = () =>
  Promise.all([
    queryClient.invalidateQueries({ queryKey: ['requests'] }),
    refreshProfile(),
    refreshAttendance(),
  ]);

export const useRequestsOf = (employeeId) =>
  usePagedQuery(['requests', 'of', employeeId], (cursor) => fetchRequests(employeeId, cursor));

const oneRequest = (id) => ({ queryKey: ['requests', 'one', id], queryFn: () => fetchRequest(id) });

export function useRequest(id) {
  const query = useQuery(oneRequest(id));
  useRefetchOnReturn(query.refetch);
  return query;
}

export const readRequestAfresh = (id) => queryClient.fetchQuery({ ...oneRequest(id), staleTime: 0 });

export const useRequestCounts = () =>
  useQuery({ queryKey: ['requests', 'counts'], queryFn: fetchRequestCounts });

/** `scope` is team, or for HR company. */
export const useAwaitingDecision = (scope) =>
  usePagedQuery(['requests', 'awaiting', scope], (cursor) => fetchAwaitingDecision(scope, cursor));

export const useTeamToday = () => usePagedQuery(attendanceKey('team-today'), fetchTeamToday);

export function useLeaveBalance(enabled = true) {
  const query = useQuery({ queryKey: ['requests', 'balance'], queryFn: fetchLeaveBalance, enabled });
  useRefetchOnReturn(query.refetch, enabled);
  return query;
}

export const useStoredDrafts = (employeeId) =>
  useQuery({ queryKey: ['drafts', employeeId], queryFn: () => listDrafts(employeeId) });

/** Read once, when its form opens. */
export const useStoredDraft = (employeeId, id) =>
  useQuery({
    queryKey: ['draft', id],
    queryFn: () => openDraft(employeeId, id),
    staleTime: Infinity,
    gcTime: 0,
  });

export const refreshDrafts = () => queryClient.invalidateQueries({ queryKey: ['drafts'] });
