import { useQuery } from '@tanstack/react-query';
import { prepareQrReader } from '../services/device/qrReader';
import { refreshKnownSites } from '../services/offline/knownSites';
import { useEmployee } from './useEmployee';

const FRESH_FOR_MS = 10 * 60_000;

/** Readies the phone of someone who works at sites to scan with no network. Does nothing for anyone else. */
export function useKnownSites(sessionIsReady = true) {
  const { workMode } = useEmployee();
  useQuery({
    queryKey: ['known-sites'],
    queryFn: () => Promise.all([refreshKnownSites(), prepareQrReader()]),
    enabled: sessionIsReady && workMode === 'operational',
    staleTime: FRESH_FOR_MS,
  });
}
