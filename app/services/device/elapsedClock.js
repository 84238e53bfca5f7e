import { requireOptionalNativeModule } from 'expo';
import { randomUUID } from 'expo-crypto';
import { AppState } from 'react-native';
import { createElapsedClock } from './createElapsedClock';

const clock = createElapsedClock({
  native: requireOptionalNativeModule('ElapsedClock'),
  uptime: () => performance.now(),
  wallTime: () => Date.now(),
  newId: randomUUID,
});

// Out of sight, a sleep could be hidden by turning the wall clock back.
AppState.addEventListener('change', clock.interrupt);

export const readElapsed = clock.read;
