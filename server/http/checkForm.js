import { ValidationError } from 'yup';
import { refused } from './refusal.js';

/** Runs one of the forms in `rules/`: the cleaned values, or a 422 with the app's own field messages. */
export function checkForm(form, values) {
  try {
    return form.validateSync(values, { abortEarly: false, stripUnknown: true });
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    const fields = {};
    for (const { path, message } of error.inner) fields[path] ??= message;
    const [first] = error.inner;
    throw refused(first.params?.code ?? 'invalid_field', first.message, { fields });
  }
}
