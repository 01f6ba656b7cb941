import { credentialsSchema } from '@cricket/core/contracts/auth';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { DeviceStorage } from '../../database/openDatabase';
import type { SecureStore } from '../../services/SecureStore';

const FIRST_RUN_MARKER_KEY = 'hasLaunched';

const authStateSchema = z.object({
  credentials: credentialsSchema.nullable().default(null),
  /** Why the last sign-in ended. Null when the user chose to sign out. */
  signOutCause: z
    .discriminatedUnion('type', [
      z.object({ type: z.literal('tokenRefused'), email: z.string() }),
      z.object({ type: z.literal('accountDeleted') }),
    ])
    .nullable()
    .default(null),
  /** Deleted accounts whose data is still on this phone. */
  userIdsToErase: z.array(z.string()).default([]),
});

export type AuthState = z.infer<typeof authStateSchema>;

/** Keeps `AuthState` in one keychain item, so the fields of one update are stored together. */
export class AuthStorage {
  readonly store = createStore<AuthState>(() => authStateSchema.parse({}));
  private lastUpdate: Promise<unknown> = Promise.resolve();

  constructor(private readonly secureStore: SecureStore) {}

  async restoreState(deviceStorage: DeviceStorage): Promise<void> {
    // iOS keeps keychain items after an uninstall, but not the database.
    if (!(await deviceStorage.get(FIRST_RUN_MARKER_KEY))) {
      await this.secureStore.deleteSecret();
      await deviceStorage.set(FIRST_RUN_MARKER_KEY, true);
    }
    const secret = await this.secureStore.readSecret();
    if (secret) this.store.setState(authStateSchema.parse(JSON.parse(secret)));
  }

  /** Updates run one at a time, and reach `store` only after the keychain. */
  updateState(getChanges: (state: AuthState) => Partial<AuthState>): Promise<void> {
    const update = this.lastUpdate.then(async () => {
      const state = { ...this.store.getState(), ...getChanges(this.store.getState()) };
      await this.secureStore.writeSecret(JSON.stringify(state));
      this.store.setState(state);
    });
    // The caller receives a failure; the next update still runs.
    this.lastUpdate = update.catch(() => undefined);
    return update;
  }
}
