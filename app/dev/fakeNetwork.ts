import { createStore, type StoreApi } from 'zustand/vanilla';
import { createUnavailableError, type ApiTransport } from '../src/services/ApiTransport';
import type { Network, NetworkState } from '../src/services/Network';
import type { ControlGroup } from './SimulatorPanel';

export type FakeNetwork = StoreApi<NetworkState>;

export function createFakeNetwork(): FakeNetwork {
  return createStore<NetworkState>(() => ({ isOnline: true, isWifi: true }));
}

/** Returns a transport that fails while `network` is offline. */
export function routeThroughNetwork(transport: ApiTransport, network: Network): ApiTransport {
  return {
    async sendRequest(endpoint, request, accessToken) {
      if (!network.getState().isOnline) throw createUnavailableError();
      return transport.sendRequest(endpoint, request, accessToken);
    },
  };
}

export function createNetworkControls(network: FakeNetwork): ControlGroup {
  return {
    title: 'Network',
    switches: [
      {
        title: 'Online',
        getValue: () => network.getState().isOnline,
        setValue: (isOnline) => network.setState({ isOnline }),
      },
      {
        title: 'Wi-Fi',
        getValue: () => network.getState().isWifi,
        setValue: (isWifi) => network.setState({ isWifi }),
      },
    ],
  };
}
