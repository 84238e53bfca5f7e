import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

const FULL_BLUR = 1;

// Counted, since one private screen opens over another and the block covers the whole window.
let holders = 0;

// On Android the one block covers the app switcher too. A phone that refuses must still show the screen.
function setBlocked(blocked) {
  const changes = [blocked ? preventScreenCaptureAsync() : allowScreenCaptureAsync()];
  if (Platform.OS === 'ios') {
    changes.push(blocked ? enableAppSwitcherProtectionAsync(FULL_BLUR) : disableAppSwitcherProtectionAsync());
  }
  Promise.allSettled(changes);
}

/** Keeps the app out of screenshots, recordings and the app switcher until the returned function is called. */
export function blockScreenshots() {
  holders += 1;
  if (holders === 1) setBlocked(true);
  return () => {
    holders -= 1;
    if (holders === 0) setBlocked(false);
  };
}
