import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { Appearance } from 'react-native';
import { useSelector } from 'react-redux';
import { useTheme } from './useTheme';

/** Makes what the system draws (pickers, the map, the window behind the keyboard) follow the app's theme. */
export function useSystemChrome() {
  const chosen = useSelector((state) => state.preferences.appearance);
  const { page } = useTheme().colors;

  useEffect(() => {
    Appearance.setColorScheme?.(chosen === 'system' ? 'unspecified' : chosen);
  }, [chosen]);

  useEffect(() => {
    setBackgroundColorAsync(page);
  }, [page]);
}
