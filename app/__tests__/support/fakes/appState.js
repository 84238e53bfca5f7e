import { AppState } from 'react-native';

const listeners = new Set();

AppState.addEventListener = (_, listener) => {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
};

/** `appState.moveTo('background')` is the person leaving the app, and 'active' their return. */
export const appState = {
  moveTo(state) {
    AppState.currentState = state;
    [...listeners].forEach((listener) => listener(state));
  },
  reset: () => Object.assign(AppState, { currentState: 'active' }),
};
