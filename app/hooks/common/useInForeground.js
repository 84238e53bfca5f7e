import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribe(listener) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Whether this screen is the one on show, in an app that is on show. */
export function useInForeground() {
  const focused = useIsFocused();
  return useSyncExternalStore(subscribe, () => AppState.currentState !== 'background') && focused;
}
