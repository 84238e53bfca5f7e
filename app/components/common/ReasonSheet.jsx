import { useTranslation } from 'react-i18next';
import { reasonForm } from '../../../rules/decisionForms.js';
import { useForm } from '../../hooks/common/useForm';
import { Button } from './Button';
import { Form, FormError } from './Form';
import { Sheet } from './Sheet';
import { TextField } from './TextField';

function ReasonForm({ label, placeholder, confirmLabel, danger, onSubmit, onClose, children }) {
  const { t } = useTranslation();
  const form = useForm({
    initialValues: { reason: '' },
    schema: reasonForm,
    async onSubmit({ reason }) {
      await onSubmit(reason);
      onClose();
    },
  });

  return (
    <Form form={form}>
      {children}
      <TextField name="reason" label={label ?? t('common.reason')} placeholder={placeholder} multiline />
      <FormError />
      <Button
        title={confirmLabel}
        variant={danger ? 'tinted' : 'filled'}
        tone="error"
        busy={form.isSubmitting}
        onPress={form.submit}
      />
    </Form>
  );
}

/**
 * Asks why, awaits `onSubmit(reason)` and closes. If that throws, the sheet shows why and keeps the text. `children`
 * are drawn above the field, inside its Form.
 */
export function ReasonSheet({ visible, title, subtitle, onClose, ...form }) {
  return (
    <Sheet sticky visible={visible} title={title} subtitle={subtitle} onClose={onClose}>
      <ReasonForm onClose={onClose} {...form} />
    </Sheet>
  );
}
