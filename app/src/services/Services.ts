import type { Appearance } from 'react-native';
import { createRequiredContext } from '../ui/createRequiredContext';
import type { ApiTransport } from './ApiTransport';
import type { Bluetooth } from './Bluetooth';
import type { DatabaseAdapterFactory } from './DatabaseAdapterFactory';
import type { KeepAwake } from './KeepAwake';
import type { LiveChannel } from './LiveChannel';
import type { MediaTransport } from './MediaTransport';
import type { Network } from './Network';
import type { SecureStore } from './SecureStore';
import type { ShareSheet } from './ShareSheet';
import type { Speech } from './Speech';
import type { VideoServices } from './VideoServices';

/** Everything outside the app's own code. An entry point hands in real adapters or stand-ins. */
export interface Services {
  apiTransport: ApiTransport;
  bluetooth: Bluetooth;
  createDatabaseAdapter: DatabaseAdapterFactory;
  keepAwake: KeepAwake;
  liveChannel: LiveChannel;
  mediaTransport: MediaTransport;
  network: Network;
  secureStore: SecureStore;
  /** Applies to what the system draws: the navigation bar, dialogs and the share sheet. */
  setColorScheme: typeof Appearance.setColorScheme;
  shareSheet: ShareSheet;
  speech: Speech;
  video: VideoServices;
}

export const [ServicesContext, useServices] = createRequiredContext<Services>('ServicesContext');
