import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';

/** Screens stay mounted behind one another, so coming back to one must ask the server again. */
export function useRefetchOnReturn(refetch, enabled = true) {
  // Home mounts behind the first sign-in's screens, so its first showing is a return too.
  const hasLeft = useRef(!useNavigation().isFocused());
  const latest = useRef(null);
  useEffect(() => {
    latest.current = enabled ? refetch : null;
  });

  useFocusEffect(
    useCallback(() => {
      if (hasLeft.current) latest.current?.({ cancelRefetch: false });
      return () => {
        hasLeft.current = true;
      };
    }, []),
  );
}
