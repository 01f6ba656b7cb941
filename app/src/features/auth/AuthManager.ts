import { ApiError, hasErrorCode } from '@cricket/core/contracts/ApiError';
import {
  AUTH_MESSAGES,
  authEndpoints,
  type Credentials,
  type ResetPasswordInput,
  type SignInInput,
  type SignUpInput,
} from '@cricket/core/contracts/auth';
import type { StoreApi } from 'zustand/vanilla';
import type { DeviceStorage } from '../../database/openDatabase';
import type { ApiTransport } from '../../services/ApiTransport';
import type { AuthApi } from '../../services/AuthApi';
import { createApi, type SendRequest } from '../../services/createApi';
import type { Services } from '../../services/Services';
import { AuthStorage, type AuthState } from './AuthStorage';

/** Owns who is signed in on this phone, and their tokens. */
export class AuthManager {
  readonly store: StoreApi<AuthState>;

  /** Sends a request as the user who is signed in at the time of the call. */
  readonly sendRequest: SendRequest = async (endpoint, request) =>
    endpoint.isPublic
      ? this.transport.sendRequest(endpoint, request)
      : this.createRequestSender(this.getCredentials().user.id)(endpoint, request);

  private readonly transport: ApiTransport;
  private readonly storage: AuthStorage;
  private readonly authApi: AuthApi = createApi(authEndpoints, this.sendRequest);
  private readonly pendingRefreshes = new Map<Credentials, Promise<void>>();

  constructor({ apiTransport, secureStore }: Pick<Services, 'apiTransport' | 'secureStore'>) {
    this.transport = apiTransport;
    this.storage = new AuthStorage(secureStore);
    this.store = this.storage.store;
  }

  /** Needs no network, so a cached user stays signed in offline. */
  restoreCredentials(deviceStorage: DeviceStorage): Promise<void> {
    return this.storage.restoreState(deviceStorage);
  }

  async signUp(body: SignUpInput): Promise<void> {
    await this.saveCredentials(await this.authApi.signUp({ body }));
  }

  async signIn(body: SignInInput): Promise<void> {
    await this.saveCredentials(await this.authApi.signIn({ body }));
  }

  async requestResetCode(email: string): Promise<void> {
    await this.authApi.requestResetCode({ body: { email } });
  }

  async resetPassword(body: ResetPasswordInput): Promise<void> {
    await this.saveCredentials(await this.authApi.resetPassword({ body }));
  }

  /** Leaves the account's database in place, with any shots that have not synced. */
  async signOut(): Promise<void> {
    const { credentials } = this.store.getState();
    if (!credentials) return;
    await this.saveCredentials(null);
    // Signing out must work offline, so a failed revocation is not an error.
    this.authApi
      .signOut({ body: { refreshToken: credentials.refreshToken } })
      .catch(() => undefined);
  }

  /** Deletes the account on the server, signs out, and adds the user to `userIdsToErase`. */
  async deleteAccount(password: string): Promise<void> {
    const { user } = this.getCredentials();
    await this.authApi.deleteAccount({ body: { password } });
    await this.recordAccountDeletion(user.id);
  }

  confirmErasure(userId: string): Promise<void> {
    return this.storage.updateState(({ userIdsToErase }) => ({
      userIdsToErase: userIdsToErase.filter((id) => id !== userId),
    }));
  }

  /** For background work that can outlive a sign-out: its requests fail unless `userId` is signed in. */
  createRequestSender(userId: string): SendRequest {
    return (endpoint, request) =>
      this.runWithAccessToken(userId, (accessToken) =>
        this.transport.sendRequest(endpoint, request, accessToken),
      );
  }

  /**
   * Calls `operation` with the access token of `userId`. If it rejects with an `unauthorized`
   * `ApiError`, refreshes the tokens and calls it once more. Rejects with `unauthorized` when
   * `userId` is not, or no longer, signed in.
   */
  async runWithAccessToken<Result>(
    userId: string,
    operation: (accessToken: string) => Promise<Result>,
  ): Promise<Result> {
    const credentials = this.getCredentialsOf(userId);
    try {
      return await operation(credentials.accessToken);
    } catch (error) {
      if (!hasErrorCode(error, 'unauthorized')) throw error;
    }
    if (this.getCredentialsOf(userId) === credentials) await this.joinRefresh(credentials);
    return operation(this.getCredentialsOf(userId).accessToken);
  }

  private getCredentials(): Credentials {
    const { credentials } = this.store.getState();
    if (!credentials) throw new ApiError('unauthorized', AUTH_MESSAGES.signedOut);
    return credentials;
  }

  private getCredentialsOf(userId: string): Credentials {
    const credentials = this.getCredentials();
    if (credentials.user.id !== userId) throw new ApiError('unauthorized', AUTH_MESSAGES.signedOut);
    return credentials;
  }

  /** Starts a refresh of `credentials` unless one is in flight. */
  private joinRefresh(credentials: Credentials): Promise<void> {
    const refresh =
      this.pendingRefreshes.get(credentials) ??
      this.refreshTokens(credentials).finally(() => this.pendingRefreshes.delete(credentials));
    this.pendingRefreshes.set(credentials, refresh);
    return refresh;
  }

  /** Only the server's refusal ends the sign-in. Any other failure keeps the refresh token for a retry. */
  private async refreshTokens(credentials: Credentials): Promise<void> {
    const { user, refreshToken } = credentials;
    try {
      const tokenPair = await this.authApi.refreshTokens({ body: { refreshToken } });
      await this.updateIfCurrent(credentials, { credentials: { ...tokenPair, user } });
    } catch (error) {
      if (hasErrorCode(error, 'expired')) return this.recordAccountDeletion(user.id);
      if (!hasErrorCode(error, 'unauthorized')) throw error;
      await this.updateIfCurrent(credentials, {
        credentials: null,
        signOutCause: { type: 'tokenRefused', email: user.email },
      });
    }
  }

  private saveCredentials(credentials: Credentials | null): Promise<void> {
    return this.storage.updateState(() => ({ credentials, signOutCause: null }));
  }

  /** Discards `changes` if a sign-out or another sign-in has replaced `credentials`. */
  private updateIfCurrent(credentials: Credentials, changes: Partial<AuthState>): Promise<void> {
    return this.storage.updateState((state) => (state.credentials === credentials ? changes : {}));
  }

  private recordAccountDeletion(userId: string): Promise<void> {
    return this.storage.updateState((state) => {
      const userIdsToErase = [...state.userIdsToErase, userId];
      return state.credentials?.user.id === userId
        ? { userIdsToErase, credentials: null, signOutCause: { type: 'accountDeleted' } }
        : { userIdsToErase };
    });
  }
}
