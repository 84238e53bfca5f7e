import { getDistance } from 'geolib';

const WORST_ACCURACY_M = 100;
const ACCURACY_ALLOWANCE_M = 50;
const CENTIMETRE = 0.01;

/** Phones report 0,0 when they have no fix, and nobody works there. */
export const hasPosition = ({ lat, lng }) => lat != null && lng != null && (lat !== 0 || lng !== 0);

export function checkGeofence({ lat, lng, accuracyM }, { latitude, longitude, radiusM }) {
  if (!hasPosition({ lat, lng })) return { distanceM: null, problem: 'location_unavailable' };

  const distance = getDistance({ latitude: lat, longitude: lng }, { latitude, longitude }, CENTIMETRE);
  const distanceM = Math.round(distance);
  // Phones report an unknown accuracy as null, zero or a negative number.
  if (!(accuracyM > 0 && accuracyM <= WORST_ACCURACY_M)) return { distanceM, problem: 'accuracy_too_low' };

  const inside = distance <= radiusM + Math.min(accuracyM, ACCURACY_ALLOWANCE_M);
  return { distanceM, problem: inside ? null : 'outside_geofence' };
}
