import { degrees, distance, midpoint } from './geometry.js';

/** The head's turn in degrees. Positive is the nose toward the picture's right, the person's own left. */
function yawOf(points) {
  const right = midpoint([points.rightEyeOuter, points.rightEar, points.rightMouth, points.rightTemple]);
  const left = midpoint([points.leftEyeOuter, points.leftEar, points.leftMouth, points.leftTemple]);
  return degrees(Math.atan2(left[2] - right[2], distance(left, right)));
}

/** The face's widths over its height from forehead to nose, which neither a smile nor a turn changes. */
function breadthOf(points) {
  const eyes = midpoint([points.rightEyeOuter, points.leftEyeOuter]);
  const mouth = midpoint([points.rightMouth, points.leftMouth]);
  const downward = ([x, y]) => (x * (mouth[0] - eyes[0]) + y * (mouth[1] - eyes[1])) / distance(eyes, mouth);
  const width =
    distance(points.rightEyeOuter, points.leftEyeOuter) +
    distance(points.rightBrow, points.leftBrow) +
    distance(points.rightCheek, points.leftCheek) +
    2 * distance(points.rightEar, points.leftEar);
  return width / (downward(points.noseBase) - downward(points.forehead));
}

export const measurePose = (points) => ({ yaw: yawOf(points), breadth: breadthOf(points) });
