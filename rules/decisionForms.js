import { object, string } from 'yup';
import { requiredText } from './formFields.js';

export const reasonForm = object({ reason: requiredText(500, 'Give a reason') });

export const punchEntryForm = reasonForm.shape({
  kind: string().required('Choose clock-in or clock-out').oneOf(['in', 'out']),
  date: string().required('Choose the date'),
  time: string().required('Choose the time'),
});
