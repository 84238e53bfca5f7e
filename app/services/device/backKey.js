import { BackHandler } from 'react-native';

/** Gives Android's back key to `handler` alone, until the returned function is called. */
export function onBackKey(handler) {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    handler();
    return true;
  });
  return () => subscription.remove();
}
