import { made, SIGNED_IN } from '../sampleKit.js';
import { addEnrolment } from './faces.js';

export const SAMPLES = {
  'GET /inbox': [SIGNED_IN, () => ({})],
  'GET /inbox/unread': [SIGNED_IN, () => ({})],
  'POST /inbox/read': [
    SIGNED_IN,
    async (world) => {
      const { id } = await addEnrolment(world);
      await made(world.hr.patch(`/face-references/${id}`, { status: 'approved' }));
      const { items } = await made(world.owner.get('/inbox?limit=1'));
      return { body: { ids: [items[0].id] } };
    },
  ],
};
