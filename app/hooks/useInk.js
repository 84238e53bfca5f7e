import { useTheme } from './useTheme';

/** The colour for text or an icon, given a theme colour's name, a tone's name or a literal. */
export function useInk(color) {
  const { colors, tones } = useTheme();
  return colors[color] ?? tones[color]?.text ?? color;
}
