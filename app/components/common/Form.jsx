import { FormikProvider, useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { AppText } from './AppText';
import { Notice } from './Notice';
import { Stack } from './Stack';

/** Binds the fields inside it to a form from `useForm`. Draws nothing itself. */
export function Form({ form, children }) {
  return <FormikProvider value={form}>{children}</FormikProvider>;
}

/** Why the last submit failed. With `summary`, also points to field errors that may have scrolled away. */
export function FormError({ summary }) {
  const { t } = useTranslation();
  const { failure, submitCount, isValid, serverErrors } = useFormikContext();
  const marked = (submitCount > 0 && !isValid) || Object.keys(serverErrors).length > 0;
  const message = summary && marked ? t('common.checkFields') : failure;
  return message ? <Notice tone="error" message={message} /> : null;
}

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
