import { useTranslation } from 'react-i18next';
import { getServerAddress, setServerAddress } from '../../services/api/client';
import { fetchSignInOptions } from '../../services/api/signIn';
import { useForm } from '../common/useForm';

/**
 * Moves on only once the address answers, so that a typo is caught before a password is typed.
 * A `scanned` address only fills the field, so that the person sees where their sign-in will go.
 */
export function useServerAddressForm(scanned, onConnected) {
  const { t } = useTranslation();
  return useForm({
    initialValues: { serverAddress: scanned ?? getServerAddress() ?? '' },
    async onSubmit({ serverAddress }) {
      await setServerAddress(serverAddress);
      await fetchSignInOptions().catch((cause) => {
        throw new Error(t('auth.server.unreachable', { problem: cause.message }), { cause });
      });
      onConnected();
    },
  });
}
