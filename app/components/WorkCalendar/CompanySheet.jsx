import { useTranslation } from 'react-i18next';
import { companyForm, isServerZone } from '../../../rules/calendarForms.js';
import { useForm } from '../../hooks/common/useForm';
import { refreshCalendar } from '../../queries/calendar';
import { changeCompany } from '../../services/api/calendar';
import { flashNotice } from '../../utils/toast';
import { Button, Form, FormError, Sheet, TextField } from '../common';

function suggestedZone({ timeZone, needsTimeZone }) {
  if (!needsTimeZone) return timeZone;
  const here = Intl.DateTimeFormat().resolvedOptions().timeZone;
  return here && !isServerZone(here) ? here : '';
}

export function CompanySheet({ company, onClose }) {
  const { t } = useTranslation();
  const form = useForm({
    initialValues: { name: company.name, timeZone: suggestedZone(company) },
    schema: companyForm,
    async onSubmit(fields) {
      await changeCompany(fields);
      flashNotice({ title: t('requests.company.saved') });
      onClose();
      refreshCalendar();
    },
  });

  return (
    <Sheet visible sticky title={t('requests.company.title')} onClose={onClose}>
      <Form form={form}>
        <TextField name="name" label={t('requests.company.name')} hint={t('requests.company.nameHint')} />
        <TextField
          name="timeZone"
          label={t('locations.timeZone')}
          placeholder={t('locations.timeZoneExample')}
          hint={t('requests.company.zoneHint')}
          autoCapitalize="none"
          autoCorrect={false}
        />
        <FormError />
        <Button title={t('common.save')} busy={form.isSubmitting} onPress={form.submit} />
      </Form>
    </Sheet>
  );
}
