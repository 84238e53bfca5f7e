import { keepPreviousData } from '@tanstack/react-query';
import { fetchEmployees } from '../services/api/employees';
import { usePagedQuery } from './usePagedQuery';
import { useSearch } from './useSearch';

/** The server searches and pages, so the company's size does not matter to the phone. */
export function useDirectory() {
  const search = useSearch();
  const query = usePagedQuery(
    ['employees', 'directory', search.term],
    (cursor) => fetchEmployees({ q: search.term || undefined, cursor }),
    // Forgotten on leaving, or coming back would fetch again every page that was ever scrolled through.
    { placeholderData: keepPreviousData, gcTime: 0 },
  );
  return { search, query };
}
