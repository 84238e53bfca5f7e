import { useEffect, useState } from 'react';
import { Animated, Easing, Platform, StyleSheet, View } from 'react-native';
import { CORNER } from '../../constants/theme';
import { useTheme } from '../../hooks/common/useTheme';

const useNativeDriver = Platform.OS !== 'web';

/** A bar that fills through a capture, moving on over each prompt's time. It is empty until there is a `prompt`. */
export function PromptProgress({ prompt, label }) {
  const { colors, tones } = useTheme();
  const [share] = useState(() => new Animated.Value(0));
  const target = prompt?.shareAtEnd ?? 0;
  const duration = prompt?.ms ?? 0;

  useEffect(() => {
    const filling = Animated.timing(share, {
      toValue: target,
      duration,
      easing: Easing.linear,
      useNativeDriver,
    });
    filling.start();
    return () => filling.stop();
  }, [share, target, duration]);
  const filled = { transform: [{ scaleX: share }] };

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(target * 100)}
      style={[styles.track, { backgroundColor: colors.outline }]}
    >
      <Animated.View style={[styles.bar, { backgroundColor: tones.success.text }, filled]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 12, borderRadius: CORNER.round, overflow: 'hidden' },
  bar: { flex: 1, transformOrigin: 'left' },
});
