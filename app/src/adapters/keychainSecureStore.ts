import {
  ACCESSIBLE,
  ERROR_CODE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { SecureStore } from '../services/SecureStore';

const KEYCHAIN_SERVICE = 'com.cricketbatsensor.credentials';

/** What Android reports, at every launch, once its Keystore has lost the item's key. */
const UNREADABLE_ITEM_CODES: string[] = [ERROR_CODE.AUTH_INVALIDATED, ERROR_CODE.INTERNAL_ERROR];

export const keychainSecureStore: SecureStore = {
  async readSecret() {
    try {
      const entry = await getGenericPassword({ service: KEYCHAIN_SERVICE });
      return entry ? entry.password : null;
    } catch (error) {
      // Signing in replaces the item. A failing launch would force a reinstall, which loses unsynced shots.
      if (UNREADABLE_ITEM_CODES.includes((error as { code: string }).code)) return null;
      throw error;
    }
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
