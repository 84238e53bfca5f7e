import { StyleSheet } from 'react-native';
import { AppText, Stack } from '../common';

/** A name and its amount. The name wraps; the amount never does. */
export function AmountLine({ label, amount, strong }) {
  const variant = strong ? 'label' : 'body';
  return (
    <Stack row accessible style={styles.line}>
      <AppText variant={variant} color={strong ? 'text' : 'secondary'} style={styles.name}>
        {label}
      </AppText>
      <AppText variant={variant} tabular>
        {amount}
      </AppText>
    </Stack>
  );
}

const styles = StyleSheet.create({
  line: { alignItems: 'flex-start' },
  name: { flex: 1 },
});
