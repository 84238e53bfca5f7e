import { useTranslation } from 'react-i18next';
import {
  AppText,
  Button,
  Form,
  FormError,
  IconTile,
  Panel,
  Screen,
  Stack,
  TextField,
} from '../components/common';
import { useSetPassword } from '../hooks/session/useSetPassword';

export function SetPassword() {
  const { t } = useTranslation();
  const { form, leave } = useSetPassword();

  return (
    <Screen>
      <Form form={form}>
        <Panel>
          <IconTile icon="lock-closed-outline" tone="accent" size={52} />
          <Stack gap="xs">
            <AppText variant="title">{t('auth.password.heading')}</AppText>
            <AppText color="muted">{t('auth.password.why')}</AppText>
          </Stack>
          <TextField
            name="password"
            label={t('auth.password.new')}
            icon="lock-closed-outline"
            autoComplete="new-password"
            secret
            onSubmitEditing={form.submit}
          />
          <FormError />
        </Panel>
        <Stack gap="sm">
          <Button
            large
            variant="accent"
            title={t('auth.password.save')}
            busy={form.isSubmitting}
            onPress={form.submit}
          />
          <Button variant="plain" title={t('common.notNow')} onPress={leave} />
        </Stack>
      </Form>
    </Screen>
  );
}
