import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { CORNER } from '../../constants/theme';
import { useTheme } from '../../hooks/common/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Stack } from './Stack';

/** The large disc and headline that end a flow. With no `icon` the disc holds a spinner. */
export function Outcome({ tone, icon, title, message }) {
  const { fill, border, text } = useTheme().tones[tone];
  return (
    <Stack center gap="xl" aria-live="polite">
      <View style={[styles.disc, { backgroundColor: fill, borderColor: border }]}>
        {icon ? <Icon name={icon} size={48} color={text} /> : <ActivityIndicator size="large" color={text} />}
      </View>
      <Stack center gap="sm">
        <AppText variant="display" role="heading" center tabular>
          {title}
        </AppText>
        {message ? (
          <AppText color="secondary" center style={styles.message}>
            {message}
          </AppText>
        ) : null}
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: 104,
    height: 104,
    borderRadius: CORNER.round,
    borderWidth: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
  message: { maxWidth: 340 },
});
