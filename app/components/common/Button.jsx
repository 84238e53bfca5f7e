import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { CORNER, SPACE, TOUCH_TARGET } from '../../constants/theme';
import { useTheme } from '../../hooks/common/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

function paintFor(variant, tone, { colors, tones }) {
  return {
    filled: { fill: colors.button, text: colors.onButton },
    accent: { fill: colors.accent, text: colors.onAccent },
    outline: { fill: colors.card, border: colors.outline, text: colors.text },
    tinted: tones[tone],
    plain: { text: tones[tone].text },
    disabled: { fill: colors.border, text: colors.muted },
  }[variant];
}

/** `variant` is filled, accent, outline, tinted or plain; `tone` colours the last two. */
export function Button({
  title,
  icon,
  variant = 'filled',
  tone = 'accent',
  large,
  busy,
  disabled,
  style,
  ...rest
}) {
  const paint = paintFor(
    disabled && variant !== 'plain' ? 'disabled' : variant,
    disabled ? 'neutral' : tone,
    useTheme(),
  );
  return (
    <Tappable
      label={title}
      disabled={Boolean(disabled || busy)}
      aria-busy={Boolean(busy)}
      style={[
        styles.button,
        {
          minHeight: large ? 54 : 48,
          backgroundColor: paint.fill,
          borderColor: paint.border ?? 'transparent',
        },
        style,
      ]}
      {...rest}
    >
      {busy ? <ActivityIndicator color={paint.text} /> : icon && <Icon name={icon} color={paint.text} />}
      <AppText variant={large ? 'heading' : 'label'} color={paint.text} center style={styles.title}>
        {title}
      </AppText>
    </Tappable>
  );
}

/** A round 36 point chip inside a full-size touch target. `label` is what a screen reader says. */
export function IconButton({ icon, color = 'text', fill, disabled, ...rest }) {
  const { colors } = useTheme();
  return (
    <Tappable shrinkTo={0.94} disabled={disabled} style={styles.target} {...rest}>
      <View style={[styles.chip, { backgroundColor: fill ?? colors.chip, opacity: disabled ? 0.35 : 1 }]}>
        <Icon name={icon} color={color} />
      </View>
    </Tappable>
  );
}

const centred = { alignItems: 'center', justifyContent: 'center' };

const styles = StyleSheet.create({
  button: {
    ...centred,
    flexDirection: 'row',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: CORNER.field,
    borderWidth: 1,
  },
  title: { flexShrink: 1 },
  target: { ...centred, width: TOUCH_TARGET, height: TOUCH_TARGET },
  chip: { ...centred, width: 36, height: 36, borderRadius: CORNER.round },
});
