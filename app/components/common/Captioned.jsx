import { AppText } from './AppText';
import { Stack } from './Stack';

/** A caption above a control, and its error or hint below. */
export function Captioned({ label, error, hint, style, children }) {
  return (
    <Stack gap="xs" style={style}>
      {label ? (
        <AppText variant="detail" color="secondary" aria-hidden style={{ marginBottom: 2 }}>
          {label}
        </AppText>
      ) : null}
      {children}
      {error || hint ? (
        <AppText
          variant="caption"
          color={error ? 'error' : 'muted'}
          role={error ? 'alert' : undefined}
          aria-live="polite"
        >
          {error || hint}
        </AppText>
      ) : null}
    </Stack>
  );
}
