import { useQuery } from '@tanstack/react-query';
import { usePagedQuery } from './usePagedQuery';
import { fetchCalendar, fetchCompany, fetchHolidays } from '../services/api/calendar';
import { queryClient } from '../services/queryClient';
import { refreshRequests } from './requests';

/** Leave and attendance are counted by the calendar and the company's zone. */
export const refreshCalendar = () =>
  Promise.all([queryClient.invalidateQueries({ queryKey: ['calendar'] }), refreshRequests()]);

export const useCompany = () => useQuery({ queryKey: ['calendar', 'company'], queryFn: fetchCompany });

export const useCalendar = (enabled = true) =>
  useQuery({ queryKey: ['calendar', 'days'], queryFn: fetchCalendar, enabled });

export const useHolidays = (year) =>
  usePagedQuery(['calendar', 'holidays', year], (cursor) => fetchHolidays(year, cursor));
