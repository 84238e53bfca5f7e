import { useEmployeePages } from '../queries/employees';
import { useSearch } from './useSearch';

/** The server searches and pages, so the company's size does not matter to the phone. */
export function useDirectory() {
  const search = useSearch();
  return { search, query: useEmployeePages({ q: search.term || undefined }) };
}
