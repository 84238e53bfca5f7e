import { api } from './client';

export async function fetchMediaUri(key) {
  const { data } = await api.get(`/media/${encodeURIComponent(key)}`, { responseType: 'blob' });
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(data);
  });
}
