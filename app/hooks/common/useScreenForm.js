import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { createContext, useCallback, useContext, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from './useConfirm';
import { useForm } from './useForm';

/** Hears whether there is unsaved text, around a screen that can be replaced without being navigated from. */
export const UnsavedListener = createContext(null);

export function useConfirmDiscard() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return useCallback(
    () =>
      confirm({
        title: t('common.discard.title'),
        message: t('common.discard.message'),
        confirmLabel: t('common.discard.confirm'),
        cancelLabel: t('common.discard.cancel'),
        danger: true,
      }),
    [confirm, t],
  );
}

/** Asks before the screen is left while `unsaved`. */
export function useLeaveGuard(unsaved) {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const noteUnsaved = useContext(UnsavedListener);

  useEffect(() => {
    noteUnsaved?.(unsaved);
    return () => noteUnsaved?.(false);
  }, [noteUnsaved, unsaved]);

  usePreventRemove(unsaved, async ({ data }) => {
    if (await confirmDiscard()) navigation.dispatch(data.action);
  });
}

/** `useForm` for a form that is a whole screen. Leaving from inside `onSubmit` asks nothing. */
export function useScreenForm(options) {
  const form = useForm(options);
  useLeaveGuard(form.dirty && !form.isSubmitting);
  return form;
}
