import { useSyncExternalStore } from 'react';
import { punchQueue } from '../services/offline/punchQueue';

export function useQueueState() {
  return useSyncExternalStore(punchQueue.subscribe, punchQueue.getState);
}
