import { plusDays } from '../../../rules/localTime.js';
import { formWithFile } from '../apiClient.js';
import { HR, made, OWNER_AND_HR, reason, sequence, SIGNED_IN } from '../sampleKit.js';
import { csv } from '../sheets.js';

const newPeriod = sequence((count) => plusDays('2028-01-01', 31 * count).slice(0, 7));
const newSlip = ({ owner }) => ({
  employeeId: owner.id,
  type: 'pay',
  period: newPeriod(),
  currency: 'USD',
  lines: [{ label: 'Salary', amount: 1200.1, kind: 'earning' }],
});
export const addSlip = (world, fields) => made(world.hr.post('/slips', { ...newSlip(world), ...fields }));

export const SAMPLES = {
  'POST /slips': [HR, (world) => ({ body: newSlip(world) })],
  'POST /slips/import': [
    HR,
    ({ owner }) => ({
      body: formWithFile(csv([{ employeeNo: owner.employeeNo, Salary: '1200.10' }]), {
        type: 'pay',
        period: newPeriod(),
        currency: 'USD',
        earnings: 'Salary',
      }),
    }),
  ],
  'POST /slips/withdrawals': [
    HR,
    async (world) => ({ body: { type: 'pay', period: (await addSlip(world)).period, reason } }),
  ],
  'GET /slips': [OWNER_AND_HR, ({ owner }) => ({ query: { type: 'pay', employeeId: owner.id } })],
  'GET /slips for everyone': [HR, () => ({ query: { all: 'true' } })],
  'GET /slips/latest': [SIGNED_IN, () => ({})],
  'GET /slips/{id}': [OWNER_AND_HR, async (world) => ({ id: (await addSlip(world)).id })],
  'PATCH /slips/{id}': [
    HR,
    async (world) => ({
      id: (await addSlip(world)).id,
      body: { withdrawn: true, reason },
    }),
  ],
};
