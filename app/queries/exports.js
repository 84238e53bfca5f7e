import { useQuery } from '@tanstack/react-query';
import { useRefetchOnReturn } from '../hooks/common/useRefetchOnReturn';
import { fetchExportReadiness, fetchExports } from '../services/api/review';
import { attendanceKey } from './attendance';

/** The latest export that holds any day from `from` to `to`, or null. */
export const useLastExport = (range, enabled) =>
  useQuery({
    queryKey: attendanceKey('last-export', range),
    queryFn: async () => (await fetchExports({ ...range, limit: 1 })).items[0] ?? null,
    enabled,
  });

export function useExportReadiness(range, enabled) {
  const query = useQuery({
    queryKey: attendanceKey('export-readiness', range),
    queryFn: () => fetchExportReadiness(range),
    enabled,
  });
  useRefetchOnReturn(query.refetch, enabled);
  return query;
}
