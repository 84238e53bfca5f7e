import { useTranslation } from 'react-i18next';
import { FormPage, Panel, TextField } from '../components/common';
import { useContactForm } from '../hooks/people/useProfileForms';

export function EditContact() {
  const { t } = useTranslation();
  const form = useContactForm();

  return (
    <FormPage form={form}>
      <Panel>
        <TextField
          name="phone"
          label={t('profile.contact.phone')}
          icon="call-outline"
          inputMode="tel"
          autoComplete="tel"
        />
        <TextField
          name="emergencyContact"
          label={t('profile.contact.emergency')}
          hint={t('profile.contact.emergencyHint')}
          icon="medkit-outline"
          onSubmitEditing={form.submit}
        />
      </Panel>
    </FormPage>
  );
}
