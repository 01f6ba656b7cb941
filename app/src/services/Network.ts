import type { StoreApi } from 'zustand/vanilla';

export interface NetworkState {
  isOnline: boolean;
  isWifi: boolean;
}

/** Components read it with zustand's `useStore(network)`. */
export type Network = Omit<StoreApi<NetworkState>, 'setState'>;
