import { object, string } from 'yup';
import { emailField, requiredText } from './formFields.js';

const SHORTEST_PASSWORD = 8;
const LONGEST_PASSWORD = 200;

export const passwordSignInForm = object({
  email: emailField(),
  password: string().required('Enter your password'),
});

export const codeSignInForm = object({ email: emailField(), code: requiredText(60, 'Enter the code') });

export const newPasswordForm = object({
  password: string()
    .required('Enter a new password')
    .min(SHORTEST_PASSWORD, `Use at least ${SHORTEST_PASSWORD} characters`)
    .max(LONGEST_PASSWORD, `Use at most ${LONGEST_PASSWORD} characters`),
});
