import { useTranslation } from 'react-i18next';
import { FormPage, Panel, TextField } from '../components/common';
import { usePasswordForm } from '../hooks/people/useProfileForms';

export function ChangePassword() {
  const { t } = useTranslation();
  const { form, asksCurrent } = usePasswordForm();

  return (
    <FormPage form={form} action={t('auth.password.save')}>
      <Panel>
        {asksCurrent && (
          <TextField
            secret
            name="currentPassword"
            label={t('profile.password.current')}
            hint={t('profile.password.forgotten')}
            icon="key-outline"
            autoComplete="current-password"
          />
        )}
        <TextField
          secret
          name="password"
          label={t('auth.password.new')}
          hint={t('profile.password.effect')}
          icon="lock-closed-outline"
          autoComplete="new-password"
          onSubmitEditing={form.submit}
        />
      </Panel>
    </FormPage>
  );
}
