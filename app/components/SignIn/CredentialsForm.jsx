import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useSignIn } from '../../hooks/session/useSignIn';
import { Button, Form, FormError, Notice, Stack, TextField } from '../common';

export function CredentialsForm({ method, setMethod }) {
  const { t } = useTranslation();
  const { form, byCode, endedBecause, canMail, mailing, mailError, mailedTo, mailCode, switchMethod } =
    useSignIn({ method, setMethod });
  const secondField = useRef(null);
  const last = { ref: secondField, enterKeyHint: 'go', onSubmitEditing: form.submit };

  return (
    <Form form={form}>
      {endedBecause ? <Notice tone="warning" message={endedBecause} /> : null}
      <TextField
        name="email"
        label={t('auth.email')}
        placeholder={t('auth.emailExample')}
        icon="mail-outline"
        inputMode="email"
        autoComplete="username"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => secondField.current?.focus()}
      />
      {canMail && (
        <Button
          variant="tinted"
          icon="send-outline"
          title={t('auth.mailCode')}
          busy={mailing}
          onPress={mailCode}
        />
      )}
      {canMail && mailedTo ? <Notice tone="success" message={t('auth.mailed', { email: mailedTo })} /> : null}
      {canMail && mailError && <Notice tone="error" message={mailError.message} />}
      {byCode ? (
        <TextField
          key="code"
          name="code"
          label={t('auth.code')}
          hint={t('auth.codeHint')}
          icon="key-outline"
          autoComplete="one-time-code"
          autoCapitalize="none"
          autoCorrect={false}
          {...last}
        />
      ) : (
        <TextField
          key="password"
          name="password"
          label={t('auth.passwordField')}
          icon="lock-closed-outline"
          autoComplete="current-password"
          secret
          {...last}
        />
      )}
      <FormError />
      <Stack>
        <Button
          large
          variant="accent"
          title={t('auth.signIn')}
          busy={form.isSubmitting}
          onPress={form.submit}
        />
        <Button
          variant="outline"
          title={t(byCode ? 'auth.usePassword' : 'auth.useCode')}
          onPress={switchMethod}
        />
      </Stack>
    </Form>
  );
}
