import { FormikProvider, useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { Notice } from './Notice';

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
