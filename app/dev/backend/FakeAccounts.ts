import { ApiError } from '@cricket/core/contracts/ApiError';
import { AUTH_MESSAGES, type authEndpoints, type Credentials } from '@cricket/core/contracts/auth';
import type { HandlersOf } from '@cricket/core/contracts/endpoint';
import type { Profile, User } from '@cricket/core/contracts/user';
import { v4 as createUuid } from 'uuid';
import { FakeSignIns } from './FakeSignIns';

interface Account {
  user: User;
  password: string;
}

export interface FakeAccountsOptions {
  getTime?: () => number;
}

export class FakeAccounts {
  private readonly accountsById = new Map<string, Account>();
  private readonly deletionListeners: ((userId: string) => void)[] = [];
  private readonly getTime: () => number;
  private readonly signIns: FakeSignIns;

  readonly handlers: HandlersOf<typeof authEndpoints> = {
    signUp: ({ body: { password, ...profile } }) => {
      if (this.findAccountByEmail(profile.email))
        throw new ApiError('conflict', AUTH_MESSAGES.emailTaken);
      const user: User = {
        ...profile,
        id: createUuid(),
        speedUnit: 'kmh',
        createdAt: this.getTime(),
      };
      this.addAccount(user, password);
      return this.createCredentials(user);
    },

    signIn: ({ body }) => {
      const account = this.findAccountByEmail(body.email);
      if (account?.password !== body.password)
        throw new ApiError('forbidden', AUTH_MESSAGES.wrongCredentials);
      return this.createCredentials(account.user);
    },

    refreshTokens: ({ body }) => this.signIns.rotateTokens(body.refreshToken),

    signOut: ({ body }) => {
      this.signIns.revokeSignIn(body.refreshToken);
      return {};
    },
  };

  constructor({ getTime = () => Date.now() }: FakeAccountsOptions = {}) {
    this.getTime = getTime;
    this.signIns = new FakeSignIns(getTime);
  }

  addAccount(user: User, password: string): void {
    this.accountsById.set(user.id, { user, password });
  }

  authenticateUser(accessToken: string): string {
    return this.signIns.authenticateUser(accessToken);
  }

  getUser(userId: string): User {
    return this.getAccount(userId).user;
  }

  updateProfile(userId: string, changes: Partial<Profile>): User {
    const account = this.getAccount(userId);
    account.user = { ...account.user, ...changes };
    return account.user;
  }

  /** Stands in for the server's cascades: `listener` removes the rows that the user owned. */
  addDeletionListener(listener: (userId: string) => void): void {
    this.deletionListeners.push(listener);
  }

  private getAccount(userId: string): Account {
    const account = this.accountsById.get(userId);
    if (!account) throw new Error(`no fake account has userId ${userId}`);
    return account;
  }

  private findAccountByEmail(email: string): Account | undefined {
    return [...this.accountsById.values()].find(({ user }) => user.email === email);
  }

  private createCredentials(user: User): Credentials {
    return { user, ...this.signIns.createSignIn(user.id) };
  }
}
