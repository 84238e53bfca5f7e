import { plusDays } from '../../../rules/localTime.js';
import { HR, made, OWNER_AND_SUPERIORS, reason, sequence, SIGNED_IN } from '../sampleKit.js';
import { honestPunch } from '../samples.js';

const pastDate = sequence((count) => plusDays('2020-01-01', -count));
const newEntry = ({ owner }) => ({
  employeeId: owner.id,
  kind: 'in',
  date: pastDate(),
  time: '08:00',
  reason,
});
const newPunch = async ({ now, uploadProof }, person) => {
  const proof = await uploadProof(person);
  return honestPunch(now(), proof);
};
export const addPunch = async (world) =>
  made(world.owner.post('/attendance', await newPunch(world, world.owner)));

/** Pending ones are limited, so those of earlier calls are decided first. */
async function newCorrection(world) {
  const { items } = await made(world.hr.get('/attendance/corrections?status=pending'));
  for (const { id } of items) await world.hr.patch(`/attendance/corrections/${id}`, { status: 'rejected' });
  const { employeeId, ...proposal } = newEntry(world);
  return proposal;
}

export const SAMPLES = {
  'POST /attendance/corrections': [SIGNED_IN, async (world) => ({ body: await newCorrection(world) })],
  'GET /attendance/corrections': [SIGNED_IN, () => ({ query: { status: 'pending' } })],
  'PATCH /attendance/corrections/{id}': [
    HR,
    async (world) => ({
      id: (await made(world.owner.post('/attendance/corrections', await newCorrection(world)))).id,
      body: { status: 'approved' },
    }),
  ],
  'GET /attendance/server-clock': [HR, () => ({})],
  'POST /employees/{id}/unblock': [HR, ({ owner }) => ({ id: owner.id, body: { reason } })],
  'POST /attendance': [SIGNED_IN, async (world, caller) => ({ body: await newPunch(world, caller) })],
  'GET /attendance': [
    OWNER_AND_SUPERIORS,
    ({ owner, month }) => ({ query: { month, employeeId: owner.id } }),
  ],
  'GET /attendance/today': [SIGNED_IN, () => ({})],
  'GET /attendance/{id}': [OWNER_AND_SUPERIORS, async (world) => ({ id: (await addPunch(world)).id })],
  'PATCH /attendance/{id}': [
    HR,
    async (world) => ({
      id: (await addPunch(world)).id,
      body: { status: 'rejected', reason },
    }),
  ],
  'POST /attendance/manual': [HR, (world) => ({ body: newEntry(world) })],
  'GET /team/today': [SIGNED_IN, () => ({})],
};
