// Says when the connection comes and goes. It is a hint to sync, never a reason not to.
import NetInfo from '@react-native-community/netinfo';

const PROBE_WHILE_ONLINE_MS = 15 * 60_000;
const PROBE_WHILE_CUT_OFF_MS = 30_000;

export function createNetwork(serverUrl) {
  // Android reports reachability itself and is never probed. Elsewhere NetInfo would by default call a
  // Google address as often as every five seconds, on the teacher's own data plan.
  NetInfo.configure({
    reachabilityUrl: `${serverUrl}/health`,
    reachabilityMethod: 'HEAD',
    reachabilityTest: async (response) => response.status === 200,
    reachabilityLongTimeout: PROBE_WHILE_ONLINE_MS,
    reachabilityShortTimeout: PROBE_WHILE_CUT_OFF_MS,
  });

  return {
    subscribe(listener) {
      let last;
      return NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
        // Null means "not known yet". NetInfo also fires when only the signal's strength changes.
        const online = isConnected !== false && isInternetReachable !== false;
        if (online === last) return;
        last = online;
        listener(online);
      });
    },
  };
}
