import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet, Text } from 'react-native';

// Asked for once. Each of the library's icons waits for the font by itself, and is then drawn a second time.
Ionicons.loadFont().catch(() => {});

export const Glyph = ({ name, size, color, style }) => (
  <Text aria-hidden style={[styles.glyph, { fontSize: size, width: size, color }, style]}>
    {String.fromCodePoint(Ionicons.glyphMap[name] ?? Ionicons.glyphMap.help)}
  </Text>
);

const styles = StyleSheet.create({ glyph: { fontFamily: Ionicons.getFontFamily(), userSelect: 'none' } });
