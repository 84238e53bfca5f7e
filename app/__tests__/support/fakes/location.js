const watchers = new Set();
let latest = null;

function takeReading() {
  const { latitude, longitude, accuracy, mocked, ageMs = 0 } = location.fix;
  // A new fix never bears the last one's stamp, even while jest's clock stands still.
  const stamp = Date.now() - ageMs;
  const timestamp = stamp === latest?.timestamp ? stamp + 1 : stamp;
  latest = { coords: { latitude, longitude, accuracy }, mocked, timestamp };
  return latest;
}

const canAnswer = () => location.fix && (location.accuracyOn || !location.indoors);

/**
 * The phone's position service. With `fix: null` it never answers, nor does it `indoors` while Google Location
 * Accuracy is off (`accuracyOn`). `acceptsDialog` is the person's answer when asked to turn that on.
 */
export const location = {
  reset: () =>
    Object.assign(location, {
      permission: 'granted',
      precise: true,
      servicesOn: true,
      accuracyOn: true,
      acceptsDialog: true,
      indoors: true,
      fix: { latitude: -6.2, longitude: 106.8, accuracy: 12 },
    }),
  moveTo(fix) {
    location.fix = { ...location.fix, ...fix };
    watchers.forEach((watcher) => watcher(takeReading()));
  },
  /** The provider hands out its cached fix again, stamp and all. */
  repeatCachedFix: () => watchers.forEach((watcher) => watcher(latest)),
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
  getProviderStatusAsync: async () => ({
    locationServicesEnabled: location.servicesOn,
    networkAvailable: location.servicesOn && location.accuracyOn,
  }),
  async enableNetworkProviderAsync() {
    if (!location.acceptsDialog)
      throw new Error('Location request failed due to unsatisfied device settings');
    location.accuracyOn = true;
  },
  async watchPositionAsync(_, watcher) {
    watchers.add(watcher);
    if (canAnswer()) watcher(takeReading());
    return { remove: () => watchers.delete(watcher) };
  },
};
