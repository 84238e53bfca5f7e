import NetInfo from '@react-native-community/netinfo';

/**
 * Calls back with the phone's idea of the network, and returns the unsubscribe. Android passes on whether it
 * finds the internet, which says nothing of a server in the office: that is `in_doubt`, not `offline`.
 * Left alone, the library would ask a Google address.
 */
export function watchNetwork(serverAddress, listener) {
  NetInfo.configure({
    reachabilityUrl: `${serverAddress}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async ({ status }) => status === 204,
    useNativeReachability: false,
  });
  return NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    if (isConnected === false) listener('offline');
    else listener(isInternetReachable === false ? 'in_doubt' : 'online');
  });
}
