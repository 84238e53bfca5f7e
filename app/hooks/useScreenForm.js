import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useConfirm } from './useConfirm';
import { useForm } from './useForm';

/** Asks before the screen is left while `unsaved`. */
export function useLeaveGuard(unsaved) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();

  usePreventRemove(unsaved, async ({ data }) => {
    const agreed = await confirm({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      danger: true,
    });
    if (agreed) navigation.dispatch(data.action);
  });
}

/** `useForm` for a form that is a whole screen. Leaving from inside `onSubmit` asks nothing. */
export function useScreenForm(options) {
  const form = useForm(options);
  useLeaveGuard(form.dirty && !form.isSubmitting);
  return form;
}
