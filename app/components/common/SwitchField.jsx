import { Platform, Switch } from 'react-native';
import { ON_DARK, TOUCH_TARGET } from '../../constants/theme';
import { useFormField } from '../../hooks/common/useFormField';
import { useTheme } from '../../hooks/common/useTheme';
import { AppText } from './AppText';
import { Captioned } from './Captioned';
import { Stack } from './Stack';

/** A labelled switch, for use outside a Form. */
export function SwitchRow({ label, hint, value, onChange }) {
  const { colors } = useTheme();
  return (
    <Stack row style={{ minHeight: TOUCH_TARGET }}>
      <Stack grow gap="xs">
        <AppText variant="label" aria-hidden>
          {label}
        </AppText>
        {hint ? (
          <AppText variant="caption" color="muted">
            {hint}
          </AppText>
        ) : null}
      </Stack>
      <Switch
        aria-label={label}
        value={Boolean(value)}
        onValueChange={onChange}
        hitSlop={12}
        trackColor={{ false: colors.outline, true: colors.accent }}
        thumbColor={ON_DARK.text}
        {...Platform.select({ web: { activeThumbColor: ON_DARK.text } })}
      />
    </Stack>
  );
}

export function SwitchField({ name, ...row }) {
  const { value, error, setValue } = useFormField(name);
  return (
    <Captioned error={error}>
      <SwitchRow value={value} onChange={setValue} {...row} />
    </Captioned>
  );
}
