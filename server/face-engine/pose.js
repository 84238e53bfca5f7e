import { degrees, distance, midpoint } from './geometry.js';

/** The head's turn in degrees. Positive is the nose toward the picture's right, the person's own left. */
function yawOf(points) {
  const right = midpoint([points.rightEyeOuter, points.rightEar, points.rightMouth, points.rightTemple]);
  const left = midpoint([points.leftEyeOuter, points.leftEar, points.leftMouth, points.leftTemple]);
  return degrees(Math.atan2(left[2] - right[2], distance(left, right)));
}

// How far the features stand before the ears, over the distance between the ears.
const FEATURES_DEPTH = 0.66;

/** The same turn from the detector's few flat points, to within about 6°. */
export function roughYawOf(features, rightEar, leftEar) {
  const centre = midpoint([rightEar, leftEar]);
  const along = (axis) => (features[axis] - centre[axis]) * (leftEar[axis] - rightEar[axis]);
  return degrees(Math.atan2(along(0) + along(1), FEATURES_DEPTH * distance(rightEar, leftEar) ** 2));
}

/** The face's widths over its height from forehead to mouth. The height includes depth, so a nod leaves it. */
function breadthOf(points) {
  const mouth = midpoint([points.rightMouth, points.leftMouth]);
  const width =
    distance(points.rightEyeOuter, points.leftEyeOuter) +
    distance(points.rightBrow, points.leftBrow) +
    distance(points.rightCheek, points.leftCheek) +
    2 * distance(points.rightEar, points.leftEar);
  return width / Math.hypot(...mouth.map((position, axis) => position - points.forehead[axis]));
}

export const measurePose = (points) => ({ yaw: yawOf(points), breadth: breadthOf(points) });
