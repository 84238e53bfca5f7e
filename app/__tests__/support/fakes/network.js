const listeners = new Set();
const state = () => ({ isConnected: network.online, isInternetReachable: network.online });

/** `network.setOnline(false)` is airplane mode: calls fail, and netinfo says so. */
export const network = {
  online: true,
  setOnline(online) {
    network.online = online;
    listeners.forEach((listener) => listener(state()));
  },
  reset: () => network.setOnline(true),
};

export const netInfo = {
  configure() {},
  addEventListener(listener) {
    listeners.add(listener);
    listener(state());
    return () => listeners.delete(listener);
  },
};
