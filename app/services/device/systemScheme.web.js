import { useSyncExternalStore } from 'react';

// One value for the whole app. react-native-web keeps a copy in each component, and some can miss a change.
const query = window.matchMedia('(prefers-color-scheme: dark)');
let dark = query.matches;
query.addEventListener('change', (event) => (dark = event.matches));

function subscribe(listener) {
  query.addEventListener('change', listener);
  return () => query.removeEventListener('change', listener);
}

export const useSystemScheme = () => useSyncExternalStore(subscribe, () => (dark ? 'dark' : 'light'));
