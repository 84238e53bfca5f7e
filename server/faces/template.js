// A template is what an enrolment leaves: a descriptor, the face's `width` for the liveness rule, and each
// photo's own quick descriptor, by which a copy of it is known.
import { straightWidth } from '../../rules/liveness.js';
import { blend, DEEP_LENGTH, QUICK_LENGTH } from '../face-engine/descriptor.js';

const WIDTH_AT = QUICK_LENGTH + DEEP_LENGTH;

/** The bytes to store for the measured photos of one person. */
export function writeTemplate(faces) {
  const { quick, deep } = blend(faces.map((face) => face.descriptor));
  // Honest turns are held against this, so the narrowest photo gives them the benefit of the doubt.
  const width = Math.min(...faces.map(straightWidth));
  const photos = faces.flatMap(({ descriptor }) => [...descriptor.quick]);
  return Buffer.from(Float32Array.of(...quick, ...deep, width, ...photos).buffer);
}

export function readTemplate(bytes) {
  const photoCount = (bytes.length / Float32Array.BYTES_PER_ELEMENT - WIDTH_AT - 1) / QUICK_LENGTH;
  if (!Number.isInteger(photoCount) || photoCount < 1) {
    throw new Error('This face template was made by another model version and must be recomputed.');
  }
  const numbers = new Float32Array(new Uint8Array(bytes).buffer);
  return {
    quick: numbers.subarray(0, QUICK_LENGTH),
    deep: numbers.subarray(QUICK_LENGTH, WIDTH_AT),
    width: numbers[WIDTH_AT],
    photos: numbers.subarray(WIDTH_AT + 1),
  };
}
