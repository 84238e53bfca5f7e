// Points are [x, y] or [x, y, depth]. A placement says where a square crop lies in a picture: it takes
// the crop's (u, v) to (x + cos·u − sin·v, y + sin·u + cos·v), with the scale folded into cos and sin.

export const distance = (from, to) => Math.hypot(from[0] - to[0], from[1] - to[1]);

export const midpoint = (points) =>
  points[0].map((_, axis) => points.reduce((sum, point) => sum + point[axis], 0) / points.length);

export const degrees = (radians) => (radians * 180) / Math.PI;

export const place = ({ cos, sin, x, y }, u, v) => [x + cos * u - sin * v, y + sin * u + cos * v];

export const scaleOf = ({ cos, sin }) => Math.hypot(cos, sin);

function placeOnto(cos, sin, cropPoint, picturePoint) {
  const [x, y] = place({ cos, sin, x: 0, y: 0 }, ...cropPoint);
  return { cos, sin, x: picturePoint[0] - x, y: picturePoint[1] - y };
}

/** Places a crop of `size` pixels over a square of the picture, turned by `angle` radians. */
export function placeSquare({ centre, side, angle }, size) {
  const scale = side / size;
  return placeOnto(scale * Math.cos(angle), scale * Math.sin(angle), [size / 2, size / 2], centre);
}

/** The placement that takes `cropPoints` closest to `picturePoints`, by least squares. */
export function fitPlacement(cropPoints, picturePoints) {
  const cropCentre = midpoint(cropPoints);
  const pictureCentre = midpoint(picturePoints);
  let along = 0;
  let across = 0;
  let spread = 0;
  cropPoints.forEach((point, index) => {
    const [u, v] = [point[0] - cropCentre[0], point[1] - cropCentre[1]];
    const [x, y] = [picturePoints[index][0] - pictureCentre[0], picturePoints[index][1] - pictureCentre[1]];
    along += u * x + v * y;
    across += u * y - v * x;
    spread += u * u + v * v;
  });
  return placeOnto(along / spread, across / spread, cropCentre, pictureCentre);
}
