import { ROLES, WORK_MODES } from '../../rules/employeeForm.js';
import { boolean, date, id, nullable, number, object, oneOf, string, text } from '../http/schema.js';

export const contactFields = { phone: nullable(text), emergencyContact: nullable(text) };

export const employeeFields = {
  ...contactFields,
  employeeNo: text,
  fullName: text,
  email: text,
  department: nullable(text),
  position: nullable(text),
  workMode: oneOf(...WORK_MODES),
  role: oneOf(...ROLES),
  supervisorId: nullable(id),
  locationId: nullable(id),
  active: boolean,
  leaveBalanceDays: number,
  joinedOn: nullable(date),
  leftOn: nullable(date),
};

export const employee = object({
  id: string,
  ...employeeFields,
  supervisorName: nullable(string),
  locationName: nullable(string),
  hasPassword: boolean,
  firstSignInAt: nullable(string),
  createdAt: string,
});

export const self = object({
  ...employee.properties,
  faceStatus: oneOf('none', 'pending', 'approved', 'rejected'),
  facePending: boolean,
  faceRejectionReason: nullable(string),
  hasReports: boolean,
  needsCurrentPassword: boolean,
});
