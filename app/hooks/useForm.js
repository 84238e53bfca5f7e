import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useFormik } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { messageOf } from '../utils/errors';
import { useConfirm } from './useConfirm';

/**
 * Formik, with the server's refusals. `onSubmit` gets the values as the Yup schema casts them. When it throws,
 * the typed text stays, `error.fields` go beside their fields and anything else goes to `<FormError />`.
 */
export function useForm({ initialValues, schema, onSubmit, ...options }) {
  const [refusal, setRefusal] = useState(null);

  const formik = useFormik({
    initialValues,
    validationSchema: schema,
    async onSubmit(values, helpers) {
      setRefusal(null);
      try {
        await onSubmit(schema ? schema.cast(values, { assert: false }) : values, helpers);
        helpers.resetForm({ values });
      } catch (error) {
        setRefusal({ error, values });
      }
    },
    ...options,
  });

  const refusedFields = Object.entries(refusal?.error.fields ?? {}).filter(([name]) => name in formik.values);
  // The server's word on a field holds until that field is changed.
  const standing = refusedFields.filter(([name]) => refusal.values[name] === formik.values[name]);

  return {
    ...formik,
    serverErrors: Object.fromEntries(standing),
    failure: refusal && refusedFields.length === 0 ? messageOf(refusal.error) : null,
    /** Starts again from `values`, with no errors showing. */
    restart(values) {
      setRefusal(null);
      formik.resetForm({ values });
    },
    submit() {
      if (formik.isSubmitting) return;
      Keyboard.dismiss();
      formik.submitForm();
    },
  };
}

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
