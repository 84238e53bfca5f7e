import { useNavigation } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { DESK } from '../../constants/theme';
import { useConfirmDiscard } from './useScreenForm';

/** Whether the window has room for a list beside its detail. */
export const useIsDesk = () => useWindowDimensions().width >= DESK.from;

/**
 * The state of a ListAndDetail. `open(params)` shows the screen named `screen`: beside the list at a desk, and above
 * it on a phone. `params` are those of the detail that is shown beside the list, or null.
 */
export function usePane(screen) {
  const navigation = useNavigation();
  const isDesk = useIsDesk();
  const confirmDiscard = useConfirmDiscard();
  const [params, show] = useState(null);
  const unsaved = useRef(false);
  const noteUnsaved = useCallback((value) => void (unsaved.current = value), []);

  const change = useCallback(
    async (next) => {
      if (JSON.stringify(next) === JSON.stringify(params)) return;
      if (!unsaved.current || (await confirmDiscard())) show(next);
    },
    [params, confirmDiscard],
  );
  const close = useCallback(() => change(null), [change]);

  return {
    screen,
    isDesk,
    params,
    open: (next) => (isDesk ? change(next) : navigation.navigate(screen, next)),
    close,
    show,
    noteUnsaved,
  };
}
