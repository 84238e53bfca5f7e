import { createContext, useContext } from 'react';

export const ThemeContext = createContext(null);

/** `{dark, colors, tones, lift}` for the person's chosen appearance, else the system's. */
export const useTheme = () => useContext(ThemeContext);
