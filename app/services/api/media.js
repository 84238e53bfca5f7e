import { api } from './client';
import { readBlob } from './readBlob';

export async function fetchMediaUri(key) {
  const { data } = await api.get(`/media/${encodeURIComponent(key)}`, { responseType: 'blob' });
  return readBlob(data, 'readAsDataURL');
}
