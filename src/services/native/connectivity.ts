import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from '../types';

/** Call once: `NetInfo.configure` discards the existing subscriptions. */
export function createConnectivity(): Connectivity {
  // The default reachability check polls a third-party host.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    subscribe: listener =>
      // `isConnected` is null while the state is unknown, which counts as online.
      NetInfo.addEventListener(state => listener(state.isConnected !== false)),
    async refreshState() {
      await NetInfo.refresh();
    },
  };
}
