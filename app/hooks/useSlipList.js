import { useState } from 'react';
import { fetchSlips } from '../services/api/slips';
import { useNoScreenshots } from './useNoScreenshots';
import { usePagedQuery } from './usePagedQuery';

/** One type of slip at a time: the person's own, or for HR those of `employeeId`. */
export function useSlipList(employeeId) {
  useNoScreenshots();
  const [type, setType] = useState('pay');
  // The list holds periods and no amounts, and is not kept once its screen is gone.
  const query = usePagedQuery(
    ['slips', 'list', employeeId, type],
    (cursor) => fetchSlips({ type, employeeId, cursor }),
    { gcTime: 0 },
  );
  return { type, setType, query };
}
