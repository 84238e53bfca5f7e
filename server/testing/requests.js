import { expectSuccess } from './apiClient.js';
import { companyFor } from './testCompany.js';

export const march = (day) => `2027-03-${String(day).padStart(2, '0')}`;

const absence =
  (type) =>
  (first, last = first, fields = {}) => ({ type, startDate: march(first), endDate: march(last), ...fields });

// Requests on days of March 2027, which starts on a Monday.
export const leave = absence('leave');
export const sick = absence('sick');
export const overtime = (day, startTime, endTime) => ({
  type: 'overtime',
  startDate: march(day),
  startTime,
  endTime,
  note: 'Month-end close',
});

export const submit = async (person, request) => expectSuccess(await person.post('/requests', request));

export const decide = (person, { id }, status, reason) => person.patch(`/requests/${id}`, { status, reason });

export const balanceOf = async (person) => (await person.get('/me')).body.leaveBalanceDays;

/** A test company with a `supervisor` and their `report`, whose record takes `fields`. */
export async function teamFor(t, fields) {
  const company = await companyFor(t);
  const supervisor = await company.hire({ fullName: 'Budi Santoso', role: 'supervisor' });
  const report = await company.hire({ fullName: 'Sari Wulandari', supervisorId: supervisor.id, ...fields });
  return { ...company, supervisor, report };
}
