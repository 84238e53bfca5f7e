import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import { client } from '../api/client';
import { keyValueStore } from '../device/keyValueStore';
import { queuedFrames } from '../device/queuedFrames';
import { withLock } from '../device/sharedStorage';
import { createPunchQueue } from './createPunchQueue';
import { timekeeper } from './timekeeper';

function setTimer(callback, ms) {
  const timer = setTimeout(callback, ms);
  return () => clearTimeout(timer);
}

export const punchQueue = createPunchQueue({
  client,
  timekeeper,
  storage: keyValueStore,
  frames: queuedFrames,
  withLock,
  newId: randomUUID,
  platform: Platform.OS,
  setTimer,
  random: Math.random,
});
