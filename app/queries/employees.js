import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useDispatch } from 'react-redux';
import { usePagedQuery } from './usePagedQuery';
import { useRefetchOnReturn } from '../hooks/common/useRefetchOnReturn';
import { profileUpdated } from '../redux/sessionSlice';
import { fetchEmployee, fetchEmployees } from '../services/api/employees';
import { fetchProfile } from '../services/api/profile';
import { queryClient } from '../services/queryClient';
import { useRecordToEdit } from './recordToEdit';

const MATCHES_SHOWN = 20;

export const refreshProfile = () => queryClient.invalidateQueries({ queryKey: ['me'] });

export const refreshEmployees = () => queryClient.invalidateQueries({ queryKey: ['employees'] });

/** Keeps `useEmployee()` current while a screen is shown. */
export function useFreshProfile() {
  const dispatch = useDispatch();
  const query = useQuery({
    queryKey: ['me'],
    queryFn: async () => dispatch(profileUpdated(await fetchProfile())).payload,
  });
  useRefetchOnReturn(query.refetch);
  return query;
}

/** `params` are the filters of `fetchEmployees`. */
export const useEmployeePages = (params) =>
  usePagedQuery(
    ['employees', 'directory', params],
    (cursor) => fetchEmployees({ ...params, cursor }),
    // Forgotten on leaving, or coming back would fetch again every page that was ever scrolled through.
    { placeholderData: keepPreviousData, gcTime: 0 },
  );

export const useEmployeeMatches = (term) =>
  useQuery({
    queryKey: ['employees', 'matches', term],
    queryFn: () => fetchEmployees({ q: term, limit: MATCHES_SHOWN }),
    placeholderData: keepPreviousData,
  });

export const useEmployeeToEdit = (id) => useRecordToEdit('employee', id, fetchEmployee);
