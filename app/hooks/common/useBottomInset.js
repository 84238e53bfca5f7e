import { createContext, useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export const AboveTabs = createContext(false);

/** The room to leave for the home bar. On a tab, the tab bar has already left it. */
export function useBottomInset() {
  const { bottom } = useSafeAreaInsets();
  return useContext(AboveTabs) ? 0 : bottom;
}
