import { useQuery } from '@tanstack/react-query';
import { usePagedQuery } from './usePagedQuery';
import { fetchAllLocations, fetchLocation, fetchLocations } from '../services/api/locations';
import { fetchSites, fetchSiteWithCode } from '../services/api/sites';
import { prepareQrReader } from '../services/device/qrReader';
import { refreshKnownSites } from '../services/offline/knownSites';
import { queryClient } from '../services/queryClient';
import { useRecordToEdit } from './recordToEdit';

const KNOWN_SITES_FRESH_FOR_MS = 10 * 60_000;

/** Both together, since a site shows its location's name and state. */
export const refreshPlaces = () => queryClient.invalidateQueries({ queryKey: ['places'] });

export const useLocationPages = () => usePagedQuery(['places', 'locations'], fetchLocations);

export const useLocationToEdit = (id) => useRecordToEdit('location', id, fetchLocation);

/** Every location. Its `options` are a ChoiceField's: the active ones, and the present choice even if inactive. */
export function useLocationOptions(chosenId) {
  const query = useQuery({ queryKey: ['places', 'all-locations'], queryFn: fetchAllLocations });
  const options = (query.data ?? [])
    .filter(({ id, active }) => active || id === chosenId)
    .map(({ id, name }) => ({ value: id, label: name }));
  return { ...query, options };
}

export const useSitePages = () => usePagedQuery(['places', 'sites'], fetchSites);

export const useSiteWithCode = (id) =>
  useQuery({ queryKey: ['places', 'site', id], queryFn: () => fetchSiteWithCode(id) });

export const useOfflineScanning = (enabled) =>
  useQuery({
    queryKey: ['known-sites'],
    queryFn: () => Promise.all([refreshKnownSites(), prepareQrReader()]),
    enabled,
    staleTime: KNOWN_SITES_FRESH_FOR_MS,
  });
