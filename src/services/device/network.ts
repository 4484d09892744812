import NetInfo from '@react-native-community/netinfo';
import { createStore } from 'zustand/vanilla';
import { REQUEST_TIMEOUT_MS } from '../../constants/limits';
import type { NetworkService } from './types';

/**
 * "Online" means that the API answers. The state starts online, because it is unknown until the
 * first probe ends.
 *
 * Only a successful probe restores the online state. While a probe is in flight NetInfo reports
 * null on iOS and the system's own reachability on Android, and neither describes our server.
 */
export function createNetworkService(apiUrl: string): NetworkService {
  const onlineStore = createStore<boolean>(() => true);

  // Must precede the first listener, which would otherwise probe NetInfo's default third-party URL.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityRequestTimeout: REQUEST_TIMEOUT_MS,
    useNativeReachability: false,
    async reachabilityTest(response) {
      onlineStore.setState(response.ok);
      return response.ok;
    },
  });

  return {
    subscribe(listener) {
      listener(onlineStore.getState());
      const unsubscribeFromStore = onlineStore.subscribe((isOnline) => listener(isOnline));
      const unsubscribeFromNetInfo = NetInfo.addEventListener((state) => {
        if (state.isInternetReachable === false) onlineStore.setState(false);
      });
      return () => {
        unsubscribeFromStore();
        unsubscribeFromNetInfo();
      };
    },
    refreshState() {
      void NetInfo.refresh();
    },
  };
}
