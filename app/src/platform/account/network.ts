import type { Network } from '@abt/engine';
import type * as ExpoNetwork from 'expo-network';

const isOnline = ({ isConnected, isInternetReachable }: ExpoNetwork.NetworkState) =>
  isInternetReachable ?? isConnected ?? true;

export function createNetwork(
  native: Pick<typeof ExpoNetwork, 'getNetworkStateAsync' | 'addNetworkStateListener'>,
): Network {
  return {
    isOnline: () => native.getNetworkStateAsync().then(isOnline, () => true),
    onChange(listener) {
      // Android also reports each change in a connection's quality.
      let wasOnline: boolean | undefined;
      const subscription = native.addNetworkStateListener((state) => {
        if (isOnline(state) === wasOnline) return;
        wasOnline = isOnline(state);
        listener();
      });
      return () => subscription.remove();
    },
  };
}
