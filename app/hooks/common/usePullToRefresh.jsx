import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useTheme } from './useTheme';

/** A `refreshControl` that spins only while the person's own pull is being answered. */
export function usePullToRefresh(onRefresh) {
  const { colors } = useTheme();
  const [refreshing, setRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  const refresh = () => {
    setRefreshing(true);
    Promise.allSettled([onRefresh()]).then(() => setRefreshing(false));
  };
  return <RefreshControl refreshing={refreshing} onRefresh={refresh} tintColor={colors.muted} />;
}
