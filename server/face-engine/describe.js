import { cropPlanes } from './crop.js';
import { blend, unit } from './descriptor.js';
import { fitPlacement } from './geometry.js';
import { loadNetwork } from './network.js';

const DLIB_SIZE = 150;
const FACE_RES_SIZE = 224;

// Where dlib's five points lie in its crop, as fractions of the side.
const ALIGNMENT = {
  leftEyeOuter: [0.7397, 0.309],
  leftEyeInner: [0.5974, 0.3193],
  rightEyeOuter: [0.2471, 0.3092],
  rightEyeInner: [0.3894, 0.3194],
  noseBase: [0.4934, 0.5852],
};

const runDlib = await loadNetwork('dlib', DLIB_SIZE, { mean: [122.782, 117.001, 104.298], scale: 1 / 256 });
const runFaceRes = await loadNetwork('faceRes', FACE_RES_SIZE, {
  mean: [123.68, 116.779, 103.939],
  blueFirst: true,
});

function alignedCrop(picture, points, size, { zoom = 1, drop = 0 } = {}) {
  const cropPoints = Object.values(ALIGNMENT).map(([u, v]) => [
    (0.5 + (u - 0.5) * zoom) * size,
    (0.5 + drop + (v - 0.5) * zoom) * size,
  ]);
  return cropPlanes(
    picture,
    fitPlacement(
      cropPoints,
      Object.keys(ALIGNMENT).map((name) => points[name]),
    ),
    size,
  );
}

function mirror(planes, size) {
  const mirrored = planes.slice();
  for (let row = 0; row < mirrored.length; row += size) mirrored.subarray(row, row + size).reverse();
  return mirrored;
}

export async function describeFace(picture, points) {
  const crop = alignedCrop(picture, points, DLIB_SIZE);
  const [straight] = await runDlib(crop);
  const [mirrored] = await runDlib(mirror(crop, DLIB_SIZE));
  const [features] = await runFaceRes(
    alignedCrop(picture, points, FACE_RES_SIZE, { zoom: 0.76, drop: 0.105 }),
  );
  return Float32Array.of(
    ...blend([straight, mirrored]).map((x) => x * Math.sqrt(6 / 7)),
    ...unit(features).map((x) => x * Math.sqrt(1 / 7)),
  );
}
