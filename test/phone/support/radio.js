// The native half of NetInfo. Android says whether the internet is reachable; iOS leaves that to a probe.
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

export function setConnected(isConnected, details = {}) {
  const state = {
    type: isConnected ? 'cellular' : 'none',
    isConnected,
    details,
    ...(Platform.OS === 'android' && { isInternetReachable: isConnected }),
  };
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue(state);
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);
}
