import { ANYONE, made, PASSWORD, SIGNED_IN } from '../sampleKit.js';
import { addEmployee } from './employees.js';

async function newCode(world) {
  const { id, email } = await addEmployee(world);
  return { email, ...(await made(world.hr.post(`/employees/${id}/sign-in-code`))) };
}
async function newSession(world) {
  const { refreshToken } = await made(world.hr.post('/auth/otp/verify', await newCode(world)));
  return { refreshToken };
}

export const SAMPLES = {
  'GET /auth/options': [ANYONE, () => ({})],
  'POST /auth/login': [ANYONE, ({ owner }) => ({ body: { email: owner.email, password: PASSWORD } })],
  'POST /auth/otp/request': [
    ANYONE,
    async (world) => ({ body: { email: (await addEmployee(world)).email } }),
  ],
  'POST /auth/otp/verify': [ANYONE, async (world) => ({ body: await newCode(world) })],
  'POST /auth/refresh': [ANYONE, async (world) => ({ body: await newSession(world) })],
  'POST /auth/logout': [ANYONE, async (world) => ({ body: await newSession(world) })],
  'PUT /me/password': [SIGNED_IN, () => ({ body: { password: PASSWORD, currentPassword: PASSWORD } })],
  'POST /me/password/confirm': [SIGNED_IN, () => ({ body: { password: PASSWORD } })],
};
