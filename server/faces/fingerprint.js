// A capture's fingerprint is the quick descriptor of each of its frames, a byte a number. The recogniser
// aligns the face and ignores colour, so saving, cropping, tinting or rotating a picture hardly moves it.
import { QUICK_LENGTH } from '../face-engine/descriptor.js';

// A unit descriptor's numbers stay under 0.4.
const SCALE = 127 / 0.4;

// Mean cosines over a capture's frames. One honest frame can come as close as a copy, but not all of them.
// A long history holds a near twin of any frame by chance, so frames from several captures must be closer.
const COPY_OF_ONE_CAPTURE = 0.996;
const COPY_OF_SEVERAL = 0.9975;

/** `numbers` are the frames' quick descriptors, end to end. */
export const fingerprintOf = (numbers) =>
  Buffer.from(
    Int8Array.from(numbers, (value) => Math.max(-127, Math.min(127, Math.round(value * SCALE)))).buffer,
  );

const signed = ({ buffer, byteOffset, length }) => new Int8Array(buffer, byteOffset, length);

/** The cosine between the frame at `at` of one fingerprint and the closest frame of another. */
function closestFrame(frames, at, others) {
  let least = Infinity;
  for (let start = 0; start < others.length; start += QUICK_LENGTH) {
    let squaredDistance = 0;
    for (let index = 0; index < QUICK_LENGTH && squaredDistance < least; index++) {
      squaredDistance += (frames[at + index] - others[start + index]) ** 2;
    }
    least = Math.min(least, squaredDistance);
  }
  return 1 - least / (2 * SCALE ** 2);
}

const mean = (values) => values.reduce((sum, value) => sum + value, 0) / values.length;

/** Whether a capture's frames, in any order, repeat those of the `earlier` fingerprints. */
export function repeatsEarlier(fingerprint, earlier) {
  const frames = signed(fingerprint);
  const closest = Array(frames.length / QUICK_LENGTH).fill(0);
  for (const others of earlier.map(signed)) {
    const matches = closest.map((_, frame) => closestFrame(frames, frame * QUICK_LENGTH, others));
    if (mean(matches) >= COPY_OF_ONE_CAPTURE) return true;
    matches.forEach((match, frame) => (closest[frame] = Math.max(closest[frame], match)));
  }
  return mean(closest) >= COPY_OF_SEVERAL;
}
