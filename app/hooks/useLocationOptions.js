import { useQuery } from '@tanstack/react-query';
import { fetchAllLocations } from '../services/api/locations';

/** The active locations as a ChoiceField's `options`, plus the present choice even if it is inactive. */
export function useLocationOptions(chosenId) {
  const query = useQuery({ queryKey: ['locations', 'all'], queryFn: fetchAllLocations });
  const options = (query.data ?? [])
    .filter(({ id, active }) => active || id === chosenId)
    .map(({ id, name }) => ({ value: id, label: name }));
  return { ...query, options };
}
