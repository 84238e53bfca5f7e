import { useQuery } from '@tanstack/react-query';
import { useDispatch } from 'react-redux';
import { profileUpdated } from '../redux/sessionSlice';
import { fetchProfile } from '../services/api/profile';
import { useRefetchOnReturn } from './useRefetchOnReturn';

/** Keeps `useEmployee()` current while a screen is shown. Invalidate `['me']` to refresh it from elsewhere. */
export function useFreshProfile() {
  const dispatch = useDispatch();
  const query = useQuery({
    queryKey: ['me'],
    queryFn: async () => dispatch(profileUpdated(await fetchProfile())).payload,
  });
  useRefetchOnReturn(query.refetch);
  return query;
}
