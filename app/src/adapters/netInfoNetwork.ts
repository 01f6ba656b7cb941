import { addEventListener, configure, NetInfoStateType } from '@react-native-community/netinfo';
import { createStore } from 'zustand/vanilla';
import type { Network, NetworkState } from '../services/Network';

export function createNetInfoNetwork(): Network {
  // On iOS the library would otherwise poll a Google address for `isInternetReachable`, which is unused.
  configure({ reachabilityShouldRun: () => false });
  const store = createStore<NetworkState>(() => ({ isOnline: true, isWifi: false }));
  addEventListener(({ isConnected, type }) =>
    store.setState({ isOnline: isConnected !== false, isWifi: type === NetInfoStateType.wifi }),
  );
  return store;
}
