import * as Location from 'expo-location';

const CACHED_AFTER_MS = 30_000;

/** Null when the position can be watched, else `denied`, `services_off` or `approximate`. */
export async function findPositionObstacle({ ask }) {
  if (!(await Location.hasServicesEnabledAsync())) return 'services_off';
  const permission = await (ask
    ? Location.requestForegroundPermissionsAsync()
    : Location.getForegroundPermissionsAsync());
  if (!permission.granted) return 'denied';
  return permission.ios?.accuracy === 'reduced' || permission.android?.accuracy === 'coarse'
    ? 'approximate'
    : null;
}

/** With Google Location Accuracy off, Android counts location as on, yet gives no fix indoors. */
export const indoorPositionIsOff = async () =>
  (await Location.getProviderStatusAsync()).networkAvailable === false;

/** Shows Android's own dialog for it, and rejects if the person declines. */
export const turnOnIndoorPosition = () => Location.enableNetworkProviderAsync();

/** Calls `onFix({lat, lng, accuracyM, mocked}, ageMs)` until the returned function is called. */
export function watchPosition(onFix) {
  let previousStamp = Infinity;

  function receive({ coords, mocked, timestamp }) {
    if (timestamp === previousStamp) return;
    // A watch may open with a cached fix. Stamps that advance are live, even if the phone's clock is wrong.
    const ageMs = timestamp > previousStamp ? 0 : Math.max(0, Date.now() - timestamp);
    previousStamp = timestamp;
    if (ageMs >= CACHED_AFTER_MS) return;
    const accuracyM = coords.accuracy > 0 ? coords.accuracy : null;
    onFix({ lat: coords.latitude, lng: coords.longitude, accuracyM, mocked: mocked ?? null }, ageMs);
  }

  // With any distance interval, someone standing still and waiting for better accuracy would wait for ever.
  const options = {
    accuracy: Location.Accuracy.Highest,
    distanceInterval: 0,
    timeInterval: 1000,
    mayShowUserSettingsDialog: false,
  };
  // A watch that cannot start looks like one that never answers, which the caller times out.
  const watch = Location.watchPositionAsync(options, receive).catch(() => null);
  return () => watch.then((subscription) => subscription?.remove());
}
