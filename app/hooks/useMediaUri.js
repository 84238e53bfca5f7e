import { useQuery } from '@tanstack/react-query';
import { fetchMediaUri } from '../services/api/media';

/** A stored picture as a `data:` address, held in memory only and dropped soon after it leaves the screen. */
export const useMediaUri = (key) =>
  useQuery({
    queryKey: ['media', key],
    queryFn: () => fetchMediaUri(key),
    enabled: Boolean(key),
    staleTime: Infinity,
    gcTime: 30_000,
  });
