import { useQuery } from '@tanstack/react-query';
import { usePagedQuery } from './usePagedQuery';
import { fetchLatestSlip, fetchSlips } from '../services/api/slips';
import { queryClient } from '../services/queryClient';

export const refreshSlips = () => queryClient.invalidateQueries({ queryKey: ['slips'] });

export const useLatestSlip = () => useQuery({ queryKey: ['slips', 'latest'], queryFn: fetchLatestSlip });

/** A list holds periods and no amounts, and is not kept once its screen is gone. */
export const useSlipPages = (type, employeeId) =>
  usePagedQuery(['slips', 'list', employeeId, type], (cursor) => fetchSlips({ type, employeeId, cursor }), {
    gcTime: 0,
  });

/** For HR: the currency of the company's latest slips. */
export const useUsualCurrency = () =>
  useQuery({
    queryKey: ['slips', 'currency'],
    queryFn: async () => (await fetchSlips({ all: true, limit: 1 })).items[0]?.currency ?? '',
  }).data;
