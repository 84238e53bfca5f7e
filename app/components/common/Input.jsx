import { createContext, useContext, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { CORNER, ROW_HEIGHT, SPACE, TYPE } from '../../constants/theme';
import { useTheme } from '../../hooks/common/useTheme';
import { Icon } from './Icon';
import { SheetTextInput } from './SheetFrame';

/** True inside a sheet, whose own input keeps it above a phone's keyboard. */
export const InSheet = createContext(false);

/** The outlined box that every field is drawn in. */
export function useBoxStyle({ invalid, focused } = {}) {
  const { colors, tones } = useTheme();
  const calm = focused ? colors.accent : colors.outline;
  return [styles.box, { backgroundColor: colors.card, borderColor: invalid ? tones.error.text : calm }];
}

/** A bare text box with a leading icon. Forms use TextField, which adds the caption and the error. */
export function Input({ icon, right, invalid, multiline, onBlur, style, ...rest }) {
  const { colors, dark } = useTheme();
  const [focused, setFocused] = useState(false);
  const Control = useContext(InSheet) ? SheetTextInput : TextInput;

  return (
    <View style={[useBoxStyle({ invalid, focused }), right && styles.withButton, style]}>
      {icon && <Icon name={icon} color="muted" style={multiline && styles.topIcon} />}
      <Control
        aria-invalid={invalid}
        multiline={multiline}
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.muted}
        keyboardAppearance={dark ? 'dark' : 'light'}
        onFocus={() => setFocused(true)}
        onBlur={() => {
          setFocused(false);
          onBlur?.();
        }}
        style={[styles.control, multiline && styles.tall, { color: colors.text }]}
        {...rest}
      />
      {right}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: ROW_HEIGHT,
    paddingHorizontal: SPACE.lg,
    borderRadius: CORNER.field,
    borderWidth: 1,
  },
  withButton: { paddingEnd: SPACE.xs },
  // The box shows the focus, so the browser's own ring is turned off.
  control: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    fontSize: TYPE.body.fontSize + 1,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  tall: { minHeight: 96, paddingVertical: SPACE.lg, textAlignVertical: 'top' },
  topIcon: { alignSelf: 'flex-start', marginTop: SPACE.lg },
});
