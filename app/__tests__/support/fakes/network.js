const listeners = new Set();
const state = () => ({
  isConnected: network.online,
  isInternetReachable: network.online && network.hasInternet,
});
const announce = () => listeners.forEach((listener) => listener(state()));

/**
 * `network.setOnline(false)` is airplane mode: calls fail, and netinfo says so. `setInternet(false)` is Android on
 * a network that reaches only the office. `fault` is the native reason for which every call fails, and
 * `bytesPerSecond` slows uploads.
 */
export const network = {
  setOnline(online) {
    network.online = online;
    announce();
  },
  setInternet(hasInternet) {
    network.hasInternet = hasInternet;
    announce();
  },
  reset: () => Object.assign(network, { online: true, hasInternet: true, fault: null, bytesPerSecond: null }),
};

export const netInfo = {
  configure() {},
  addEventListener(listener) {
    listeners.add(listener);
    listener(state());
    return () => listeners.delete(listener);
  },
};
