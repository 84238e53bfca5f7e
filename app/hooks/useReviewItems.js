import { fetchReviewItems } from '../services/api/review';
import { usePagedQuery } from './usePagedQuery';

/** Blocked people come first, since they are waiting to clock. */
export function useReviewItems() {
  const query = usePagedQuery(['attendance', 'review'], fetchReviewItems);
  const isBlock = ({ type }) => type === 'blocked';
  return {
    ...query,
    items: [...query.items.filter(isBlock), ...query.items.filter((item) => !isBlock(item))],
  };
}
