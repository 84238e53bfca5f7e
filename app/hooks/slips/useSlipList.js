import { useState } from 'react';
import { useSlipPages } from '../../queries/slips';
import { useNoScreenshots } from './useSlipLock';

/** One type of slip at a time: the person's own, or for HR those of `employeeId`. */
export function useSlipList(employeeId) {
  useNoScreenshots();
  const [type, setType] = useState('pay');
  return { type, setType, query: useSlipPages(type, employeeId) };
}
