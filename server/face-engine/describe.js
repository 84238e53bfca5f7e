import { cropSquare } from './crop.js';
import { unit } from './descriptor.js';
import { fitPlacement } from './geometry.js';
import { loadNetwork } from './network.js';

// Where each point belongs in an aligned crop, from its centre, as a fraction of its side.
const ALIGNMENT = {
  leftEyeOuter: [0.2397, -0.191],
  leftEyeInner: [0.0974, -0.1807],
  rightEyeOuter: [-0.2529, -0.1908],
  rightEyeInner: [-0.1106, -0.1806],
  noseBase: [-0.0066, 0.0852],
  leftMouth: [0.1412, 0.1867],
  rightMouth: [-0.1544, 0.1867],
};

// `zoom` and `drop` frame the face as each recogniser does best with it.
const DLIB = { size: 150, zoom: 1.05, drop: 0.012 };
const FACE_RES = { size: 224, zoom: 0.88, drop: 0.09 };

const runDlib = await loadNetwork('dlib', DLIB.size);
const runFaceRes = await loadNetwork('faceRes', FACE_RES.size);

function alignedCrop(picture, points, { size, zoom, drop }) {
  const inCrop = Object.values(ALIGNMENT).map(([u, v]) => [
    (0.5 + u * zoom) * size,
    (0.5 + drop + v * zoom) * size,
  ]);
  const inPicture = Object.keys(ALIGNMENT).map((name) => points[name]);
  return cropSquare(picture, fitPlacement(inCrop, inPicture), size);
}

/** The face upright at a fixed size, as a picture. */
export function portraitOf(picture, points) {
  return { pixels: alignedCrop(picture, points, DLIB), width: DLIB.size, height: DLIB.size };
}

export async function describeQuickly(portrait) {
  const [features] = await runDlib(portrait.pixels);
  return unit(features);
}

export async function describeDeeply(picture, points) {
  const [features] = await runFaceRes(alignedCrop(picture, points, FACE_RES));
  // The root keeps a few strong features from drowning the rest.
  return unit(features.map(Math.sqrt));
}
