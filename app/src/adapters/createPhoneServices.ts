import { Appearance } from 'react-native';
import type { Services } from '../services/Services';
import { createBlePlxBluetooth } from './blePlxBluetooth';
import { sendRangeWithBlobUtil } from './blobUtilRangeSender';
import { createHttpTransport } from './httpTransport';
import { keychainSecureStore } from './keychainSecureStore';
import { createNativeKeepAwake } from './nativeKeepAwake';
import { nativeShareSheet } from './nativeShareSheet';
import { nativeSpeech } from './nativeSpeech';
import { createNetInfoNetwork } from './netInfoNetwork';
import { createSqliteAdapter } from './sqliteAdapter';
import { createTusTransport } from './tusTransport';
import { createPhoneVideoServices } from './video/createPhoneVideoServices';
import { createWebSocketLiveChannel } from './webSocketLiveChannel';

export function createPhoneServices(serverUrl: string): Services {
  return {
    apiTransport: createHttpTransport(serverUrl),
    bluetooth: createBlePlxBluetooth(),
    createDatabaseAdapter: createSqliteAdapter,
    keepAwake: createNativeKeepAwake(),
    liveChannel: createWebSocketLiveChannel(serverUrl),
    mediaTransport: createTusTransport(serverUrl, sendRangeWithBlobUtil),
    network: createNetInfoNetwork(),
    secureStore: keychainSecureStore,
    setColorScheme: Appearance.setColorScheme,
    shareSheet: nativeShareSheet,
    speech: nativeSpeech,
    video: createPhoneVideoServices(),
  };
}
