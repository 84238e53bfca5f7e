const watchers = new Set();
const reading = () => {
  const { latitude, longitude, accuracy, mocked, ageMs = 0 } = location.fix;
  return { coords: { latitude, longitude, accuracy }, mocked, timestamp: Date.now() - ageMs };
};

/** The phone's position service. With `fix: null` it never answers. */
export const location = {
  reset: () =>
    Object.assign(location, {
      permission: 'granted',
      precise: true,
      servicesOn: true,
      fix: { latitude: -6.2, longitude: 106.8, accuracy: 12 },
    }),
  moveTo(fix) {
    location.fix = { ...location.fix, ...fix };
    watchers.forEach((watcher) => watcher(reading()));
  },
  watcherCount: () => watchers.size,
};

const answer = async () => ({
  status: location.permission,
  granted: location.permission === 'granted',
  ios: { accuracy: location.precise ? 'full' : 'reduced' },
  android: { accuracy: location.precise ? 'fine' : 'coarse' },
});

export const expoLocation = {
  Accuracy: { Highest: 5 },
  getForegroundPermissionsAsync: answer,
  requestForegroundPermissionsAsync: answer,
  hasServicesEnabledAsync: async () => location.servicesOn,
  async watchPositionAsync(_, watcher) {
    watchers.add(watcher);
    if (location.fix) watcher(reading());
    return { remove: () => watchers.delete(watcher) };
  },
};
