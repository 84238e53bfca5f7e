const METRES_PER_DEGREE = 111_320;
/** Beyond this many radii the person is drawn nearer than they are, so that the circle stays legible. */
const FURTHEST_RADII = 3.2;

const metresPerDegreeEast = (latitude) => METRES_PER_DEGREE * Math.cos((latitude * Math.PI) / 180);

function offsetOf(position, { latitude, longitude }) {
  if (!position) return { east: 0, south: 0 };
  const degreesEast = ((position.lng - longitude + 540) % 360) - 180;
  return {
    east: degreesEast * metresPerDegreeEast(latitude),
    south: (latitude - position.lat) * METRES_PER_DEGREE,
  };
}

/** A map region centred on the office that holds its circle and the person. It grows in steps, so as not to jitter. */
export function regionAround(location, position) {
  const { latitude, longitude, radiusM } = location;
  const { east, south } = offsetOf(position, location);
  const spanM = 2.8 * radiusM * Math.max(1, Math.ceil(Math.hypot(east, south) / radiusM));
  return {
    latitude,
    longitude,
    latitudeDelta: Math.min(60, spanM / METRES_PER_DEGREE),
    longitudeDelta: Math.min(60, spanM / metresPerDegreeEast(latitude)),
  };
}

/** Where to draw an office's circle and a person inside a box, north up. All in points. */
export function sketchGeofence({ location, position, width, height, margin }) {
  const { east, south } = offsetOf(position, location);
  const unit = Math.max(location.radiusM, Math.hypot(east, south) / FURTHEST_RADII);
  const [x, y] = [east / unit, south / unit];

  const [left, right, top, bottom] = [Math.min(-1, x), Math.max(1, x), Math.min(-1, y), Math.max(1, y)];
  const radius = Math.min((width - 2 * margin) / (right - left), (height - 2 * margin) / (bottom - top));
  const office = {
    x: width / 2 - ((left + right) / 2) * radius,
    y: height / 2 - ((top + bottom) / 2) * radius,
  };

  return {
    office: { ...office, radius },
    person: position && {
      x: office.x + x * radius,
      y: office.y + y * radius,
      radius: ((position.accuracyM ?? 0) / unit) * radius,
    },
  };
}
