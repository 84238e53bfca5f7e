import { readElapsed } from '../device/elapsedClock';
import { keyValueStore } from '../device/keyValueStore';
import { createTimekeeper } from './createTimekeeper';

export const timekeeper = createTimekeeper({
  readElapsed,
  wallTime: () => Date.now(),
  storage: keyValueStore,
});
