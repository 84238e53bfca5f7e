import { useMutation, useQuery } from '@tanstack/react-query';
import { usePagedQuery } from './usePagedQuery';
import { useRefetchOnReturn } from '../hooks/common/useRefetchOnReturn';
import { api } from '../services/api/client';
import { queryClient } from '../services/queryClient';

const POLL_MS = 60_000;

export const useMessages = () =>
  usePagedQuery(
    ['inbox', 'messages'],
    async (cursor) => (await api.get('/inbox', { params: { cursor } })).data,
    {
      gcTime: 0,
    },
  );

export function useUnreadCount() {
  const query = useQuery({
    queryKey: ['inbox', 'unread'],
    queryFn: async () => (await api.get('/inbox/unread')).data.unread,
    refetchInterval: POLL_MS,
  });
  useRefetchOnReturn(query.refetch);
  return query.data ?? 0;
}

export const refreshInbox = () => queryClient.invalidateQueries({ queryKey: ['inbox'] });

/** `mutate({ids})` marks those, and `mutate({})` all. */
export const useMarkRead = () =>
  useMutation({ mutationFn: (which) => api.post('/inbox/read', which), onSuccess: refreshInbox });
