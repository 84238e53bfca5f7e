import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { newPasswordForm } from '../../../rules/signInForms.js';
import { refreshProfile } from '../../queries/employees';
import { setPassword } from '../../services/api/profile';
import { flashNotice } from '../../utils/toast';
import { useForm } from '../common/useForm';

export function useSetPassword() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const leave = () => navigation.goBack();

  const form = useForm({
    initialValues: { password: '' },
    schema: newPasswordForm,
    async onSubmit({ password }) {
      await setPassword({ password });
      refreshProfile();
      flashNotice({ title: t('auth.password.saved') });
      leave();
    },
  });
  return { form, leave };
}
