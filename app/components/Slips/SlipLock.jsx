import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { passwordSignInForm } from '../../../rules/signInForms.js';
import { useEmployee } from '../../hooks/common/useEmployee';
import { useForm } from '../../hooks/common/useForm';
import { confirmPassword } from '../../services/api/profile';
import { Button, Form, FormError, Placeholder, Stack, TextField } from '../common';

const passwordOnly = passwordSignInForm.pick(['password']);
const PROBLEMS = ['failed', 'no_lock'];

function DeviceLock({ lock }) {
  const { t } = useTranslation();
  const problem = PROBLEMS.includes(lock.state);
  const words = problem ? lock.state : 'device';
  return (
    <Placeholder
      icon="lock-closed-outline"
      tone={problem ? 'warning' : 'accent'}
      title={t(`slips.lock.${words}.title`)}
      message={t(`slips.lock.${words}.message`)}
      action={{
        title: t('slips.lock.unlock'),
        icon: 'finger-print',
        variant: 'accent',
        busy: lock.state === 'asking',
        onPress: lock.ask,
      }}
    />
  );
}

function PasswordLock({ lock }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useForm({
    initialValues: { password: '' },
    schema: passwordOnly,
    onSubmit: ({ password }) => confirmPassword(password).then(lock.unlock),
  });
  const locked = { icon: 'lock-closed-outline', title: t('slips.lock.device.title') };

  if (!useEmployee().hasPassword) {
    const action = { title: t('auth.password.title'), onPress: () => navigation.navigate('SetPassword') };
    return <Placeholder {...locked} message={t('slips.lock.noPassword')} action={action} />;
  }
  return (
    <Placeholder {...locked} message={t('slips.lock.password')}>
      <Form form={form}>
        <Stack style={{ width: '100%', maxWidth: 360 }}>
          <TextField
            secret
            autoFocus
            name="password"
            label={t('auth.passwordField')}
            icon="key-outline"
            autoComplete="current-password"
            onSubmitEditing={form.submit}
          />
          <FormError />
          <Button
            variant="accent"
            title={t('slips.lock.unlock')}
            busy={form.isSubmitting}
            onPress={form.submit}
          />
        </Stack>
      </Form>
    </Placeholder>
  );
}

/** What stands in a slip's place while `useSlipLock()` is shut. */
export const SlipLock = ({ lock }) => (lock.ask ? <DeviceLock lock={lock} /> : <PasswordLock lock={lock} />);
