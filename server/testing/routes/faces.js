import { HR, made, SIGNED_IN } from '../sampleKit.js';
import { freshPicture } from '../samples.js';

async function newEnrolment({ faces = [undefined, undefined, undefined] }, person) {
  const photoKeys = await Promise.all(faces.map((face) => person.upload(freshPicture(face))));
  return { photoKeys, consent: true };
}
export const addEnrolment = async (world) =>
  made(world.owner.post('/face-references', await newEnrolment(world, world.owner)));

export const SAMPLES = {
  'POST /face-references': [
    SIGNED_IN,
    async (world, caller) => ({ body: await newEnrolment(world, caller) }),
  ],
  'GET /face-references': [HR, () => ({ query: { status: 'pending' } })],
  'PATCH /face-references/{id}': [
    HR,
    async (world) => ({
      id: (await addEnrolment(world)).id,
      body: { status: 'approved' },
    }),
  ],
};
