import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { usePagedQuery } from './usePagedQuery';
import { useRefetchOnReturn } from '../hooks/common/useRefetchOnReturn';
import { fetchCompanyDay, fetchCompanyGroups } from '../services/api/review';
import { attendanceKey } from './attendance';

/** People arrive while HR watches. */
const POLL_MS = 60_000;

/** `filters` are `{date?, locationId?, department?}`. With no date it is the company's today. */
export function useCompanyCounts(filters = {}) {
  const query = useQuery({
    queryKey: attendanceKey('company-counts', filters),
    queryFn: () => fetchCompanyDay({ ...filters, limit: 1 }),
    placeholderData: keepPreviousData,
    refetchInterval: POLL_MS,
  });
  useRefetchOnReturn(query.refetch);
  return query;
}

export const useCompanyPeople = (filters) =>
  usePagedQuery(
    attendanceKey('company-people', filters),
    (cursor) => fetchCompanyDay({ ...filters, cursor }),
    {
      gcTime: 0,
      refetchInterval: POLL_MS,
    },
  );

/** The counts of each location or department, as `by` says. */
export const useCompanyGroups = (by, filters) =>
  useQuery({
    queryKey: attendanceKey('company-groups', by, filters),
    queryFn: () => fetchCompanyGroups({ ...filters, by }),
    placeholderData: keepPreviousData,
    refetchInterval: POLL_MS,
  });
