// A capture's fingerprint holds each frame's quick descriptor and shading, a byte a number. Both are taken
// from the aligned face, so saving, cropping, tinting or rotating a picture hardly moves them.
import { QUICK_LENGTH } from '../face-engine/descriptor.js';
import { SHADING_LENGTH } from '../face-engine/shading.js';

export const BYTES_PER_FRAME = QUICK_LENGTH + SHADING_LENGTH;

// The numbers of these unit vectors seldom pass 0.4.
const SCALE = 127 / 0.4;
const SQUARED_DISTANCE_OF_ONE = 2 * SCALE ** 2;

// Shading is easy to paint over, so it counts only so far: descriptors 0.003 apart are a copy by themselves.
const SHADING = { weight: 0.3, most: 0.018 };

// Mean differences over a capture's frames. One honest frame can come as close as a copy, but not all of them.
// A long history may hold a near twin of any frame, so frames from several captures must be closer.
const COPY_OF_ONE_CAPTURE = 0.0085;
const COPY_OF_SEVERAL = 0.005;
// No frame counts for more, so one fresh picture among copies does not hide them.
const UNLIKE = 0.022;

// A mirror moves the descriptor as far as an honest shot does, so a mirrored copy is known by its shading alone.
const MIRRORED = { copy: 0.025, most: 0.06 };

const toByte = (value) => Math.max(-127, Math.min(127, Math.round(value * SCALE)));

/** The fingerprint of measured faces. */
export function fingerprintOf(faces) {
  const numbers = faces.flatMap(({ descriptor, shading }) => [...descriptor.quick, ...shading]);
  return Buffer.from(Int8Array.from(numbers, toByte).buffer);
}

/** The fingerprint whose shading is that of the faces' mirror images. */
export const reflectionOf = (faces) =>
  fingerprintOf(faces.map((face) => ({ ...face, shading: face.mirroredShading })));

const framesOf = ({ buffer, byteOffset, length }) =>
  Array.from(
    { length: length / BYTES_PER_FRAME },
    (_, frame) => new Int8Array(buffer, byteOffset + frame * BYTES_PER_FRAME, BYTES_PER_FRAME),
  );

/** One less the cosine of the two frames' vectors between `start` and `end`, or `most` as soon as it is more. */
function apart(frame, other, start, end, most) {
  const limit = most * SQUARED_DISTANCE_OF_ONE;
  let squaredDistance = 0;
  for (let index = start; index < end; index++) {
    const step = frame[index] - other[index];
    squaredDistance += step * step;
    if (squaredDistance >= limit) return most;
  }
  return squaredDistance / SQUARED_DISTANCE_OF_ONE;
}

/** How far a frame is from the closest of `others`. */
function differenceOf(frame, others) {
  let least = UNLIKE;
  for (const other of others) {
    const shading = SHADING.weight * apart(frame, other, QUICK_LENGTH, BYTES_PER_FRAME, SHADING.most);
    least = shading + apart(frame, other, 0, QUICK_LENGTH, least - shading);
  }
  return least;
}

const mean = (values) => values.reduce((sum, value) => sum + value, 0) / values.length;

const shadingApart = (frame, others) =>
  others.reduce((least, other) => apart(frame, other, QUICK_LENGTH, BYTES_PER_FRAME, least), MIRRORED.most);

/** Whether a capture's frames, in any order or mirrored, repeat those of the `earlier` fingerprints. */
export function repeatsEarlier({ fingerprint, reflection }, earlier) {
  const [frames, mirrored] = [fingerprint, reflection].map(framesOf);
  let closest = frames.map(() => Infinity);
  for (const others of earlier.map(framesOf)) {
    const differences = frames.map((frame) => differenceOf(frame, others));
    if (mean(differences) <= COPY_OF_ONE_CAPTURE) return true;
    if (mean(mirrored.map((frame) => shadingApart(frame, others))) <= MIRRORED.copy) return true;
    closest = closest.map((least, frame) => Math.min(least, differences[frame]));
  }
  return mean(closest) <= COPY_OF_SEVERAL;
}
