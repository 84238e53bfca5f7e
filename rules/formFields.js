import { number, string } from 'yup';

export const optionalText = (most) => string().trim().max(most, `Use at most ${most} characters`);

export const requiredText = (most, whenMissing) => optionalText(most).required(whenMissing);

/** A choice that may be left open: an empty field is null. */
export const textOrNull = () =>
  string()
    .transform((text) => text || null)
    .nullable()
    .default(null);

export const emailField = () =>
  requiredText(254, 'Enter the email address').lowercase().email('Enter a valid email address');

/** A number typed into a form: an empty field is missing, and a decimal comma counts as a point. */
const numberField = (whenNotANumber) =>
  number()
    .transform((value, typed) => {
      if (typeof typed !== 'string') return value;
      return typed.trim() === '' ? undefined : Number(typed.replace(',', '.'));
    })
    .typeError(whenNotANumber);

export const numberBetween = (least, most, sentence) =>
  numberField(sentence).min(least, sentence).max(most, sentence);
