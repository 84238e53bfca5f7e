import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { requiredText } from '../../../rules/formFields.js';
import { useForm } from '../../hooks/common/useForm';
import { Button, Form, Sheet, TextField } from '../common';

const noteForm = object({ note: requiredText(500, 'Say where you are') });

function NoteForm({ note, onSubmit }) {
  const { t } = useTranslation();
  const form = useForm({
    initialValues: { note },
    schema: noteForm,
    onSubmit: (values) => onSubmit(values.note),
  });
  return (
    <Form form={form}>
      <TextField multiline name="note" label={t('clock.note.label')} placeholder={t('clock.note.example')} />
      <Button variant="accent" icon="scan-outline" title={t('clock.note.next')} onPress={form.submit} />
    </Form>
  );
}

/** "Can't clock here?": the note that goes to HR with a position that is not in order. */
export function NoteSheet({ visible, onClose, ...form }) {
  const { t } = useTranslation();
  return (
    <Sheet
      sticky
      visible={visible}
      title={t('clock.note.open')}
      subtitle={t('clock.note.explain')}
      onClose={onClose}
    >
      <NoteForm {...form} />
    </Sheet>
  );
}
