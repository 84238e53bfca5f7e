import { keepPreviousData } from '@tanstack/react-query';
import { usePagedQuery } from './usePagedQuery';
import { api } from '../services/api/client';

/** `filters` are `{stage?, locationId?}`. */
export function useRolloutPages(filters) {
  const query = usePagedQuery(
    ['rollout', filters],
    async (cursor) => (await api.get('/rollout', { params: { ...filters, cursor } })).data,
    { placeholderData: keepPreviousData, gcTime: 0 },
  );
  return { ...query, counts: query.data?.pages[0].counts };
}
