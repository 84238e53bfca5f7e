import { View } from 'react-native';
import { CORNER, ICON_SIZE } from '../../constants/theme';
import { useInk, useTheme } from '../../hooks/common/useTheme';
import { Glyph } from './Glyph';

/** Icons are decoration: what they mean is always also in words. */
export function Icon({ name, size = 'md', color = 'text', style }) {
  return <Glyph name={name} size={ICON_SIZE[size] ?? size} color={useInk(color)} style={style} />;
}

/** An icon on a tinted square. */
export function IconTile({ icon, tone = 'neutral', size = 40, round }) {
  const { tones } = useTheme();
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: round ? CORNER.round : size * 0.3,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: tones[tone].fill,
      }}
    >
      <Icon name={icon} size={Math.round(size / 2)} color={tone === 'neutral' ? 'text' : tone} />
    </View>
  );
}
