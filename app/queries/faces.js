import { useQuery } from '@tanstack/react-query';
import { usePagedQuery } from './usePagedQuery';
import { decideFace, fetchFacesOf, fetchPendingFaces } from '../services/api/faces';
import { queryClient } from '../services/queryClient';
import { refreshAttendance } from './attendance';
import { refreshTrails } from './trail';

export const usePendingFaces = () => usePagedQuery(['faces', 'pending'], fetchPendingFaces);

export const useFacesOf = (employeeId) =>
  useQuery({ queryKey: ['faces', 'of', employeeId], queryFn: () => fetchFacesOf(employeeId), gcTime: 0 });

/** Also refreshes after a refusal, since another administrator may have decided first. */
export async function settleFace(id, decision) {
  try {
    await decideFace(id, decision);
  } finally {
    // An approval lifts the flags of the punches that waited on it.
    refreshAttendance();
    refreshTrails();
    await queryClient.invalidateQueries({ queryKey: ['faces'] });
  }
}
