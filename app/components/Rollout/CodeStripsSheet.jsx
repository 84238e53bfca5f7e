import { useTranslation } from 'react-i18next';
import { addressForm, isLoopback, tidyAddress } from '../../../rules/serverAddress.js';
import { useFileAction } from '../../hooks/common/useFileAction';
import { useForm } from '../../hooks/common/useForm';
import { getServerAddress } from '../../services/api/client';
import { SHEET_TIMEOUT_MS } from '../../services/api/sheets';
import { Button, Form, Notice, Sheet, TextField } from '../common';

function AddressForm({ location, onClose }) {
  const { t } = useTranslation();
  const printing = useFileAction('print');
  const form = useForm({
    initialValues: { address: getServerAddress() },
    schema: addressForm,
    onSubmit({ address }) {
      const request = { url: '/employees/sign-in-codes', method: 'post', timeout: SHEET_TIMEOUT_MS };
      const params = { address, locationId: location.value };
      printing.run({ ...request, params, title: t('rollout.codes.file') }, { onSuccess: onClose });
    },
  });

  return (
    <Form form={form}>
      <TextField
        name="address"
        label={t('rollout.codes.address')}
        hint={t('rollout.codes.addressHint')}
        icon="server-outline"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      {isLoopback(tidyAddress(form.values.address)) && (
        <Notice tone="warning" message={t('rollout.codes.loopback')} />
      )}
      <Button title={t('rollout.codes.confirm')} busy={printing.busy} onPress={form.submit} />
    </Form>
  );
}

/** Prints the strips of `location`, a `{value, label}` whose value is undefined for all. */
export function CodeStripsSheet({ location, onClose }) {
  const { t } = useTranslation();
  return (
    <Sheet
      sticky
      visible
      title={t('rollout.codes.print')}
      subtitle={t('rollout.codes.about', { where: location.label })}
      onClose={onClose}
    >
      <AddressForm location={location} onClose={onClose} />
    </Sheet>
  );
}
