import { View } from 'react-native';
import { CORNER } from '../../constants/theme';
import { useTheme } from '../../hooks/common/useTheme';
import { Stack } from '../common';

/** Progress through a few steps: `done` are green and, while `active`, the next is in the accent. */
export function StepDots({ count, done, active = true }) {
  const { colors, tones } = useTheme();
  const paintOfDot = (index) => {
    if (index < done) return tones.success.text;
    return active && index === done ? colors.accent : colors.outline;
  };
  return (
    <Stack row gap="sm" aria-hidden style={{ alignSelf: 'center' }}>
      {Array.from({ length: count }, (_, index) => (
        <View
          key={index}
          style={{ width: 32, height: 6, borderRadius: CORNER.round, backgroundColor: paintOfDot(index) }}
        />
      ))}
    </Stack>
  );
}
