import { HR, made, next, reason, SIGNED_IN } from '../sampleKit.js';

export const newEmployee = (number = next()) => ({
  employeeNo: `N${number}`,
  fullName: `Newcomer ${number}`,
  email: `newcomer${number}@company.example`,
  workMode: 'operational',
});
export const addEmployee = (world) => made(world.hr.post('/employees', newEmployee()));

export const SAMPLES = {
  'GET /me': [SIGNED_IN, () => ({})],
  'PATCH /me': [SIGNED_IN, () => ({ body: { phone: `0812 ${next()}` } })],
  'GET /employees': [SIGNED_IN, () => ({})],
  'GET /employees searching': [SIGNED_IN, () => ({ query: { q: 'yusuf wijaya' } })],
  'GET /employees/{id}': [SIGNED_IN, ({ owner }) => ({ id: owner.id })],
  'POST /employees': [HR, () => ({ body: newEmployee() })],
  'PATCH /employees/{id}': [
    HR,
    ({ owner }) => ({ id: owner.id, body: { position: `Officer ${next()}`, reason } }),
  ],
  'POST /employees/{id}/sign-in-code': [HR, ({ owner }) => ({ id: owner.id })],
};
