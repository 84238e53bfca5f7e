import { useQuery } from '@tanstack/react-query';
import { api } from '../services/api/client';
import { readBlob } from '../services/api/readBlob';

/** A stored picture as a `data:` address, held in memory only and dropped soon after it leaves the screen. */
export const useMediaUri = (key) =>
  useQuery({
    queryKey: ['media', key],
    queryFn: () => fetchMediaUri(key),
    enabled: Boolean(key),
    staleTime: Infinity,
    gcTime: 30_000,
  });

export async function fetchMediaUri(key) {
  const { data } = await api.get(`/media/${encodeURIComponent(key)}`, { responseType: 'blob' });
  return readBlob(data, 'readAsDataURL');
}
