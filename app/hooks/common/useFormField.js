import { useFormikContext } from 'formik';

/** One field of the surrounding Form: its value, the error to show now, and how to change it. */
export function useFormField(name) {
  const form = useFormikContext();
  const { value, touched, error } = form.getFieldMeta(name);
  return {
    value,
    error: (touched && error) || form.serverErrors[name],
    setValue: (next) => form.setFieldValue(name, next),
    touch: () => form.setFieldTouched(name, true, false),
  };
}
