import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { SecureStore } from '../services/SecureStore';

const KEYCHAIN_SERVICE = 'com.cricketbatsensor.credentials';

export const keychainSecureStore: SecureStore = {
  async readSecret() {
    const entry = await getGenericPassword({ service: KEYCHAIN_SERVICE });
    return entry ? entry.password : null;
  },

  async writeSecret(secret) {
    // Readable while the phone is locked, because shots arrive in the background.
    await setGenericPassword('credentials', secret, {
      service: KEYCHAIN_SERVICE,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  },

  async deleteSecret() {
    await resetGenericPassword({ service: KEYCHAIN_SERVICE });
  },
};
