import NetInfo from '@react-native-community/netinfo';

/**
 * Calls back with whether our server can be reached, and returns the unsubscribe. A hint for when to send,
 * never a reason not to. Left alone, the library would ask a Google address.
 */
export function watchReachability(serverAddress, listener) {
  NetInfo.configure({
    reachabilityUrl: `${serverAddress}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async ({ status }) => status === 204,
    useNativeReachability: false,
  });
  return NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    listener(isConnected !== false && isInternetReachable !== false);
  });
}
