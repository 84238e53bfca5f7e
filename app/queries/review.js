import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { usePagedQuery } from './usePagedQuery';
import { fetchPunch } from '../services/api/attendance';
import {
  fetchPendingCorrections,
  fetchReviewCounts,
  fetchReviewEntries,
  fetchReviewReasons,
  fetchSpotChecks,
} from '../services/api/review';
import { queryClient } from '../services/queryClient';
import { attendanceKey } from './attendance';

const entriesKey = (filters) => attendanceKey('review', filters);

/** Blocked people come first, since they are waiting to clock. */
function inOrderOfWork(data) {
  const entries = data?.pages.flatMap(({ items }) => items) ?? [];
  const isBlock = ({ type }) => type === 'blocked';
  return [...entries.filter(isBlock), ...entries.filter((entry) => !isBlock(entry))];
}

/** `filters` are `{reason?, locationId?, employeeId?, from?, to?}`. */
export function useReviewEntries(filters) {
  const query = usePagedQuery(entriesKey(filters), (cursor) => fetchReviewEntries({ ...filters, cursor }), {
    gcTime: 0,
  });
  const items = useMemo(() => inOrderOfWork(query.data), [query.data]);
  return { ...query, items, total: query.data?.pages[0].total };
}

/** The entries that the list with these filters now holds. */
export const listedEntries = (filters) => inOrderOfWork(queryClient.getQueryData(entriesKey(filters)));

export const useReviewReasons = (filters) =>
  useQuery({
    queryKey: attendanceKey('review-reasons', filters),
    queryFn: () => fetchReviewReasons(filters),
    placeholderData: keepPreviousData,
  });

export const reviewCountsQuery = { queryKey: attendanceKey('review-counts'), queryFn: fetchReviewCounts };

export const usePendingCorrections = () =>
  usePagedQuery(attendanceKey('pending-corrections'), fetchPendingCorrections);

/** Never drawn from memory, because a decision is made on what it shows. */
export const usePunchRecord = (id) =>
  useQuery({ queryKey: attendanceKey('record', id), queryFn: () => fetchPunch(id), gcTime: 0 });

export const useSpotChecks = (filters) =>
  usePagedQuery(attendanceKey('spot-checks', filters), (cursor) => fetchSpotChecks({ ...filters, cursor }), {
    gcTime: 0,
  });
