import { useQuery } from '@tanstack/react-query';
import { fetchCalendar, fetchLeaveBalance, fetchRequest, fetchRequests } from '../services/api/requests';
import { queryClient } from '../services/queryClient';
import { usePagedQuery } from './usePagedQuery';
import { useRefetchOnReturn } from './useRefetchOnReturn';

/** Asks again for everything that a request, a decision or the calendar can change. */
export const refreshRequests = () =>
  Promise.all([['requests'], ['me']].map((queryKey) => queryClient.invalidateQueries({ queryKey })));

export const useRequestsOf = (employeeId) =>
  usePagedQuery(['requests', 'of', employeeId], (cursor) => fetchRequests(employeeId, cursor));

export const useRequest = (id) =>
  useQuery({ queryKey: ['requests', 'one', id], queryFn: () => fetchRequest(id) });

export const useCalendar = (enabled = true) =>
  useQuery({ queryKey: ['requests', 'calendar'], queryFn: fetchCalendar, enabled });

export function useLeaveBalance(enabled = true) {
  const query = useQuery({ queryKey: ['requests', 'balance'], queryFn: fetchLeaveBalance, enabled });
  useRefetchOnReturn(query.refetch, enabled);
  return query;
}
