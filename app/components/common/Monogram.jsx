import { StyleSheet, View } from 'react-native';
import { CORNER } from '../../constants/theme';
import { useTheme } from '../../hooks/common/useTheme';
import { AppText } from './AppText';

function initialsOf(name) {
  const letters = name.split(/\s+/).flatMap((word) => word.match(/\p{L}/u) ?? []);
  return [letters[0], letters.slice(1).at(-1)].join('').toUpperCase();
}

/** A person's avatar: their initials in a circle. */
export function Monogram({ name = '', size = 40 }) {
  const { fill, border } = useTheme().tones.accent;
  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, backgroundColor: fill, borderColor: border }]}
    >
      <AppText
        color="accent"
        allowFontScaling={false}
        style={{ fontSize: size * 0.36, lineHeight: size * 0.5, fontWeight: '700' }}
      >
        {initialsOf(name)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { borderRadius: CORNER.round, borderWidth: 1, alignItems: 'center', justifyContent: 'center' },
});
