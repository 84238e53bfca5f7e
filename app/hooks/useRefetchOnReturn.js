import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';

/** Screens stay mounted behind one another, so coming back to one must ask the server again. */
export function useRefetchOnReturn(refetch, enabled = true) {
  const hasLeft = useRef(false);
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
