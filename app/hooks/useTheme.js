import { useSelector } from 'react-redux';
import { DARK_THEME, LIGHT_THEME } from '../constants/theme';
import { useSystemScheme } from '../services/device/systemScheme';

/** `{dark, colors, tones, lift}` for the person's chosen appearance, else the system's. */
export function useTheme() {
  const system = useSystemScheme();
  const chosen = useSelector((state) => state.preferences.appearance);
  return (chosen === 'system' ? system : chosen) === 'dark' ? DARK_THEME : LIGHT_THEME;
}
