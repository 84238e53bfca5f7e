import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Form, FormError } from './Form';
import { Screen } from './Screen';

/** A screen that is one form, with its button always in view. */
export function FormPage({ form, action, summary, children }) {
  const { t } = useTranslation();
  const footer = (
    <>
      <FormError summary={summary} />
      <Button large title={action ?? t('common.save')} busy={form.isSubmitting} onPress={form.submit} />
    </>
  );
  return (
    <Form form={form}>
      <Screen footer={footer}>{children}</Screen>
    </Form>
  );
}
