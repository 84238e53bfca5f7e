import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

/** About how long a person takes to see that something else is under the pointer. */
const SETTLING_MS = 500;

/**
 * A style that takes no presses for a moment after things have moved, and null otherwise. `keys` name what is
 * shown, in order. What arrives below the rest moves nothing.
 */
export function useSettling(keys) {
  const order = keys.map((key) => `${key}\n`).join('');
  const [seen, setSeen] = useState({ order, moved: false });
  // Set while drawing, so that no frame shows the new order unguarded.
  if (seen.order !== order) setSeen({ order, moved: seen.moved || !order.startsWith(seen.order) });

  useEffect(() => {
    if (!seen.moved) return undefined;
    const timer = setTimeout(() => setSeen({ ...seen, moved: false }), SETTLING_MS);
    return () => clearTimeout(timer);
  }, [seen]);

  return seen.moved ? styles.settling : null;
}

const styles = StyleSheet.create({ settling: { pointerEvents: 'none' } });
