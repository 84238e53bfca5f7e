import { plusDays } from '../../../rules/localTime.js';
import {
  HR,
  made,
  OWNER,
  OWNER_AND_SUPERIORS,
  reason,
  sequence,
  SIGNED_IN,
  SUPERIORS,
} from '../sampleKit.js';
import { samplePdf } from '../samples.js';

const comingWeekday = sequence((count) => plusDays('2028-01-03', 7 * Math.floor(count / 5) + (count % 5)));
const newLeave = (date = comingWeekday()) => ({
  type: 'leave',
  startDate: date,
  endDate: date,
});
const addLeave = (world) => made(world.owner.post('/requests', newLeave()));
export async function addSickNote({ owner }) {
  const attachmentKey = await owner.upload(samplePdf());
  return made(owner.post('/requests', { ...newLeave(), type: 'sick', attachmentKey }));
}

export const SAMPLES = {
  'POST /requests': [SIGNED_IN, () => ({ body: newLeave() })],
  'GET /requests': [OWNER_AND_SUPERIORS, ({ owner }) => ({ query: { employeeId: owner.id } })],
  'GET /requests/counts': [SIGNED_IN, () => ({})],
  'GET /requests/balance': [SIGNED_IN, () => ({})],
  'GET /requests/{id}': [OWNER_AND_SUPERIORS, async (world) => ({ id: (await addLeave(world)).id })],
  'PATCH /requests/{id} approving': [
    SUPERIORS,
    async (world) => ({
      id: (await addLeave(world)).id,
      body: { status: 'approved' },
    }),
  ],
  'PATCH /requests/{id} cancelling': [
    OWNER,
    async (world) => ({
      id: (await addLeave(world)).id,
      body: { status: 'cancelled' },
    }),
  ],
  'PATCH /requests/{id}/days': [
    HR,
    async (world) => {
      const { id, startDate } = await addLeave(world);
      await made(world.hr.patch(`/requests/${id}`, { status: 'approved' }));
      return { id, body: { date: startDate, charged: false, reason } };
    },
  ],
  'GET /team/pending': [SIGNED_IN, () => ({})],
  'GET /team/pending company': [HR, () => ({ query: { scope: 'company' } })],
};
