import { StyleSheet, View } from 'react-native';
import { CORNER, SPACE } from '../../constants/theme';
import { useTheme } from '../../hooks/common/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

const ICONS = { success: 'checkmark-circle', warning: 'warning', error: 'alert-circle' };

/** A tinted message. With `onPress` the whole strip is a button, and `action` names what it does. */
export function Notice({ tone = 'info', icon, title, message, action, onPress, style }) {
  const { fill, border, text } = useTheme().tones[tone];
  const Box = onPress ? Tappable : View;
  const behaviour = onPress
    ? { onPress, label: [title, message, action].filter(Boolean).join('. ') }
    : { accessible: true, role: tone === 'error' ? 'alert' : 'status', 'aria-live': 'polite' };

  return (
    <Box style={[styles.notice, { backgroundColor: fill, borderColor: border }, style]} {...behaviour}>
      <Icon name={icon ?? ICONS[tone] ?? 'information-circle'} color={text} />
      <View style={styles.words}>
        {title ? (
          <AppText variant="label" color={text}>
            {title}
          </AppText>
        ) : null}
        {message ? (
          <AppText variant="detail" color={text}>
            {message}
          </AppText>
        ) : null}
        {action ? (
          <AppText variant="label" color={text} style={styles.action}>
            {action}
          </AppText>
        ) : null}
      </View>
      {onPress && !action && <Icon name="chevron-forward" size="sm" color={text} style={styles.chevron} />}
    </Box>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: SPACE.md,
    padding: SPACE.md,
    borderRadius: CORNER.field,
    borderWidth: 1,
  },
  words: { flex: 1, gap: 2, justifyContent: 'center' },
  action: { marginTop: SPACE.xs, textDecorationLine: 'underline' },
  chevron: { alignSelf: 'center' },
});
