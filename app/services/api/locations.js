import { api } from './client';

export const fetchLocations = async (cursor, limit) =>
  (await api.get('/locations', { params: { cursor, limit } })).data;
export const fetchLocation = async (id) => (await api.get(`/locations/${id}`)).data;
export const createLocation = async (fields) => (await api.post('/locations', fields)).data;
export const changeLocation = async (id, fields) => (await api.patch(`/locations/${id}`, fields)).data;

export async function fetchAllLocations(cursor) {
  const { items, next } = await fetchLocations(cursor, 200);
  return next ? [...items, ...(await fetchAllLocations(next))] : items;
}
