// A template is what an enrolment leaves: a descriptor, the face's `width` for the liveness rule, and the
// photos' `fingerprint`, by which a copy of them is known.
import { straightWidth } from '../../rules/liveness.js';
import { blend, DEEP_LENGTH, QUICK_LENGTH } from '../face-engine/descriptor.js';
import { BYTES_PER_FRAME, fingerprintOf } from './fingerprint.js';

const FINGERPRINT_AT = (QUICK_LENGTH + DEEP_LENGTH + 1) * Float32Array.BYTES_PER_ELEMENT;

/** The bytes to store for the measured photos of one person. */
export function writeTemplate(faces) {
  const { quick, deep } = blend(faces.map((face) => face.descriptor));
  // Honest turns are held against this, so the narrowest photo gives them the benefit of the doubt.
  const width = Math.min(...faces.map(straightWidth));
  return Buffer.concat([Buffer.from(Float32Array.of(...quick, ...deep, width).buffer), fingerprintOf(faces)]);
}

export function readTemplate(bytes) {
  const { buffer } = new Uint8Array(bytes);
  const photoCount = (bytes.length - FINGERPRINT_AT) / BYTES_PER_FRAME;
  if (!Number.isInteger(photoCount) || photoCount < 1) {
    throw new Error('This face template was made by another model version and must be recomputed.');
  }
  const numbers = new Float32Array(buffer, 0, FINGERPRINT_AT / Float32Array.BYTES_PER_ELEMENT);
  return {
    quick: numbers.subarray(0, QUICK_LENGTH),
    deep: numbers.subarray(QUICK_LENGTH, -1),
    width: numbers.at(-1),
    fingerprint: Buffer.from(buffer, FINGERPRINT_AT),
  };
}
