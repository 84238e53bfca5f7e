import { useFormik } from 'formik';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { messageOf } from '../../utils/errors';

/**
 * Formik, with the server's refusals. `onSubmit` gets the values as the Yup schema casts them. When it throws,
 * the typed text stays, `error.fields` go beside their fields and anything else goes to `<FormError />`.
 * `linkedFields` are judged together, as a period's two dates are.
 */
export function useForm({ initialValues, schema, onSubmit, linkedFields = [], ...options }) {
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
  // The server's word on a field holds until that field, or one linked to it, is changed.
  const isUnchanged = (name) => refusal.values[name] === formik.values[name];
  const standing = refusedFields.filter(([name]) =>
    (linkedFields.includes(name) ? linkedFields : [name]).every(isUnchanged),
  );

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
