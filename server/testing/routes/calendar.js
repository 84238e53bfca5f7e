import { plusDays } from '../../../rules/localTime.js';
import { HR, made, sequence, SIGNED_IN } from '../sampleKit.js';

const comingSunday = sequence((count) => plusDays('2028-01-02', 7 * count));
const newHoliday = () => ({ date: comingSunday(), name: 'Founding day' });

export const SAMPLES = {
  'GET /company': [SIGNED_IN, () => ({})],
  'PATCH /company': [HR, () => ({ body: { name: 'PT Maju Bersama', timeZone: 'Asia/Jakarta' } })],
  'GET /calendar': [SIGNED_IN, () => ({})],
  'PATCH /calendar': [HR, () => ({ body: { workWeek: [1, 2, 3, 4, 5] } })],
  'GET /holidays': [SIGNED_IN, () => ({ query: { year: '2028' } })],
  'POST /holidays': [HR, () => ({ body: newHoliday() })],
  'PATCH /holidays/{id}': [
    HR,
    async ({ hr }) => ({
      id: (await made(hr.post('/holidays', newHoliday()))).id,
      body: { withdrawn: true },
    }),
  ],
};
