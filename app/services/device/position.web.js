// A browser asks for permission when the watch starts.
export const findPositionObstacle = async () => (navigator.geolocation ? null : 'services_off');

export const indoorPositionIsOff = async () => false;
export const turnOnIndoorPosition = null;

export function watchPosition(onFix, onObstacle) {
  const id = navigator.geolocation.watchPosition(
    ({ coords }) =>
      onFix(
        {
          lat: coords.latitude,
          lng: coords.longitude,
          accuracyM: coords.accuracy > 0 ? coords.accuracy : null,
          mocked: null,
        },
        0,
      ),
    (error) => error.code === error.PERMISSION_DENIED && onObstacle('denied'),
    { enableHighAccuracy: true, maximumAge: 0 },
  );
  return () => navigator.geolocation.clearWatch(id);
}
