import { useColorScheme } from 'react-native';
import { useSelector } from 'react-redux';
import { DARK_THEME, LIGHT_THEME } from '../constants/theme';

/** `{dark, colors, tones, lift}` for the person's chosen appearance, else the system's. */
export function useTheme() {
  const system = useColorScheme();
  const chosen = useSelector((state) => state.preferences.appearance);
  return (chosen === 'system' ? system : chosen) === 'dark' ? DARK_THEME : LIGHT_THEME;
}
