// A template is what an enrolment leaves: a descriptor, and the face's `width` for the liveness rule.
import { straightWidth } from '../../rules/liveness.js';
import { blend, DEEP_LENGTH, QUICK_LENGTH } from '../face-engine/descriptor.js';

const BYTES = (QUICK_LENGTH + DEEP_LENGTH + 1) * Float32Array.BYTES_PER_ELEMENT;

/** The bytes to store for the measured photos of one person. */
export function writeTemplate(faces) {
  const { quick, deep } = blend(faces.map((face) => face.descriptor));
  // A nod makes a face look wider, so the narrowest photo is the truest.
  const width = Math.min(...faces.map(straightWidth));
  return Buffer.from(Float32Array.of(...quick, ...deep, width).buffer);
}

export function readTemplate(bytes) {
  if (bytes.length !== BYTES) {
    throw new Error('This face template was made by another model version and must be recomputed.');
  }
  const numbers = new Float32Array(new Uint8Array(bytes).buffer);
  return {
    quick: numbers.subarray(0, QUICK_LENGTH),
    deep: numbers.subarray(QUICK_LENGTH, -1),
    width: numbers.at(-1),
  };
}
