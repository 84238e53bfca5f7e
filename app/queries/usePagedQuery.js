import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useRefetchOnReturn } from '../hooks/common/useRefetchOnReturn';

/** A list that the server sends as `{items, next}`. `fetchPage(cursor)` gets undefined for the first page. */
export function usePagedQuery(queryKey, fetchPage, options) {
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam ?? undefined),
    initialPageParam: null,
    getNextPageParam: (page) => page.next,
    ...options,
  });
  useRefetchOnReturn(query.refetch, options?.enabled);
  const items = useMemo(() => query.data?.pages.flatMap((page) => page.items) ?? [], [query.data]);
  return { ...query, items };
}
