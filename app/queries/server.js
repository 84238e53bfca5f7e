import { useQuery } from '@tanstack/react-query';
import { useRefetchOnReturn } from '../hooks/common/useRefetchOnReturn';
import { fetchRestore, fetchServerWarnings } from '../services/api/server';
import { fetchSignInOptions } from '../services/api/signIn';
import { queryClient } from '../services/queryClient';

export const refreshServer = () => queryClient.invalidateQueries({ queryKey: ['server'] });

function useServerQuery(name, queryFn) {
  const query = useQuery({ queryKey: ['server', name], queryFn });
  useRefetchOnReturn(query.refetch);
  return query;
}

export const useServerWarnings = () => useServerQuery('warnings', fetchServerWarnings);
export const useRestore = () => useServerQuery('restore', fetchRestore);

export const useSignInOptions = (enabled) =>
  useQuery({ queryKey: ['sign-in-options'], queryFn: fetchSignInOptions, enabled });
