import { useTranslation } from 'react-i18next';
import { useServerAddressForm } from '../../hooks/session/useServerAddressForm';
import { Button, Form, FormError, TextField } from '../common';

export function ServerAddressForm({ scanned, onScan, onConnected }) {
  const { t } = useTranslation();
  const form = useServerAddressForm(scanned, onConnected);
  return (
    <Form form={form}>
      <Button variant="tinted" icon="qr-code-outline" title={t('auth.server.scan')} onPress={onScan} />
      <TextField
        name="serverAddress"
        label={t('auth.server.label')}
        placeholder={t('auth.server.example')}
        icon="server-outline"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={form.submit}
      />
      <FormError />
      <Button
        large
        variant="accent"
        title={t('auth.server.connect')}
        busy={form.isSubmitting}
        onPress={form.submit}
      />
    </Form>
  );
}
