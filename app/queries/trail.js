import { usePagedQuery } from './usePagedQuery';
import { api } from '../services/api/client';
import { queryClient } from '../services/queryClient';

const ENTRIES_AT_FIRST = 5;

/** `filter` is `{entityId}` or `{facesOf}`. Another `revision` is read afresh. */
export const useTrailEntries = (filter, revision) =>
  usePagedQuery(
    ['trail', filter, revision],
    async (cursor) => {
      const limit = cursor ? undefined : ENTRIES_AT_FIRST;
      return (await api.get('/audit', { params: { ...filter, cursor, limit } })).data;
    },
    { gcTime: 0 },
  );

export const refreshTrails = () => queryClient.invalidateQueries({ queryKey: ['trail'] });
