import { expectSuccess } from './apiClient.js';
import { readFace } from './faces.js';
import { honestPunch, uploadCapture } from './samples.js';

const photos = (mood, ...poses) =>
  Promise.all(poses.map((pose) => readFace(`london/001/${mood}_${pose}.jpg`)));

export const enrolmentPhotos = () => photos('neutral', 'front', 'left', 'right');

/** Clocks in now, with other photos of the person in `enrolmentPhotos`. Returns the record. */
export async function clockInWithFace(client) {
  const capture = await uploadCapture(client, await photos('smiling', 'front', 'left', 'front', 'right'));
  return expectSuccess(await client.post('/attendance', honestPunch(Date.now(), capture)));
}
