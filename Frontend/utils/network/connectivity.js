import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { onHostNetworkChange } from '../device/host';
import { SERVER_URL } from './serverUrl';

export const isOnline = () => onlineManager.isOnline();
export const subscribeOnline = (listener) => onlineManager.subscribe(listener);

/** Looks again now instead of at NetInfo's next probe. */
export const recheckConnection = () => void NetInfo.refresh();

/** "Online" means that our server answers, whatever the radio says. */
export function watchConnectivity() {
  NetInfo.configure({
    reachabilityUrl: `${SERVER_URL}/health`,
    // 503 is the server saying that its database is away, which is not being offline.
    reachabilityTest: async ({ status }) => status === 200 || status === 503,
    reachabilityShortTimeout: 3000,
    useNativeReachability: false,
    shouldFetchWiFiSSID: false,
  });
  // react-query's own listener only runs while an account is open, so NetInfo replaces it.
  onlineManager.setEventListener(() => () => {});
  NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    if (isConnected === false) onlineManager.setOnline(false);
    // No verdict means that a probe is under way: the last answer stands until it ends.
    else if (isInternetReachable != null) onlineManager.setOnline(isInternetReachable);
  });
  onHostNetworkChange(recheckConnection);
  // A background check, or a tab that opens behind another, starts with nobody looking.
  if (AppState.currentState === 'background') focusManager.setFocused(false);
  AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    if (state === 'active') recheckConnection();
  });
}
