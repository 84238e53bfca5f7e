import { LARGEST_PAGE_SIZE } from '../../../rules/paging.js';
import { api } from './client';

/** Every item of a short list, such as the company's locations. */
export async function fetchAllPages(url, cursor) {
  const { items, next } = (await api.get(url, { params: { cursor, limit: LARGEST_PAGE_SIZE } })).data;
  return next ? [...items, ...(await fetchAllPages(url, next))] : items;
}
