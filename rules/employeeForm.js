import { boolean, object, string } from 'yup';
import { optionalDate } from './calendarForms.js';
import { emailField, numberBetween, optionalText, requiredText, textOrNull } from './formFields.js';

export const WORK_MODES = ['head_office', 'operational'];
export const ROLES = ['employee', 'supervisor', 'hr_admin'];

/** The fields that employees keep up to date themselves. */
export const contactForm = object({
  phone: optionalText(40)
    .matches(/^[\d\s+()./-]*$/, 'Use digits, spaces and + ( ) - only')
    .default(''),
  emergencyContact: optionalText(200).default(''),
});

export const employeeForm = contactForm.shape({
  employeeNo: requiredText(40, 'Enter the employee number'),
  fullName: requiredText(200, 'Enter the full name'),
  email: emailField(),
  department: optionalText(100).default(''),
  position: optionalText(100).default(''),
  workMode: string().required('Choose a work mode').oneOf(WORK_MODES, 'Choose head office or operational'),
  role: string().oneOf(ROLES, 'Choose employee, supervisor or HR administrator').default('employee'),
  supervisorId: textOrNull(),
  locationId: textOrNull(),
  active: boolean().default(true),
  leaveBalanceDays: numberBetween(0, 999, 'Enter a number of days from 0 to 999').default(0),
  joinedOn: optionalDate(),
  leftOn: optionalDate(),
});
