import { createContext, useContext } from 'react';

export const ThemeContext = createContext(null);

/** `{dark, colors, tones, lift}` for the person's chosen appearance, else the system's. */
export const useTheme = () => useContext(ThemeContext);

/** The colour for text or an icon, given a theme colour's name, a tone's name or a literal. */
export function useInk(color) {
  const { colors, tones } = useTheme();
  return colors[color] ?? tones[color]?.text ?? color;
}
