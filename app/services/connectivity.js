import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { serverUrl } from '../config';

// "Online" means that our own server answers. By default NetInfo would ask one of Google's.
NetInfo.configure({
  reachabilityUrl: serverUrl('/ping'),
  reachabilityMethod: 'GET',
  reachabilityTest: async ({ status }) => status === 204,
  reachabilityShortTimeout: 3000,
  useNativeReachability: false,
});

/** Asks the server now, rather than at the next routine check. */
export const recheckConnectivity = () => void NetInfo.refresh();

/** Tells queries when the connection or the app comes back. Returns a function that stops it. */
export function watchConnectivity() {
  const stopNetInfo = NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    // Null means not yet known, which is no reason to change our mind.
    if (isConnected === false) onlineManager.setOnline(false);
    else if (isInternetReachable != null) onlineManager.setOnline(isInternetReachable);
  });
  const appState = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
  });
  return () => {
    stopNetInfo();
    appState.remove();
  };
}
