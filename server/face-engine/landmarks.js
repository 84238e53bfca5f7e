import { cropSquare } from './crop.js';
import { place, placeSquare, scaleOf } from './geometry.js';
import { loadNetwork, probability } from './network.js';

const SIZE = 192;
const MARGIN = 1.5;
const MIN_PRESENCE = 0.5;

// The points that the engine uses, of Face Mesh's 468. Left and right are the person's own.
const POINTS = {
  rightEyeOuter: 33,
  rightEyeInner: 133,
  leftEyeInner: 362,
  leftEyeOuter: 263,
  rightBrow: 70,
  leftBrow: 300,
  rightCheek: 50,
  leftCheek: 280,
  rightTemple: 127,
  leftTemple: 356,
  rightEar: 234,
  leftEar: 454,
  rightMouth: 61,
  leftMouth: 291,
  forehead: 10,
  noseBase: 2,
};

const runFaceMesh = await loadNetwork('faceMesh', SIZE);

/** Named [x, y, depth] points of the face in a square, in picture pixels; null when it holds no face. */
export async function findLandmarks(picture, square) {
  const placement = placeSquare({ ...square, side: square.side * MARGIN }, SIZE);
  const [mesh, [presence]] = await runFaceMesh(cropSquare(picture, placement, SIZE));
  if (probability(presence) < MIN_PRESENCE) return null;
  const pointAt = (index) => [
    ...place(placement, mesh[3 * index], mesh[3 * index + 1]),
    mesh[3 * index + 2] * scaleOf(placement),
  ];
  return Object.fromEntries(Object.entries(POINTS).map(([name, index]) => [name, pointAt(index)]));
}
