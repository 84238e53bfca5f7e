import { useTranslation } from 'react-i18next';
import { holidayForm } from '../../../rules/calendarForms.js';
import { useForm } from '../../hooks/common/useForm';
import { Button, DateField, Form, FormError, Sheet, TextField } from '../common';
import { ExportedNotice } from '../Export/ExportedNotice';

export function HolidaySheet({ onSubmit, onClose }) {
  const { t } = useTranslation();
  const form = useForm({
    initialValues: { date: '', name: '' },
    schema: holidayForm,
    onSubmit: (values) => onSubmit(values).then(onClose),
  });

  return (
    <Sheet
      visible
      sticky
      title={t('requests.calendar.add')}
      subtitle={t('requests.calendar.addHint')}
      onClose={onClose}
    >
      <Form form={form}>
        <DateField name="date" label={t('requests.form.date')} />
        <TextField name="name" label={t('requests.calendar.name')} />
        <ExportedNotice from={form.values.date} />
        <FormError />
        <Button title={t('common.save')} busy={form.isSubmitting} onPress={form.submit} />
      </Form>
    </Sheet>
  );
}
