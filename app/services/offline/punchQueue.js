import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import { client } from '../api/client';
import { readDeviceId } from '../device/deviceId';
import { keyValueStore } from '../device/keyValueStore';
import { withLock } from '../device/sharedStorage';
import { createPunchQueue } from './createPunchQueue';
import { queuedFrames } from './queuedFrames';
import { setTimer } from './setTimer';
import { timekeeper } from './timekeeper';

export const punchQueue = createPunchQueue({
  client,
  timekeeper,
  storage: keyValueStore,
  frames: queuedFrames,
  withLock,
  readDeviceId,
  newId: randomUUID,
  platform: Platform.OS,
  setTimer,
  random: Math.random,
});
