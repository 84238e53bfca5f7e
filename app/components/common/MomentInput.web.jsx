import { useState } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../hooks/common/useTheme';
import { useBoxStyle } from './Input';

export function MomentInput({ mode, label, value, min, max, invalid, onChange }) {
  const { colors, dark } = useTheme();
  const [focused, setFocused] = useState(false);
  return (
    <View style={useBoxStyle({ invalid, focused })}>
      <input
        type={mode}
        aria-label={label}
        aria-invalid={invalid}
        value={value ?? ''}
        min={min}
        max={max}
        onChange={(event) => onChange(event.target.value)}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={{
          flex: 1,
          minWidth: 0,
          alignSelf: 'stretch',
          padding: 0,
          border: 0,
          outline: 0,
          background: 'none',
          font: '16px -apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif',
          color: value ? colors.text : colors.muted,
          colorScheme: dark ? 'dark' : 'light',
        }}
      />
    </View>
  );
}
