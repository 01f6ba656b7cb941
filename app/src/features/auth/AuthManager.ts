import {
  authEndpoints,
  credentialsSchema,
  type Credentials,
  type SignInInput,
  type SignUpInput,
} from '@cricket/core/contracts/auth';
import { createStore } from 'zustand/vanilla';
import type { DeviceStorage } from '../../database/openDatabase';
import type { AuthApi } from '../../services/AuthApi';
import { createApi, type SendRequest } from '../../services/createApi';
import type { Services } from '../../services/Services';

const FIRST_RUN_MARKER_KEY = 'hasLaunched';

type AuthServices = Pick<Services, 'apiTransport' | 'secureStore'>;

/** Owns who is signed in on this phone, and their token. */
export class AuthManager {
  readonly store = createStore<{ credentials: Credentials | null }>(() => ({ credentials: null }));

  /** Sends a request as the signed-in user. */
  readonly sendRequest: SendRequest = (endpoint, request) =>
    this.services.apiTransport.sendRequest(
      endpoint,
      request,
      this.store.getState().credentials?.accessToken,
    );

  private readonly authApi: AuthApi = createApi(authEndpoints, this.sendRequest);

  constructor(private readonly services: AuthServices) {}

  /** Needs no network, so a cached user stays signed in offline. */
  async restoreCredentials(deviceStorage: DeviceStorage): Promise<void> {
    const { secureStore } = this.services;
    // iOS keeps keychain items after an uninstall, but not the database.
    if (!(await deviceStorage.get(FIRST_RUN_MARKER_KEY))) {
      await secureStore.deleteSecret();
      await deviceStorage.set(FIRST_RUN_MARKER_KEY, true);
    }
    const secret = await secureStore.readSecret();
    if (secret) this.store.setState({ credentials: credentialsSchema.parse(JSON.parse(secret)) });
  }

  async signUp(body: SignUpInput): Promise<void> {
    await this.saveCredentials(await this.authApi.signUp({ body }));
  }

  async signIn(body: SignInInput): Promise<void> {
    await this.saveCredentials(await this.authApi.signIn({ body }));
  }

  async signOut(): Promise<void> {
    const { credentials } = this.store.getState();
    if (!credentials) return;
    await this.services.secureStore.deleteSecret();
    this.store.setState({ credentials: null });
    // Signing out must work offline, so a failed revocation is not an error.
    this.authApi.signOut({ body: { accessToken: credentials.accessToken } }).catch(() => undefined);
  }

  private async saveCredentials(credentials: Credentials): Promise<void> {
    await this.services.secureStore.writeSecret(JSON.stringify(credentials));
    this.store.setState({ credentials });
  }
}
