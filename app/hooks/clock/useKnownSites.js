import { useOfflineScanning } from '../../queries/places';
import { useEmployee } from '../common/useEmployee';

/** Readies the phone of someone who works at sites to scan with no network. Does nothing for anyone else. */
export function useKnownSites(sessionIsReady = true) {
  const { workMode } = useEmployee();
  useOfflineScanning(sessionIsReady && workMode === 'operational');
}
