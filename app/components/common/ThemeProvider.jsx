import { useColorScheme } from 'react-native';
import { useSelector } from 'react-redux';
import { DARK_THEME, LIGHT_THEME } from '../../constants/theme';
import { ThemeContext } from '../../hooks/common/useTheme';

/** Follows the appearance for the whole app, so that no text or row needs a subscription of its own. */
export function ThemeProvider({ children }) {
  const system = useColorScheme();
  const chosen = useSelector((state) => state.preferences.appearance);
  const dark = (chosen === 'system' ? system : chosen) === 'dark';
  return <ThemeContext value={dark ? DARK_THEME : LIGHT_THEME}>{children}</ThemeContext>;
}
