import { notifyManager } from '@tanstack/react-query';
import { Animated } from 'react-native';
import AnimatedMock from 'react-native/Libraries/Animated/AnimatedMock';

// Left to real timers, these would update the screen a moment after the `act()` that caused them has ended.
notifyManager.setScheduler((notify) => void Promise.resolve().then(notify));
Object.assign(Animated, { spring: AnimatedMock.spring, timing: AnimatedMock.timing });

// The app rightly leaves long timers behind, such as the one that removes a shared file. They would keep jest running.
const started = new Set();
const { setTimeout: startTimer, clearTimeout: stopTimer } = global;
global.setTimeout = Object.assign((...parts) => {
  const timer = startTimer(...parts);
  started.add(timer);
  return timer;
}, startTimer);
afterAll(() => started.forEach((timer) => stopTimer(timer)));
